import {FieldValue} from 'firebase-admin/firestore';
import {encodeGrants, type Role} from '../../../domain/access/permissions';
import {
  accounts,
  MAX_COMPANIES_PER_USER,
  memberIdOf,
  members,
  permissions,
  phones,
  profiles,
  type Account,
  type Profile,
} from '../../../domain/access/records';
import {parseStored} from '../../../domain/core/collection';
import {Refusal} from '../../../domain/core/refusal';
import {searchable} from '../../../domain/core/text';
import type {Server} from '../core/server';
import {transact} from '../core/transact';
import {syncAccount} from './syncAccount';

export interface NewPerson extends Partial<
  Pick<Profile, 'transporterId' | 'payrollId' | 'qualifications'>
> {
  email: string;
  displayName: string;
  role: Role;
  phone?: string | null;
}

async function accountFor({auth, db}: Server, email: string): Promise<Omit<Account, 'updatedAt'>> {
  const {users} = await auth.getUsers([{email}]);
  const {uid} = users[0] ?? (await auth.createUser({email}));
  const ref = db.collection(accounts.name).doc(uid);
  const existing = parseStored(accounts, uid, (await ref.get()).data());
  if (existing) return existing;
  const fresh = {memberships: [], factorId: null};
  await ref.create({...fresh, updatedAt: FieldValue.serverTimestamp()});
  return {...fresh, id: uid};
}

async function addPerson(server: Server, orgId: string, person: NewPerson): Promise<string> {
  const {role, displayName, phone = null, ...profile} = person;
  const account = await accountFor(server, person.email);
  const id = memberIdOf(orgId, account.id);
  await transact(server, orgId, async change => {
    if (await change.get(members, id)) return;
    if (account.memberships.length >= MAX_COMPANIES_PER_USER) {
      throw new Refusal('access:errors.tooManyCompanies', {max: MAX_COMPANIES_PER_USER});
    }
    const {levels} = await change.require(permissions, `${orgId}_${role}`);
    change.set(members, {
      id,
      userId: account.id,
      role,
      grants: encodeGrants(role, levels),
      factorId: account.factorId,
      displayName,
      searchName: searchable(displayName),
      phoneHidden: false,
      active: true,
      deactivatedAt: null,
    });
    change.set(profiles, {
      id,
      memberId: id,
      transporterId: null,
      payrollId: null,
      qualifications: [],
      ...profile,
    });
    change.set(phones, {id, memberId: id, number: phone, hidden: false});
  });
  await syncAccount(server, account.id);
  return account.id;
}

/**
 * Gives each person a membership, and an account if their email has none. Someone who is already a
 * member is left as they are. Returns their user ids, in order.
 */
export const addPeople = (
  server: Server,
  orgId: string,
  people: readonly NewPerson[],
): Promise<string[]> => Promise.all(people.map(person => addPerson(server, orgId, person)));
