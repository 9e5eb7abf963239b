import {isDeepStrictEqual} from 'node:util';
import {FieldValue} from 'firebase-admin/firestore';
import {accounts, members, orgs, type Membership} from '../../../domain/access/records';
import {parseStored} from '../../../domain/core/collection';
import {Reader} from '../core/reader';
import type {Server} from '../core/server';

async function membershipsOf({db}: Server, uid: string): Promise<Membership[]> {
  const {docs} = await db.collection(members.name).where('userId', '==', uid).get();
  const active = docs
    .flatMap(doc => parseStored(members, doc.id, doc.data()) ?? [])
    .filter(member => member.active);
  return Promise.all(
    active.map(async ({orgId, role, grants, displayName}) => {
      const org = await new Reader(db, orgId).require(orgs, orgId);
      return {orgId, role, grants, displayName, orgName: org.name};
    }),
  );
}

/**
 * Brings a user's claims and account document in line with their member documents. Claims go
 * first, because an open app refreshes its token when it sees the account change.
 */
export async function syncAccount(server: Server, uid: string): Promise<void> {
  let written: Membership[] | undefined;
  let memberships = await membershipsOf(server, uid);
  // Claims have no transactions, so look again in case another company changed this user meanwhile.
  while (!isDeepStrictEqual(memberships, written)) {
    await server.auth.setCustomUserClaims(uid, {
      orgs: Object.fromEntries(memberships.map(({orgId, grants}) => [orgId, grants])),
    });
    await server.db
      .collection(accounts.name)
      .doc(uid)
      .update({memberships, updatedAt: FieldValue.serverTimestamp()});
    written = memberships;
    memberships = await membershipsOf(server, uid);
  }
}
