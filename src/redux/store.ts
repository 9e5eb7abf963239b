import {configureStore, type Store} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import {PERSIST, persistReducer, persistStore, type Persistor} from 'redux-persist';
import type {KeyValueStore} from '../device/ports/keyValueStore';
import {preferencesSlice, type Preferences} from './preferencesSlice';

interface State {
  preferences: Preferences;
}

export function createPreferenceStore(storage: KeyValueStore): {
  store: Store<State>;
  persistor: Persistor;
} {
  const store = configureStore({
    reducer: {
      preferences: persistReducer(
        {key: 'preferences', storage, timeout: 0},
        preferencesSlice.reducer,
      ),
    },
    middleware: defaults => defaults({serializableCheck: {ignoredActions: [PERSIST]}}),
  });
  return {store, persistor: persistStore(store)};
}

export const usePreference = <Name extends keyof Preferences>(name: Name): Preferences[Name] =>
  useSelector((state: State) => state.preferences[name]);
