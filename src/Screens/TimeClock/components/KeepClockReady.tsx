import type {ReactNode} from 'react';
import {useCodeHash, useMyClock} from '../../../hooks/timeclock/useMyClock';

/** Saves what a scan needs while there is signal, since the station may have none. */
const KeepClockReady = (): ReactNode => {
  useCodeHash();
  useMyClock();
  return null;
};

export default KeepClockReady;
