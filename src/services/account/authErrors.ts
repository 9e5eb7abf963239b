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
  'too-many-requests': 'access:errors.tooManyTries',
  'network-request-failed': 'common:errors.offline',
};

export function rethrowWorded(error: unknown): never {
  const key = WORDING[codeOf(error) ?? ''];
  throw key ? new Refusal(key) : error;
}
