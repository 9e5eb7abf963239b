import {useSyncExternalStore} from 'react';
import {MINUTE} from '../../domain/core/time';

// Timers stop while the app is in the background, so a short one catches up soon after it returns.
function everySecond(tick: () => void): () => void {
  const timer = setInterval(tick, 1000);
  return () => clearInterval(timer);
}

const thisMinute = (): number => Math.floor(Date.now() / MINUTE) * MINUTE;

/** The time, to the minute. */
export const useNow = (): number => useSyncExternalStore(everySecond, thisMinute);
