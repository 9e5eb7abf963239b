import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {latestFirst, stillJoined, type Channel} from '../../../../domain/chat/channels';
import {cursors, placeIn, unreadAmong, type Place} from '../../../../domain/chat/cursors';
import {chatMutes} from '../../../../domain/chat/mutes';
import {groupBy} from '../../../../domain/core/lists';
import {useCompany} from '../../../context/CompanyContext';
import {useList} from '../../../hooks/data/useList';
import {usePending} from '../../../hooks/outbox/useOutbox';
import {useOwnRecord} from '../../../hooks/outbox/useOwnRecord';
import {combine, type Loadable} from '../../../lib/loadable';
import {myChannelsQuery, myCursorsQuery} from '../../../services/chat/queries';

/** A channel as one person sees it. */
export interface Chat extends Channel {
  title: string;
  unread: number;
  muted: boolean;
}

interface Chats extends Loadable<Chat[]> {
  placeOf(channelId: string): Place;
}

export function useChats(): Chats {
  const {t} = useTranslation('chat');
  const {me, can} = useCompany();
  const held = useList(myChannelsQuery(me.id, can));
  const stored = useList(myCursorsQuery(me.id));
  const unsent = usePending(cursors);
  const mutedIds = useOwnRecord(chatMutes).data?.channelIds;

  return useMemo(() => {
    const own = groupBy([...(stored.data ?? []), ...unsent], cursor => cursor.channelId);
    const placeOf = (channelId: string): Place => placeIn(channelId, own.get(channelId) ?? []);
    const titleOf = ({type, name, memberNames}: Channel): string => {
      if (type === 'group') return name;
      if (type !== 'direct') return t(`names.${type}`);
      return Object.entries(memberNames).find(([memberId]) => memberId !== me.id)?.[1] ?? '';
    };
    const both = combine({held, stored});
    return {
      ...both,
      placeOf,
      data:
        both.data &&
        stillJoined(both.data.held)
          .sort(latestFirst)
          .map(channel => ({
            ...channel,
            title: titleOf(channel),
            unread: unreadAmong(channel.recent, me.id, placeOf(channel.id)),
            muted: mutedIds?.includes(channel.id) ?? false,
          })),
    };
  }, [held, stored, unsent, mutedIds, me.id, t]);
}
