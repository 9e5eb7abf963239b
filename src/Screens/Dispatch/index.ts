import type {Area} from '../../Navigations/area';
import {opensOnBoard} from '../../Navigations/tabs';
import BoardScreen from './BoardScreen';
import MyCallOut from './components/MyCallOut';
import RosterScreen from './RosterScreen';
import RouteFormScreen from './RouteFormScreen';
import RouteScreen from './RouteScreen';

export interface DispatchRoutes {
  DispatchBoard: {date: string} | undefined;
  Roster: {date: string} | undefined;
  Route: {date: string; routeId: string};
  RouteForm: {date: string; routeId?: string};
}

export const dispatchArea: Area = {
  screens: {
    DispatchBoard: BoardScreen,
    Roster: RosterScreen,
    Route: RouteScreen,
    RouteForm: RouteFormScreen,
  },
  destinations: [
    {
      screen: 'Roster',
      label: 'dispatch:titles.roster',
      icon: 'people-outline',
      tone: 'accent',
      group: 'team',
      shown: opensOnBoard,
    },
  ],
  slots: {todayFooter: MyCallOut},
};
