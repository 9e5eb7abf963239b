/*
 * Firebase has no recovery codes. Here a password and a code remove the account's factor and earn a
 * ticket, which alone can pin the next one.
 */
import {randomBytes} from 'node:crypto';
import {FieldValue} from 'firebase-admin/firestore';
import {redeemRecoveryCode} from '../../../domain/access/callables';
import {RECOVERY} from '../../../domain/access/signIn';
import {Refusal} from '../../../domain/core/refusal';
import {hashOf} from '../../../domain/core/text';
import {handleForAnyone} from '../core/handlers';
import type {Server} from '../core/server';
import {userWithPassword} from './identityToolkit';
import {hashCode} from './recoveryCodes';
import {auditEverywhere, changeSecurity, removeFactors} from './security';

/** Only a try with the password counts, so a stranger can't use them up. Auth limits the others. */
async function countTry({db, now}: Server, uid: string): Promise<void> {
  const windowEnd = (Math.floor(now() / RECOVERY.triesWindow) + 1) * RECOVERY.triesWindow;
  const tries = db.collection('recoveryTries').doc(`${uid}_${windowEnd}`);
  await tries.set({count: FieldValue.increment(1), expiresAt: new Date(windowEnd)}, {merge: true});
  if ((await tries.get()).get('count') > RECOVERY.tries) {
    throw new Refusal('access:errors.tooManyTries');
  }
}

export const redeemHandler = handleForAnyone(redeemRecoveryCode, async ({server, input}) => {
  const refusal = new Refusal('access:errors.wrongRecovery');
  const uid = await userWithPassword(server.identity, input.email, input.password);
  if (!uid) throw refusal;
  await countTry(server, uid);

  const used = await hashCode(uid, input.recoveryCode);
  const ticket = randomBytes(32).toString('hex');
  await changeSecurity(server, uid, ({codeHashes}) => {
    if (!codeHashes.includes(used)) throw refusal;
    return {
      factorId: null,
      codeHashes: codeHashes.filter(hash => hash !== used),
      ticket: {hash: hashOf(ticket), validUntil: server.now() + RECOVERY.ticketLife},
    };
  });
  await removeFactors(server, uid);
  await auditEverywhere(server, uid, 'access:audit.recoveryUsed');
  return {ticket};
});
