import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Card, Screen, Skeleton, Text} from '../../Components';
import {useEnrolment} from '../../hooks/account/useEnrolment';
import {useSignOut} from '../../hooks/account/useSignOut';
import {useErrorText} from '../../hooks/useWording';
import type {SignedIn} from '../../services/account/session';
import CodeForm from './components/CodeForm';

const EnrolScreen = ({user}: {user: SignedIn}): ReactNode => {
  const {t} = useTranslation('access');
  const {data: enrolment, error, isPending} = useEnrolment(user.uid);
  const errorText = useErrorText();
  const signOut = useSignOut();
  return (
    <Screen title={t('enrol.title')}>
      <Text color="secondary">{t('enrol.why')}</Text>
      {isPending && <Skeleton />}
      {error && <Banner tone="danger" message={errorText(error)} />}
      {enrolment && (
        <>
          <Card label={t('enrol.setupKey')} tint="accent">
            <Text variant="strong" center selectable>
              {enrolment.setupKey}
            </Text>
          </Card>
          <CodeForm onCode={enrolment.finish} />
        </>
      )}
      <Button look="link" label={t('signOut.label')} onPress={signOut} />
    </Screen>
  );
};

export default EnrolScreen;
