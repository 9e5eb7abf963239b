import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecretStore} from '../ports/keyValueStore';
import {biometrics} from './biometrics';

const MARKER = 'keychainCleared';

/** iOS keeps an app's keychain items when the app is deleted. Its storage, and so the marker, goes. */
async function clearEarlierInstall(): Promise<void> {
  const install = createAsyncStorage('install');
  if (await install.getItem(MARKER)) return;
  const services = await getAllGenericPasswordServices({skipUIAuth: true});
  await Promise.all(services.map(service => resetGenericPassword({service})));
  await biometrics.erase();
  await install.setItem(MARKER, 'true');
}

let clearing: Promise<void> | undefined;

/** Checks once for each launch, and again after a failure. */
const cleared = (): Promise<void> =>
  (clearing ??= clearEarlierInstall().catch((error: unknown) => {
    clearing = undefined;
    throw error;
  }));

export const keychain: SecretStore = {
  async getItem(service) {
    await cleared();
    const found = await getGenericPassword({service});
    return found ? found.password : null;
  },
  async setItem(service, value) {
    await cleared();
    await setGenericPassword('vanward', value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  removeItem: async service => void (await resetGenericPassword({service})),
};
