import {FieldValue} from 'firebase-admin/firestore';
import {pinFactor} from '../../../domain/access/callables';
import {accounts, members} from '../../../domain/access/records';
import {Refusal} from '../../../domain/core/refusal';
import {handleForAccount} from '../core/handlers';
import type {Server} from '../core/server';

/** The first factor to be pinned holds in all the account's companies; another can't replace it. */
export function pinFirstFactor({db}: Server, uid: string, factorId: string): Promise<void> {
  return db.runTransaction(async transaction => {
    const account = await transaction.get(db.collection(accounts.name).doc(uid));
    const pinned: unknown = account.get('factorId') ?? null;
    if (pinned !== null && pinned !== factorId)
      throw new Refusal('common:errors.secondFactorNeeded');
    const {docs} = await transaction.get(db.collection(members.name).where('userId', '==', uid));
    for (const {ref} of [account, ...docs]) {
      transaction.update(ref, {factorId, updatedAt: FieldValue.serverTimestamp()});
    }
  });
}

export const pinFactorHandler = handleForAccount(pinFactor, async ({server, caller}) => {
  const factorId = caller.token.firebase?.second_factor_identifier;
  if (!factorId) throw new Refusal('common:errors.secondFactorNeeded');
  await pinFirstFactor(server, caller.uid, factorId);
});
