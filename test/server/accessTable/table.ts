import type {Callable} from '../../../domain/core/callable';
import type {Collection} from '../../../domain/core/collection';
import type {Team} from '../../support/team';

/** `self` is the driver whom the record is about, or who owns it. */
export const PERSONAS = [
  'self',
  'colleague',
  'dispatcher',
  'manager',
  'owner',
  'ownerWithoutFactor',
  'ownerWithOtherFactor',
  'deactivated',
  'otherOwner',
  'nobody',
] as const;
export type Persona = (typeof PERSONAS)[number];

export const ADMINS: Persona[] = ['manager', 'owner'];
export const STAFF: Persona[] = ['dispatcher', ...ADMINS];
export const SELF_AND_STAFF: Persona[] = ['self', ...STAFF];
export const MEMBERS: Persona[] = ['self', 'colleague', ...STAFF];
export const SIGNED_IN = PERSONAS.filter(persona => persona !== 'nobody');

interface Example {
  id: string;
  /** The parent document's id, in a nested collection. */
  under?: string;
  [field: string]: unknown;
}

export interface CollectionRow {
  collection: Pick<Collection<unknown>, 'name'> & Partial<Collection<unknown>>;
  /** Tells apart several rows of one collection. */
  about?: string;
  /** A record about `team.driver`, without `orgId`, owner fields or server times. It isn't stored yet. */
  example(team: Team): Example | Promise<Example>;
  readers: Persona[];
  /** Its owner creates it, and nobody else. Otherwise no client writes it. */
  owned?: boolean;
}

export interface CallableRow {
  callable: Callable;
  callers: readonly Persona[];
  /** Needed only where who is let in depends on the input. */
  input?(team: Team): unknown;
}

export interface AccessRows {
  collections?: CollectionRow[];
  callables?: CallableRow[];
}

/** Enough of a server-written record for rules that look only at whom it is about. */
export const aboutDriver = ({driver}: Team): Example => ({
  id: `${driver.id}_example`,
  memberId: driver.id,
});
