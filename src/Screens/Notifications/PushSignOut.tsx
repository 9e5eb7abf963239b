import {useEffect} from 'react';
import {useServices} from '../../context/ServicesContext';
import {useObserved} from '../../hooks/useObserved';
import {useOnline} from '../../hooks/useOnline';
import {usePush} from './hooks/usePush';

/** Stops this phone's pushes once their user has signed out or their session has ended. */
const PushSignOut = (): null => {
  const state = useObserved(useServices().session.state);
  const online = useOnline();
  const {insist} = usePush();
  const known = state.phase !== 'starting';
  const uid = state.phase === 'signedIn' && state.standing !== 'expired' ? state.uid : null;

  useEffect(
    () => (known && online ? insist(registration => registration.stopUnless(uid)) : undefined),
    [known, online, uid, insist],
  );
  return null;
};

export default PushSignOut;
