import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_UNREAD_COUNTED} from '../../../../domain/chat/messages';
import {dayAt} from '../../../../domain/core/time';
import {Count, Icon, Stack, Text, Touch} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useFormat} from '../../../hooks/useFormat';
import {useNavigate} from '../../../Navigations/useNavigate';
import type {Chat} from '../hooks/useChats';
import ChannelMark from './ChannelMark';

const ChatRow = ({chat}: {chat: Chat}): ReactNode => {
  const {t} = useTranslation('chat');
  const {me, org, today} = useCompany();
  const format = useFormat();
  const navigate = useNavigate();
  const {title, last, unread, muted} = chat;

  function preview(): string {
    if (!last) return t('list.noMessages');
    const text = last.text || t('photo');
    if (last.memberId === me.id) return t('list.ownPreview', {text});
    return chat.type === 'direct' ? text : `${last.senderName}: ${text}`;
  }

  function when(at: number): string {
    const day = dayAt(at, org.timezone);
    return day === today ? format.time(at) : format.day(day, 'date');
  }

  const spoken = [title, unread > 0 && t('list.unread', {unread}), muted && t('muted'), preview()];
  return (
    <Touch
      aria-label={spoken.filter(Boolean).join('. ')}
      onPress={() => navigate.to('Thread', {channelId: chat.id})}
      style={styles.row}>
      <ChannelMark type={chat.type} title={title} />
      <Stack grow gap={2}>
        <Stack row>
          <Text variant="strong" numberOfLines={1} grow>
            {title}
          </Text>
          {muted && <Icon name="notifications-off-outline" size={14} color="secondary" />}
          {last && (
            <Text variant="caption" color={unread > 0 ? 'accent' : undefined}>
              {when(last.sentAt)}
            </Text>
          )}
        </Stack>
        <Stack row>
          <Text variant="secondary" color={unread > 0 ? 'text' : undefined} numberOfLines={2} grow>
            {preview()}
          </Text>
          <Count value={unread} max={MAX_UNREAD_COUNTED} />
        </Stack>
      </Stack>
    </Touch>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: 12, padding: 12},
});

export default ChatRow;
