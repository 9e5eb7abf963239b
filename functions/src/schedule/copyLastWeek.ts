import {indexById} from '../../../domain/core/lists';
import {addDays} from '../../../domain/core/time';
import {callOuts} from '../../../domain/dispatch/callOuts';
import {copyLastWeek} from '../../../domain/schedule/callables';
import {
  datedWithin,
  indexDays,
  planToCopy,
  shiftDrafts,
  weekFrom,
  type ScheduleRecords,
} from '../../../domain/schedule/drafts';
import {shiftIdOf, shifts} from '../../../domain/schedule/shifts';
import {standingTimeOffQuery, type DaySpan} from '../../../domain/schedule/timeOff';
import {handleInSteps} from '../core/handlers';
import {activeMembers} from '../core/people';
import type {Reader} from '../core/reader';
import {transact} from '../core/transact';
import {readDays, stepsByPerson} from './personDays';

async function readWeek(read: Reader, week: DaySpan): Promise<ScheduleRecords> {
  const where = datedWithin(week);
  return {
    members: await activeMembers(read),
    shifts: await read.list({collection: shifts, where}),
    drafts: await read.list({collection: shiftDrafts, where}),
    timeOff: await read.list(standingTimeOffQuery(week)),
  };
}

export const copyLastWeekHandler = handleInSteps(
  copyLastWeek,
  async ({server, read, org, today, input}) => {
    const last = await readWeek(read, weekFrom(addDays(input.weekStart, -7)));
    const sourceOf = indexDays(last);
    const coveredIds = last.shifts.flatMap(shift => (shift.replacedById ? shift.id : []));
    const absences = indexById(await read.getAll(callOuts, coveredIds));
    const targets = [...indexById([...last.shifts, ...last.drafts]).values()]
      .map(({memberId, date}) => ({memberId, date: addDays(date, 7)}))
      .filter(({date}) => date >= today);

    let drafted = 0;
    for (const step of stepsByPerson(targets)) {
      drafted += await transact(server, org.id, async change => {
        const dayOf = await readDays(change, step);
        const copies = step.flatMap(({memberId, date}) => {
          const source = sourceOf(memberId, addDays(date, -7));
          const plan = planToCopy(source, dayOf(memberId, date), absences);
          return plan ? {id: shiftIdOf(memberId, date), memberId, date, plan} : [];
        });
        for (const copy of copies) change.set(shiftDrafts, copy);
        return copies.length;
      });
    }
    return {drafted};
  },
);
