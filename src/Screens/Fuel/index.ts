import type {Area} from '../../Navigations/area';

export interface FuelRoutes {
  FuelStations: undefined;
}

export const fuelArea: Area = {};
