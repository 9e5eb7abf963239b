import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Refusal, type WordingParams} from '../../domain/core/refusal';
import {word} from '../i18n/createI18n';

/** Words a key that came from data, as an error's, a notice's or an audit entry's does. */
export function useWording(): (key: string, params?: WordingParams) => string {
  const {i18n} = useTranslation();
  const {language} = i18n;
  return useCallback((key, params) => word(i18n, key, params, language), [i18n, language]);
}

/** What to tell a person about a failure. Only a `Refusal` is meant for them. */
export function useErrorText(): (error: unknown) => string {
  const wording = useWording();
  return useCallback(
    error =>
      error instanceof Refusal
        ? wording(error.key, error.params)
        : wording('common:errors.unexpected'),
    [wording],
  );
}
