import {addDays} from '../../../domain/core/time';
import {shifts, shiftSpan, type Shift} from '../../../domain/schedule/shifts';
import type {Span} from '../../../domain/weather/outlook';
import type {Reader} from '../core/reader';

/** The day's shifts that nobody has finished, and last night's while they run. */
export async function shiftsAhead(
  read: Reader,
  today: string,
  timezone: string,
  now: number,
  changedAfter?: number,
): Promise<(Span & Shift)[]> {
  const scheduled = await read.list({
    collection: shifts,
    where: [
      ['date', 'in', [addDays(today, -1), today]],
      ['status', '==', 'scheduled'],
      // Stored times are finer than a millisecond.
      ...(changedAfter ? [['updatedAt', '>=', changedAfter + 1] as const] : []),
    ],
  });
  return scheduled
    .map(shift => ({...shift, ...shiftSpan(shift, timezone)}))
    .filter(({date, to}) => date === today || to > now);
}
