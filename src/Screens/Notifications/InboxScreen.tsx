import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {notifications} from '../../../domain/notifications/records';
import {Button, EmptyState, IconButton, List, Loaded, Screen, Text} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {usePagedList} from '../../hooks/data/usePagedList';
import {useNavigate} from '../../Navigations/useNavigate';
import NoticeCard from './components/NoticeCard';
import {useInbox, type Inbox} from './hooks/useInbox';

const Notices = ({inbox: {recent, since, seenUpTo, markSeenUpTo}}: {inbox: Inbox}): ReactNode => {
  const {t} = useTranslation('notifications');
  const {me} = useCompany();
  const focused = useIsFocused();
  // What was new on opening stays marked while it is being read.
  const [seenBefore] = useState(seenUpTo);
  const [showsEarlier, setShowsEarlier] = useState(false);
  const earlier = usePagedList(
    showsEarlier
      ? {
          collection: notifications,
          where: [
            ['memberId', '==', me.id],
            ['updatedAt', '<', since],
          ],
          orderBy: [['updatedAt', 'desc']],
        }
      : null,
  );

  const newest = recent[0]?.updatedAt ?? 0;
  const markSeen = useEffectEvent(() => newest > seenUpTo && markSeenUpTo(newest));
  useEffect(() => {
    if (focused) markSeen();
  }, [focused, newest]);

  const end = (
    <Text variant="caption" center>
      {earlier.loadMore ? '' : t('nothingEarlier')}
    </Text>
  );
  return (
    <List
      items={[...recent, ...(earlier.data ?? [])]}
      renderItem={notice => <NoticeCard notice={notice} isNew={notice.updatedAt > seenBefore} />}
      onEndReached={earlier.loadMore}
      empty={
        <EmptyState
          icon="notifications-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      }
      footer={
        showsEarlier ? (
          <Loaded source={earlier}>{() => end}</Loaded>
        ) : (
          <Button look="link" label={t('showEarlier')} onPress={() => setShowsEarlier(true)} />
        )
      }
    />
  );
};

const InboxScreen = (): ReactNode => {
  const {t} = useTranslation('notifications');
  const navigate = useNavigate();
  return (
    <Screen
      title={t('titles.inbox')}
      scroll={false}
      actions={
        <IconButton
          icon="options-outline"
          label={t('titles.settings')}
          onPress={() => navigate.to('NotificationSettings')}
        />
      }>
      <Loaded source={useInbox()}>{inbox => <Notices inbox={inbox} />}</Loaded>
    </Screen>
  );
};

export default InboxScreen;
