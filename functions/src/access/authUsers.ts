import {randomBytes} from 'node:crypto';
import type {UserIdentifier, UserRecord} from 'firebase-admin/auth';
import type {Claims} from '../../../domain/access/records';
import {chunksOf} from '../../../domain/core/lists';
import {hashOf} from '../../../domain/core/text';
import {MINUTE} from '../../../domain/core/time';
import type {Server} from '../core/server';
import {inGroups} from './pacing';

// The most that Firebase Auth takes in one request.
export const LOOK_UP_SIZE = 100;
const IMPORT_SIZE = 1000;
/** Longer than any function runs. */
const RESERVATION_LIFE = 10 * MINUTE;

interface NewUser {
  email: string;
  customClaims: Claims;
}
type Issued = NewUser & {uid: string};

export async function findUsers(
  {auth}: Server,
  wanted: readonly UserIdentifier[],
): Promise<UserRecord[]> {
  const answers = await inGroups(wanted, LOOK_UP_SIZE, group => auth.getUsers(group));
  return answers.flatMap(({users}) => users);
}

/** An import doesn't check that emails are unique, so two at once must agree on each user id first. */
function reserveIds({db, now}: Server, users: NewUser[]): Promise<Issued[]> {
  const refOf = ({email}: NewUser) => db.collection('reservedEmails').doc(hashOf(email));
  return db.runTransaction(async transaction => {
    const earlier = await transaction.getAll(...users.map(refOf));
    return users.map((user, index) => {
      const held = earlier[index]?.data();
      const uid: string =
        held && held.expiresAt.toMillis() > now() ? held.uid : randomBytes(14).toString('hex');
      transaction.set(refOf(user), {uid, expiresAt: new Date(now() + RESERVATION_LIFE)});
      return {...user, uid};
    });
  });
}

/** Makes accounts without passwords, in bulk and with their claims, to stay within Auth's quotas. */
export async function issueUsers(server: Server, users: readonly NewUser[]): Promise<Issued[]> {
  const issued: Issued[] = [];
  for (const group of chunksOf(users, IMPORT_SIZE)) {
    const reserved = await reserveIds(server, group);
    const {errors} = await server.auth.importUsers(reserved);
    // A user whom someone else has just made is no failure.
    const failed = errors.flatMap(({index}) => reserved[index] ?? []).map(({uid}) => ({uid}));
    if ((await findUsers(server, failed)).length < failed.length) throw errors[0]?.error;
    issued.push(...reserved);
  }
  return issued;
}
