import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {chatMutes} from '../../../../domain/chat/mutes';
import {IconButton} from '../../../Components';
import {useFeedback} from '../../../context/FeedbackContext';
import {useOwnRecord} from '../../../hooks/outbox/useOwnRecord';

const MuteButton = ({channelId}: {channelId: string}): ReactNode => {
  const {t} = useTranslation('chat');
  const {toast} = useFeedback();
  const mutes = useOwnRecord(chatMutes);
  const ids = mutes.data?.channelIds ?? [];
  const muted = ids.includes(channelId);

  function toggle(): void {
    mutes.save({channelIds: muted ? ids.filter(id => id !== channelId) : [...ids, channelId]});
    toast(t(muted ? 'thread.unmuted' : 'muted'), 'accent');
  }

  return (
    <IconButton
      icon={muted ? 'notifications-off' : 'notifications-outline'}
      label={t(muted ? 'thread.unmute' : 'thread.mute')}
      disabled={mutes.status !== 'ready'}
      onPress={toggle}
    />
  );
};

export default MuteButton;
