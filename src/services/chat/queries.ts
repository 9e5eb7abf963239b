import type {Action, Resource} from '../../../domain/access/permissions';
import {channels, directPairOf, EVERYONE_WITH, type Channel} from '../../../domain/chat/channels';
import {cursors, readersOf, type Cursor} from '../../../domain/chat/cursors';
import {messages, type Message} from '../../../domain/chat/messages';
import type {LiveQuery} from '../data/liveQuery';
import type {TimelineQuery} from '../data/timeline';

/** Null for someone who may read no channel. Pass the result through `stillJoined`. */
export function myChannelsQuery(
  memberId: string,
  can: (action: Action, resource: Resource) => boolean,
): LiveQuery<Channel> | null {
  const entries = [
    ...(can('readOwn', 'chat') ? [memberId, EVERYONE_WITH.chat] : []),
    ...(can('readOwn', 'broadcast') ? [EVERYONE_WITH.broadcast] : []),
  ];
  return entries.length > 0
    ? {collection: channels, where: [['memberIds', 'array-contains-any', entries]], byChange: true}
    : null;
}

export const myCursorsQuery = (memberId: string): LiveQuery<Cursor> => ({
  collection: cursors,
  where: [['memberId', '==', memberId]],
  byChange: true,
});

export const threadQuery = (channelId: string): TimelineQuery<Message> => ({
  collection: messages,
  parentId: channelId,
  orderBy: [
    ['sentAt', 'desc'],
    ['sequence', 'desc'],
  ],
  limit: 30,
  byChange: true,
});

/** Enough for a sender's ticks in a channel of any size: one of the two is someone else's. */
export function furthestReadersQuery(latestSent: Message): LiveQuery<Cursor> {
  const {id, orgId, channelId, memberId} = latestSent;
  const otherOfPair = directPairOf(orgId, channelId).filter(each => each !== memberId);
  return {
    collection: cursors,
    where: [
      ['channelId', '==', channelId],
      ...otherOfPair.map(each => ['memberId', '==', each] as const),
    ],
    orderBy: [['readUpTo', 'desc']],
    limit: 2,
    savedAs: `furthestReaders/${channelId}`,
    until: {about: id, isMet: found => readersOf(latestSent, found).length > 0},
  };
}

export const readersQuery = ({channelId, sentAt}: Message): LiveQuery<Cursor> => ({
  collection: cursors,
  where: [
    ['channelId', '==', channelId],
    ['readUpTo', '>=', sentAt],
  ],
  orderBy: [['readUpTo', 'desc']],
});
