import type {Transaction} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {hashOf} from '../../../domain/core/text';
import {DAY} from '../../../domain/core/time';
import {pushNotices} from '../notifications/pushNotices';
import {Change} from './change';
import type {Server} from './server';

/** A time-to-live policy clears a marker after this, when no trigger can be delivered again. */
const COMPLETION_LIFE = 8 * DAY;

type Work<Result> = (change: Change) => Result | Promise<Result>;

const MAX_TRIES = 3;

/** A query that loses a race for a lock can end this way, which the SDK doesn't retry by itself. */
const wasClosedUnderIt = (error: unknown): boolean =>
  String(error).includes('Transaction is invalid or closed');

async function commit<Result>(
  server: Server,
  orgId: string,
  work: (change: Change, transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  let tries = 0;
  const attempt = (): Promise<{result: Result; notices: Change['notices']}> =>
    server.db
      .runTransaction(async transaction => {
        const change = new Change(server.db, orgId, transaction);
        const outcome = await work(change, transaction);
        await change.applyTo(transaction);
        return {result: outcome, notices: change.notices};
      })
      .catch(error =>
        wasClosedUnderIt(error) && (tries += 1) < MAX_TRIES ? attempt() : Promise.reject(error),
      );
  const {result, notices} = await attempt();
  if (notices.length > 0) {
    // The change stands and the inbox has the notice, so a failed push mustn't fail the action.
    await pushNotices(server, orgId, notices).catch(error => logger.error('Push failed', error));
  }
  return result;
}

export const transact = <Result>(
  server: Server,
  orgId: string,
  work: Work<Result>,
): Promise<Result> => commit(server, orgId, change => work(change));

/** Like `transact`, but a second run under the same key changes nothing and gets the first result. */
export function transactOnce<Result>(
  server: Server,
  orgId: string,
  key: string,
  work: Work<Result>,
): Promise<Result> {
  const marker = server.db.collection('completions').doc(hashOf(`${orgId}/${key}`));
  return commit(server, orgId, async (change, transaction) => {
    const earlier = await transaction.get(marker);
    if (earlier.exists) return earlier.get('result') as Result;
    const result = await work(change);
    const expiresAt = new Date(server.now() + COMPLETION_LIFE);
    change.writes.push(() => transaction.create(marker, {orgId, result, expiresAt}));
    return result;
  });
}
