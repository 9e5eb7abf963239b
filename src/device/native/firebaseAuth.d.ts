import type {Persistence, ReactNativeAsyncStorage} from 'firebase/auth';

declare module 'firebase/auth' {
  // The package's React Native build exports this, and its types leave it out.
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
