import type {Org} from '../../../domain/access/records';
import {groupBy} from '../../../domain/core/lists';
import {addDays, daysFrom, weekStartOf} from '../../../domain/core/time';
import {shiftIdOf, shifts, type NewShift} from '../../../domain/schedule/shifts';
import {inTimeOrder, stintsOf} from '../../../domain/timeclock/hours';
import {timecardIdOf, timecards} from '../../../domain/timeclock/timecards';
import type {Change} from '../core/change';
import {shiftOfStint} from '../timeclock/shiftOfStint';

export interface ShiftContext {
  change: Change;
  org: Org;
  today: string;
}

/** The first clock-in that the timecards hold for each shift, by its id. */
async function clockInsOf(
  {change, org}: ShiftContext,
  wanted: readonly NewShift[],
): Promise<Map<string, number | undefined>> {
  const cardIds = wanted.flatMap(({memberId, date}) =>
    daysFrom(addDays(date, -1), 3).map(day =>
      timecardIdOf(memberId, weekStartOf(day, org.weekStart)),
    ),
  );
  const cardsOf = groupBy(await change.getAll(timecards, cardIds), card => card.memberId);

  async function clockInOf(shift: NewShift): Promise<number | undefined> {
    const {memberId, date} = shift;
    const entries = inTimeOrder(cardsOf.get(memberId)?.flatMap(card => card.entries) ?? []);
    const possible = stintsOf(entries).filter(stint => shiftOfStint(stint, [shift], org.timezone));
    if (possible.length === 0) return undefined;
    const neighborIds = [-1, 1].map(days => shiftIdOf(memberId, addDays(date, days)));
    const nearby = [shift, ...(await change.getAll(shifts, neighborIds))];
    nearby.sort((a, b) => a.date.localeCompare(b.date));
    return possible.find(stint => shiftOfStint(stint, nearby, org.timezone) === shift)?.in.at;
  }
  return new Map(
    await Promise.all(wanted.map(async shift => [shift.id, await clockInOf(shift)] as const)),
  );
}

/** Every shift is created or revived here, because people often scan before they are given one. */
export async function saveShifts(context: ShiftContext, saved: readonly NewShift[]): Promise<void> {
  const tomorrow = addDays(context.today, 1);
  const clockIns = await clockInsOf(
    context,
    saved.filter(shift => shift.clockedInAt === null && shift.date <= tomorrow),
  );
  for (const shift of saved) {
    context.change.set(shifts, {
      ...shift,
      clockedInAt: clockIns.get(shift.id) ?? shift.clockedInAt,
    });
  }
}
