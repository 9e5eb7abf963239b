import {addDays, daysFrom, HOUR} from '../../../domain/core/time';
import {isWorking, shiftIdOf, shifts, shiftSpan, type Shift} from '../../../domain/schedule/shifts';
import type {Stint} from '../../../domain/timeclock/hours';
import type {Change} from '../core/change';

const EARLIEST_ARRIVAL = 2 * HOUR;

const keyOf = (stint: Stint): string => `${stint.in.id}/${stint.out?.id}`;

function lacking(stints: Stint[], from: Stint[]): Stint[] {
  const held = new Set(from.map(keyOf));
  return stints.filter(stint => !held.has(keyOf(stint)));
}

/** Near midnight, a clock-in may be for the shift of the day before or after. */
const shiftOf = ({in: {at, date}}: Stint, nearby: Shift[], timezone: string): Shift | undefined =>
  nearby.findLast(shift => {
    const {from, to} = shiftSpan(shift, timezone);
    return from - EARLIEST_ARRIVAL <= at && at < to;
  }) ?? nearby.find(shift => shift.date === date);

/** Marks scheduled shifts as clocked in and completed, and takes that back after a correction. */
export async function syncShifts(
  change: Change,
  memberId: string,
  timezone: string,
  before: Stint[],
  after: Stint[],
): Promise<void> {
  const changed = [...lacking(before, after), ...lacking(after, before)];
  const dates = changed.flatMap(stint => daysFrom(addDays(stint.in.date, -1), 3)).sort();
  const nearby = await change.getAll(
    shifts,
    dates.map(date => shiftIdOf(memberId, date)),
  );
  for (const shift of new Set(changed.map(stint => shiftOf(stint, nearby, timezone)))) {
    if (!shift || !isWorking(shift)) continue;
    const worked = after.filter(stint => shiftOf(stint, nearby, timezone) === shift);
    change.update(shifts, shift.id, {
      clockedInAt: worked[0]?.in.at ?? null,
      status: worked.at(-1)?.out ? 'completed' : 'scheduled',
    });
  }
}
