import {Refusal} from '../../../domain/core/refusal';
import {codeOf} from '../firebase/errors';

// One wording for every wrong email or password, so that it can't tell which accounts exist.
const WORDING: Record<string, Refusal['key']> = {
  'invalid-credential': 'access:errors.wrongCredentials',
  'invalid-email': 'access:errors.wrongCredentials',
  'user-disabled': 'access:errors.wrongCredentials',
  'user-not-found': 'access:errors.wrongCredentials',
  'wrong-password': 'access:errors.wrongCredentials',
  'invalid-verification-code': 'access:errors.wrongCode',
  'invalid-action-code': 'access:errors.linkExpired',
  'expired-action-code': 'access:errors.linkExpired',
  'admin-restricted-operation': 'access:errors.noAccount',
  'weak-password': 'access:errors.weakPassword',
  'password-does-not-meet-requirements': 'access:errors.weakPassword',
  'unverified-email': 'access:errors.emailUnverified',
  'requires-recent-login': 'access:errors.signInNotRecent',
  'code-expired': 'access:errors.signInNotRecent',
  'totp-challenge-timeout': 'access:errors.signInNotRecent',
  'invalid-multi-factor-session': 'access:errors.signInNotRecent',
  'maximum-second-factor-count-exceeded': 'common:errors.secondFactorNeeded',
  'user-token-expired': 'common:errors.signedOut',
  'invalid-user-token': 'common:errors.signedOut',
  'invalid-refresh-token': 'common:errors.signedOut',
  'too-many-requests': 'access:errors.tooManyTries',
  'quota-exceeded': 'access:errors.tooManyTries',
  'network-request-failed': 'access:errors.offline',
};

const MENDED_BY_SIGNING_IN: Refusal['key'][] = [
  'access:errors.signInNotRecent',
  'access:errors.emailUnverified',
  'common:errors.secondFactorNeeded',
  'common:errors.signedOut',
];

export function rethrowWorded(error: unknown): never {
  const key = WORDING[codeOf(error) ?? ''];
  throw key ? new Refusal(key) : error;
}

export const needsSignIn = (error: unknown): boolean =>
  error instanceof Refusal && MENDED_BY_SIGNING_IN.includes(error.key);
