import {fuelStations, type FuelStation} from '../../../domain/fuel/stations';
import type {Loadable} from '../../lib/loadable';
import {useList} from '../data/useList';

export const useStations = (wanted: boolean = true): Loadable<FuelStation[]> =>
  useList(wanted ? {collection: fuelStations, byChange: true} : null);
