import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Notification} from '../../../../domain/notifications/records';
import {Card, IconTile, Pill, Stack, Text} from '../../../Components';
import {useFormat} from '../../../hooks/useFormat';
import {useWording} from '../../../hooks/useWording';
import {useOpenTarget} from '../hooks/useOpenTarget';
import {TOPIC_LOOKS} from '../topicLooks';

const NoticeCard = ({notice, isNew}: {notice: Notification; isNew: boolean}): ReactNode => {
  const {t} = useTranslation('notifications');
  const wording = useWording();
  const format = useFormat();
  const openTarget = useOpenTarget();
  return (
    <Card outline={isNew ? 'accent' : undefined} onPress={() => openTarget(notice.target)}>
      <Stack row align="flex-start" gap={12}>
        <IconTile {...TOPIC_LOOKS[notice.topic]} size={40} />
        <Stack grow gap={2}>
          <Text variant="strong">{wording(`${notice.kind}.title`, notice.params)}</Text>
          <Text variant="secondary" numberOfLines={4}>
            {wording(`${notice.kind}.body`, notice.params)}
          </Text>
          <Stack row justify="space-between">
            <Text variant="caption">{format.moment(notice.updatedAt)}</Text>
            {isNew && <Pill label={t('new')} tone="accent" />}
          </Stack>
        </Stack>
      </Stack>
    </Card>
  );
};

export default NoticeCard;
