import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {members} from '../../../domain/access/records';
import {broadcastChannelIdOf, directPairOf} from '../../../domain/chat/channels';
import {
  Banner,
  Divider,
  EmptyState,
  IconButton,
  Loaded,
  Screen,
  Stack,
  Text,
} from '../../Components';
import {GUTTER} from '../../constant/measures';
import {useCompany} from '../../context/CompanyContext';
import {useFeedback} from '../../context/FeedbackContext';
import {useRecord} from '../../hooks/data/useRecord';
import {useAction} from '../../hooks/useAction';
import type {ScreenProps} from '../../Navigations/area';
import {useNavigate} from '../../Navigations/useNavigate';
import {savePlace} from '../../services/chat/actions';
import ChannelMark from './components/ChannelMark';
import Composer from './components/Composer';
import MessageList from './components/MessageList';
import {useChats} from './hooks/useChats';
import {useParticipant} from './hooks/useParticipant';
import {useThread} from './hooks/useThread';

const ThreadScreen = ({route}: ScreenProps<'Thread'>): ReactNode => {
  const {channelId} = route.params;
  const {t} = useTranslation('chat');
  const {me, org, can} = useCompany();
  const {toast} = useFeedback();
  const navigate = useNavigate();
  const participant = useParticipant();
  const chats = useChats();
  const chat = chats.data?.find(({id}) => id === channelId);
  const place = chats.placeOf(channelId);
  const thread = useThread(channelId, chats.data && place);

  // A direct channel isn't stored until its first message.
  const otherId = directPairOf(org.id, channelId).find(memberId => memberId !== me.id);
  const other = useRecord(members, chat ? null : otherId).data;
  const type = chat?.type ?? 'direct';
  const title = chat?.title ?? other?.displayName;
  const isBroadcast = channelId === broadcastChannelIdOf(org.id);
  const mayPost = isBroadcast ? can('writeAll', 'broadcast') : can('writeOwn', 'chat');

  const toggleMute = useAction(async () => {
    await savePlace(participant, {...place, muted: !place.muted});
    toast(t(place.muted ? 'thread.unmuted' : 'muted'), 'accent');
  });

  return (
    <Screen
      muted
      scroll={false}
      title={t('thread.title')}
      heading={
        title === undefined ? undefined : (
          <Stack row gap={10}>
            <ChannelMark type={type} title={title} />
            <Stack grow gap={0}>
              <Text variant="section" role="heading" numberOfLines={1}>
                {title}
              </Text>
              <Text variant="caption" numberOfLines={1}>
                {t(`thread.about.${type}`, {size: chat?.memberIds.length})}
              </Text>
            </Stack>
          </Stack>
        )
      }
      actions={
        chat && (
          <>
            {type === 'group' && (
              <IconButton
                icon="people-outline"
                label={t('group.members')}
                onPress={() => navigate.to('ChatGroup', {channelId})}
              />
            )}
            <IconButton
              icon={place.muted ? 'notifications-off' : 'notifications-outline'}
              label={t(place.muted ? 'thread.unmute' : 'thread.mute')}
              onPress={toggleMute.run}
            />
          </>
        )
      }>
      <Divider />
      <Stack grow style={styles.messages}>
        <Loaded source={thread}>
          {lines =>
            lines.length > 0 ? (
              <MessageList
                lines={lines}
                namesSenders={type !== 'direct'}
                onTopReached={thread.loadMore}
              />
            ) : (
              <EmptyState
                icon="chatbubbles-outline"
                title={t('list.noMessages')}
                message={t(`thread.empty.${type}`)}
              />
            )
          }
        </Loaded>
      </Stack>
      {thread.status !== 'denied' &&
        (mayPost ? (
          <Composer channelId={channelId} quickReplies={!isBroadcast} />
        ) : (
          <Stack style={styles.notice}>
            <Banner
              icon="lock-closed-outline"
              message={t(isBroadcast ? 'thread.staffOnly' : 'thread.readOnly')}
            />
          </Stack>
        ))}
    </Screen>
  );
};

const styles = StyleSheet.create({messages: {overflow: 'hidden'}, notice: {padding: GUTTER}});

export default ThreadScreen;
