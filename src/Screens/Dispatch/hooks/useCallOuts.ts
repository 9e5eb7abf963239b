import {useMemo} from 'react';
import {groupBy, indexById} from '../../../../domain/core/lists';
import {callOuts, isCalledOut, type CallOut} from '../../../../domain/dispatch/callOuts';
import type {Vacancy} from '../../../../domain/dispatch/replacement';
import {useList} from '../../../hooks/data/useList';
import type {Day} from '../../../hooks/dispatch/useDay';

export interface DayCallOut extends Vacancy {
  id: string;
  name: string;
  /** Null until someone covers it. */
  coverName: string | null;
  /** The shift says that there is a call-out, so it shows without waiting for the reason. */
  details: CallOut | undefined;
}

/** The day's call-outs, the latest first. */
export function useCallOuts(day: Day): DayCallOut[] {
  const {data} = useList({collection: callOuts, where: [['date', '==', day.date]], byChange: true});
  return useMemo(() => {
    const details = indexById(data ?? []);
    const routesOf = groupBy(day.routes, route => route.memberId);
    return day.shifts
      .filter(isCalledOut)
      .map(shift => ({
        shift,
        id: shift.id,
        name: day.nameOf(shift.memberId),
        coverName: shift.replacedById && day.nameOf(shift.replacedById),
        routes: routesOf.get(shift.memberId) ?? [],
        details: details.get(shift.id),
      }))
      .sort((a, b) => (b.details?.reportedAt ?? 0) - (a.details?.reportedAt ?? 0));
  }, [day, data]);
}
