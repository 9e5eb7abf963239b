import {
  getMultiFactorResolver,
  signInWithEmailAndPassword,
  TotpMultiFactorGenerator,
  type MultiFactorError,
} from 'firebase/auth';
import {Refusal} from '../../../domain/core/refusal';
import {codeOf} from '../firebase/errors';
import {rethrowWorded} from './authErrors';
import type {Session} from './session';

export async function signInWithPassword(
  session: Session,
  email: string,
  password: string,
): Promise<void> {
  try {
    await signInWithEmailAndPassword(session.auth, email, password);
  } catch (error) {
    if (codeOf(error) !== 'multi-factor-auth-required') rethrowWorded(error);
    const resolver = getMultiFactorResolver(session.auth, error as MultiFactorError);
    session.state.set({phase: 'challenged', email, resolver});
  }
}

export async function answerChallenge(session: Session, code: string): Promise<void> {
  const state = session.state.get();
  const factor = state.phase === 'challenged' && state.resolver.hints[0];
  if (!factor) throw new Refusal('common:errors.signedOut');
  await state.resolver
    .resolveSignIn(TotpMultiFactorGenerator.assertionForSignIn(factor.uid, code))
    .catch(rethrowWorded);
}
