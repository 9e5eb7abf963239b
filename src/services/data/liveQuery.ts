import type {Query} from '../../../domain/core/collection';

export interface StoredRecord {
  id: string;
  updatedAt: number;
}

/** Whose data, in which company. Nothing is cached outside a scope. */
export interface Scope {
  uid: string;
  orgId: string;
}

/** Stands for the company in the scope of what belongs to the account itself. */
export const NO_COMPANY = '-';

export interface LiveQuery<T, Field = keyof T & string> extends Query<T, Field> {
  /** Follow this one document. The rules deny a missing one, so list those that may not exist. */
  id?: string;
  /** A lasting name for a query whose bounds roll, so that yesterday's result opens offline today. */
  savedAs?: string;
  /**
   * Read only what changed since the saved result. It needs filters on fields that never change, and
   * a collection that removes nothing or leaves tombstones. With a limit, the records must never
   * change, and be ordered by a server time, newest first, then by numbers.
   */
  byChange?: boolean;
  /** Read it directly on opening, even if it rests: one round trip, where a new listener takes four. */
  urgent?: boolean;
  /** Names a count in this person's own pulse that the server also beats for these records. */
  restsWithMy?: string;
  /** Stop following once the result says all that is wanted `about` something. */
  until?: {about: string; isMet(records: T[]): boolean};
}

export type AnyQuery = LiveQuery<StoredRecord, string>;

export const describeQuery = ({collection, ...bounds}: AnyQuery): string =>
  `${collection.name}${JSON.stringify(bounds)}`;

export const scopePrefix = ({uid, orgId}: Scope): string => `${uid}/${orgId}/`;

export const cacheKeyOf = (scope: Scope, query: AnyQuery): string =>
  scopePrefix(scope) + (query.savedAs ?? describeQuery(query));
