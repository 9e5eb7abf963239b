import type {WordingKey} from '../../src/i18n/resources';

export type WordingParams = Record<string, string | number>;

/** A "no" that a person should read. It holds a wording key, so each reader gets their language. */
export class Refusal extends Error {
  constructor(
    readonly key: WordingKey<'errors'>,
    readonly params: WordingParams = {},
  ) {
    super(key);
    this.name = 'Refusal';
  }
}

export const isRefusal = (error: unknown, key: WordingKey<'errors'>): boolean =>
  error instanceof Refusal && error.key === key;

/** Checks a zod message against the wording; forms translate it. */
export const errorKey = (key: WordingKey<'errors'>): string => key;
