import {isDeepStrictEqual} from 'node:util';
import {FieldValue, type DocumentReference} from 'firebase-admin/firestore';
import {
  accounts,
  MAX_COMPANIES_PER_USER,
  members,
  orgs,
  type Account,
  type Membership,
} from '../../../domain/access/records';
import {parseStored, type Collection} from '../../../domain/core/collection';
import {groupBy, indexById} from '../../../domain/core/lists';
import {Refusal} from '../../../domain/core/refusal';
import {compareText} from '../../../domain/core/text';
import type {Server} from '../core/server';

export const accountRef = ({db}: Server, uid: string): DocumentReference =>
  db.collection(accounts.name).doc(uid);

async function readAcrossCompanies<T extends {id: string}>(
  {db}: Server,
  collection: Collection<T>,
  ids: readonly string[],
): Promise<Map<string, T>> {
  const refs = [...new Set(ids)].map(id => db.collection(collection.name).doc(id));
  const found = refs.length > 0 ? await db.getAll(...refs) : [];
  return indexById(found.flatMap(doc => parseStored(collection, doc.id, doc.data()) ?? []));
}

export const readAccounts = (
  server: Server,
  uids: readonly string[],
): Promise<Map<string, Account>> => readAcrossCompanies(server, accounts, uids);

/** Refuses if one more company wouldn't fit in the token of any of these users, unless it is `orgId` again. */
export async function requireRoom(
  server: Server,
  uids: readonly string[],
  orgId?: string,
): Promise<void> {
  for (const {memberships} of (await readAccounts(server, uids)).values()) {
    if (memberships.filter(each => each.orgId !== orgId).length >= MAX_COMPANIES_PER_USER) {
      throw new Refusal('access:errors.tooManyCompanies', {max: MAX_COMPANIES_PER_USER});
    }
  }
}

/**
 * Copies memberships from member documents to accounts, and the pinned factor the other way, for up
 * to 30 users. It looks again after writing, in case another company changed one of them meanwhile.
 */
export async function alignAccounts(
  server: Server,
  uids: readonly string[],
): Promise<Map<string, Account>> {
  const [held, {docs}] = await Promise.all([
    readAccounts(server, uids),
    server.db.collection(members.name).where('userId', 'in', uids).get(),
  ]);
  const everyMember = docs.flatMap(doc => parseStored(members, doc.id, doc.data()) ?? []);
  const orgIds = everyMember.map(member => member.orgId);
  const companies = await readAcrossCompanies(server, orgs, orgIds);
  const byUser = groupBy(everyMember, member => member.userId);

  const fixes: [DocumentReference, object][] = [];
  for (const uid of uids) {
    const own = byUser.get(uid) ?? [];
    const memberships = own.flatMap(({active, orgId, role, grants, displayName}): Membership[] => {
      const org = companies.get(orgId);
      return active && org ? [{orgId, role, grants, displayName, orgName: org.name}] : [];
    });
    memberships.sort((a, b) => compareText(a.orgName, b.orgName));
    if (!isDeepStrictEqual(memberships, held.get(uid)?.memberships)) {
      fixes.push([accountRef(server, uid), {memberships}]);
    }
    const factorId = held.get(uid)?.factorId ?? null;
    for (const {id} of own.filter(member => member.factorId !== factorId)) {
      fixes.push([server.db.collection(members.name).doc(id), {factorId}]);
    }
  }
  if (fixes.length === 0) return held;

  const batch = server.db.batch();
  for (const [ref, fields] of fixes) {
    batch.set(ref, {...fields, updatedAt: FieldValue.serverTimestamp()}, {merge: true});
  }
  await batch.commit();
  return alignAccounts(server, uids);
}
