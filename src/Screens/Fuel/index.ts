import type {Area} from '../../Navigations/area';
import SaveStations from './components/SaveStations';
import FuelStationsScreen from './FuelStationsScreen';

export interface FuelRoutes {
  FuelStations: undefined;
}

export const fuelArea: Area = {
  screens: {FuelStations: FuelStationsScreen},
  destinations: [
    {
      screen: 'FuelStations',
      label: 'fuel:titles.stations',
      icon: 'speedometer-outline',
      tone: 'success',
      group: 'mine',
      shortcut: true,
      shown: ({can}) => can('readOwn', 'fuel'),
    },
  ],
  slots: {companion: SaveStations},
};
