import {skipToken, useQuery} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useMemo, useSyncExternalStore} from 'react';
import {useServices} from '../../context/ServicesContext';
import type {Loadable} from '../../lib/loadable';
import type {Entry} from '../../services/data/liveData';
import {
  cacheKeyOf,
  describeQuery,
  type LiveQuery,
  type Scope,
  type StoredRecord,
} from '../../services/data/liveQuery';
import {useOnline} from '../useOnline';

const NOTHING: never[] = [];

/** Follows a query in the given scope. A null query is ready and empty. */
export function useWatched<T extends StoredRecord>(
  scope: Scope,
  query: LiveQuery<T> | null,
): Loadable<T[]> {
  const {data, connection, session} = useServices();
  const expired = useSyncExternalStore(session.state.subscribe, () => {
    const state = session.state.get();
    return state.phase === 'signedIn' && state.standing === 'expired';
  });
  const reachable = useOnline() && !expired;
  const key = query && cacheKeyOf(scope, query);
  const described = query && describeQuery(query);

  const watch = useEffectEvent(() => (query ? data.watch(scope, query) : undefined));
  useEffect(() => watch(), [key, described]);

  const {data: entry} = useQuery<Entry>({queryKey: [key], queryFn: skipToken});
  const records = key === null ? NOTHING : (entry?.result?.records as T[] | undefined);
  const status = records
    ? 'ready'
    : (entry?.failure ?? (entry && !reachable ? 'offline' : 'loading'));

  return useMemo(
    () => ({
      data: records,
      status,
      retry() {
        data.retryFailed();
        void connection.check();
      },
    }),
    [records, status, data, connection],
  );
}
