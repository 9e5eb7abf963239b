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
import type {SignedIn} from '../../services/account/session';
import {NO_COMPANY} from '../../services/data/liveQuery';
import {useWatched} from '../data/useWatched';
import {useNow} from '../useNow';
import {useOnline} from '../useOnline';

/** What stands between a signed-in user and a company's data. */
export type Entry =
  | {step: 'wait'; source: Loadable<unknown>}
  | {step: 'choose'; memberships: Membership[]}
  | {step: 'enrol'}
  | {step: 'signInAgain'}
  | {step: 'open'; company: Company};

/** Refreshes the token when grants change, and drops what was cached for a company they have left. */
function useAccountChanges({claimed, standing}: SignedIn, account: Account | undefined): void {
  const {session, data, connection} = useServices();
  const online = useOnline();
  const memberships = account?.memberships;
  const outdated =
    standing === 'live' && memberships?.some(({orgId, grants}) => claimed?.[orgId] !== grants);

  useEffect(() => {
    if (outdated && online) session.refreshToken().catch(() => connection.check());
  }, [outdated, online, memberships, session, connection]);

  useEffect(() => {
    if (!memberships) return;
    const kept = [NO_COMPANY, ...memberships.map(({orgId}) => orgId)];
    void data.forget(key => !kept.includes(key.split('/')[1] ?? NO_COMPANY));
  }, [memberships, data]);
}

export function useEntry(user: SignedIn, chosenOrgId: string | null): Entry {
  const {uid, email} = user;
  const ownAccount = useWatched({uid, orgId: NO_COMPANY}, {collection: accounts, id: uid});
  const account = ownAccount.data?.[0];
  useAccountChanges(user, account);

  const memberships = account?.memberships ?? [];
  const membership =
    memberships.length === 1
      ? memberships[0]
      : memberships.find(each => each.orgId === chosenOrgId);
  const hasPinnedFactor = user.factorId !== null && user.factorId === account?.factorId;
  const admitted = membership && (hasPinnedFactor || !needsSecondFactor(membership.role));

  const orgId = membership?.orgId ?? NO_COMPANY;
  const scope = useMemo(() => ({uid, orgId}), [uid, orgId]);
  const ownOrg = useWatched(scope, admitted ? {collection: orgs, id: orgId} : null);
  const org = ownOrg.data?.[0];
  const today = dayAt(useNow(), org?.timezone ?? 'UTC');

  const company = useMemo((): Company | undefined => {
    if (!org || !account || !membership) return undefined;
    const {role, displayName, grants} = membership;
    const me = {id: memberIdOf(org.id, scope.uid), role, displayName, email};
    return {scope, org, account, me, today, can: (...need) => allows(grants, need)};
  }, [scope, org, account, membership, email, today]);

  if (!account) return {step: 'wait', source: ownAccount};
  if (!membership) return {step: 'choose', memberships};
  if (!admitted) return {step: account.factorId === null ? 'enrol' : 'signInAgain'};
  return company ? {step: 'open', company} : {step: 'wait', source: ownOrg};
}
