import type {ReactNode} from 'react';
import {MAX_UNREAD_COUNTED} from '../../../../domain/chat/messages';
import {Count} from '../../../Components';
import {useChats} from '../hooks/useChats';

const UnreadBadge = (): ReactNode => {
  const heard = useChats().data?.filter(chat => !chat.muted) ?? [];
  return (
    <Count value={heard.reduce((sum, chat) => sum + chat.unread, 0)} max={MAX_UNREAD_COUNTED} />
  );
};

export default UnreadBadge;
