/* The two things that the Admin SDK can't do, through Firebase Auth's REST API. */
import {APP_ID} from '../../../domain/access/signIn';
import {Refusal} from '../../../domain/core/refusal';

const DEADLINE = 15_000;
const WRONG_CREDENTIALS = /^(INVALID_(LOGIN|PASSWORD|EMAIL)|EMAIL_NOT_FOUND|USER_DISABLED)/;
const THROTTLED = /^(TOO_MANY_ATTEMPTS|QUOTA_EXCEEDED)/;

export interface IdentitySettings {
  /** The project's web API key. */
  apiKey: string;
  /** Where a link in mail leads when the phone app isn't installed. */
  panelUrl: string;
  /** Serves the API in place of Google's host. */
  origin?: string;
}

interface Answer {
  localId?: string;
  error?: {message: string};
}

function required(settings: IdentitySettings | undefined): IdentitySettings {
  if (!settings) throw new Error('Invitations and recovery need WEB_API_KEY and PANEL_URL.');
  return settings;
}

async function ask({apiKey, origin}: IdentitySettings, method: string, body: object) {
  const host = `${origin ? `${origin}/` : 'https://'}identitytoolkit.googleapis.com`;
  const response = await fetch(`${host}/v1/accounts:${method}?key=${encodeURIComponent(apiKey)}`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(DEADLINE),
  });
  const answer = (await response.json()) as Answer;
  if (THROTTLED.test(answer.error?.message ?? '')) throw new Refusal('access:errors.tooManyTries');
  return answer;
}

/** The user whose password this is. An answer that still wants a second factor is proof enough. */
export async function userWithPassword(
  settings: IdentitySettings | undefined,
  email: string,
  password: string,
): Promise<string | undefined> {
  const credentials = {email, password, returnSecureToken: true};
  const {localId, error} = await ask(required(settings), 'signInWithPassword', credentials);
  if (error && !WRONG_CREDENTIALS.test(error.message)) throw new Error(error.message);
  return localId;
}

/** Firebase Auth mails the link itself, so nobody but its recipient sees it. */
export async function mailSignInLink(
  settings: IdentitySettings | undefined,
  email: string,
): Promise<void> {
  const {error} = await ask(required(settings), 'sendOobCode', {
    requestType: 'EMAIL_SIGNIN',
    email,
    continueUrl: required(settings).panelUrl,
    canHandleCodeInApp: true,
    iOSBundleId: APP_ID,
    androidPackageName: APP_ID,
  });
  if (error) throw new Error(error.message);
}
