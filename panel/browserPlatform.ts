import {browserLocalPersistence} from 'firebase/auth';
import type {CreateMediaStore} from '../src/device/ports/mediaStore';
import type {Platform} from '../src/services/createServices';
import {createMemoryStore} from '../src/services/data/memoryStore';
import type {Backend} from '../src/services/firebase/client';

export const browserPlatform = (
  backend: Omit<Backend, 'persistence'>,
  createMediaStore: CreateMediaStore | undefined,
): Platform => ({
  backend: {...backend, persistence: browserLocalPersistence},
  // Office computers are shared, so no company data is left on them.
  storage: createMemoryStore(),
  crashes: {report: error => console.error(error)},
  createMediaStore,
  network: {
    onChange(listener) {
      const subscription = new AbortController();
      for (const event of ['online', 'offline', 'focus'])
        window.addEventListener(event, listener, {signal: subscription.signal});
      return () => subscription.abort();
    },
  },
});
