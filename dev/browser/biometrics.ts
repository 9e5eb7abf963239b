import type {Biometrics} from '../../src/device/ports/biometrics';
import {readSettings} from './settings';

const LOCKED_KEY = 'biometricItem';

export const browserBiometrics: Biometrics = {
  sensor: async () => (readSettings().sensor === 'absent' ? null : 'fingerprint'),
  confirm: async () => readSettings().sensor === 'accepts',
  lock: async secret => localStorage.setItem(LOCKED_KEY, secret),
  async unlock() {
    const {sensor} = readSettings();
    const secret = localStorage.getItem(LOCKED_KEY);
    if (secret === null || sensor === 'changed' || sensor === 'absent') return 'gone';
    return sensor === 'accepts' ? {secret} : 'cancelled';
  },
  erase: async () => localStorage.removeItem(LOCKED_KEY),
};
