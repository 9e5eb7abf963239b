import {useMemo} from 'react';
import {indexById} from '../../../domain/core/lists';
import {addDays, weekStartOf} from '../../../domain/core/time';
import {unverifiedEntryOf} from '../../../domain/timeclock/entries';
import {inTimeOrder} from '../../../domain/timeclock/hours';
import {withEntries} from '../../../domain/timeclock/judge';
import {punches, type Punch} from '../../../domain/timeclock/punches';
import {lastDayOf, timecards, type Entry, type Timecard} from '../../../domain/timeclock/timecards';
import {useCompany, type Company} from '../../context/CompanyContext';
import type {Loadable} from '../../lib/loadable';
import type {Pending} from '../../services/outbox/pending';
import {useList} from '../data/useList';
import {usePending} from '../outbox/useOutbox';

export const seesOwnHours = ({can}: Company): boolean =>
  can('readOwn', 'timecards') || can('writeOwn', 'timeClock');

export interface Hours {
  /** The server's part. The rest holds this phone's punches even while that hasn't loaded. */
  stored: Loadable<unknown>;
  cards: Timecard[];
  entries: Entry[];
  /** The punches that the server has yet to judge, by id. */
  unjudged: Map<string, Pending<Punch>>;
}

/** Timecards that cover a week, with this phone's unsent punches judged as the server will. */
export function useHours(memberId: string, weekStart: string): Hours {
  const company = useCompany();
  const {me, org, today} = company;
  const lastWeek = addDays(weekStartOf(today, org.weekStart), -7);
  const isRecent = memberId === me.id && weekStart >= lastWeek;
  const where = [
    ['memberId', '==', memberId],
    ['weekStart', '>=', addDays(isRecent ? lastWeek : weekStart, -6)],
  ] as const;
  const bounds = isRecent
    ? {where, savedAs: 'myTimecards', byChange: true}
    : {where: [...where, ['weekStart', '<=', lastDayOf(weekStart)]] as const};
  const stored = useList(seesOwnHours(company) ? {collection: timecards, ...bounds} : null);
  const pending = usePending(punches);

  return useMemo(() => {
    const judged = indexById(stored.data?.flatMap(card => card.entries) ?? []);
    const unjudged = pending.filter(
      punch => punch.memberId === memberId && !punch.refused && !judged.has(punch.id),
    );
    const added = unjudged.map(punch => unverifiedEntryOf(punch, org.timezone));
    const cards = withEntries(stored.data ?? [], added, memberId, org);
    const entries = inTimeOrder(cards.flatMap(card => card.entries));
    return {stored, cards, entries, unjudged: indexById(unjudged)};
  }, [stored, pending, memberId, org]);
}
