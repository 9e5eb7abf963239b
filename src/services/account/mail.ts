import {
  ActionCodeOperation,
  confirmPasswordReset,
  parseActionCodeURL,
  sendPasswordResetEmail,
  sendSignInLinkToEmail,
  signInWithEmailLink,
  verifyPasswordResetCode,
} from 'firebase/auth';
import {APP_ID} from '../../../domain/access/signIn';
import {isRefusal, Refusal} from '../../../domain/core/refusal';
import type {Services} from '../createServices';
import {codeOf} from '../firebase/errors';
import {rethrowWorded} from './authErrors';
import type {Session} from './session';
import {afterFirstFactor, signInWithPassword} from './signIn';

/** The address is kept here and not in the link, or anyone's link could sign this device in. */
const LINK_EMAIL_KEY = 'linkEmail';
const NO_SUCH_ACCOUNT = ['user-not-found', 'user-disabled', 'admin-restricted-operation'];
const SENDERS = {link: sendSignInLinkToEmail, reset: sendPasswordResetEmail};

export type MailKind = keyof typeof SENDERS;
export type Program = 'phone' | 'panel';

interface Mail {
  kind: MailKind;
  email: string;
  language: string;
  /** Where its link leads. */
  opens: Program;
}

/** Ends the same way whether or not the address has an account. */
export async function sendMail(
  {session, backend}: Services,
  {kind, email, language, opens}: Mail,
): Promise<void> {
  const app = {iOS: {bundleId: APP_ID}, android: {packageName: APP_ID}};
  const settings = {url: backend.panelUrl, handleCodeInApp: true, ...(opens === 'phone' && app)};
  session.auth.languageCode = language;
  await SENDERS[kind](session.auth, email, settings).catch(error => {
    if (!NO_SUCH_ACCOUNT.includes(codeOf(error) ?? '')) rethrowWorded(error);
  });
  if (kind === 'link') await session.storage.setItem(LINK_EMAIL_KEY, email);
}

function rethrowForLink(error: unknown): never {
  if (codeOf(error) === 'invalid-email') throw new Refusal('access:errors.linkForAnother');
  // The function that refuses sign-up reaches the SDK as an internal error.
  if (String(error).includes('PERMISSION_DENIED')) throw new Refusal('access:errors.noAccount');
  throw error;
}

export async function signInWithLink(session: Session, email: string, link: string): Promise<void> {
  const attempt = signInWithEmailLink(session.auth, email, link).catch(rethrowForLink);
  await afterFirstFactor(session, attempt, {email});
  await session.storage.removeItem(LINK_EMAIL_KEY);
}

export const isMailLink = (link: string): boolean => parseActionCodeURL(link) !== null;

export async function openMailLink(session: Session, link: string): Promise<void> {
  const action = parseActionCodeURL(link);
  if (action?.operation === ActionCodeOperation.PASSWORD_RESET) {
    const email = await verifyPasswordResetCode(session.auth, action.code).catch(rethrowWorded);
    session.prompt.set({step: 'newPassword', email, resetCode: action.code});
  }
  if (action?.operation !== ActionCodeOperation.EMAIL_SIGNIN) return;
  const askForEmail = (): void => session.prompt.set({step: 'confirmEmail', link});
  const email = await session.storage.getItem(LINK_EMAIL_KEY);
  if (!email) return askForEmail();
  await signInWithLink(session, email, link).catch(error => {
    if (!isRefusal(error, 'access:errors.linkForAnother')) throw error;
    askForEmail();
  });
}

export async function choosePassword(
  session: Session,
  {email, resetCode}: {email: string; resetCode: string},
  password: string,
): Promise<void> {
  await confirmPasswordReset(session.auth, resetCode, password).catch(rethrowWorded);
  await signInWithPassword(session, email, password);
}
