import {Button} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CompanyContext} from '../../src/context/CompanyContext';
import {useServices} from '../../src/context/ServicesContext';
import {useEntry} from '../../src/hooks/account/useEntry';
import {useObserved} from '../../src/hooks/useObserved';
import type {SignedIn} from '../../src/services/account/session';
import {answerChallenge} from '../../src/services/account/signIn';
import {Loaded} from '../components';
import Shell from '../shell/Shell';
import {useActiveOrgId} from '../shell/usePreferences';
import CodeForm from './CodeForm';
import Doorway from './Doorway';
import EnrolPage from './EnrolPage';
import SignInPage from './SignInPage';

const CompanyGate = ({user}: {user: SignedIn}): ReactNode => {
  const {t} = useTranslation('access');
  const [orgId, chooseOrg] = useActiveOrgId();
  const entry = useEntry(user, orgId);
  switch (entry.step) {
    case 'wait':
      return (
        <Doorway title="Vanward">
          <Loaded source={entry.source}>{() => null}</Loaded>
        </Doorway>
      );
    case 'choose':
      return (
        <Doorway title={t('picker.title')}>
          {entry.memberships.map(each => (
            <Button key={each.orgId} variant="default" onClick={() => chooseOrg(each.orgId)}>
              {each.orgName}
            </Button>
          ))}
        </Doorway>
      );
    case 'enrol':
      return <EnrolPage uid={user.uid} />;
    case 'signInAgain':
      return <SignInPage />;
    case 'open':
      return (
        <CompanyContext value={entry.company}>
          <Shell key={entry.company.org.id} />
        </CompanyContext>
      );
  }
};

const SignInGate = (): ReactNode => {
  const {t} = useTranslation('access');
  const {session} = useServices();
  const state = useObserved(session.state);
  switch (state.phase) {
    case 'starting':
      return <Doorway title="Vanward" />;
    case 'signedOut':
      return <SignInPage />;
    case 'challenged':
      return (
        <Doorway title={t('twoFactor.title')} summary={t('twoFactor.prompt', {email: state.email})}>
          <CodeForm onCode={code => answerChallenge(session, code)} />
        </Doorway>
      );
    case 'signedIn':
      return <CompanyGate key={state.uid} user={state} />;
  }
};

export default SignInGate;
