import {type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {remindOfPolicy} from '../../../../domain/announcements/callables';
import {missingFrom} from '../../../../domain/announcements/records';
import {Button, RingSummary, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useFeedback} from '../../../context/FeedbackContext';
import {useCall} from '../../../hooks/data/useCall';
import {useAction} from '../../../hooks/useAction';
import {useFormat} from '../../../hooks/useFormat';
import {type PolicyTally} from '../hooks/useTally';

const TallySummary = ({
  announcementId,
  tally,
}: {
  announcementId: string;
  tally: PolicyTally;
}): ReactNode => {
  const {t} = useTranslation('announcements');
  const {can} = useCompany();
  const {toast} = useFeedback();
  const format = useFormat();
  const call = useCall();
  const {drivers, staff, remindedAt} = tally;
  const missing = missingFrom(tally).length;
  const remind = useAction(async () => {
    const {reminded} = await call(remindOfPolicy, {announcementId});
    toast(t('tally.reminded', {count: reminded}));
  });
  return (
    <RingSummary
      done={drivers.done}
      total={drivers.total}
      title={t('tally.drivers', {done: drivers.done, total: drivers.total})}
      detail={t('tally.staff', {done: staff.done, total: staff.total})}>
      {missing > 0 && can('writeAll', 'announcements') && (
        <Button
          look="tinted"
          compact
          icon="notifications-outline"
          label={t('tally.remind', {count: missing})}
          busy={remind.busy}
          onPress={remind.run}
        />
      )}
      {remindedAt !== null && (
        <Text variant="caption" center>
          {t('tally.lastReminder', {when: format.moment(remindedAt)})}
        </Text>
      )}
    </RingSummary>
  );
};

export default TallySummary;
