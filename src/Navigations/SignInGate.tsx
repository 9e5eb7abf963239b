import {lazy, useCallback, useEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {CompanyContext} from '../context/CompanyContext';
import {CoveredContext} from '../context/CoveredContext';
import {usePhoneServices} from '../context/ServicesContext';
import {useBiometricsExpiry, useSensor, type Sensor} from '../hooks/account/useBiometrics';
import {useEntry} from '../hooks/account/useEntry';
import {useObserved} from '../hooks/useObserved';
import {prefer} from '../redux/preferencesSlice';
import {usePreference} from '../redux/store';
import BiometricOfferScreen from '../Screens/Auth/BiometricOfferScreen';
import SessionEndedBar from '../Screens/Auth/components/SessionEndedBar';
import {useAppLinks} from '../Screens/Auth/hooks/useAppLinks';
import LaunchScreen from '../Screens/Auth/LaunchScreen';
import OrgPickerScreen from '../Screens/Auth/OrgPickerScreen';
import PromptScreen from '../Screens/Auth/PromptScreen';
import type {SignedIn} from '../services/account/session';

// Auth's first request leaves before the code of every screen has to be run.
const CompanyNavigator = lazy(() => import('./CompanyNavigator'));

interface Props {
  user: SignedIn;
  sensor: Sensor | null;
  choose(orgId: string): void;
}

const CompanyGate = ({user, sensor, choose}: Props): ReactNode => {
  const {session, localFiles, report} = usePhoneServices();
  const entry = useEntry(user, usePreference('activeOrgId'), choose);
  const prompt = useObserved(session.prompt) ?? (entry.step === 'ask' && entry.prompt);
  const answeredOffer = [
    usePreference('biometricUser')?.uid,
    ...usePreference('biometricsDeclinedBy'),
  ].includes(user.uid);

  const {memberships} = entry;
  useEffect(() => {
    const orgIds = memberships?.map(({orgId}) => orgId);
    if (orgIds) localFiles.tidy(user.uid, orgIds).catch(report);
  }, [localFiles, report, user.uid, memberships]);

  function screen(): ReactNode {
    if (entry.step === 'ask') return null;
    if (entry.step === 'wait') return <LaunchScreen source={entry.source} />;
    if (sensor && !answeredOffer && user.standing === 'live' && memberships?.length) {
      return <BiometricOfferScreen user={user} sensor={sensor} />;
    }
    if (entry.step === 'choose') {
      return <OrgPickerScreen memberships={entry.memberships} onChoose={choose} />;
    }
    return (
      <CompanyContext value={entry.company}>
        {user.standing === 'expired' && <SessionEndedBar email={user.email} />}
        <CompanyNavigator key={entry.company.org.id} />
      </CompanyContext>
    );
  }

  // The company stays mounted under a prompt, so that signing in again leads back to the same screen.
  return (
    <>
      <View style={prompt ? styles.hidden : styles.fill}>
        <CoveredContext value={Boolean(prompt)}>{screen()}</CoveredContext>
      </View>
      {prompt && (
        <PromptScreen prompt={prompt} canSwitch={entry.step === 'ask' && entry.canSwitch} />
      )}
    </>
  );
};

const SignInGate = (): ReactNode => {
  const {session} = usePhoneServices();
  const state = useObserved(session.state);
  const prompt = useObserved(session.prompt);
  const sensor = useSensor();
  const dispatch = useDispatch();
  const choose = useCallback(
    (activeOrgId: string | null) => void dispatch(prefer({activeOrgId})),
    [dispatch],
  );
  useAppLinks();
  useBiometricsExpiry(state);
  useEffect(() => {
    if (state.phase === 'signedOut') choose(null);
  }, [state.phase, choose]);

  switch (state.phase) {
    case 'starting':
      return <LaunchScreen />;
    case 'signedOut':
      return <PromptScreen prompt={prompt ?? {step: 'email'}} />;
    case 'signedIn':
      return <CompanyGate key={state.uid} user={state} sensor={sensor} choose={choose} />;
  }
};

const styles = StyleSheet.create({fill: {flex: 1}, hidden: {display: 'none'}});

export default SignInGate;
