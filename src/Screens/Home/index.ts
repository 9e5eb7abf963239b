import type {Area} from '../../Navigations/area';
import {opensOnBoard} from '../../Navigations/tabs';
import TodayScreen from './TodayScreen';
import UnsentScreen from './UnsentScreen';
import WorkScreen from './WorkScreen';

export interface HomeRoutes {
  Today: undefined;
  Work: undefined;
  Unsent: undefined;
}

export const homeArea: Area = {
  screens: {Today: TodayScreen, Work: WorkScreen, Unsent: UnsentScreen},
  destinations: [
    {
      screen: 'Today',
      label: 'home:titles.myDay',
      icon: 'sunny-outline',
      tone: 'caution',
      group: 'mine',
      shown: opensOnBoard,
    },
    {
      screen: 'Unsent',
      label: 'home:titles.unsent',
      icon: 'cloud-upload-outline',
      tone: 'neutral',
      group: 'support',
    },
  ],
};
