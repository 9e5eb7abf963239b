import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Announcement} from '../../../../domain/announcements/records';
import {CardHeading, Divider, Pill, Stack, Text} from '../../../Components';
import {useFormat} from '../../../hooks/useFormat';

const Article = ({announcement}: {announcement: Announcement}): ReactNode => {
  const {t} = useTranslation('announcements');
  const format = useFormat();
  const {title, body, isPolicy, authorName, sentAt} = announcement;
  return (
    <Stack gap={12}>
      {isPolicy && (
        <Stack row>
          <Pill tone="caution" icon="shield-checkmark" label={t('policy')} />
        </Stack>
      )}
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
      <CardHeading title={authorName} subtitle={format.moment(sentAt)} />
      <Divider />
      <Text variant="message" selectable>
        {body}
      </Text>
    </Stack>
  );
};

export default Article;
