import {useMemo} from 'react';
import {indexById} from '../../../domain/core/lists';
import type {FileRef} from '../../../domain/files/records';
import {
  receiptIdOf,
  receipts,
  SUBJECT_TYPES,
  type Receipt,
  type SubjectType,
} from '../../../domain/receipts/records';
import {useCompany} from '../../context/CompanyContext';
import type {Loadable} from '../../lib/loadable';
import {withPending, type Pending} from '../../services/outbox/pending';
import {useList} from '../data/useList';
import {useEnqueue, usePending} from './useOutbox';

export interface Subject {
  type: SubjectType;
  id: string;
  version?: number;
  contentHash?: string;
}

export interface MyReceipts extends Loadable<(Receipt | Pending<Receipt>)[]> {
  find(subject: Subject): Receipt | Pending<Receipt> | undefined;
  acknowledge(subject: Subject, signature?: FileRef): Promise<void>;
}

// A route says itself who has seen it, and there is one every day.
const LISTED_TYPES = SUBJECT_TYPES.filter(type => type !== 'route');

/** What this person has acknowledged, counting what is still in the outbox. */
export function useReceipts(): MyReceipts {
  const {me, scope} = useCompany();
  const enqueue = useEnqueue();
  const pending = usePending(receipts);
  const stored = useList({
    collection: receipts,
    where: [
      ['memberId', '==', me.id],
      ['subjectType', 'in', LISTED_TYPES],
    ],
    byChange: true,
  });

  return useMemo(() => {
    const all = withPending(
      stored.data ?? [],
      pending.filter(receipt => !receipt.refused),
    );
    const byId = indexById(all);
    const idOf = ({type, id, version = 1}: Subject): string =>
      receiptIdOf(type, id, version, scope.uid);
    return {
      ...stored,
      data: stored.data && all,
      find: subject => byId.get(idOf(subject)),
      async acknowledge(subject, signature) {
        await enqueue({
          collection: receipts,
          id: idOf(subject),
          fields: {
            subjectType: subject.type,
            subjectId: subject.id,
            version: subject.version ?? 1,
            contentHash: subject.contentHash ?? null,
            signatureId: signature?.id ?? null,
            acknowledgedAt: Date.now(),
          },
          files: signature && [signature],
        });
      },
    };
  }, [stored, pending, enqueue, scope.uid]);
}
