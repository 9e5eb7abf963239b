import {useMemo} from 'react';
import {availability} from '../../../../domain/schedule/availability';
import {datedWithin, shiftDrafts, weekFrom} from '../../../../domain/schedule/drafts';
import {shifts} from '../../../../domain/schedule/shifts';
import {standingTimeOffQuery} from '../../../../domain/schedule/timeOff';
import {planWeek, type WeekPlan} from '../../../../domain/schedule/weekPlan';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useMembers} from '../../../../src/hooks/data/useDirectory';
import {useList} from '../../../../src/hooks/data/useList';
import {combine, type Loadable} from '../../../../src/lib/loadable';

export function useWeekPlan(weekStart: string): Loadable<WeekPlan> {
  const {org, can} = useCompany();
  const week = weekFrom(weekStart);
  const where = datedWithin(week);
  const members = useMembers();
  const published = useList({collection: shifts, where, byChange: true});
  const drafts = useList(can('writeAll', 'schedule') ? {collection: shiftDrafts, where} : null);
  const timeOff = useList(can('readAll', 'timeOff') ? standingTimeOffQuery(week) : null);
  const stated = useList(
    can('readAll', 'availability') ? {collection: availability, byChange: true} : null,
  );

  return useMemo(() => {
    const all = combine({members, shifts: published, drafts, timeOff, availability: stated});
    return {...all, data: all.data && planWeek(all.data, weekStart, org.timezone)};
  }, [members, published, drafts, timeOff, stated, weekStart, org.timezone]);
}
