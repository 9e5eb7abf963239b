import {useMemo} from 'react';
import {addDays} from '../../../domain/core/time';
import {inspections, type Inspection} from '../../../domain/fleet/inspections';
import {useCompany} from '../../context/CompanyContext';
import {withPending, type Pending} from '../../services/outbox/pending';
import {useList} from '../data/useList';
import {usePending} from '../outbox/useOutbox';

export type OwnInspection = Inspection | Pending<Inspection>;

export const isUnsent = (inspection: OwnInspection): inspection is Pending<Inspection> =>
  'recordSent' in inspection && !inspection.recordSent;

/** This person's from yesterday on and any still queued, oldest first. Undefined while loading. */
export function useMyInspections(): OwnInspection[] | undefined {
  const {me, today, can} = useCompany();
  const pending = usePending(inspections);
  const {data, status} = useList(
    can('readOwn', 'inspections')
      ? {
          collection: inspections,
          where: [
            ['memberId', '==', me.id],
            ['date', '>=', addDays(today, -1)],
          ],
          savedAs: 'myInspections',
          byChange: true,
        }
      : null,
  );
  return useMemo(
    () =>
      status === 'loading' && pending.length === 0
        ? undefined
        : withPending(data ?? [], pending).sort((a, b) => a.submittedAt - b.submittedAt),
    [data, status, pending],
  );
}
