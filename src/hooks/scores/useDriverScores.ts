import {profiles} from '../../../domain/access/records';
import {scoreIdsOf} from '../../../domain/scores/matching';
import {goalsOf, type Goal} from '../../../domain/scores/metrics';
import {weeklyScores, type ScoreRow, type ScoreWeek} from '../../../domain/scores/records';
import {useCompany} from '../../context/CompanyContext';
import {combine, type Loadable} from '../../lib/loadable';
import {useList} from '../data/useList';
import type {Paged} from '../data/usePagedList';
import {useRecord} from '../data/useRecord';
import {useScoreTargets, useScoreWeeks} from './useScoreWeeks';

type ScoredWeek = ScoreWeek & {row: ScoreRow};
export type DriverWeek = ScoredWeek & {goals: Goal[]};

export function useMyScoreIds(): Loadable<string[]> {
  const {data: profile, ...state} = useRecord(profiles, useCompany().me.id);
  return {...state, data: profile ? scoreIdsOf(profile) : undefined};
}

/** Those of the weeks that have a row for this person. */
export function useScoredWeeks(
  scoreIds: string[] | undefined,
  weeks: Loadable<ScoreWeek[]>,
  savedAs: string,
): Loadable<ScoredWeek[]> {
  const oldest = weeks.data?.at(-1);
  const rows = useList(
    scoreIds && oldest
      ? {
          collection: weeklyScores,
          where: [
            ['transporterId', 'in', scoreIds],
            ['weekStart', '>=', oldest.weekStart],
          ],
          savedAs: `${savedAs}/${scoreIds.join()}`,
        }
      : null,
  );
  const {data, ...state} = combine({weeks, rows});
  return {
    ...state,
    data: data?.weeks.flatMap(week => {
      const row = data.rows.find(each => each.revision === week.revision);
      return row ? [{...week, row}] : [];
    }),
  };
}

/** One person's weeks with their targets, newest first. */
export function useDriverScores(scoreIds: string[], upTo?: string): Paged<DriverWeek> {
  const weeks = useScoreWeeks(upTo);
  const {data, ...state} = combine({
    scored: useScoredWeeks(scoreIds, weeks, `scoreHistory/${upTo ?? 'newest'}`),
    targets: useScoreTargets(),
  });
  return {
    ...state,
    loadMore: weeks.loadMore,
    data: data?.scored.map(week => ({...week, goals: goalsOf(week, data.targets)})),
  };
}
