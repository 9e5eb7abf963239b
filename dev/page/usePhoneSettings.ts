import {useLocalStorage} from '@mantine/hooks';
import {readSettings, SETTINGS_KEY, type PhoneSettings} from '../browser/settings';

export function usePhoneSettings(): [PhoneSettings, (change: Partial<PhoneSettings>) => void] {
  const [settings, store] = useLocalStorage({
    key: SETTINGS_KEY,
    defaultValue: readSettings(),
    getInitialValueInEffect: false,
  });
  return [settings, change => store({...readSettings(), ...change})];
}
