/*
 * A user's account document and token claims follow their member documents, but can't share a
 * transaction with them. So whatever changes a member also leaves a mark, which goes only when both
 * have caught up. Lagging claims never let anyone in, since the live member must allow too.
 */
import type {DocumentSnapshot} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {claimsFor, claimsMatch} from '../../../domain/access/claims';
import {staleAccounts, type Member} from '../../../domain/access/records';
import {groupBy} from '../../../domain/core/lists';
import type {Job} from '../core/area';
import type {Change} from '../core/change';
import type {Server} from '../core/server';
import {alignAccounts, type Affected} from './accountRecords';
import {LOOK_UP_SIZE} from './authUsers';
import {createPacer, inGroups} from './pacing';

/** Claims updates that someone waits for. The rest are left to the job, or to each user's own app. */
const UPDATES_IN_A_CALL = 50;
const UPDATES_IN_A_JOB = 2000;

export const markStale = (change: Change, {id, userId}: Pick<Member, 'id' | 'userId'>): void =>
  change.set(staleAccounts, {id, userId});

/** Returns a function that brings users in line, or resolves to false once `updates` are used up. */
function createSync(server: Server, updates: number): (affected: Affected[]) => Promise<boolean> {
  const pace = createPacer();
  let left = updates;
  return async function sync(affected) {
    const aligned = await alignAccounts(server, affected);
    const membershipsOf = (uid: string) => aligned.get(uid)?.memberships ?? [];
    const {users} = await server.auth.getUsers([...aligned.keys()].map(uid => ({uid})));
    const behind = users.filter(
      ({uid, customClaims}) => !claimsMatch(customClaims?.orgs, membershipsOf(uid)),
    );
    const due = behind.slice(0, left);
    if (due.length === 0) return behind.length === 0;
    left -= due.length;
    for (const {uid} of due) {
      await pace();
      await server.auth.setCustomUserClaims(uid, claimsFor(membershipsOf(uid)));
    }
    return sync(affected);
  };
}

async function clearMarks(server: Server, marks: DocumentSnapshot[], updates: number) {
  const sync = createSync(server, updates);
  await inGroups(marks, LOOK_UP_SIZE, async group => {
    try {
      if (!(await sync(group.map(mark => mark.data() as Affected)))) return;
      const batch = server.db.batch();
      // A mark that was written again stands for a newer change, and must stay.
      for (const {ref, updateTime} of group) batch.delete(ref, {lastUpdateTime: updateTime});
      await batch.commit();
    } catch (error) {
      logger.warn('Some accounts are left for the next sync', String(error));
    }
  });
}

export async function syncAccount(server: Server, uid: string): Promise<void> {
  await createSync(server, UPDATES_IN_A_CALL)([{userId: uid}]);
}

/** Call it once a change to these members has committed. What it can't finish, the job does. */
export async function syncMembers(server: Server, memberIds: readonly string[]): Promise<void> {
  if (memberIds.length === 0) return;
  const {db} = server;
  const refs = [...new Set(memberIds)].map(id => db.collection(staleAccounts.name).doc(id));
  const marks = (await db.getAll(...refs)).filter(mark => mark.exists);
  await clearMarks(server, marks, UPDATES_IN_A_CALL);
}

export const syncStaleAccounts: Job = {
  name: 'syncStaleAccounts',
  schedule: '*/5 * * * *',
  async run(server) {
    const {docs} = await server.db.collection(staleAccounts.name).limit(UPDATES_IN_A_JOB).get();
    // Company by company, since one mark that changes meanwhile keeps all the marks of its group.
    for (const marks of groupBy(docs, mark => mark.get('orgId')).values())
      await clearMarks(server, marks, UPDATES_IN_A_JOB);
  },
};
