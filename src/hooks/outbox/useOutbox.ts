import {notifyManager} from '@tanstack/react-query';
import {useCallback, useMemo, useSyncExternalStore} from 'react';
import {shallowEqual} from 'react-redux';
import type {Collection} from '../../../domain/core/collection';
import type {OwnedRecord} from '../../../domain/core/fields';
import {useCompany} from '../../context/CompanyContext';
import {usePhoneServices} from '../../context/ServicesContext';
import type {Item} from '../../services/outbox/item';
import type {Outgoing} from '../../services/outbox/outbox';
import {pendingRecords, type Pending} from '../../services/outbox/pending';

type Enqueue = <T extends OwnedRecord>(outgoing: Outgoing<T>) => Promise<string>;

/** Saves a record for sending. Resolves to its id once it is safe on the phone. */
export function useEnqueue(): Enqueue {
  const {outbox} = usePhoneServices();
  const {scope} = useCompany();
  return useCallback<Enqueue>(outgoing => outbox.add(scope, outgoing), [outbox, scope]);
}

/**
 * This user's items in the open company, including those confirmed in the last minute. Naming a
 * collection spares a screen the progress of every other.
 */
export function useOutboxItems(collection?: string): Item[] {
  const {items} = usePhoneServices().outbox;
  const {uid, orgId} = useCompany().scope;
  const select = useMemo(() => {
    let selected: Item[] = [];
    return () => {
      const own = items.get().filter(item => item.uid === uid && item.orgId === orgId);
      const wanted = collection ? own.filter(item => item.collection === collection) : own;
      if (!shallowEqual(selected, wanted)) selected = wanted;
      return selected;
    };
  }, [items, uid, orgId, collection]);
  // Screens hear of an item a tick after the sender, so that drawing it doesn't hold up its request.
  const subscribe = useCallback(
    (redraw: () => void) => items.subscribe(notifyManager.batchCalls(redraw)),
    [items],
  );
  return useSyncExternalStore(subscribe, select);
}

export function usePending<T extends OwnedRecord>(
  collection: Collection<T>,
  parentId?: string,
): Pending<T>[] {
  const items = useOutboxItems(collection.name);
  return useMemo(() => pendingRecords(items, collection, parentId), [items, collection, parentId]);
}
