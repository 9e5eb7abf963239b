import {createI18n} from '../../../src/i18n/createI18n';
import type {Language} from '../../../src/i18n/resources';

export type Wording = (key: string, params?: object) => string;

export const wordingIn = (language: Language) =>
  createI18n(language).getFixedT(language) as unknown as Wording;

export const english = wordingIn('en');
