import {z} from 'zod';
import {defineCallable} from '../../core/callable';
import {groupBy, indexById} from '../../core/lists';
import {minutesOf} from '../../core/time';
import {intendedPlan, obstacleToPlanning, type DayFinder, type Plan} from '../../schedule/drafts';
import {shiftIdOf} from '../../schedule/shifts';
import {replaceEditsSchema, type ImportedValues, type Remembered} from '../importedValues';
import {MAX_ROWS} from '../limits';
import {byTransporterId, type Person} from '../people';
import {differIn, outcomeOf, skipping, tallySchema, type Entry} from '../plan';
import {personDayOf, rosteredShiftSchema, type RosteredShift} from './scheduleFile';

export const importSchedule = defineCallable({
  name: 'importSchedule',
  needs: ['writeAll', 'schedule'],
  input: z.object({
    rows: z.array(rosteredShiftSchema).max(MAX_ROWS),
    replaceEdits: replaceEditsSchema,
  }),
  output: tallySchema,
  slow: true,
});
type Request = z.output<typeof importSchedule.input>;

export interface WeekRecords {
  people: readonly Person[];
  dayOf: DayFinder;
  imported: readonly ImportedValues[];
}

export interface ShiftEntry extends Entry<RosteredShift> {
  memberId: string | null;
  remember: Remembered;
}

const COMPARED = ['kind', 'start', 'end'] as const;

const endOf = ({start, end}: Plan): number => minutesOf(end) + (end > start ? 0 : 24 * 60);

/** A person has one shift a day, so two blocks become one from the first start to the last end. */
const joinBlocks = (a: RosteredShift, b: RosteredShift): RosteredShift => ({
  ...(a.start <= b.start ? a : b),
  end: endOf(a) >= endOf(b) ? a.end : b.end,
});

export function planSchedule({rows, replaceEdits}: Request, records: WeekRecords): ShiftEntry[] {
  const [people, imported] = [byTransporterId(records.people), indexById(records.imported)];

  return [...groupBy(rows, personDayOf)].map(([personDay, blocks]) => {
    const row = blocks.reduce(joinBlocks);
    const person = people.get(row.transporterId);
    const day = person && records.dayOf(person.id, row.date);
    const intended = day && intendedPlan(day);
    const after = {...row, name: person?.displayName ?? row.name};
    const before = intended ? {...after, ...intended} : null;
    const entry: ShiftEntry = {
      id: person ? shiftIdOf(person.id, row.date) : personDay,
      outcome: outcomeOf(before, after, COMPARED),
      before,
      after,
      kept: [],
      notes: blocks.length > 1 ? [{key: 'imports:rowNotes.blocksJoined'}] : [],
      memberId: person?.id ?? null,
      remember: {kind: row.kind, start: row.start, end: row.end},
    };
    if (!day) return skipping(entry, 'imports:rowNotes.unmatched');
    if (entry.outcome === 'unchanged') return entry;
    const obstacle = obstacleToPlanning(day);
    if (obstacle) return skipping(entry, `schedule:obstacles.${obstacle}`);

    const last = imported.get(entry.id)?.values;
    const wasEdited = last && differIn<Remembered>(last, {...intended}, COMPARED);
    if (!wasEdited || replaceEdits) return entry;
    return before
      ? {...entry, outcome: 'unchanged', after: before, kept: ['imports:fields.shift']}
      : {...entry, outcome: 'skipped', kept: ['imports:fields.removal']};
  });
}
