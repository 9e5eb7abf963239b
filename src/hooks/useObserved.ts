import {useSyncExternalStore} from 'react';
import type {Observable} from '../lib/observable';

export const useObserved = <T>(observable: Observable<T>): T =>
  useSyncExternalStore(observable.subscribe, observable.get);
