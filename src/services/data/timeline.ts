/*
 * A timeline is a collection that only grows, read newest first: a live window of the newest
 * records, then older pages that are fetched once and cost no listener.
 */
import type {LiveQuery, StoredRecord} from './liveQuery';

export type TimelineQuery<T> = LiveQuery<T> & Required<Pick<LiveQuery<T>, 'orderBy' | 'limit'>>;

/** Keeps what has slid out of the window, unless so much is new that a gap would open. */
export function joinWindow<T extends StoredRecord>(held: readonly T[], newest: readonly T[]): T[] {
  const joint = held.findIndex(record => record.id === newest.at(-1)?.id);
  return joint < 0 ? [...newest] : [...newest, ...held.slice(joint + 1)];
}

export const pageBefore = <T>(query: TimelineQuery<T>, oldest: T): LiveQuery<T> => ({
  ...query,
  startAfter: query.orderBy.map(([field]) => oldest[field]),
});
