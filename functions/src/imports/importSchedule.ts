import {importedValues} from '../../../domain/imports/importedValues';
import {byTransporterId} from '../../../domain/imports/people';
import {isWritten, tallyOf} from '../../../domain/imports/plan';
import {importSchedule, planSchedule} from '../../../domain/imports/schedule/schedulePlan';
import {shiftIdOf} from '../../../domain/schedule/shifts';
import {handle} from '../core/handlers';
import {draftShifts} from '../schedule/drafts';
import {readDays} from '../schedule/personDays';
import {findPeople} from './people';
import {rememberImported} from './remember';

export const importScheduleHandler = handle(importSchedule, async ({change, actor, input}) => {
  const people = await findPeople(
    change,
    input.rows.map(row => row.transporterId),
  );
  const known = byTransporterId(people);
  const days = input.rows.flatMap(({transporterId, date}) => {
    const person = known.get(transporterId);
    return person ? {memberId: person.id, date} : [];
  });
  const shiftIds = days.map(({memberId, date}) => shiftIdOf(memberId, date));
  const [dayOf, imported] = await Promise.all([
    readDays(change, days),
    change.getAll(importedValues, shiftIds),
  ]);
  const entries = planSchedule(input, {people, dayOf, imported});

  const said = entries.flatMap(({id, outcome, after: {date}, remember: values}) =>
    outcome === 'skipped' ? [] : {id, date, values},
  );
  rememberImported(change, 'schedule', imported, said);
  const drafted = entries
    .filter(isWritten)
    .flatMap(({memberId, after: {date, kind, start, end}}) =>
      memberId ? {memberId, date, plan: {kind, start, end}} : [],
    );
  const tally = tallyOf(entries);
  if (drafted.length === 0) return tally;
  draftShifts(change, dayOf, drafted);
  change.audit(actor, 'imports:audit.scheduleImported', tally);
  return tally;
});
