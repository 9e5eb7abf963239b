import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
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
import type {ScreenProps} from '../../Navigations/area';
import {useNavigate} from '../../Navigations/useNavigate';
import ChannelMark from './components/ChannelMark';
import Composer from './components/Composer';
import MessageList from './components/MessageList';
import MuteButton from './components/MuteButton';
import {useChats} from './hooks/useChats';
import {usePerson} from './hooks/usePeople';
import {useThread} from './hooks/useThread';

const ThreadScreen = ({route}: ScreenProps<'Thread'>): ReactNode => {
  const {channelId} = route.params;
  const {t} = useTranslation('chat');
  const {me, org, can} = useCompany();
  const navigate = useNavigate();
  const chats = useChats();
  const chat = chats.data?.find(({id}) => id === channelId);
  const thread = useThread(channelId, chats.data && chats.placeOf(channelId));

  // A direct channel isn't stored until its first message.
  const otherId = directPairOf(org.id, channelId).find(memberId => memberId !== me.id);
  const other = usePerson(otherId);
  const type = chat?.type ?? 'direct';
  const title = chat?.title ?? other?.displayName;
  const isBroadcast = channelId === broadcastChannelIdOf(org.id);
  const mayPost = isBroadcast ? can('writeAll', 'broadcast') : can('writeOwn', 'chat');
  const hasLeft = other?.active === false;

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
            <MuteButton channelId={channelId} />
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
        (mayPost && !hasLeft ? (
          <Composer channelId={channelId} quickReplies={!isBroadcast} />
        ) : (
          <Stack style={styles.notice}>
            <Banner
              icon="lock-closed-outline"
              message={
                hasLeft
                  ? t('thread.hasLeft', {name: other.displayName})
                  : t(isBroadcast ? 'thread.staffOnly' : 'thread.readOnly')
              }
            />
          </Stack>
        ))}
    </Screen>
  );
};

const styles = StyleSheet.create({messages: {overflow: 'hidden'}, notice: {padding: GUTTER}});

export default ThreadScreen;
