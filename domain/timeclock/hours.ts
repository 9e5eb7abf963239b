import {sum} from '../core/numbers';
import {HOUR} from '../core/time';
import {CLOCK_TOLERANCE} from './entries';
import {endsShift, type PunchType} from './punches';
import type {Entry} from './timecards';

/** A clock-out later than this after the clock-in belongs to another day's work. */
export const LONGEST_SHIFT = 20 * HOUR;
export const FULL_WEEK = 40 * HOUR;

/** At one instant, what ends comes before what begins. */
const TIE_ORDER: PunchType[] = ['mealEnd', 'out', 'forgotOut', 'in', 'mealStart'];

export const inTimeOrder = (entries: readonly Entry[]): Entry[] =>
  [...entries].sort(
    (a, b) =>
      a.at - b.at ||
      TIE_ORDER.indexOf(a.type) - TIE_ORDER.indexOf(b.type) ||
      (a.id < b.id ? -1 : 1),
  );

/** From a clock-in to its clock-out. */
export interface Stint {
  in: Entry;
  out?: Entry;
  meals: {start: Entry; end?: Entry}[];
}

/** Takes judged entries, in time order. */
export function stintsOf(entries: readonly Entry[]): Stint[] {
  const stints: Stint[] = [];
  for (const entry of entries) {
    if (entry.verdict !== 'accepted') continue;
    const stint = stints.at(-1);
    const meal = stint?.meals.at(-1);
    if (entry.type === 'in') stints.push({in: entry, meals: []});
    else if (entry.type === 'mealStart') stint?.meals.push({start: entry});
    else if (stint && endsShift(entry.type)) stint.out = entry;
    else if (meal) meal.end = entry;
  }
  return stints;
}

/** A meal that never ended takes nothing off, unless it is running until `now`. */
export const mealTimeOf = ({meals}: Stint, now?: number): number =>
  sum(meals.map(({start, end}) => (end?.at ?? now ?? start.at) - start.at));

/** Milliseconds of the finished stints, unrounded. */
export function totalsOf(entries: readonly Entry[]): {worked: number; meals: number} {
  const totals = {worked: 0, meals: 0};
  for (const stint of stintsOf(entries)) {
    if (!stint.out) continue;
    const meals = mealTimeOf(stint);
    totals.meals += meals;
    totals.worked += stint.out.at - stint.in.at - meals;
  }
  return totals;
}

export type ClockState =
  | {phase: 'out'; stint?: Stint}
  | {phase: 'forgotten'; stint: Stint}
  | {phase: 'in' | 'meal'; stint: Stint; since: number; worked: number};

export function clockStateOf(entries: readonly Entry[], now: number): ClockState {
  // A punch from a phone whose clock runs days ahead says nothing about today.
  const stint = stintsOf(entries.filter(entry => entry.at <= now + CLOCK_TOLERANCE)).at(-1);
  if (!stint || stint.out) return {phase: 'out', stint};
  if (now - stint.in.at > LONGEST_SHIFT) return {phase: 'forgotten', stint};
  const meal = stint.meals.find(({end}) => !end);
  return {
    phase: meal ? 'meal' : 'in',
    stint,
    since: (meal?.start ?? stint.in).at,
    worked: Math.max(0, now - stint.in.at - mealTimeOf(stint, now)),
  };
}
