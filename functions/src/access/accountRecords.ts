import {isDeepStrictEqual} from 'node:util';
import {FieldValue, type DocumentReference} from 'firebase-admin/firestore';
import {
  accounts,
  MAX_COMPANIES_PER_USER,
  memberIdOf,
  members,
  orgs,
  type Account,
  type Member,
  type Membership,
  type Org,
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

function membershipsAmong(own: readonly Member[], companies: Map<string, Org>): Membership[] {
  return own
    .flatMap(({active, orgId, role, grants, displayName, joined}) => {
      const org = companies.get(orgId);
      return active && org ? [{orgId, role, grants, displayName, joined, orgName: org.name}] : [];
    })
    .sort((a, b) => compareText(a.orgName, b.orgName));
}

/** A user, and perhaps a company that their account doesn't list yet. */
export type Affected = Pick<Member, 'userId'> & Partial<Pick<Member, 'orgId'>>;

/**
 * Copies memberships from member documents to accounts, and the pinned factor the other way. It
 * looks again after writing, in case another company changed one of these users meanwhile.
 */
export async function alignAccounts(
  server: Server,
  affected: readonly Affected[],
): Promise<Map<string, Account>> {
  const byUser = groupBy(affected, each => each.userId);
  const held = await readAccounts(server, [...byUser.keys()]);
  const users = [...byUser].map(([uid, named]) => {
    const known = held.get(uid)?.orgIds ?? [];
    const orgIds = [...new Set([...known, ...named.flatMap(each => each.orgId ?? [])])];
    const memberIds = orgIds.map(orgId => memberIdOf(orgId, uid));
    return {uid, orgIds, memberIds, hasGrown: orgIds.length > known.length};
  });
  const everyMember = await readAcrossCompanies(
    server,
    members,
    users.flatMap(user => user.memberIds),
  );
  const companies = await readAcrossCompanies(
    server,
    orgs,
    users.flatMap(user => user.orgIds),
  );

  const fixes: [DocumentReference, object][] = [];
  for (const {uid, orgIds, memberIds, hasGrown} of users) {
    const own = memberIds.flatMap(id => everyMember.get(id) ?? []);
    const memberships = membershipsAmong(own, companies);
    if (hasGrown || !isDeepStrictEqual(memberships, held.get(uid)?.memberships ?? [])) {
      fixes.push([
        accountRef(server, uid),
        {memberships, orgIds: FieldValue.arrayUnion(...orgIds)},
      ]);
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
  return alignAccounts(server, affected);
}
