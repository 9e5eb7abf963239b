import {addDays, daysFrom} from '../../../../domain/core/time';
import type {Route} from '../../../../domain/dispatch/routes';
import {datedWithin, weekFrom} from '../../../../domain/schedule/drafts';
import {shifts, type Shift} from '../../../../domain/schedule/shifts';
import {standingOn, type TimeOffRequest} from '../../../../domain/schedule/timeOff';
import {useCompany} from '../../../context/CompanyContext';
import {useList} from '../../../hooks/data/useList';
import {useMyWork} from '../../../hooks/data/useMyWork';
import type {Loadable} from '../../../lib/loadable';
import {useMyRequests} from './useMyRequests';

export interface MyDay {
  date: string;
  /** False for yesterday while its shift runs past midnight. */
  over: boolean;
  shift: Shift | undefined;
  routes: Route[];
  timeOff: TimeOffRequest | undefined;
}

export interface MyWeek {
  days: MyDay[];
  /** False while the week's earlier days are still unknown, as they can be offline. */
  whole: boolean;
}

/** Days from yesterday on come from what Today has saved; only earlier ones are asked for. */
export function useMyWeek(weekStart: string): Loadable<MyWeek> {
  const {me, today} = useCompany();
  const week = weekFrom(weekStart);
  const yesterday = addDays(today, -1);
  const work = useMyWork();
  const requests = useMyRequests().data ?? [];
  const earlier = useList(
    week.start < yesterday
      ? {collection: shifts, where: [['memberId', '==', me.id], ...datedWithin(week)]}
      : null,
  );

  if (week.end < yesterday && !earlier.data) return {...earlier, data: undefined};
  if (!work.data) return {...work, data: undefined};
  const {coming, date: workDay} = work.data;
  const days = daysFrom(weekStart, 7).map(date => ({
    date,
    over: date < workDay,
    shift: (date < yesterday ? earlier.data : coming.shifts)?.find(
      shift => shift.date === date && shift.status !== 'unassigned',
    ),
    routes: coming.routes.filter(route => route.date === date),
    timeOff: standingOn(requests, date),
  }));
  return {...work, data: {days, whole: earlier.data !== undefined}};
}
