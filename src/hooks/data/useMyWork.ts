import {useMemo} from 'react';
import type {Filter} from '../../../domain/core/collection';
import {addDays} from '../../../domain/core/time';
import {routes, type Route} from '../../../domain/dispatch/routes';
import {shifts, workDayOf, type Shift} from '../../../domain/schedule/shifts';
import {useCompany} from '../../context/CompanyContext';
import {combine, type Loadable} from '../../lib/loadable';
import {useNow} from '../useNow';
import {useList} from './useList';

export interface MyWork {
  /** Today, or yesterday while that shift runs past midnight. */
  date: string;
  shift: Shift | null;
  /** That date's, with the main route before any extra. */
  routes: Route[];
  /** Everything from yesterday on, saved ahead of need. */
  coming: {shifts: Shift[]; routes: Route[]};
}

export function useMyWork(): Loadable<MyWork> {
  const {me, org, today, can} = useCompany();
  const now = useNow();
  const where: Filter<'memberId' | 'date'>[] = [
    ['memberId', '==', me.id],
    ['date', '>=', addDays(today, -1)],
  ];
  const ownShifts = useList(
    can('readOwn', 'schedule')
      ? {collection: shifts, where, savedAs: 'myShifts', byChange: true}
      : null,
  );
  const ownRoutes = useList(
    can('readOwn', 'dispatch')
      ? {collection: routes, where, savedAs: 'myRoutes', urgent: true}
      : null,
  );
  const date = workDayOf(ownShifts.data ?? [], today, now, org.timezone);

  return useMemo(() => {
    const both = combine({shifts: ownShifts, routes: ownRoutes});
    const coming = both.data;
    return {
      ...both,
      data: coming && {
        date,
        coming,
        shift:
          coming.shifts.find(shift => shift.date === date && shift.status !== 'unassigned') ?? null,
        routes: coming.routes
          .filter(route => route.date === date)
          .sort((a, b) => Number(a.isExtra) - Number(b.isExtra)),
      },
    };
  }, [ownShifts, ownRoutes, date]);
}
