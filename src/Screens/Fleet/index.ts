import type {Area} from '../../Navigations/area';

export interface FleetRoutes {
  Fleet: undefined;
  Vehicle: {vehicleId: string};
}

export const fleetArea: Area = {};
