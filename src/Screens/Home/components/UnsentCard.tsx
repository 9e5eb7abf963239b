import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  Card,
  CardHeading,
  ProgressBar,
  SYNC_LOOKS,
  SyncPill,
  Text,
} from '../../../Components';
import {useFeedback} from '../../../context/FeedbackContext';
import {usePhoneServices} from '../../../context/ServicesContext';
import {useAction} from '../../../hooks/useAction';
import {useFormat} from '../../../hooks/useFormat';
import {syncStateOf, type Item} from '../../../services/outbox/item';

const KIND_ICONS = {
  inspections: 'clipboard-outline',
  punches: 'time-outline',
  messages: 'chatbubble-outline',
  receipts: 'checkmark-done-outline',
  incidents: 'warning-outline',
  availability: 'calendar-outline',
  other: 'sync-outline',
} as const;

const UnsentCard = ({item}: {item: Item}): ReactNode => {
  const {t} = useTranslation(['home', 'common']);
  const {outbox, connection} = usePhoneServices();
  const {confirm} = useFeedback();
  const format = useFormat();
  const state = syncStateOf(item);
  const kind =
    item.collection in KIND_ICONS ? (item.collection as keyof typeof KIND_ICONS) : 'other';
  const title = t(`unsent.kinds.${kind}`);
  const sent = item.files.filter(file => file.sent).length;

  const retry = useAction(() => Promise.all([outbox.retry(item.id), connection.check()]));
  const discard = useAction(async () => {
    const question = {
      title: t('unsent.discardQuestion'),
      message: t('unsent.discardDetail'),
      confirmLabel: t('common:discard'),
      destructive: true,
    };
    if (await confirm(question)) await outbox.discard(item.id);
  });

  return (
    <Card label={title} outline={state === 'failed' ? 'danger' : undefined}>
      <CardHeading
        icon={KIND_ICONS[kind]}
        title={title}
        subtitle={format.moment(item.savedAt)}
        aside={<SyncPill state={state} />}
      />
      {item.files.length > 0 && (
        <>
          <ProgressBar share={sent / item.files.length} tone={SYNC_LOOKS[state].tone} />
          <Text variant="caption">{t('unsent.files', {sent, count: item.files.length})}</Text>
        </>
      )}
      {state === 'queued' && item.tries > 0 && (
        <Text variant="caption">{t('unsent.willRetry', {count: item.tries})}</Text>
      )}
      {state === 'failed' && (
        <>
          <Text variant="secondary" color="danger">
            {t(`unsent.reasons.${item.refusal ?? 'tooManyTries'}`)}
          </Text>
          <ButtonRow>
            <Button
              look="quiet"
              compact
              grow={2}
              label={t('common:discard')}
              onPress={discard.run}
            />
            <Button compact grow={3} icon="refresh" label={t('common:retry')} onPress={retry.run} />
          </ButtonRow>
        </>
      )}
    </Card>
  );
};

export default UnsentCard;
