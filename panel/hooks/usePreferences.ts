import {useLocalStorage, type UseStorageReturnValue} from '@mantine/hooks';
import {bestLanguage, type Language} from '../../src/i18n/resources';

export const useLanguage = (): UseStorageReturnValue<Language> =>
  useLocalStorage({
    key: 'language',
    defaultValue: bestLanguage(navigator.languages),
    getInitialValueInEffect: false,
  });

export const useActiveOrgId = (): UseStorageReturnValue<string | null> =>
  useLocalStorage<string | null>({
    key: 'activeOrgId',
    defaultValue: null,
    getInitialValueInEffect: false,
  });
