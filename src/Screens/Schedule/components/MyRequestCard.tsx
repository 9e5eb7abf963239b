import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {withdrawTimeOff} from '../../../../domain/schedule/callables';
import {daysIn, type TimeOffRequest} from '../../../../domain/schedule/timeOff';
import {Banner, Button, Card, Pill, Stack, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useFeedback} from '../../../context/FeedbackContext';
import {useCall} from '../../../hooks/data/useCall';
import {REQUEST_TONES} from '../../../hooks/schedule/tones';
import {useSpanFormat} from '../../../hooks/schedule/useSpanFormat';
import {useAction} from '../../../hooks/useAction';

const MyRequestCard = ({request}: {request: TimeOffRequest}): ReactNode => {
  const {t} = useTranslation('schedule');
  const {can} = useCompany();
  const {confirm} = useFeedback();
  const call = useCall();
  const days = useSpanFormat().days(request);
  const {id, status, reason, decisionNote} = request;
  const shown = status === 'withdrawn' && request.decidedBy ? 'canceled' : status;
  const withdraw = useAction(async () => {
    const sure = await confirm({
      title: t('timeOff.withdrawQuestion'),
      message: t('timeOff.withdrawDetail', {days}),
      confirmLabel: t('timeOff.withdraw'),
      cancelLabel: t('keep'),
      destructive: true,
    });
    if (sure) await call(withdrawTimeOff, {id});
  });

  return (
    <Card label={days}>
      <Stack gap={2}>
        <Stack row justify="space-between">
          <Text variant="label" color="secondary">
            {t('days', {count: daysIn(request)})}
          </Text>
          <Pill tone={REQUEST_TONES[status]} label={t(`statuses.${shown}`)} />
        </Stack>
        <Text variant="section">{days}</Text>
        {reason ? <Text color="secondary">{reason}</Text> : null}
      </Stack>
      {decisionNote ? (
        <Banner
          tone="neutral"
          icon="chatbubble-ellipses-outline"
          message={t('timeOff.note')}
          detail={decisionNote}
        />
      ) : null}
      {status === 'pending' && can('writeOwn', 'timeOff') && (
        <Button
          look="quiet"
          compact
          label={t('timeOff.withdraw')}
          busy={withdraw.busy}
          onPress={withdraw.run}
        />
      )}
    </Card>
  );
};

export default MyRequestCard;
