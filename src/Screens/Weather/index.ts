import type {Area} from '../../Navigations/area';
import TodayAlerts from './components/TodayAlerts';
import SafetyAlertScreen from './SafetyAlertScreen';

export interface WeatherRoutes {
  SafetyAlert: undefined;
}

export const weatherArea: Area = {
  screens: {SafetyAlert: SafetyAlertScreen},
  destinations: [
    {
      screen: 'SafetyAlert',
      label: 'weather:titles.weather',
      icon: 'thunderstorm-outline',
      tone: 'caution',
      group: 'team',
      shown: ({can}) => can('writeAll', 'dispatch'),
    },
  ],
  slots: {todayBanner: TodayAlerts},
};
