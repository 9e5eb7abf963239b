import {members} from '../../../domain/access/records';
import {chunksOf, groupBy} from '../../../domain/core/lists';
import {
  datedWithin,
  indexDays,
  shiftDrafts,
  type DayFinder,
  type ScheduleDay,
} from '../../../domain/schedule/drafts';
import {shiftIdOf, shifts} from '../../../domain/schedule/shifts';
import {timeOffRequests} from '../../../domain/schedule/timeOff';
import type {Reader} from '../core/reader';
import {listForEveryone} from './listForEveryone';

const PEOPLE_PER_STEP = 100;

type Dated = Pick<ScheduleDay, 'memberId' | 'date'>;

/** Splits work into transactions, keeping each person's days together. */
export const stepsByPerson = <T extends Dated>(days: readonly T[]): T[][] =>
  chunksOf([...groupBy(days, day => day.memberId).values()], PEOPLE_PER_STEP).map(people =>
    people.flat(),
  );

export async function readDays(read: Reader, wanted: readonly Dated[]): Promise<DayFinder> {
  const ids = wanted.map(({memberId, date}) => shiftIdOf(memberId, date));
  const memberIds = [...new Set(wanted.map(day => day.memberId))];
  const dates = wanted.map(day => day.date).sort();
  const span = {start: dates[0] ?? '', end: dates.at(-1) ?? ''};

  const [people, own, drafts, timeOff] = await Promise.all([
    read.getAll(members, memberIds),
    read.getAll(shifts, ids),
    read.getAll(shiftDrafts, ids),
    listForEveryone(memberIds, some =>
      read.list({
        collection: timeOffRequests,
        where: [
          ['memberId', 'in', some],
          ['end', '>=', span.start],
        ],
      }),
    ),
  ]);
  // Whoever covers a call-out has a shift, and in a week that is still to be planned nobody has.
  const covered = await listForEveryone([...new Set(own.map(shift => shift.memberId))], some =>
    read.list({collection: shifts, where: [['replacedById', 'in', some], ...datedWithin(span)]}),
  );
  return indexDays({members: people, shifts: [...own, ...covered], drafts, timeOff});
}
