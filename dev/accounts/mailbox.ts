import {PROJECT_ID} from '../project';
import {originOf} from '../stack/ports';
import type {Mail} from './accountsView';

const SUBJECTS: Record<string, string> = {
  EMAIL_SIGNIN: 'Sign in to Vanward',
  PASSWORD_RESET: 'Reset your password',
};

/** The mail that Firebase Auth has sent and whose link is still unused, newest first. */
export async function sentMail(): Promise<Mail[]> {
  const response = await fetch(`${originOf('auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  const {oobCodes} = (await response.json()) as {
    oobCodes: {email: string; requestType: string; oobLink: string}[];
  };
  return oobCodes.toReversed().map(({email, requestType, oobLink}) => ({
    email,
    subject: SUBJECTS[requestType] ?? requestType,
    appLink: `${originOf('panel')}/__/auth/links?link=${encodeURIComponent(oobLink)}`,
    panelLink: `${originOf('panel')}/${new URL(oobLink).search}`,
  }));
}
