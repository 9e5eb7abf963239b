import type {Org} from '../../../domain/access/records';
import {groupBy, indexById} from '../../../domain/core/lists';
import {addDays, weekStartOf} from '../../../domain/core/time';
import {shiftIdOf, shifts, type NewShift} from '../../../domain/schedule/shifts';
import {inTimeOrder, stintsOf} from '../../../domain/timeclock/hours';
import {timecardIdOf, timecards} from '../../../domain/timeclock/timecards';
import type {Change} from '../core/change';
import {attendanceOf, daysAround, shiftOfStint} from '../timeclock/attendance';

export interface ShiftContext {
  change: Change;
  org: Org;
  today: string;
}

/** Those of the shifts that the timecards already hold punches for, as the punches leave them. */
async function attendedAmong(
  {change, org: {timezone, weekStart}}: ShiftContext,
  wanted: readonly NewShift[],
): Promise<NewShift[]> {
  const cardIds = wanted.flatMap(({memberId, date}) =>
    daysAround(date).map(day => timecardIdOf(memberId, weekStartOf(day, weekStart))),
  );
  const cardsOf = groupBy(await change.getAll(timecards, cardIds), card => card.memberId);
  const punched = wanted.flatMap(shift => {
    const {memberId, date} = shift;
    const entries = inTimeOrder(cardsOf.get(memberId)?.flatMap(card => card.entries) ?? []);
    const possible = stintsOf(entries).filter(
      stint => daysAround(date).includes(stint.in.date) && shiftOfStint(stint, [shift], timezone),
    );
    const nearbyIds = daysAround(date).map(day => shiftIdOf(memberId, day));
    return possible.length > 0 ? {shift, possible, nearbyIds} : [];
  });

  const neighborIds = punched.flatMap(({shift, nearbyIds}) =>
    nearbyIds.filter(id => id !== shift.id),
  );
  const standing = indexById([...(await change.getAll(shifts, neighborIds)), ...wanted]);
  return punched.flatMap(({shift, possible, nearbyIds}) => {
    const nearby = nearbyIds.flatMap(id => standing.get(id) ?? []);
    const worked = possible.filter(stint => shiftOfStint(stint, nearby, timezone) === shift);
    return worked.length > 0 ? {...shift, ...attendanceOf(worked)} : [];
  });
}

/** Every shift is created or revived here, because people often scan before they are given one. */
export async function saveShifts(context: ShiftContext, saved: readonly NewShift[]): Promise<void> {
  const tomorrow = addDays(context.today, 1);
  const begun = saved.filter(shift => shift.date <= tomorrow);
  const attended = indexById(await attendedAmong(context, begun));
  for (const shift of saved) context.change.set(shifts, attended.get(shift.id) ?? shift);
}
