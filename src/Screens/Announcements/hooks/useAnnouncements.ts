import {
  announcements,
  asksAcknowledgement,
  type Announcement,
} from '../../../../domain/announcements/records';
import {indexById} from '../../../../domain/core/lists';
import {useCompany} from '../../../context/CompanyContext';
import {useList} from '../../../hooks/data/useList';
import type {Paged} from '../../../hooks/data/usePagedList';
import {useRecord} from '../../../hooks/data/useRecord';
import {useTimeline} from '../../../hooks/data/useTimeline';
import {useReceipts} from '../../../hooks/outbox/useReceipts';
import type {Loadable} from '../../../lib/loadable';
import type {TimelineQuery} from '../../../services/data/timeline';

const LATEST: TimelineQuery<Announcement> = {
  collection: announcements,
  orderBy: [['updatedAt', 'desc']],
  limit: 20,
  byChange: true,
};
const LATEST_POLICIES: TimelineQuery<Announcement> = {...LATEST, where: [['isPolicy', '==', true]]};

/** Today keeps these on the phone, so they open offline. */
const useLatestPolicies = (): Announcement[] =>
  useList(useCompany().can('readOwn', 'announcements') ? LATEST_POLICIES : null).data ?? [];

export function useWaitingPolicies(): Announcement[] {
  const {me} = useCompany();
  const receipts = useReceipts();
  return useLatestPolicies().filter(
    policy =>
      receipts.data &&
      asksAcknowledgement(policy, me.id) &&
      !receipts.find({type: 'announcement', id: policy.id}),
  );
}

/** What waits for this person first, then the rest from the newest. */
export function useAnnouncements(): Paged<Announcement> {
  const timeline = useTimeline(LATEST);
  const policies = useLatestPolicies();
  const all = [...indexById([...useWaitingPolicies(), ...(timeline.data ?? policies)]).values()];
  return all.length > 0 ? {...timeline, status: 'ready', data: all} : timeline;
}

export function useAnnouncement(id: string): Loadable<Announcement | null> {
  const held = [...useLatestPolicies(), ...(useList(LATEST).data ?? [])].find(
    each => each.id === id,
  );
  const fetched = useRecord(announcements, held ? null : id);
  return held ? {...fetched, data: held} : fetched;
}
