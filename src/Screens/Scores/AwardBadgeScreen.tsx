import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {awardBadge} from '../../../domain/scores/callables';
import {Chips, FormCard, FormScreen, FormText, FormValue, PickerField} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useFeedback} from '../../context/FeedbackContext';
import {useCall} from '../../hooks/data/useCall';
import {useRecipients} from '../../hooks/scores/useCoaching';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import type {ScreenProps} from '../../Navigations/area';

const IDEAS = ['rescue', 'customer', 'mentor', 'safety'] as const;

const AwardBadgeScreen = ({route}: ScreenProps<'AwardBadge'>): ReactNode => {
  const {t} = useTranslation('scores');
  const {can} = useCompany();
  const {toast} = useFeedback();
  const call = useCall();
  const recipients = useRecipients();
  const form = useSchemaForm(awardBadge.input, {memberId: '', name: '', ...route.params});
  const ideas = IDEAS.map(idea => t(`award.ideas.${idea}`)).map(label => ({value: label, label}));
  return (
    <FormScreen
      title={t('award.title')}
      allowed={can('writeAll', 'scores')}
      form={form}
      submitLabel={t('award.submit')}
      onSubmit={async badge => {
        await call(awardBadge, badge);
        toast(t('award.done'));
      }}>
      <FormCard icon="ribbon-outline" title={t('award.heading')} subtitle={t('award.explanation')}>
        <FormValue control={form.control} name="memberId">
          {field => <PickerField {...field} label={t('driver')} options={recipients} />}
        </FormValue>
        <FormText control={form.control} name="name" label={t('award.name')} />
        <FormValue control={form.control} name="name">
          {field => <Chips {...field} label={t('award.ideasLabel')} options={ideas} wrap />}
        </FormValue>
      </FormCard>
    </FormScreen>
  );
};

export default AwardBadgeScreen;
