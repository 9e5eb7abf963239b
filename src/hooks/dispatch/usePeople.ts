import {useMemo} from 'react';
import {peopleOn, type PersonDay} from '../../../domain/dispatch/personDay';
import {availability} from '../../../domain/schedule/availability';
import {standingTimeOffQuery} from '../../../domain/schedule/timeOff';
import {useCompany} from '../../context/CompanyContext';
import {combine, type Loadable} from '../../lib/loadable';
import {useList} from '../data/useList';
import type {Day} from './useDay';

/** Everyone's standing on the day, by name. What this person may not read, the server still checks. */
export function usePeople(day: Day): Loadable<PersonDay[]> {
  const {can} = useCompany();
  const stated = useList(
    can('readAll', 'availability') ? {collection: availability, byChange: true} : null,
  );
  const leave = useList(
    can('readAll', 'timeOff') ? standingTimeOffQuery({start: day.date, end: day.date}) : null,
  );
  return useMemo(() => {
    const both = combine({availability: stated, leave});
    return {...both, data: both.data && peopleOn(day.date, {...day, ...both.data})};
  }, [day, stated, leave]);
}
