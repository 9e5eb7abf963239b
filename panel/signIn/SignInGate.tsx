import {useEffect, useEffectEvent, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';
import {CompanyContext} from '../../src/context/CompanyContext';
import {useServices} from '../../src/context/ServicesContext';
import {useEntry} from '../../src/hooks/account/useEntry';
import {useShowError} from '../../src/hooks/useAction';
import {useObserved} from '../../src/hooks/useObserved';
import {isMailLink, openMailLink} from '../../src/services/account/mail';
import type {SignedIn} from '../../src/services/account/session';
import {NotReady} from '../components';
import {useActiveOrgId} from '../hooks/usePreferences';
import LeaveGuard from '../shell/LeaveGuard';
import Shell from '../shell/Shell';
import CompanyPicker from './CompanyPicker';
import Doorway, {ExitsContext} from './Doorway';
import Exits from './Exits';
import PromptPage from './PromptPage';

const CompanyGate = ({user}: {user: SignedIn}): ReactNode => {
  const {t} = useTranslation('access');
  const [orgId, choose] = useActiveOrgId();
  const entry = useEntry(user, orgId, choose);
  const prompt =
    useObserved(useServices().session.prompt) ?? (entry.step === 'ask' && entry.prompt);
  const canSwitch = entry.step === 'ask' && entry.canSwitch;
  return (
    <ExitsContext value={<Exits onSwitch={canSwitch ? () => choose(null) : undefined} />}>
      {prompt && <PromptPage prompt={prompt} />}
      {!prompt && entry.step === 'wait' && (
        <Doorway title={t('opening')}>
          <NotReady {...entry.source} />
        </Doorway>
      )}
      {!prompt && entry.step === 'choose' && (
        <CompanyPicker memberships={entry.memberships} onChoose={choose} />
      )}
      {entry.step === 'open' && (
        <div hidden={prompt !== false}>
          <CompanyContext value={entry.company}>
            <LeaveGuard>
              <Shell key={entry.company.org.id} />
            </LeaveGuard>
          </CompanyContext>
        </div>
      )}
    </ExitsContext>
  );
};

/** Acts on a link from sign-in mail, and takes its code out of the address bar. */
function useMailLink(): void {
  const {session} = useServices();
  const showError = useShowError();
  const navigate = useNavigate();
  const open = useEffectEvent((link: string) => {
    void navigate('/', {replace: true});
    openMailLink(session, link).catch(showError);
  });
  useEffect(() => {
    if (isMailLink(window.location.href)) open(window.location.href);
  }, []);
}

const SignInGate = (): ReactNode => {
  const {session} = useServices();
  const state = useObserved(session.state);
  const prompt = useObserved(session.prompt);
  useMailLink();
  if (state.phase === 'starting') return null;
  // Office computers are shared, so a session that ended, in any tab, leaves nothing on show.
  if (state.phase === 'signedIn' && state.standing !== 'expired') {
    return <CompanyGate key={state.uid} user={state} />;
  }
  const first =
    state.phase === 'signedIn'
      ? ({step: 'password', email: state.email} as const)
      : ({step: 'email'} as const);
  return (
    <ExitsContext value={<Exits />}>
      <PromptPage prompt={prompt ?? first} />
    </ExitsContext>
  );
};

export default SignInGate;
