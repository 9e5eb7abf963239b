import {useMemo} from 'react';
import {weekStartOf} from '../../../../domain/core/time';
import {rankCandidates, type Candidate} from '../../../../domain/dispatch/replacement';
import {datedWithin, weekFrom} from '../../../../domain/schedule/drafts';
import {shifts, type Shift} from '../../../../domain/schedule/shifts';
import {useCompany} from '../../../context/CompanyContext';
import {useProfiles} from '../../../hooks/data/useDirectory';
import {useList} from '../../../hooks/data/useList';
import type {Day} from '../../../hooks/dispatch/useDay';
import {usePeople} from '../../../hooks/dispatch/usePeople';
import {combine, type Loadable} from '../../../lib/loadable';

/** Who could cover a shift, best first. Someone whom another dispatcher takes drops out at once. */
export function useCandidates(day: Day, shift: Shift): Loadable<Candidate[]> {
  const {org, can} = useCompany();
  const people = usePeople(day);
  const profiles = useProfiles(can('readAll', 'members'));
  const weekShifts = useList({
    collection: shifts,
    where: datedWithin(weekFrom(weekStartOf(day.date, org.weekStart))),
    byChange: true,
  });
  return useMemo(() => {
    const all = combine({people, profiles, weekShifts});
    const open = day.statuses.filter(({route}) => route.memberId === shift.memberId);
    const main = open.find(({route}) => !route.isExtra) ?? open[0];
    return {
      ...all,
      data:
        all.data &&
        rankCandidates(
          all.data.people,
          {shift, routes: open.map(({route}) => route)},
          {
            vanType: main?.van?.type ?? main?.route.serviceType ?? null,
            qualifications: new Map(all.data.profiles.map(each => [each.id, each.qualifications])),
            weekShifts: all.data.weekShifts,
            timezone: org.timezone,
          },
        ),
    };
  }, [day, shift, people, profiles, weekShifts, org.timezone]);
}
