import type {Area} from '../../Navigations/area';
import SettingsButton from './components/SettingsButton';
import SettingsScreen from './SettingsScreen';

export interface SettingsRoutes {
  Settings: undefined;
}

export const settingsArea: Area = {
  screens: {Settings: SettingsScreen},
  slots: {headerAction: SettingsButton},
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
