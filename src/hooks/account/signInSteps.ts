import type {FormPrompt} from '../../services/account/prompt';
import {choosePassword, signInWithLink, type MailKind} from '../../services/account/mail';
import {recover, signInWithPassword} from '../../services/account/signIn';
import type {Services} from '../../services/createServices';

export type FieldName = 'email' | 'password' | 'newPassword' | 'recoveryCode';
export type Answers = Record<FieldName, string>;
type Way = 'mailLink' | 'resetPassword' | 'otherEmail' | 'sendAgain' | 'useAuthenticator';

export interface SignInStep {
  fields: FieldName[];
  submit(answers: Answers): unknown;
  /** The other ways on from here. */
  ways: [Way, () => unknown][];
}

/** What each plain step asks for, and where it leads. */
export function signInStep(
  prompt: FormPrompt,
  services: Services,
  mail: (kind: MailKind) => Promise<void>,
): SignInStep {
  const {session} = services;
  const askPassword = (email: string): void => session.prompt.set({step: 'password', email});
  const reset: SignInStep['ways'] = [['resetPassword', () => mail('reset')]];
  switch (prompt.step) {
    case 'email':
      return {fields: ['email'], submit: ({email}) => askPassword(email), ways: []};
    case 'password':
      return {
        fields: ['password'],
        submit: ({password}) => signInWithPassword(session, prompt.email, password),
        ways: [
          ['mailLink', () => mail('link')],
          ...reset,
          ['otherEmail', () => session.prompt.set({step: 'email', email: prompt.email})],
        ],
      };
    case 'linkSent':
    case 'resetSent':
      return {
        fields: [],
        submit: () => askPassword(prompt.email),
        ways: [['sendAgain', () => mail(prompt.step === 'linkSent' ? 'link' : 'reset')]],
      };
    case 'confirmEmail':
      return {
        fields: ['email'],
        submit: ({email}) => signInWithLink(session, email, prompt.link),
        ways: [],
      };
    case 'newPassword':
      return {
        fields: ['newPassword'],
        submit: ({newPassword}) => choosePassword(session, prompt, newPassword),
        ways: [],
      };
    case 'recover': {
      const {email, from} = prompt;
      const back: SignInStep['ways'] = from
        ? [['useAuthenticator', () => session.prompt.set(from)]]
        : [];
      return {
        fields: from?.password ? ['recoveryCode'] : ['password', 'recoveryCode'],
        submit({password, recoveryCode}) {
          // Held here until the new sign-in is done, since the old token can no longer enrol.
          session.prompt.set(prompt);
          return recover(services, {email, recoveryCode, password: from?.password ?? password});
        },
        ways: from?.password ? back : [...back, ...reset],
      };
    }
  }
}
