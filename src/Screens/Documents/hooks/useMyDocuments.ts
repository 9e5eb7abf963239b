import {isAskedToSign, type CompanyDocument} from '../../../../domain/documents/records';
import type {Receipt} from '../../../../domain/receipts/records';
import {useCompany} from '../../../context/CompanyContext';
import {useDocuments} from '../../../hooks/documents/useDocuments';
import {useReceipts, type Subject} from '../../../hooks/outbox/useReceipts';
import {combine, type Loadable} from '../../../lib/loadable';

export const subjectOf = ({id, version, contentHash}: CompanyDocument): Subject => ({
  type: 'document',
  id,
  version,
  contentHash,
});

/** `published` holds what a publisher may read but isn't asked to acknowledge. */
export type Shelves = Record<'waiting' | 'published' | 'done' | 'archived', CompanyDocument[]>;

export function useMyDocuments(): Loadable<Shelves> {
  const {account, org} = useCompany();
  const receipts = useReceipts();
  const {data, ...state} = combine({all: useDocuments(), given: receipts});
  if (!data) return {...state, data};

  const asked = isAskedToSign(account.memberships.find(({orgId}) => orgId === org.id)?.grants);
  const everSigned = new Set(data.given.map(receipt => receipt.subjectId));
  const current = data.all.filter(document => !document.archived);
  const undone = current.filter(document => !receipts.find(subjectOf(document)));
  return {
    ...state,
    data: {
      waiting: asked ? undone : [],
      published: asked ? [] : undone,
      done: current.filter(document => receipts.find(subjectOf(document))),
      archived: data.all.filter(document => document.archived && everSigned.has(document.id)),
    },
  };
}

/** This person's receipts for a document, from the latest version back. */
export const useMyRecords = (documentId: string): Receipt[] =>
  (useReceipts().data ?? [])
    .filter(receipt => receipt.subjectId === documentId)
    .sort((a, b) => b.version - a.version);
