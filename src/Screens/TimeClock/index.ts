import type {Area} from '../../Navigations/area';

export interface TimeClockRoutes {
  TimeClock: undefined;
  MyHours: undefined;
}

export const timeClockArea: Area = {};
