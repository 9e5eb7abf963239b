import type {Area} from '../../Navigations/area';
import HelpScreen from './HelpScreen';

export interface HelpRoutes {
  Help: undefined;
}

export const helpArea: Area = {
  screens: {Help: HelpScreen},
  destinations: [
    {
      screen: 'Help',
      label: 'help:titles.help',
      icon: 'help-buoy-outline',
      tone: 'accent',
      group: 'support',
    },
  ],
};
