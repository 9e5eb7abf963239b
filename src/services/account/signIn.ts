import {
  getMultiFactorResolver,
  signInWithEmailAndPassword,
  TotpMultiFactorGenerator,
  type MultiFactorError,
} from 'firebase/auth';
import {redeemRecoveryCode} from '../../../domain/access/callables';
import {Refusal} from '../../../domain/core/refusal';
import type {Services} from '../createServices';
import {codeOf} from '../firebase/errors';
import {rethrowWorded} from './authErrors';
import type {Challenge} from './prompt';
import type {Session} from './session';

/** Ends the sign-in, or asks for the authenticator's code if the account has one. */
export async function afterFirstFactor(
  session: Session,
  attempt: Promise<unknown>,
  given: Pick<Challenge, 'email' | 'password'>,
): Promise<void> {
  try {
    await attempt;
  } catch (error) {
    if (codeOf(error) !== 'multi-factor-auth-required') rethrowWorded(error);
    const resolver = getMultiFactorResolver(session.auth, error as MultiFactorError);
    return session.prompt.set({...given, step: 'code', resolver});
  }
  await session.finishSignIn();
}

export const signInWithPassword = (
  session: Session,
  email: string,
  password: string,
): Promise<void> =>
  afterFirstFactor(session, signInWithEmailAndPassword(session.auth, email, password), {
    email,
    password,
  });

export async function answerChallenge(session: Session, code: string): Promise<void> {
  const prompt = session.prompt.get();
  const factor = prompt?.step === 'code' && prompt.resolver.hints[0];
  if (!factor) throw new Refusal('common:errors.signedOut');
  await prompt.resolver
    .resolveSignIn(TotpMultiFactorGenerator.assertionForSignIn(factor.uid, code))
    .catch(rethrowWorded);
  await session.finishSignIn();
}

/** Signs in without the lost factor. No company opens until a new one is enrolled. */
export async function recover(
  {session, call}: Services,
  proof: {email: string; password: string; recoveryCode: string},
): Promise<void> {
  session.ticket.set((await call(redeemRecoveryCode, proof)).ticket);
  await signInWithPassword(session, proof.email, proof.password).catch(error => {
    // The code is spent but its ticket is in hand, so the password alone will do next time.
    session.prompt.set({step: 'password', email: proof.email});
    throw error;
  });
}
