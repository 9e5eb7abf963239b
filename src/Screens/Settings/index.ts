import type {Area} from '../../Navigations/area';
import SettingsScreen from './SettingsScreen';

export interface SettingsRoutes {
  Settings: undefined;
}

export const settingsArea: Area = {
  screens: {Settings: SettingsScreen},
  destinations: [
    {
      screen: 'Settings',
      label: 'settings:titles.settings',
      icon: 'settings-outline',
      tone: 'neutral',
      group: 'support',
    },
  ],
};
