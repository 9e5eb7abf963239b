import {pinFactor, renewRecoveryCodes} from '../../../domain/access/callables';
import {RECOVERY} from '../../../domain/access/signIn';
import {Refusal} from '../../../domain/core/refusal';
import {hashOf} from '../../../domain/core/text';
import type {Caller} from '../core/authorize';
import {handleForAccount} from '../core/handlers';
import type {Server} from '../core/server';
import {newCodes} from './recoveryCodes';
import {auditEverywhere, changeSecurity, removeFactors, type Security} from './security';

/** A pinned factor can't be replaced, and after a recovery a password alone pins nothing. */
function requireUnpinned({factorId, ticket}: Security, now: number, presented = ''): void {
  if (factorId !== null) throw new Refusal('common:errors.secondFactorNeeded');
  if (ticket && (ticket.hash !== hashOf(presented) || now > ticket.validUntil)) {
    throw new Refusal('access:errors.ticketExpired');
  }
}

function requireFreshProof({factorId}: Security, {token}: Caller, now: number): void {
  if (factorId !== token.firebase?.second_factor_identifier) {
    throw new Refusal('common:errors.secondFactorNeeded');
  }
  if (now - token.auth_time * 1000 > RECOVERY.recentSignIn) {
    throw new Refusal('access:errors.signInNotRecent');
  }
}

/** A token outlives its factor's removal by up to an hour, so Auth is asked too. */
async function enrolledFactorOf({auth}: Server, {uid, token}: Caller): Promise<string> {
  const factor = (await auth.getUser(uid)).multiFactor?.enrolledFactors.find(
    each => each.uid === token.firebase?.second_factor_identifier,
  );
  if (!factor) throw new Refusal('common:errors.secondFactorNeeded');
  return factor.uid;
}

export const pinFactorHandler = handleForAccount(pinFactor, async ({server, caller, input}) => {
  const factorId = await enrolledFactorOf(server, caller);
  const {codes, hashes} = await newCodes(caller.uid);
  await changeSecurity(server, caller.uid, current => {
    // Asking again after a lost reply is a renewal of the codes.
    if (current.factorId === factorId) requireFreshProof(current, caller, server.now());
    else requireUnpinned(current, server.now(), input.ticket);
    return {factorId, codeHashes: hashes, ticket: null};
  });
  return codes;
});

export const renewCodesHandler = handleForAccount(renewRecoveryCodes, async ({server, caller}) => {
  const {codes, hashes} = await newCodes(caller.uid);
  await changeSecurity(server, caller.uid, current => {
    requireFreshProof(current, caller, server.now());
    return {...current, codeHashes: hashes};
  });
  return codes;
});

/** For an operator, when phone and codes are both lost. The user enrols again at their next sign-in. */
export async function resetSecondFactor(server: Server, email: string): Promise<void> {
  const [user] = (await server.auth.getUsers([{email}])).users;
  if (!user) throw new Refusal('access:errors.noAccount');
  await removeFactors(server, user.uid);
  await changeSecurity(server, user.uid, () => ({factorId: null, codeHashes: [], ticket: null}));
  await auditEverywhere(server, user.uid, 'access:audit.factorReset');
}
