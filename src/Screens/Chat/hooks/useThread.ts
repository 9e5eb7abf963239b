import {useMemo} from 'react';
import type {Place} from '../../../../domain/chat/cursors';
import {messages} from '../../../../domain/chat/messages';
import {useCompany} from '../../../context/CompanyContext';
import {useList} from '../../../hooks/data/useList';
import type {Paged} from '../../../hooks/data/usePagedList';
import {useTimeline} from '../../../hooks/data/useTimeline';
import {usePending} from '../../../hooks/outbox/useOutbox';
import {useOnline} from '../../../hooks/useOnline';
import {furthestReadersQuery, threadQuery} from '../../../services/chat/queries';
import {threadLines, type ThreadLine} from '../../../services/chat/threadLines';
import {useMarkRead} from './useMarkRead';

/** A channel's messages, which count as read once the reader's place is known. */
export function useThread(channelId: string, place: Place | undefined): Paged<ThreadLine> {
  const {me, org} = useCompany();
  const online = useOnline();
  const timeline = useTimeline(threadQuery(channelId));
  const unsent = usePending(messages, channelId);
  const stored = timeline.data;
  const latestSent = stored?.find(message => message.memberId === me.id);
  const cursors = useList(latestSent ? furthestReadersQuery(latestSent) : null).data;
  useMarkRead(place, stored);

  // The oldest message waits for the page before it, which decides its divider: else it would jump.
  const heldBack = timeline.loadMore ? 1 : 0;
  const lines = useMemo(
    () =>
      threadLines({
        stored: stored ?? [],
        unsent,
        cursors: cursors ?? [],
        viewerId: me.id,
        timezone: org.timezone,
        online,
      }).slice(heldBack),
    [stored, unsent, cursors, me.id, org.timezone, online, heldBack],
  );
  // What is typed into a thread that this phone has never loaded shows all the same.
  const shown = stored !== undefined || (lines.length > 0 && timeline.status !== 'denied');
  return shown ? {...timeline, status: 'ready', data: lines} : {...timeline, data: undefined};
}
