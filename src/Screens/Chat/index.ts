import type {Area} from '../../Navigations/area';
import ChatListScreen from './ChatListScreen';
import UnreadBadge from './components/UnreadBadge';
import GroupScreen from './GroupScreen';
import NewChatScreen from './NewChatScreen';
import ThreadScreen from './ThreadScreen';

export interface ChatRoutes {
  ChatList: undefined;
  Thread: {channelId: string};
  NewChat: undefined;
  /** Without a channel it creates one. */
  ChatGroup: {channelId: string} | undefined;
}

export const chatArea: Area = {
  screens: {
    ChatList: ChatListScreen,
    Thread: ThreadScreen,
    NewChat: NewChatScreen,
    ChatGroup: GroupScreen,
  },
  slots: {chatTabBadge: UnreadBadge},
};
