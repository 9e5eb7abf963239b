import {Button} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../src/context/ServicesContext';
import type {Prompt} from '../../src/services/account/prompt';
import {answerChallenge} from '../../src/services/account/signIn';
import CodeForm from './CodeForm';
import Doorway from './Doorway';
import EnrolPage from './EnrolPage';
import FormPage from './FormPage';
import SaveCodesPage from './SaveCodesPage';

const PromptPage = ({prompt}: {prompt: Prompt}): ReactNode => {
  const {t} = useTranslation('access');
  const {session} = useServices();
  if (prompt.step === 'enrol') return <EnrolPage />;
  if (prompt.step === 'saveCodes') return <SaveCodesPage issue={prompt.issue} />;
  if (prompt.step !== 'code') return <FormPage key={prompt.step} prompt={prompt} />;
  const {email} = prompt;
  return (
    <Doorway title={t('twoFactor.title')} summary={t('twoFactor.prompt', {email})}>
      <CodeForm onCode={code => answerChallenge(session, code)} />
      <Button
        variant="default"
        onClick={() => session.prompt.set({step: 'recover', email, from: prompt})}>
        {t('twoFactor.useRecovery')}
      </Button>
    </Doorway>
  );
};

export default PromptPage;
