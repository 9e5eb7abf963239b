import {isDeepStrictEqual} from 'node:util';
import type {Org} from '../../../domain/access/records';
import {indexById} from '../../../domain/core/lists';
import {daysBetween, daysFrom, weekdayOf} from '../../../domain/core/time';
import {inTimeOrder, stintsOf} from '../../../domain/timeclock/hours';
import {weekStartsAround, withEntries} from '../../../domain/timeclock/judge';
import {
  timecardIdOf,
  timecards,
  type Entry,
  type Timecard,
} from '../../../domain/timeclock/timecards';
import type {Change} from '../core/change';
import {Reader} from '../core/reader';
import type {Server} from '../core/server';
import {syncShifts} from './syncShifts';

const entriesOf = (cards: readonly Timecard[]): Entry[] =>
  inTimeOrder(cards.flatMap(card => card.entries));

interface Context {
  server: Server;
  change: Change;
  org: Org;
}

/**
 * The transaction reads by id, so that it locks one person's timecards and a whole station can clock
 * in at once. The query outside it finds any from before a change of the week's first day.
 */
async function cardsAround(
  {server, change, org}: Context,
  memberId: string,
  entries: Entry[],
): Promise<Timecard[]> {
  const [first, last] = weekStartsAround(entries, org.timezone);
  const existing = await new Reader(server.db, org.id).list({
    collection: timecards,
    where: [
      ['memberId', '==', memberId],
      ['weekStart', '>=', first],
      ['weekStart', '<=', last],
    ],
  });
  const weekStarts = daysFrom(first, daysBetween(first, last) + 1).filter(
    day => weekdayOf(day) === org.weekStart || existing.some(card => card.weekStart === day),
  );
  return change.getAll(
    timecards,
    weekStarts.map(day => timecardIdOf(memberId, day)),
  );
}

/** Judges new or changed entries among a person's others, and stores all that follows from them. */
export async function recordEntries(
  context: Context,
  {memberId, entries, reopenedId}: {memberId: string; entries: Entry[]; reopenedId?: string},
): Promise<Map<string, Entry>> {
  const {change, org} = context;
  const stored = await cardsAround(context, memberId, entries);
  const open = stored.map(card => (card.id === reopenedId ? {...card, approval: null} : card));
  const cards = withEntries(open, entries, memberId, org);

  const storedById = indexById(stored);
  for (const card of cards) {
    if (!isDeepStrictEqual(card, storedById.get(card.id))) change.set(timecards, card);
  }
  const judged = entriesOf(cards);
  await syncShifts(change, memberId, org.timezone, stintsOf(entriesOf(stored)), stintsOf(judged));
  return indexById(judged);
}
