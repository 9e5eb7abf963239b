import {useCallback, useMemo} from 'react';
import type {Collection} from '../../../domain/core/collection';
import type {OwnedRecord} from '../../../domain/core/fields';
import {useCompany} from '../../context/CompanyContext';
import {usePhoneServices} from '../../context/ServicesContext';
import type {Item} from '../../services/outbox/item';
import type {Outgoing} from '../../services/outbox/outbox';
import {pendingRecords, type Pending} from '../../services/outbox/pending';
import {useObserved} from '../useObserved';

type Enqueue = <T extends OwnedRecord>(outgoing: Outgoing<T>) => Promise<string>;

/** Saves a record for sending. Resolves to its id once it is safe on the phone. */
export function useEnqueue(): Enqueue {
  const {outbox} = usePhoneServices();
  const {scope} = useCompany();
  return useCallback<Enqueue>(outgoing => outbox.add(scope, outgoing), [outbox, scope]);
}

/** This user's items in the open company, including those confirmed in the last minute. */
export function useOutboxItems(): Item[] {
  const items = useObserved(usePhoneServices().outbox.items);
  const {uid, orgId} = useCompany().scope;
  return useMemo(
    () => items.filter(item => item.uid === uid && item.orgId === orgId),
    [items, uid, orgId],
  );
}

export function usePending<T extends OwnedRecord>(
  collection: Collection<T>,
  parentId?: string,
): Pending<T>[] {
  const items = useOutboxItems();
  return useMemo(() => pendingRecords(items, collection, parentId), [items, collection, parentId]);
}
