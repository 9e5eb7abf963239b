import {useEffect, useMemo} from 'react';
import {allows, needsSecondFactor} from '../../../domain/access/permissions';
import {
  accounts,
  memberIdOf,
  orgs,
  type Account,
  type Membership,
} from '../../../domain/access/records';
import {dayAt} from '../../../domain/core/time';
import type {Company} from '../../context/CompanyContext';
import {useServices} from '../../context/ServicesContext';
import type {Loadable} from '../../lib/loadable';
import type {Prompt} from '../../services/account/prompt';
import type {SignedIn} from '../../services/account/session';
import {NO_COMPANY} from '../../services/data/liveQuery';
import {useWatched} from '../data/useWatched';
import {useNow} from '../useNow';
import {useObserved} from '../useObserved';
import {useFreshClaims, useLostAccess} from './useAccountChanges';
import {useJoining} from './useJoining';

/** What stands between a signed-in user and a company's data. */
export type Entry = {memberships: Membership[] | undefined} & (
  | {step: 'wait'; source: Loadable<unknown>}
  | {step: 'choose'; memberships: Membership[]}
  | {step: 'ask'; prompt: Prompt; canSwitch?: boolean}
  | {step: 'open'; company: Company}
);

function proofMissing(
  {email, factorId}: SignedIn,
  account: Account,
  membership: Membership | undefined,
  ticket: string | undefined,
): Prompt | undefined {
  if (account.recovering) return ticket ? {step: 'enrol'} : {step: 'recover', email};
  if (!membership || !needsSecondFactor(membership.role)) return undefined;
  if (account.factorId === null) return {step: 'enrol'};
  return factorId === account.factorId ? undefined : {step: 'password', email};
}

/** `choose` must keep its identity. It hears of an only company too, so a second doesn't interrupt. */
export function useEntry(
  user: SignedIn,
  chosenOrgId: string | null,
  choose: (orgId: string) => void,
): Entry {
  const {uid, email} = user;
  const ownAccount = useWatched({uid, orgId: NO_COMPANY}, {collection: accounts, id: uid});
  const account = ownAccount.data?.[0];
  const memberships = account?.memberships;
  const claimsAreFresh = useFreshClaims(user, memberships);
  useLostAccess(memberships);

  const onlyOrgId = memberships?.length === 1 ? memberships[0]?.orgId : undefined;
  useEffect(() => {
    if (onlyOrgId && onlyOrgId !== chosenOrgId) choose(onlyOrgId);
  }, [onlyOrgId, chosenOrgId, choose]);
  const membership = memberships?.find(each => each.orgId === (onlyOrgId ?? chosenOrgId));
  const ticket = useObserved(useServices().session.ticket);
  const prompt = account && proofMissing(user, account, membership, ticket);

  const orgId = membership?.orgId ?? NO_COMPANY;
  const scope = useMemo(() => ({uid, orgId}), [uid, orgId]);
  const ownOrg = useWatched(scope, membership && !prompt ? {collection: orgs, id: orgId} : null);
  const org = ownOrg.data?.[0];
  const today = dayAt(useNow(), org?.timezone ?? 'UTC');

  const company = useMemo((): Company | undefined => {
    if (!org || !account || !membership) return undefined;
    const {role, displayName, grants} = membership;
    const me = {id: memberIdOf(org.id, scope.uid), role, displayName, email};
    return {scope, org, account, me, today, can: (...need) => allows(grants, need)};
  }, [scope, org, account, membership, email, today]);
  useJoining(company && membership);

  if (company) return {step: 'open', company, memberships};
  if (user.standing === 'expired') {
    return {step: 'ask', prompt: {step: 'password', email}, memberships};
  }
  if (prompt) {
    const canSwitch = account.memberships.length > 1 && !account.recovering;
    return {step: 'ask', prompt, canSwitch, memberships};
  }
  if (!memberships) return {step: 'wait', source: ownAccount, memberships};
  if (!membership) return {step: 'choose', memberships};
  const awaitsToken = ownOrg.status === 'denied' && !claimsAreFresh;
  return {step: 'wait', source: awaitsToken ? {...ownOrg, status: 'loading'} : ownOrg, memberships};
}
