import {useServices} from '../context/ServicesContext';
import {useObserved} from './useObserved';

export const useOnline = (): boolean => useObserved(useServices().connection.online);
