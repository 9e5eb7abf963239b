import {useMemo} from 'react';
import {compareText} from '../../../../domain/core/text';
import {exceptionsOf, type Exception} from '../../../../domain/timeclock/exceptions';
import {totalsOf} from '../../../../domain/timeclock/hours';
import {
  isReadyToApprove,
  startingInWeek,
  timecards,
  type Timecard,
} from '../../../../domain/timeclock/timecards';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useMembers} from '../../../../src/hooks/data/useDirectory';
import {useList} from '../../../../src/hooks/data/useList';
import {useNow} from '../../../../src/hooks/useNow';
import {combine, type Loadable} from '../../../../src/lib/loadable';

export interface WeekRow extends Timecard {
  name: string;
  worked: number;
  exceptions: Exception[];
  ready: boolean;
}

/** A week's timecards, those with exceptions first. */
export function useWeekRows(weekStart: string): Loadable<WeekRow[]> {
  const {today} = useCompany();
  const now = useNow();
  const people = useMembers();
  const cards = useList({collection: timecards, where: startingInWeek(weekStart), byChange: true});
  return useMemo(() => {
    const both = combine({cards, people});
    const rows = both.data?.cards
      .filter(card => card.entries.length > 0)
      .map(card => ({
        ...card,
        name: people.byId.get(card.memberId)?.displayName ?? '',
        worked: totalsOf(card.entries).worked,
        exceptions: exceptionsOf(card.entries, now),
        ready: isReadyToApprove(card, today),
      }))
      .sort(
        (a, b) =>
          Math.sign(b.exceptions.length) - Math.sign(a.exceptions.length) ||
          compareText(a.name, b.name),
      );
    return {...both, data: rows};
  }, [cards, people, now, today]);
}
