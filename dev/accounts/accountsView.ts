import type {Role} from '../../domain/access/permissions';

export const ACCOUNTS_PATH = '/controls/accounts';

export interface ListedAccount {
  uid: string;
  name: string;
  role: Role;
  company: string;
}

export interface Mail {
  email: string;
  subject: string;
  /** As a phone receives it. */
  appLink: string;
  /** Where Firebase's own page would send a browser. */
  panelLink: string;
}

export interface AccountView {
  email: string;
  hasPassword: boolean;
  /** What its authenticator shows now. */
  code?: string;
  /** What an authenticator would show for the setup key that was last put on a screen. */
  enrolmentCode?: string;
  /** Everyone's, newest first. */
  mail: Mail[];
}
