import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {Network} from '../ports/network';

export const network: Network = {
  onChange(listener) {
    // NetInfo would otherwise probe a host of its own choosing. We probe our server instead.
    NetInfo.configure({reachabilityShouldRun: () => false});
    const unsubscribe = NetInfo.addEventListener(listener);
    const foreground = AppState.addEventListener(
      'change',
      state => state === 'active' && listener(),
    );
    return () => {
      unsubscribe();
      foreground.remove();
    };
  },
};
