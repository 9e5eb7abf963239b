import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormCard, FormScreen, FormText, FormValue, PickerField} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useComposer, useRecipients} from '../../hooks/scores/useCoaching';
import type {ScreenProps} from '../../Navigations/area';

const CoachingComposerScreen = ({route}: ScreenProps<'CoachingComposer'>): ReactNode => {
  const {t} = useTranslation('scores');
  const {can} = useCompany();
  const recipients = useRecipients();
  const {form, metrics, send} = useComposer(route.params);
  const {control} = form;
  return (
    <FormScreen
      title={t('composer.title')}
      allowed={can('writeAll', 'coaching')}
      form={form}
      submitLabel={t('composer.submit')}
      onSubmit={send}>
      <FormCard
        icon="school-outline"
        title={t('composer.heading')}
        subtitle={t('composer.explanation')}>
        <FormValue control={control} name="memberId">
          {field => <PickerField {...field} label={t('driver')} options={recipients} />}
        </FormValue>
        <FormText control={control} name="topic" label={t('composer.topic')} />
        <FormText
          control={control}
          name="body"
          label={t('composer.body')}
          multiline
          numberOfLines={7}
        />
        {metrics.length > 0 && (
          <FormValue control={control} name="metricKey">
            {({value, onChange}) => (
              <PickerField
                label={t('composer.metric')}
                hint={t('composer.metricHint')}
                options={[{value: '', label: t('composer.noMetric')}, ...metrics]}
                value={value ?? ''}
                onChange={key => onChange(key || null)}
              />
            )}
          </FormValue>
        )}
      </FormCard>
    </FormScreen>
  );
};

export default CoachingComposerScreen;
