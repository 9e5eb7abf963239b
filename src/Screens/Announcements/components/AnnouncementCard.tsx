import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {asksAcknowledgement, type Announcement} from '../../../../domain/announcements/records';
import {Card, CardHeading, Pill, ProgressBar, Stack, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useReceipts} from '../../../hooks/outbox/useReceipts';
import {useFormat} from '../../../hooks/useFormat';
import {useNavigate} from '../../../Navigations/useNavigate';
import {useTally} from '../hooks/useTally';

const Fraction = ({announcementId}: {announcementId: string}): ReactNode => {
  const {t} = useTranslation('announcements');
  const drivers = useTally(announcementId).data?.drivers;
  if (!drivers) return null;
  const {done, total} = drivers;
  return (
    <Stack gap={6}>
      <ProgressBar share={done / total} tone="success" />
      <Text variant="label">{t('tally.drivers', {done, total})}</Text>
    </Stack>
  );
};

const AnnouncementCard = ({announcement}: {announcement: Announcement}): ReactNode => {
  const {t} = useTranslation(['announcements', 'documents']);
  const {me, can} = useCompany();
  const format = useFormat();
  const navigate = useNavigate();
  const {id, title, body, isPolicy, sentAt} = announcement;
  const asked = asksAcknowledgement(announcement, me.id);
  const done = useReceipts().find({type: 'announcement', id}) !== undefined;
  return (
    <Card
      outline={asked && !done ? 'caution' : undefined}
      onPress={() => navigate.to('Announcement', {announcementId: id})}>
      <CardHeading
        icon={isPolicy ? 'shield-checkmark-outline' : 'megaphone-outline'}
        tone={isPolicy ? 'caution' : 'accent'}
        title={title}
        subtitle={[isPolicy && t('policy'), format.moment(sentAt)].filter(Boolean).join(' · ')}
      />
      <Text variant="secondary" numberOfLines={2}>
        {body.replace(/\s+/g, ' ')}
      </Text>
      {asked && (
        <Stack row>
          <Pill
            tone={done ? 'success' : 'caution'}
            label={t(done ? 'documents:status.acknowledged' : 'documents:status.toAcknowledge')}
          />
        </Stack>
      )}
      {isPolicy && can('readAll', 'announcements') && <Fraction announcementId={id} />}
    </Card>
  );
};

export default AnnouncementCard;
