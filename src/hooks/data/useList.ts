import {useCompany} from '../../context/CompanyContext';
import type {Loadable} from '../../lib/loadable';
import type {LiveQuery, StoredRecord} from '../../services/data/liveQuery';
import {useWatched} from './useWatched';

/** The open company's records: saved ones at once, then live. A null query is ready and empty. */
export const useList = <T extends StoredRecord>(query: LiveQuery<T> | null): Loadable<T[]> =>
  useWatched(useCompany().scope, query);
