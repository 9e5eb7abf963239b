import type {Action, Resource, Role} from '../../domain/access/permissions';
import type {Account, Org} from '../../domain/access/records';
import type {Scope} from '../services/data/liveQuery';
import {requiredContext} from './requiredContext';

/** The open company, and the signed-in person's place in it. */
export interface Company {
  scope: Scope;
  org: Org;
  account: Account;
  me: {id: string; role: Role; displayName: string; email: string};
  /** The date in the company's zone. */
  today: string;
  can(action: Action, resource: Resource): boolean;
}

export const [CompanyContext, useCompany] = requiredContext<Company>('Company');
