import {createInstance, type i18n as I18n} from 'i18next';
import type {WordingParams} from '../../domain/core/refusal';
import {formatClockTime, formatDay} from './format';
import {resources, type Language} from './resources';

/** Words a key that came from data. Its parameters are values only, never i18next's options. */
export const word = (
  i18n: I18n,
  key: string,
  params: WordingParams = {},
  language?: string,
): string => i18n.t(key, {replace: params, lng: language, defaultValue: ''});

/** Wording may format a value: `{{date, day}}`, `{{start, clock}}`, or `{{key, wording}}`. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // Wording only ever becomes text, never markup.
    interpolation: {escapeValue: false},
  });
  const {formatter} = i18n.services;
  formatter?.add('day', (value: string, lng = language) => formatDay(value, lng));
  formatter?.add('clock', (value: string, lng = language) => formatClockTime(value, lng));
  formatter?.add('wording', (value: string, lng) => word(i18n, value, {}, lng));
  return i18n;
}
