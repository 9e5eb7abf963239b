import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {sendAnnouncement} from '../../../domain/announcements/callables';
import {
  Banner,
  Button,
  Card,
  Denied,
  FormText,
  FormValue,
  Group,
  IconTile,
  Screen,
  Stack,
  SwitchRow,
  Text,
} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useFeedback} from '../../context/FeedbackContext';
import {useCall} from '../../hooks/data/useCall';
import {useAction} from '../../hooks/useAction';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useSchemaForm} from '../../hooks/useSchemaForm';

const ComposerScreen = (): ReactNode => {
  const {t} = useTranslation('announcements');
  const {can} = useCompany();
  const {toast} = useFeedback();
  const call = useCall();
  const {control, handleSubmit, formState} = useSchemaForm(sendAnnouncement.input, {
    title: '',
    body: '',
    isPolicy: false,
  });
  const leave = useLeaveGuard(formState.isDirty);
  const send = useAction(
    handleSubmit(async announcement => {
      await call(sendAnnouncement, announcement);
      toast(t('composer.sent'));
      leave();
    }),
    {inline: true},
  );

  if (!can('writeAll', 'announcements')) {
    return (
      <Screen title={t('composer.title')}>
        <Denied />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('composer.title')}
      footer={
        <>
          <Banner tone="danger" message={send.error} />
          <Button icon="send" label={t('composer.send')} busy={send.busy} onPress={send.run} />
        </>
      }>
      <Card>
        <Stack row gap={12}>
          <IconTile icon="megaphone-outline" size={40} square />
          <Stack grow gap={0}>
            <Text variant="section">{t('composer.heading')}</Text>
            <Text variant="secondary">{t('composer.final')}</Text>
          </Stack>
        </Stack>
        <FormText control={control} name="title" label={t('composer.subject')} />
        <FormText control={control} name="body" label={t('composer.body')} multiline />
      </Card>
      <Group>
        <FormValue control={control} name="isPolicy">
          {({value, onChange}) => (
            <SwitchRow
              icon="shield-checkmark-outline"
              title={t('policy')}
              subtitle={t('composer.policyDetail')}
              value={value}
              onChange={onChange}
            />
          )}
        </FormValue>
      </Group>
    </Screen>
  );
};

export default ComposerScreen;
