import {addDays, daysFrom, HOUR} from '../../../domain/core/time';
import {shiftSpan, type Shift} from '../../../domain/schedule/shifts';
import type {Stint} from '../../../domain/timeclock/hours';

const EARLIEST_ARRIVAL = 2 * HOUR;

/** Near midnight, a clock-in may be for the shift of the day before or after. */
export const daysAround = (date: string): string[] => daysFrom(addDays(date, -1), 3);

/** Takes the shifts by date. */
export const shiftOfStint = <T extends Pick<Shift, 'date' | 'start' | 'end'>>(
  {in: {at, date}}: Stint,
  nearby: readonly T[],
  timezone: string,
): T | undefined =>
  nearby.findLast(shift => {
    const {from, to} = shiftSpan(shift, timezone);
    return from - EARLIEST_ARRIVAL <= at && at < to;
  }) ?? nearby.find(shift => shift.date === date);

/** What a shift's stints, in time order, make of it. */
export const attendanceOf = (worked: readonly Stint[]): Pick<Shift, 'clockedInAt' | 'status'> => ({
  clockedInAt: worked[0]?.in.at ?? null,
  status: worked.at(-1)?.out ? 'completed' : 'scheduled',
});
