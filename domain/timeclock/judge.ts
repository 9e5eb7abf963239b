/*
 * Judges punches in time order, on the server and, for what is still unsent, on the phone. A verdict
 * depends only on the punches of the week before it and never on their order of arrival, so a few
 * timecards are all that a new punch needs or can change.
 */
import type {Org} from '../access/records';
import {addDays, DAY, dayAt, MINUTE, weekStartOf} from '../core/time';
import {attentionAtOf} from './exceptions';
import {inTimeOrder, LONGEST_SHIFT} from './hours';
import {endsShift} from './punches';
import {lastDayOf, timecardIdOf, type Entry, type Timecard, type Verdict} from './timecards';

const DOUBLE_SCAN = 2 * MINUTE;
/** How long an unanswered clock-in stands in the way of the next. */
const CLOCK_IN_MEMORY = 6 * DAY;

/** No other punch can change these. */
const FINAL: readonly Verdict[] = ['wrongCode', 'replacedCode', 'removed'];
const IGNORED: readonly Verdict[] = [...FINAL, 'duplicate', 'weekLocked'];

export const isDoubleScan = ({type, at}: Pick<Entry, 'type' | 'at'>, previous: Entry): boolean =>
  previous.type === type &&
  !IGNORED.includes(previous.verdict) &&
  Math.abs(at - previous.at) < DOUBLE_SCAN;

interface Clock {
  previous?: Entry;
  /** The last clock-in, accepted or not, that no clock-out has followed. */
  unansweredIn?: Entry;
  /** The clock-in of the shift under way. */
  opening?: Entry;
  onMeal?: boolean;
}

function judged(entry: Entry, clock: Clock, timezone: string): Pick<Entry, 'verdict' | 'date'> {
  const {type, at} = entry;
  const {previous, unansweredIn, opening, onMeal = false} = clock;
  if (previous && isDoubleScan(entry, previous)) {
    return {verdict: 'duplicate', date: previous.date};
  }
  if (type === 'in') {
    const blocked = unansweredIn && at - unansweredIn.at <= CLOCK_IN_MEMORY;
    return {verdict: blocked ? 'alreadyIn' : 'accepted', date: dayAt(at, timezone)};
  }
  if (!opening || at - opening.at > LONGEST_SHIFT) {
    return {verdict: 'notIn', date: dayAt(at, timezone)};
  }
  const inTurn = endsShift(type) || (type === 'mealEnd') === onMeal;
  return {verdict: inTurn ? 'accepted' : 'mealOutOfTurn', date: opening.date};
}

function after(entry: Entry, clock: Clock): Clock {
  if (IGNORED.includes(entry.verdict)) return clock;
  if (endsShift(entry.type)) return {previous: entry};
  const accepted = entry.verdict === 'accepted';
  if (entry.type === 'in') {
    return {...(accepted ? {opening: entry} : clock), previous: entry, unansweredIn: entry};
  }
  return {...clock, previous: entry, onMeal: accepted ? entry.type === 'mealStart' : clock.onMeal};
}

/** The first days of the timecards that `withEntries` needs for these entries. */
export function weekStartsAround(entries: readonly Entry[], timezone: string): [string, string] {
  const times = entries.map(entry => entry.at);
  return [
    addDays(dayAt(Math.min(...times), timezone), -13),
    addDays(dayAt(Math.max(...times), timezone), 8),
  ];
}

/** One person's timecards once these entries are added, or replace those with their ids. */
export function withEntries(
  cards: readonly Timecard[],
  changed: readonly Entry[],
  memberId: string,
  {timezone, weekStart: firstWeekday}: Pick<Org, 'timezone' | 'weekStart'>,
): Timecard[] {
  const next: Timecard[] = [];
  const byId = new Map<string, Entry>();
  const sealedIn = new Map<string, Timecard>();
  for (const card of cards) {
    const emptied = {...card, entries: []};
    next.push(emptied);
    for (const entry of card.entries) {
      byId.set(entry.id, entry);
      if (card.approval && entry.verdict !== 'weekLocked') sealedIn.set(entry.id, emptied);
    }
  }
  for (const entry of changed) byId.set(entry.id, entry);

  // Two cards cover one date only after the company has changed its week's first day.
  function cardFor(date: string): Timecard {
    const covering = next.filter(
      ({weekStart}) => weekStart <= date && date <= lastDayOf(weekStart),
    );
    const found = covering.find(card => card.approval) ?? covering[0];
    if (found) return found;
    const weekStart = weekStartOf(date, firstWeekday);
    const id = timecardIdOf(memberId, weekStart);
    const card = {id, memberId, weekStart, entries: [], attentionAt: null, approval: null};
    next.push(card);
    return card;
  }

  const firstChange = Math.min(...changed.map(entry => entry.at));
  let clock: Clock = {};
  for (let entry of inTimeOrder([...byId.values()])) {
    const sealed = sealedIn.get(entry.id);
    if (!sealed && entry.at >= firstChange && !FINAL.includes(entry.verdict)) {
      entry = {...entry, ...judged(entry, clock, timezone)};
      if (cardFor(entry.date).approval) entry.verdict = 'weekLocked';
    }
    (sealed ?? cardFor(entry.date)).entries.push(entry);
    clock = after(entry, clock);
  }
  return next.map(card => ({...card, attentionAt: attentionAtOf(card.entries)}));
}
