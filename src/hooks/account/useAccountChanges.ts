import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {syncMyClaims} from '../../../domain/access/callables';
import {claimsMatch} from '../../../domain/access/claims';
import type {Membership} from '../../../domain/access/records';
import {useFeedback} from '../../context/FeedbackContext';
import {useServices} from '../../context/ServicesContext';
import type {SignedIn} from '../../services/account/session';
import {NO_COMPANY} from '../../services/data/liveQuery';
import {useOnline} from '../useOnline';

/** Stretched at random, since a whole company's phones may be asking at once. */
const RETRY_AFTER = 8000;

const companyOf = (cacheKey: string): string => cacheKey.split('/')[1] ?? NO_COMPANY;

/** The server updates a large company's claims slowly, so an open app asks for its own first. */
export function useFreshClaims(
  {claimed, standing}: SignedIn,
  memberships: Membership[] | undefined,
): boolean {
  const {session, call, connection} = useServices();
  const online = useOnline();
  const outdated = standing === 'live' && !!memberships && !claimsMatch(claimed, memberships);

  useEffect(() => {
    if (!outdated || !online) return undefined;
    const catchUp = (): void =>
      void call(syncMyClaims, {})
        .finally(() => session.refreshToken())
        .catch(() => connection.check());
    const timer = setInterval(catchUp, RETRY_AFTER * (1 + Math.random()));
    catchUp();
    return () => clearInterval(timer);
  }, [outdated, online, memberships, session, call, connection]);
  return !outdated;
}

/**
 * Drops what was cached for a company that the user has left, and tells them. Where their grants
 * changed, it keeps only what open screens still follow, which the rules judge afresh.
 */
export function useLostAccess(memberships: Membership[] | undefined): void {
  const {t} = useTranslation('access');
  const {data} = useServices();
  const {toast} = useFeedback();
  const known = useRef<Membership[]>([]);

  useEffect(() => {
    if (!memberships) return;
    const kept = [NO_COMPANY, ...memberships.map(({orgId}) => orgId)];
    void data.forget(key => !kept.includes(companyOf(key)));
    for (const {orgId, grants} of memberships) {
      if (known.current.some(before => before.orgId === orgId && before.grants !== grants)) {
        void data.forgetUnwatched(key => companyOf(key) === orgId);
      }
    }
    const left = known.current.find(({orgId}) => !kept.includes(orgId));
    if (left) toast(t('picker.left', {name: left.orgName}), 'accent');
    known.current = memberships;
  }, [memberships, data, toast, t]);
}
