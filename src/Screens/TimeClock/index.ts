import {seesOwnHours} from '../../hooks/timeclock/useHours';
import type {Area} from '../../Navigations/area';
import ClockStatus from './components/ClockStatus';
import KeepClockReady from './components/KeepClockReady';
import WeekStat from './components/WeekStat';
import MyHoursScreen from './MyHoursScreen';
import TimecardScreen from './TimecardScreen';
import TimeClockScreen from './TimeClockScreen';

export interface TimeClockRoutes {
  TimeClock: undefined;
  MyHours: {date: string} | undefined;
  Timecard: {memberId: string; date: string};
}

export const timeClockArea: Area = {
  screens: {TimeClock: TimeClockScreen, MyHours: MyHoursScreen, Timecard: TimecardScreen},
  destinations: [
    {
      screen: 'MyHours',
      label: 'timeclock:titles.myHours',
      icon: 'time-outline',
      tone: 'success',
      group: 'mine',
      shown: seesOwnHours,
    },
  ],
  slots: {todayStatus: ClockStatus, workStat: WeekStat, companion: KeepClockReady},
};
