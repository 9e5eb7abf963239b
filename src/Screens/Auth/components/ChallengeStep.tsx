import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../Components';
import {useServices} from '../../../context/ServicesContext';
import type {Challenge} from '../../../services/account/prompt';
import {answerChallenge} from '../../../services/account/signIn';
import BadgeCard from './BadgeCard';
import CodeForm from './CodeForm';
import Footnote from './Footnote';

const ChallengeStep = ({challenge}: {challenge: Challenge}): ReactNode => {
  const {t} = useTranslation('access');
  const {session} = useServices();
  const {email} = challenge;
  return (
    <BadgeCard
      icon="shield-checkmark"
      title={t('twoFactor.title')}
      message={t('twoFactor.prompt', {email})}>
      <CodeForm autoFocus onCode={code => answerChallenge(session, code)} />
      <Button
        look="outline"
        compact
        label={t('twoFactor.useRecovery')}
        onPress={() => session.prompt.set({step: 'recover', email, from: challenge})}
      />
      <Footnote icon="shield-outline" text={t('twoFactor.note')} />
    </BadgeCard>
  );
};

export default ChallengeStep;
