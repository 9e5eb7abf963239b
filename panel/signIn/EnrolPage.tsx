import {Alert, Code} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useEnrolment} from '../../src/hooks/account/useEnrolment';
import {useErrorText} from '../../src/hooks/useWording';
import CodeForm from './CodeForm';
import Doorway from './Doorway';

const EnrolPage = ({uid}: {uid: string}): ReactNode => {
  const {t} = useTranslation('access');
  const {data: enrolment, error} = useEnrolment(uid);
  const errorText = useErrorText();
  return (
    <Doorway title={t('enrol.title')} summary={t('enrol.why')}>
      {error && <Alert color="danger">{errorText(error)}</Alert>}
      {enrolment && (
        <Code role="group" aria-label={t('enrol.setupKey')}>
          {enrolment.setupKey}
        </Code>
      )}
      {enrolment && <CodeForm onCode={enrolment.finish} />}
    </Doorway>
  );
};

export default EnrolPage;
