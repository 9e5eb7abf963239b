import type {z} from 'zod';

/** Firestore compares a field with at most this many values at a time. */
export const VALUES_PER_FILTER = 30;

export interface Collection<T> {
  name: string;
  schema: z.ZodType<T>;
  /** The collection that this one is nested under. */
  parent?: string;
  /** Fields beside `updatedAt` that hold the server's time of the write. */
  serverTimes?: readonly string[];
  /** Removal leaves a marker, so that `byChange` queries learn of it. */
  tombstones?: boolean;
  /** The field that says whose pulse a write beats, before it and after: see `pulses.ts`. */
  pulseBy?: 'orgId' | 'memberId' | 'driverId';
  /** A time-to-live policy in `firestore.indexes.json` deletes a record this long after it is set. */
  lifespan?: number;
  /** Its owner may write it again. Other owned records are evidence and never change. */
  replaceable?: boolean;
}

type Operator =
  '==' | '!=' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains' | 'array-contains-any';
export type Filter<Field = string> = readonly [field: Field, operator: Operator, value: unknown];

/** A read within one company. The phone, the panel and the server each add the `orgId` filter. */
export interface Query<T, Field = keyof T & string> {
  collection: Collection<T>;
  parentId?: string;
  where?: readonly Filter<Field>[];
  orderBy?: readonly (readonly [field: Field, direction: 'asc' | 'desc'])[];
  limit?: number;
  /** Values of the `orderBy` fields that the page begins after. */
  startAfter?: readonly unknown[];
}

export const defineCollection = <T>(collection: Collection<T>): Collection<T> => collection;

export const collectionPath = ({name, parent}: Collection<unknown>, parentId?: string): string =>
  parent ? `${parent}/${parentId}/${name}` : name;

export const serverTimeFields = (collection: Collection<unknown>): string[] => [
  'updatedAt',
  ...(collection.serverTimes ?? []),
];

/** Parses a stored document, with server times as milliseconds. Null if missing or removed. */
export function parseStored<T>(
  collection: Collection<T>,
  id: string,
  stored: Record<string, unknown> | undefined,
): T | null {
  if (!stored || stored.removed === true) return null;
  const fields: Record<string, unknown> = {...stored, id};
  for (const field of serverTimeFields(collection)) {
    fields[field] = (stored[field] as {toMillis(): number} | undefined)?.toMillis();
  }
  return collection.schema.parse(fields);
}

/** A query's filters and cursor as an SDK takes them: within the company, times as timestamps. */
export function storedBounds(
  {collection, where = [], orderBy = [], startAfter}: Query<unknown, string>,
  orgId: string,
  toTimestamp: (millis: number) => unknown,
): {filters: Filter[]; cursor: unknown[] | undefined} {
  const times = serverTimeFields(collection);
  const stored = (field: string, value: unknown): unknown =>
    times.includes(field) && typeof value === 'number' ? toTimestamp(value) : value;
  return {
    filters: [
      ['orgId', '==', orgId],
      ...where.map(([field, operator, value]): Filter => [
        field === 'id' ? '__name__' : field,
        operator,
        stored(field, value),
      ]),
    ],
    cursor: startAfter && orderBy.map(([field], index) => stored(field, startAfter[index])),
  };
}
