import {
  broadcastChannelIdOf,
  channels,
  dispatchChannelIdOf,
  EVERYONE_WITH,
  newChannel,
} from '../../../domain/chat/channels';
import type {ServerArea} from '../core/area';
import {saveGroupHandler} from './groups';
import {messageArrived} from './messageArrived';

export const chatArea: ServerArea = {
  handlers: [saveGroupHandler],
  reactions: [messageArrived],
  setUp(change) {
    const {orgId} = change;
    change.set(
      channels,
      newChannel({
        id: dispatchChannelIdOf(orgId),
        type: 'dispatch',
        memberIds: [EVERYONE_WITH.chat],
      }),
    );
    change.set(
      channels,
      newChannel({
        id: broadcastChannelIdOf(orgId),
        type: 'broadcast',
        memberIds: [EVERYONE_WITH.broadcast],
      }),
    );
  },
};
