import {addDays, clockTimeAt, instantOf} from '../core/time';
import {LONGEST_SHIFT, type Stint} from './hours';
import type {Entry} from './timecards';

export interface LeavingBounds {
  /** The date of the clock-in. */
  date: string;
  after: number;
  until: number;
}

/** Someone who forgot to clock out left after their last punch, and before they next clocked in. */
export function leavingBoundsOf(
  stint: Stint,
  entries: readonly Entry[],
  now: number,
): LeavingBounds {
  const meal = stint.meals.at(-1);
  const after = (meal?.end ?? meal?.start ?? stint.in).at;
  const nextIn = entries.find(
    ({type, at, date, verdict}) =>
      type === 'in' && at > after && (verdict === 'accepted' || date > stint.in.date),
  );
  const until = Math.min(now, stint.in.at + LONGEST_SHIFT, nextIn?.at ?? Infinity);
  return {date: stint.in.date, after, until};
}

/** The instant that a time of day means, on the clock-in's date or past midnight. */
export const leavingInstantOf = (
  time: string,
  {date, after, until}: LeavingBounds,
  timezone: string,
): number | undefined =>
  [date, addDays(date, 1)]
    .map(day => instantOf(day, time, timezone))
    .find(at => after < at && at <= until);

export interface LeavingSuggestion {
  time: string;
  basis: 'inspection' | 'shiftEnd';
}

export function suggestLeavingTime(
  known: Record<LeavingSuggestion['basis'], number | undefined>,
  bounds: LeavingBounds,
  timezone: string,
): LeavingSuggestion | undefined {
  for (const basis of ['inspection', 'shiftEnd'] as const) {
    const at = known[basis];
    if (at !== undefined && bounds.after < at && at <= bounds.until) {
      return {basis, time: clockTimeAt(at, timezone)};
    }
  }
  return undefined;
}
