import {useDevice} from '../context/DeviceContext';
import {useAction} from './useAction';

/** Hands a number to the phone's dialer. */
export function useDial(): (number: string) => Promise<void> {
  const {links} = useDevice();
  return useAction((number: string) => links.open(`tel:${number.replace(/[^\d+]/g, '')}`)).run;
}
