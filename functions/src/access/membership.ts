/*
 * Changes to someone who is already a member. Each holds the rank and last-owner rules, audits
 * itself, and does nothing if nothing differs. Call `syncMembers` once the change has committed.
 */
import {requireRank, type PersonDetails} from '../../../domain/access/people';
import type {Role} from '../../../domain/access/permissions';
import {members, phones, profiles, type Member} from '../../../domain/access/records';
import {Refusal} from '../../../domain/core/refusal';
import {searchable} from '../../../domain/core/text';
import type {Change} from '../core/change';
import type {CompanyCall} from '../core/handlers';
import {releaseShifts} from '../schedule/releaseShifts';
import {requireRoom} from './accountRecords';
import {grantsByRole} from './grants';
import {markStale} from './syncAccount';

const FORMER_NAMES_KEPT = 5;

type Call = Pick<CompanyCall<unknown>, 'server' | 'actor' | 'today'>;

/** A field that is left out stays as it is. */
export type PersonEdit = Partial<Omit<PersonDetails, 'email' | 'role'>>;

async function managedMember(change: Change, {actor}: Call, memberId: string): Promise<Member> {
  const member = await change.require(members, memberId);
  requireRank(actor.role, member.role);
  return member;
}

async function requireAnotherOwner(change: Change, leaving: Member): Promise<void> {
  if (leaving.role !== 'owner') return;
  const owners = await change.list({collection: members, where: [['role', '==', 'owner']]});
  if (!owners.some(owner => owner.active && owner.id !== leaving.id)) {
    throw new Refusal('company:errors.lastOwner');
  }
}

const differs = <T extends object>(stored: T, fields: Partial<T>): boolean =>
  Object.entries(fields).some(
    ([field, value]) =>
      value !== undefined && JSON.stringify(value) !== JSON.stringify(stored[field as keyof T]),
  );

export async function editPerson(
  change: Change,
  call: Call,
  memberId: string,
  {displayName, phone: number, transporterId, payrollId, qualifications}: PersonEdit,
): Promise<void> {
  const [member, profile, phone] = await Promise.all([
    managedMember(change, call, memberId),
    change.require(profiles, memberId),
    change.require(phones, memberId),
  ]);
  const name = displayName ?? member.displayName;
  if (name !== member.displayName) {
    change.update(members, memberId, {
      displayName: name,
      searchName: searchable(name),
      formerNames: [...(member.formerNames ?? []), member.displayName].slice(-FORMER_NAMES_KEPT),
    });
    markStale(change, member);
    change.audit(call.actor, 'company:audit.personRenamed', {before: member.displayName, name});
  }
  const facts = {transporterId, payrollId, qualifications};
  const [newFacts, newNumber] = [differs(profile, facts), differs(phone, {number})];
  if (newFacts) change.update(profiles, memberId, facts);
  if (newNumber) change.update(phones, memberId, {number});
  if (newFacts || newNumber) change.audit(call.actor, 'company:audit.personEdited', {name});
}

export async function changeRole(
  change: Change,
  call: Call,
  memberId: string,
  role: Role,
): Promise<void> {
  const member = await managedMember(change, call, memberId);
  if (role === member.role) return;
  requireRank(call.actor.role, role);
  await requireAnotherOwner(change, member);
  change.update(members, memberId, {role, grants: (await grantsByRole(change))[role]});
  markStale(change, member);
  change.audit(call.actor, 'company:audit.roleChanged', {
    name: member.displayName,
    before: `common:roles.${member.role}`,
    role: `common:roles.${role}`,
  });
}

/** Their coming shifts reopen, and their records stay. */
export async function deactivateMember(
  change: Change,
  call: Call,
  memberId: string,
): Promise<void> {
  const member = await managedMember(change, call, memberId);
  if (!member.active) return;
  await requireAnotherOwner(change, member);
  // This also keeps an owner when one change deactivates several.
  if (memberId === call.actor.id) throw new Refusal('company:errors.notYourself');
  change.update(members, memberId, {active: false, deactivatedAt: call.server.now()});
  markStale(change, member);
  await releaseShifts(change, memberId, call.today);
  change.audit(call.actor, 'company:audit.deactivated', {name: member.displayName});
}

/** They come back in the role they had, with the permissions that it has now. */
export async function rehireMember(change: Change, call: Call, memberId: string): Promise<void> {
  const member = await managedMember(change, call, memberId);
  if (member.active) return;
  await requireRoom(call.server, [member.userId], change.orgId);
  const grants = (await grantsByRole(change))[member.role];
  change.update(members, memberId, {active: true, deactivatedAt: null, grants});
  markStale(change, member);
  change.audit(call.actor, 'company:audit.rehired', {name: member.displayName});
}
