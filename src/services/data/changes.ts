import {describeQuery, type AnyQuery, type StoredRecord} from './liveQuery';
import type {Beat} from './resting';

/** A write is stamped a moment before it commits, so a slightly older stamp may still appear. */
export const COMMIT_LAG = 5000;

/** How far a `byChange` query has read. */
export interface Mark {
  query: string;
  /** Everything stamped up to here is held. */
  settled: number;
  newest: number;
}

export interface Result {
  records: StoredRecord[];
  mark?: Mark;
  beat?: Beat;
}

export interface Snapshot {
  records: StoredRecord[];
  /** Every document in the answer, tombstones included. */
  stamps: StoredRecord[];
  /** A time that the server's clock had passed when it was asked. */
  askedAt: number;
}

export const changesSince = (base: Result, query: AnyQuery): AnyQuery => ({
  ...query,
  where: [
    ...(query.where ?? []),
    [query.orderBy?.[0]?.[0] ?? 'updatedAt', '>', base.mark?.settled ?? 0],
  ],
});

function newestFirst(records: StoredRecord[], {orderBy, limit}: AnyQuery): StoredRecord[] {
  if (!orderBy) return records;
  const lead = (a: object, b: object): number =>
    orderBy.map(([field]) => Reflect.get(b, field) - Reflect.get(a, field)).find(Boolean) ?? 0;
  return records.sort(lead).slice(0, limit);
}

/** Lays what changed since `base.mark` over `base`. */
export function applyChanges(
  base: Result,
  query: AnyQuery,
  {records, stamps, askedAt}: Snapshot,
): Result {
  const changed = new Set(stamps.map(stamp => stamp.id));
  const newestBefore = base.mark?.newest ?? 0;
  const newest = stamps.reduce((latest, {updatedAt}) => Math.max(latest, updatedAt), newestBefore);
  return {
    records: newestFirst(
      [...base.records.filter(record => !changed.has(record.id)), ...records],
      query,
    ),
    // This listen has looked again behind the last one's newest stamp, which settles it.
    mark: {
      query: describeQuery(query),
      newest,
      settled: Math.max(newestBefore, Math.max(newest, askedAt) - COMMIT_LAG),
    },
  };
}
