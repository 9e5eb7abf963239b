import {memberIdOf} from '../../../domain/access/records';
import {pulses, type Pulse} from '../../../domain/core/pulses';
import {DAY} from '../../../domain/core/time';
import type {Result} from './changes';
import {describeQuery, type AnyQuery, type Scope} from './liveQuery';

/** What was changed behind the server's back, as by restoring a backup, shows within this time. */
export const LONGEST_REST = 7 * DAY;

/** The state of its pulse that a result is at least as new as. */
export interface Beat {
  of: string;
  heardAt: number;
}

export const pulsesQuery = ({orgId, uid}: Scope): AnyQuery => ({
  collection: pulses,
  where: [['audience', 'in', [orgId, memberIdOf(orgId, uid)]]],
  byChange: true,
});

/** Whose pulse covers everything that the query can return, if anyone's does. */
export function audienceOf(
  {orgId, uid}: Scope,
  {collection: {pulseBy}, where = [], restsWithMy}: AnyQuery,
): string | undefined {
  if (pulseBy === 'orgId') return orgId;
  const me = memberIdOf(orgId, uid);
  const onlyMine = where.some(
    ([field, operator, value]) => field === pulseBy && operator === '==' && value === me,
  );
  return onlyMine || restsWithMy ? me : undefined;
}

export function beatOf(scope: Scope, query: AnyQuery, known: Result | undefined): Beat | undefined {
  const audience = audienceOf(scope, query);
  if (!audience || !known) return undefined;
  const pulse = (known.records as Pulse[]).find(({id}) => id === audience);
  return {
    of: `${pulse?.beats[query.restsWithMy ?? query.collection.name] ?? 0} ${describeQuery(query)}`,
    heardAt: Date.now(),
  };
}

export const mayRest = (held: Beat | undefined, latest: Beat | undefined): boolean =>
  Boolean(
    held &&
    latest &&
    held.of === latest.of &&
    Math.abs(latest.heardAt - held.heardAt) < LONGEST_REST,
  );
