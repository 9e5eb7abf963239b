import type {Area} from '../../Navigations/area';
import DamageScreen from './DamageScreen';
import FleetScreen from './FleetScreen';
import VehicleScreen from './VehicleScreen';

export interface FleetRoutes {
  Fleet: undefined;
  Vehicle: {vehicleId: string};
  Damage: {damageId: string};
}

export const fleetArea: Area = {
  screens: {Fleet: FleetScreen, Vehicle: VehicleScreen, Damage: DamageScreen},
  destinations: [
    {
      screen: 'Fleet',
      label: 'fleet:titles.fleet',
      icon: 'bus-outline',
      tone: 'accent',
      group: 'team',
      shown: ({can}) => can('readAll', 'fleet'),
    },
  ],
};
