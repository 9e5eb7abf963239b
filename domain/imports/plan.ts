import {z} from 'zod';
import type {WordingKey} from '../../src/i18n/resources';
import type {WordingParams} from '../core/refusal';

export const OUTCOMES = ['new', 'changed', 'unchanged', 'skipped'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export interface Note {
  key: WordingKey<'rowNotes'> | WordingKey<'obstacles'>;
  params?: WordingParams;
}

/** What an import does with one row. The preview shows it, and the server works it out again. */
export interface Entry<Values> {
  id: string;
  outcome: Outcome;
  before: Values | null;
  after: Values;
  /** The fields in which an edit made by hand stands against the file. */
  kept: WordingKey<'fields'>[];
  notes: Note[];
}

export const tallySchema = z.record(z.enum(OUTCOMES), z.number());
export type Tally = z.infer<typeof tallySchema>;

export function tallyOf(entries: readonly {outcome: Outcome}[]): Tally {
  const tally = {new: 0, changed: 0, unchanged: 0, skipped: 0};
  for (const {outcome} of entries) tally[outcome] += 1;
  return tally;
}

/** A value as text that is equal whenever the values are. A list's order doesn't count. */
export const comparable = (value: unknown): string =>
  Array.isArray(value) ? [...value].sort().join('\n') : String(value ?? '');

export const differIn = <T>(a: T, b: T, fields: readonly (keyof T)[]): boolean =>
  fields.some(field => comparable(a[field]) !== comparable(b[field]));

export function outcomeOf<T>(before: T | null, after: T, fields: readonly (keyof T)[]): Outcome {
  if (!before) return 'new';
  return differIn(before, after, fields) ? 'changed' : 'unchanged';
}

export const isWritten = ({outcome}: {outcome: Outcome}): boolean =>
  outcome === 'new' || outcome === 'changed';

export const skipping = <E extends Entry<unknown>>(
  entry: E,
  key: Note['key'],
  params?: WordingParams,
): E => ({
  ...entry,
  outcome: 'skipped',
  after: entry.before ?? entry.after,
  kept: [],
  notes: [{key, params}],
});
