import {useMemo} from 'react';
import {compareText} from '../../../domain/core/text';
import {
  documents,
  editionIdOf,
  editions,
  type CompanyDocument,
  type Edition,
} from '../../../domain/documents/records';
import {useCompany} from '../../context/CompanyContext';
import type {Loadable} from '../../lib/loadable';
import {useList} from '../data/useList';
import {useRecord} from '../data/useRecord';

/** Every document by title, archived ones last. */
export function useDocuments(): Loadable<CompanyDocument[]> {
  const allowed = useCompany().can('readOwn', 'documents');
  const list = useList(allowed ? {collection: documents, byChange: true} : null);
  return useMemo(() => {
    if (!allowed) return {...list, data: undefined, status: 'denied'};
    const sorted =
      list.data &&
      [...list.data].sort(
        (a, b) => Number(a.archived) - Number(b.archived) || compareText(a.title, b.title),
      );
    return {...list, data: sorted};
  }, [list, allowed]);
}

/** From the saved list, or by itself while that list hasn't caught up with a new one. */
export function useDocument(id: string): Loadable<CompanyDocument | null> {
  const list = useDocuments();
  const listed = list.data?.find(document => document.id === id);
  const fetched = useRecord(documents, list.data && !listed ? id : null);
  return list.data && !listed ? fetched : {...list, data: listed};
}

export function useEdition(documentId: string, version: number): Loadable<Edition | null> {
  const current = useDocument(documentId);
  const isEarlier = Boolean(current.data) && current.data?.version !== version;
  const earlier = useRecord(editions, isEarlier ? editionIdOf(documentId, version) : null);
  return isEarlier ? earlier : current;
}
