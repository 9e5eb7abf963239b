import {indexById} from '../../../domain/core/lists';
import {addDays} from '../../../domain/core/time';
import {callOuts} from '../../../domain/dispatch/callOuts';
import {copyLastWeek} from '../../../domain/schedule/callables';
import {datedWithin, planToCopy, shiftDrafts, weekFrom} from '../../../domain/schedule/drafts';
import {shiftIdOf, shifts} from '../../../domain/schedule/shifts';
import {handleInSteps} from '../core/handlers';
import {transact} from '../core/transact';
import {readDays, stepsByPerson} from './personDays';

export const copyLastWeekHandler = handleInSteps(
  copyLastWeek,
  async ({server, read, org, today, input}) => {
    const where = datedWithin(weekFrom(addDays(input.weekStart, -7)));
    const found = await Promise.all([
      read.list({collection: shifts, where}),
      read.list({collection: shiftDrafts, where}),
    ]);
    const targets = [...indexById(found.flat()).values()]
      .map(source => ({source, memberId: source.memberId, date: addDays(source.date, 7)}))
      .filter(({date}) => date >= today);

    let drafted = 0;
    for (const step of stepsByPerson(targets)) {
      drafted += await transact(server, org.id, async change => {
        const dayOf = await readDays(change, [...step, ...step.map(({source}) => source)]);
        const covered = step.flatMap(
          ({source}) => dayOf(source.memberId, source.date).covering?.id ?? [],
        );
        const absences = indexById(await change.getAll(callOuts, covered));
        const copies = step.flatMap(({source, memberId, date}) => {
          const plan = planToCopy(dayOf(memberId, source.date), dayOf(memberId, date), absences);
          return plan ? {id: shiftIdOf(memberId, date), memberId, date, plan} : [];
        });
        for (const copy of copies) change.set(shiftDrafts, copy);
        return copies.length;
      });
    }
    return {drafted};
  },
);
