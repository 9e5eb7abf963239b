import {isWorking, shiftIdOf, shifts} from '../../../domain/schedule/shifts';
import type {Stint} from '../../../domain/timeclock/hours';
import type {Change} from '../core/change';
import {attendanceOf, daysAround, shiftOfStint} from './attendance';

const keyOf = (stint: Stint): string => `${stint.in.id}/${stint.out?.id}`;

function lacking(stints: Stint[], from: Stint[]): Stint[] {
  const held = new Set(from.map(keyOf));
  return stints.filter(stint => !held.has(keyOf(stint)));
}

/** Marks scheduled shifts as clocked in and completed, and takes that back after a correction. */
export async function syncShifts(
  change: Change,
  memberId: string,
  timezone: string,
  before: Stint[],
  after: Stint[],
): Promise<void> {
  const changed = [...lacking(before, after), ...lacking(after, before)];
  const dates = changed.flatMap(stint => daysAround(stint.in.date)).sort();
  const nearby = await change.getAll(
    shifts,
    dates.map(date => shiftIdOf(memberId, date)),
  );
  for (const shift of new Set(changed.map(stint => shiftOfStint(stint, nearby, timezone)))) {
    if (!shift || !isWorking(shift)) continue;
    const worked = after.filter(stint => shiftOfStint(stint, nearby, timezone) === shift);
    change.update(shifts, shift.id, attendanceOf(worked));
  }
}
