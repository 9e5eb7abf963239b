import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useCompany} from '../../../context/CompanyContext';
import {useDevice} from '../../../context/DeviceContext';
import {useServices} from '../../../context/ServicesContext';
import {useObserved} from '../../../hooks/useObserved';
import {useOnline} from '../../../hooks/useOnline';
import {usePermission} from '../../../hooks/usePermission';
import {liveUid} from '../../../services/account/session';
import {usePush} from './usePush';

/** Asks for permission, and has the server push to this phone for as long as it is granted. */
export function usePushRegistration(): void {
  const {language} = useTranslation().i18n;
  const {memberships} = useCompany().account;
  const state = useObserved(useServices().session.state);
  const permission = usePermission('notifications', {ask: useDevice().push !== undefined});
  const online = useOnline();
  const {insist} = usePush();
  const uid = liveUid(state);
  const factorId = state.phase === 'signedIn' && state.factorId;
  const standing = [factorId, ...memberships.map(({orgId}) => orgId)].join();

  useEffect(() => {
    if (!uid || !online || !permission) return undefined;
    return insist(registration =>
      permission === 'granted'
        ? registration.start({uid, language, standing})
        : registration.stopUnless(null),
    );
  }, [uid, online, permission, language, standing, insist]);
}
