import {collectionPath, type Collection} from '../../../domain/core/collection';
import type {OwnedRecord} from '../../../domain/core/fields';
import {syncStateOf, type Item, type SyncState} from './item';

/** A record as the outbox holds it. Its server times stand at the time it was saved. */
export type Pending<T> = T & {
  syncState: SyncState;
  recordSent: boolean;
  refused: boolean;
  itemId: string;
};

export function pendingRecords<T extends OwnedRecord>(
  items: readonly Item[],
  collection: Collection<T>,
  parentId?: string,
): Pending<T>[] {
  const prefix = `${collectionPath(collection, parentId)}/`;
  return items
    .filter(item => item.collection === collection.name && item.path.startsWith(prefix))
    .map(item => ({
      ...(item.fields as T),
      ...Object.fromEntries(item.serverTimes.map(field => [field, item.savedAt])),
      id: item.path.slice(prefix.length),
      syncState: syncStateOf(item),
      recordSent: item.recordSent,
      refused: item.refusal !== null,
      itemId: item.id,
    }));
}

/** The server's records, then those still on their way. Each shows once. */
export function withPending<T extends {id: string}>(
  stored: readonly T[],
  pending: readonly Pending<T>[],
): (T | Pending<T>)[] {
  const arrived = new Set(stored.map(record => record.id));
  return [...stored, ...pending.filter(record => !arrived.has(record.id))];
}
