import {Platform} from 'react-native';
import Sensor from 'react-native-biometrics';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {BiometricPrompt, Biometrics} from '../ports/biometrics';

const ITEM = {service: 'vanward.lockedSession', accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET};
const ITEM_IS_VOID: unknown[] = [
  ERROR_CODE.AUTH_INVALIDATED,
  ERROR_CODE.BIOMETRIC_NOT_ENROLLED,
  ERROR_CODE.PASSCODE_NOT_SET,
];

const sensor = new Sensor();
const worded = ({
  title,
  cancel,
}: BiometricPrompt): {promptMessage: string; cancelButtonText: string} => ({
  promptMessage: title,
  cancelButtonText: cancel,
});

/**
 * On Android the keychain's key outlives a newly enrolled fingerprint. The sensor library's key
 * doesn't, so signing with it is the check; the keychain then opens on that same touch.
 */
const checkAndroidEnrolment = (prompt: BiometricPrompt): Promise<'same' | 'cancelled' | 'gone'> =>
  sensor.createSignature({...worded(prompt), payload: ITEM.service}).then(
    ({success}) => (success ? 'same' : 'cancelled'),
    (error: {code?: string}) =>
      error.code?.startsWith('Error signing payload') ? 'gone' : 'cancelled',
  );

export const biometrics: Biometrics = {
  async sensor() {
    const {available, biometryType} = await sensor.isSensorAvailable();
    return available ? (biometryType === 'FaceID' ? 'face' : 'fingerprint') : null;
  },

  // The library rejects when the person isn't recognised.
  confirm: prompt =>
    sensor.simplePrompt(worded(prompt)).then(
      ({success}) => success,
      () => false,
    ),

  async lock(secret, prompt) {
    if (Platform.OS === 'android') await sensor.createKeys();
    await setGenericPassword('vanward', secret, {
      ...ITEM,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
      authenticationPrompt: prompt,
    });
  },

  async unlock(prompt) {
    const enrolment = Platform.OS === 'android' ? await checkAndroidEnrolment(prompt) : 'same';
    if (enrolment !== 'same') return enrolment;
    return getGenericPassword({...ITEM, authenticationPrompt: prompt}).then(
      found => (found ? {secret: found.password} : 'gone'),
      (error: {code?: string}) => (ITEM_IS_VOID.includes(error.code) ? 'gone' : 'cancelled'),
    );
  },

  erase: async () => void (await resetGenericPassword(ITEM)),
};
