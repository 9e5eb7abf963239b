import {useState} from 'react';
import type {Loadable} from '../../lib/loadable';
import {describeQuery, type LiveQuery, type StoredRecord} from '../../services/data/liveQuery';
import {useList} from './useList';

export interface Paged<T> extends Loadable<T[]> {
  /** Undefined when everything is shown, or more is on its way. */
  loadMore: (() => void) | undefined;
}

/** A live window that doubles on request, so that no depth costs more than twice its reads. */
export function usePagedList<T extends StoredRecord>(
  query: LiveQuery<T> | null,
  firstPage: number = 20,
): Paged<T> {
  const name = query ? `paged/${describeQuery(query)}` : '';
  const [grown, setGrown] = useState({name, limit: firstPage});
  const limit = grown.name === name ? grown.limit : firstPage;
  const list = useList(query && {...query, limit, savedAs: name});
  const full = (list.data?.length ?? 0) >= limit;
  return {...list, loadMore: full ? () => setGrown({name, limit: limit * 2}) : undefined};
}
