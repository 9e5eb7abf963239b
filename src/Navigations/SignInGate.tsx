import {useEffect, type ReactNode} from 'react';
import {CompanyContext} from '../context/CompanyContext';
import {usePhoneServices} from '../context/ServicesContext';
import {useEntry} from '../hooks/account/useEntry';
import {useObserved} from '../hooks/useObserved';
import {usePreference} from '../redux/store';
import ChallengeScreen from '../Screens/Auth/ChallengeScreen';
import EnrolScreen from '../Screens/Auth/EnrolScreen';
import LaunchScreen from '../Screens/Auth/LaunchScreen';
import OrgPickerScreen from '../Screens/Auth/OrgPickerScreen';
import SignInScreen from '../Screens/Auth/SignInScreen';
import type {SignedIn} from '../services/account/session';
import CompanyNavigator from './CompanyNavigator';

const CompanyGate = ({user}: {user: SignedIn}): ReactNode => {
  const {localFiles, report} = usePhoneServices();
  const entry = useEntry(user, usePreference('activeOrgId'));
  const memberships =
    entry.step === 'open'
      ? entry.company.account.memberships
      : entry.step === 'choose'
        ? entry.memberships
        : undefined;

  useEffect(() => {
    if (memberships)
      localFiles
        .tidy(
          user.uid,
          memberships.map(({orgId}) => orgId),
        )
        .catch(report);
  }, [localFiles, report, user.uid, memberships]);

  switch (entry.step) {
    case 'wait':
      return <LaunchScreen source={entry.source} />;
    case 'choose':
      return <OrgPickerScreen memberships={entry.memberships} />;
    case 'enrol':
      return <EnrolScreen user={user} />;
    case 'signInAgain':
      return <SignInScreen />;
    case 'open':
      return (
        <CompanyContext value={entry.company}>
          <CompanyNavigator key={entry.company.org.id} />
        </CompanyContext>
      );
  }
};

const SignInGate = (): ReactNode => {
  const state = useObserved(usePhoneServices().session.state);
  switch (state.phase) {
    case 'starting':
      return <LaunchScreen />;
    case 'signedOut':
      return <SignInScreen />;
    case 'challenged':
      return <ChallengeScreen email={state.email} />;
    case 'signedIn':
      return <CompanyGate key={state.uid} user={state} />;
  }
};

export default SignInGate;
