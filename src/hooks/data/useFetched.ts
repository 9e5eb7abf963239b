import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {isRefusal} from '../../../domain/core/refusal';
import {useCompany} from '../../context/CompanyContext';
import type {Loadable, LoadStatus} from '../../lib/loadable';
import {scopePrefix} from '../../services/data/liveQuery';
import {isDenial} from '../../services/firebase/errors';
import {useOnline} from '../useOnline';

export interface Fetched<T> extends Loadable<T> {
  error: unknown;
}

function statusAfter(error: unknown, online: boolean): LoadStatus {
  if (isDenial(error) || isRefusal(error, 'common:errors.denied')) return 'denied';
  return online ? 'error' : 'offline';
}

/** The answer to one request, such as a callable's or a download's. It is kept in memory only. */
export function useFetched<T>(name: string, fetch: () => Promise<T>): Fetched<T> {
  const online = useOnline();
  const {data, error, refetch} = useQuery({
    queryKey: [`${scopePrefix(useCompany().scope)}fetched/${name}`],
    queryFn: fetch,
    refetchOnWindowFocus: false,
  });
  const lacking = data === undefined;
  useEffect(() => {
    if (online && lacking) void refetch({cancelRefetch: false});
  }, [online, lacking, refetch]);
  const status = lacking ? (error ? statusAfter(error, online) : 'loading') : 'ready';
  return {data, error, status, retry: () => void refetch()};
}
