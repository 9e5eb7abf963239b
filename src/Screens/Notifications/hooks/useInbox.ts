import {useMemo} from 'react';
import {addDays, weekStartOf} from '../../../../domain/core/time';
import {
  inboxMarks,
  notifications,
  type Notification,
} from '../../../../domain/notifications/records';
import {useCompany} from '../../../context/CompanyContext';
import {useList} from '../../../hooks/data/useList';
import {useOwnRecord} from '../../../hooks/outbox/useOwnRecord';
import {combine, type Loadable} from '../../../lib/loadable';

export interface Inbox {
  /** This week's and last week's, newest first. */
  recent: Notification[];
  /** Where `recent` begins. */
  since: number;
  seenUpTo: number;
  markSeenUpTo(at: number): void;
}

export function useInbox(): Loadable<Inbox> {
  const {me, today} = useCompany();
  // The bound moves once a week. In between, opening the app reads only what is new.
  const since = Date.parse(addDays(weekStartOf(today, 0), -7));
  const listed = useList({
    collection: notifications,
    where: [
      ['memberId', '==', me.id],
      ['updatedAt', '>=', since],
    ],
    savedAs: 'inbox',
    byChange: true,
  });
  const mark = useOwnRecord(inboxMarks);
  const recent = useMemo(
    () => [...(listed.data ?? [])].sort((a, b) => b.updatedAt - a.updatedAt),
    [listed.data],
  );
  const both = combine({listed, mark});
  return {
    ...both,
    data: both.data && {
      recent,
      since,
      seenUpTo: mark.data?.seenUpTo ?? 0,
      markSeenUpTo: at => mark.save({seenUpTo: Math.ceil(at)}),
    },
  };
}
