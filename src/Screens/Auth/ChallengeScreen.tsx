import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Screen, Text} from '../../Components';
import {useServices} from '../../context/ServicesContext';
import {useAction} from '../../hooks/useAction';
import {answerChallenge} from '../../services/account/signIn';
import CodeForm from './components/CodeForm';

const ChallengeScreen = ({email}: {email: string}): ReactNode => {
  const {t} = useTranslation(['access', 'common']);
  const {session} = useServices();
  const cancel = useAction(() => session.signOut());
  return (
    <Screen title={t('twoFactor.title')}>
      <Text color="secondary">{t('twoFactor.prompt', {email})}</Text>
      <CodeForm onCode={code => answerChallenge(session, code)} />
      <Button look="link" label={t('common:cancel')} onPress={cancel.run} />
    </Screen>
  );
};

export default ChallengeScreen;
