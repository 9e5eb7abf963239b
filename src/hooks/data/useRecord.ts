import {useMemo} from 'react';
import type {Collection} from '../../../domain/core/collection';
import type {Loadable} from '../../lib/loadable';
import type {LiveQuery, StoredRecord} from '../../services/data/liveQuery';
import {useList} from './useList';

export function useFirst<T extends StoredRecord>(query: LiveQuery<T> | null): Loadable<T | null> {
  const list = useList(query);
  return useMemo(() => ({...list, data: list.data && (list.data[0] ?? null)}), [list]);
}

/** A record that is known to exist: the rules deny a missing one. Use `useFirst` for the others. */
export const useRecord = <T extends StoredRecord>(
  collection: Collection<T>,
  id: string | null | undefined,
): Loadable<T | null> => useFirst(id ? {collection, id} : null);
