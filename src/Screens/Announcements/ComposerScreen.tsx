import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {sendAnnouncement} from '../../../domain/announcements/callables';
import {FormCard, FormScreen, FormSwitch, FormText} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useFeedback} from '../../context/FeedbackContext';
import {useCall} from '../../hooks/data/useCall';
import {useSchemaForm} from '../../hooks/useSchemaForm';

const ComposerScreen = (): ReactNode => {
  const {t} = useTranslation('announcements');
  const {can} = useCompany();
  const {toast} = useFeedback();
  const call = useCall();
  const form = useSchemaForm(sendAnnouncement.input, {title: '', body: '', isPolicy: false});
  const {control} = form;
  return (
    <FormScreen
      title={t('composer.title')}
      allowed={can('writeAll', 'announcements')}
      form={form}
      submitLabel={t('composer.send')}
      onSubmit={async announcement => {
        await call(sendAnnouncement, announcement);
        toast(t('composer.sent'));
      }}>
      <FormCard
        icon="megaphone-outline"
        title={t('composer.heading')}
        subtitle={t('composer.final')}>
        <FormText control={control} name="title" label={t('composer.subject')} />
        <FormText control={control} name="body" label={t('composer.body')} multiline />
      </FormCard>
      <FormSwitch
        control={control}
        name="isPolicy"
        icon="shield-checkmark-outline"
        title={t('policy')}
        subtitle={t('composer.policyDetail')}
      />
    </FormScreen>
  );
};

export default ComposerScreen;
