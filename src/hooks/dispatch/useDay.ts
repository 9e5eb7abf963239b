import {useMemo} from 'react';
import type {Member} from '../../../domain/access/records';
import type {Filter} from '../../../domain/core/collection';
import {isOver} from '../../../domain/dispatch/callOuts';
import {routeStatuses, type RouteStatus} from '../../../domain/dispatch/readiness';
import {routes, type Route} from '../../../domain/dispatch/routes';
import type {Vehicle} from '../../../domain/fleet/vehicles';
import {shifts, type Shift} from '../../../domain/schedule/shifts';
import {useCompany} from '../../context/CompanyContext';
import {combine, type Loadable} from '../../lib/loadable';
import {useMembers, useVehicles} from '../data/useDirectory';
import {useList} from '../data/useList';
import {useNow} from '../useNow';

export interface Day {
  date: string;
  routes: Route[];
  statuses: RouteStatus[];
  shifts: Shift[];
  members: Member[];
  vans: Vehicle[];
  nameOf(memberId: string): string;
}

/** One date as dispatch sees it. Reopening it reads only what has changed. */
export function useDay(date: string): Loadable<Day> {
  const {can, today, org} = useCompany();
  const now = useNow();
  const where: Filter<'date'>[] = [['date', '==', date]];
  const dayRoutes = useList({collection: routes, where, byChange: true});
  const dayShifts = useList(
    can('readAll', 'schedule') ? {collection: shifts, where, byChange: true} : null,
  );
  const members = useMembers(can('readAll', 'dispatch'));
  const vans = useVehicles(can('readAll', 'dispatch') && can('readOwn', 'fleet'));

  const runsOn = (shift: Shift): boolean =>
    shift.end <= shift.start && shift.status === 'scheduled' && !isOver(shift, now, org.timezone);
  const underWay = date === today || (date < today && (dayShifts.data ?? []).some(runsOn));
  const phase = underWay ? 'underWay' : date > today ? 'ahead' : 'over';

  return useMemo(() => {
    const all = combine({routes: dayRoutes, shifts: dayShifts, members, vans});
    return {
      ...all,
      data: all.data && {
        ...all.data,
        date,
        statuses: routeStatuses(all.data, phase),
        nameOf: memberId => members.byId.get(memberId)?.displayName ?? '',
      },
    };
  }, [date, dayRoutes, dayShifts, members, vans, phase]);
}
