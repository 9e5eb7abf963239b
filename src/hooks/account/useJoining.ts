import {useEffect} from 'react';
import {joinCompany} from '../../../domain/access/callables';
import type {Membership} from '../../../domain/access/records';
import {useServices} from '../../context/ServicesContext';
import {useOnline} from '../useOnline';

/** Tells a company that its member has opened it for the first time. A failure waits for the next. */
export function useJoining(opened: Membership | undefined): void {
  const {call, connection} = useServices();
  const online = useOnline();
  const orgId = opened && !opened.joined ? opened.orgId : undefined;

  useEffect(() => {
    if (orgId && online) call(joinCompany, {}, orgId).catch(() => connection.check());
  }, [orgId, online, call, connection]);
}
