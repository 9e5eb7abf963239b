import {useState} from 'react';
import {useCompany} from '../../context/CompanyContext';
import {useServices} from '../../context/ServicesContext';
import type {StoredRecord} from '../../services/data/liveQuery';
import {joinWindow, pageBefore, type TimelineQuery} from '../../services/data/timeline';
import {useAction} from '../useAction';
import {useOnline} from '../useOnline';
import {useList} from './useList';
import type {Paged} from './usePagedList';

/** The newest records, live, and older ones a page at a time. Newest first. */
export function useTimeline<T extends StoredRecord>(query: TimelineQuery<T>): Paged<T> {
  const {data} = useServices();
  const {org} = useCompany();
  const online = useOnline();
  const live = useList(query);
  const [held, setHeld] = useState<{newest?: T[]; all: T[]}>({all: []});
  const [firstEverId, setFirstEverId] = useState<string>();
  if (held.newest !== live.data) {
    setHeld({newest: live.data, all: joinWindow(held.all, live.data ?? [])});
  }

  const loadBefore = useAction(async (oldest: T) => {
    const page = await data.fetch(org.id, pageBefore(query, oldest));
    if (page.length < query.limit) setFirstEverId((page.at(-1) ?? oldest).id);
    setHeld(now => (now.all.at(-1)?.id === oldest.id ? {...now, all: [...now.all, ...page]} : now));
  });

  const oldest = held.all.at(-1);
  const hasMore = oldest && held.all.length >= query.limit && oldest.id !== firstEverId;
  return {
    ...live,
    data: live.data && held.all,
    loadMore: hasMore && online ? () => void loadBefore.run(oldest) : undefined,
  };
}
