import {useState} from 'react';
import {availability, NOTHING_STATED, type Stated} from '../../../../domain/schedule/availability';
import {useCompany} from '../../../context/CompanyContext';
import {useFirst} from '../../../hooks/data/useRecord';
import {useEnqueue, usePending} from '../../../hooks/outbox/useOutbox';
import {useShowError} from '../../../hooks/useAction';
import type {Loadable} from '../../../lib/loadable';
import type {SyncState} from '../../../services/outbox/item';

interface MyAvailability extends Loadable<Stated> {
  /** Of the last change, while it is recent or unsent. */
  syncState: SyncState | undefined;
  save(next: Stated): void;
}

export function useMyAvailability(): MyAvailability {
  const {me} = useCompany();
  const enqueue = useEnqueue();
  const showError = useShowError();
  const stored = useFirst({collection: availability, where: [['memberId', '==', me.id]]});
  const queued = usePending(availability).at(-1);
  // A second tap builds on the first even while that is still being written to disk.
  const [saving, setSaving] = useState<Stated>();
  const known = stored.data === null ? NOTHING_STATED : stored.data;
  const data = saving ?? (queued && !queued.refused ? queued : known);

  return {
    data,
    status: data ? 'ready' : stored.status,
    retry: stored.retry,
    syncState: saving ? 'uploading' : queued?.syncState,
    save(next) {
      setSaving(next);
      const fields = {weekly: next.weekly, dates: next.dates};
      void enqueue({collection: availability, id: me.id, fields})
        .catch(showError)
        .finally(() => setSaving(latest => (latest === next ? undefined : latest)));
    },
  };
}
