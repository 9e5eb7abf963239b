import {
  allows,
  needsSecondFactor,
  type Action,
  type Resource,
} from '../../../domain/access/permissions';
import {
  memberIdOf,
  members,
  orgs,
  type Claims,
  type Member,
  type Org,
} from '../../../domain/access/records';
import {Refusal} from '../../../domain/core/refusal';
import {Reader} from './reader';
import type {Server} from './server';

export interface Caller {
  uid: string;
  token: Claims & {auth_time: number; email?: string};
}

export interface Actor extends Member {
  can(action: Action, resource: Resource): boolean;
}

export function requireCaller(caller: Caller | undefined): Caller {
  if (!caller) throw new Refusal('common:errors.signedOut');
  return caller;
}

/** A token outlives a demotion by up to an hour, so it and the live member must both allow. */
export async function authorize(
  server: Server,
  {uid, token}: Caller,
  orgId: string | null,
): Promise<{actor: Actor; org: Org}> {
  const claimed = orgId && token.orgs?.[orgId];
  if (!claimed) throw new Refusal('common:errors.denied');
  const read = new Reader(server.db, orgId);
  const [member, org] = await Promise.all([
    read.get(members, memberIdOf(orgId, uid)),
    read.get(orgs, orgId),
  ]);
  if (!org || !member?.active) throw new Refusal('common:errors.denied');
  if (
    needsSecondFactor(member.role) &&
    member.factorId !== token.firebase?.second_factor_identifier
  ) {
    throw new Refusal('common:errors.secondFactorNeeded');
  }
  const can: Actor['can'] = (...need) => allows(claimed, need) && allows(member.grants, need);
  return {actor: {...member, can}, org};
}
