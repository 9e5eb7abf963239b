import type {UserRecord} from 'firebase-admin/auth';
import {needsSecondFactor, ROLES} from '../../../domain/access/permissions';
import {memberIdOf, type Claims} from '../../../domain/access/records';
import {VALUES_PER_FILTER} from '../../../domain/core/collection';
import {chunksOf, groupBy} from '../../../domain/core/lists';
import {pushPreferences, type Topic} from '../../../domain/notifications/records';
import {findUsers} from '../access/authUsers';
import {Reader} from '../core/reader';
import type {Server} from '../core/server';
import {phonesOf, type RegisteredPhone} from './pushDirectory';

export type Audience = Map<string, (RegisteredPhone & {grants: string | undefined})[]>;

const grantsOf = (user: UserRecord | undefined, orgId: string): string | undefined =>
  (user?.customClaims as Claims | undefined)?.orgs?.[orgId];

/** A push shows company data, so it goes only to a session that could still open the company. */
function isAdmitted(phone: RegisteredPhone, user: UserRecord | undefined, orgId: string): boolean {
  const role = ROLES[Number(grantsOf(user, orgId)?.[0])];
  if (!user || !role || user.disabled) return false;
  if (phone.signedInAt < Date.parse(user.tokensValidAfterTime ?? '')) return false;
  const factors = user.multiFactor?.enrolledFactors ?? [];
  return !needsSecondFactor(role) || factors.some(factor => factor.uid === phone.factorId);
}

// Asking for the exceptions costs one read per thirty people who keep the topic on.
async function uidsMuting(read: Reader, topic: Topic, uids: string[]): Promise<Set<string>> {
  const found = await Promise.all(
    chunksOf(uids, VALUES_PER_FILTER).map(chunk =>
      read.list({
        collection: pushPreferences,
        where: [
          ['ownerUid', 'in', chunk],
          ['muted', 'array-contains', topic],
        ],
      }),
    ),
  );
  return new Set(found.flat().map(preferences => preferences.ownerUid));
}

/** The phones that may and want to hear of a topic, by member id. */
export async function audienceOf(
  server: Server,
  orgId: string,
  topic: Topic,
  memberIds: readonly string[],
): Promise<Audience> {
  const read = new Reader(server.db, orgId);
  const phones = await phonesOf(read, memberIds);
  const uids = [...new Set(phones.map(phone => phone.uid))];
  const [found, muting] = await Promise.all([
    findUsers(
      server,
      uids.map(uid => ({uid})),
    ),
    uidsMuting(read, topic, uids),
  ]);
  const users = new Map(found.map(user => [user.uid, user]));
  return groupBy(
    phones
      .filter(phone => !muting.has(phone.uid) && isAdmitted(phone, users.get(phone.uid), orgId))
      .map(phone => ({...phone, grants: grantsOf(users.get(phone.uid), orgId)})),
    phone => memberIdOf(orgId, phone.uid),
  );
}
