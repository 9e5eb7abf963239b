import {useMemo} from 'react';
import {memberIdsByScoreId} from '../../../domain/scores/matching';
import {goalsOf, type Goal} from '../../../domain/scores/metrics';
import {scorePages, type ScoreRow, type ScoreWeek} from '../../../domain/scores/records';
import {rowsInPages} from '../../../domain/scores/sheet';
import {groupByTier, rankWeek, type Place, type TierGroup} from '../../../domain/scores/standing';
import {useCompany} from '../../context/CompanyContext';
import {combine, type Loadable} from '../../lib/loadable';
import {useMembers, useProfiles} from '../data/useDirectory';
import {useList} from '../data/useList';
import {useScoreTargets} from './useScoreWeeks';

export interface Standing {
  week: ScoreWeek;
  goals: Goal[];
  /** Best first. */
  places: Place[];
  tiers: TierGroup<ScoreRow>[];
}

function useWeekRows(week: ScoreWeek | undefined): Loadable<ScoreRow[]> {
  const {data: pages, ...state} = useList(
    week ? {collection: scorePages, where: [['revision', '==', week.revision]]} : null,
  );
  return {...state, data: useMemo(() => pages && rowsInPages(pages), [pages])};
}

/** The whole team in one week, with each driver's movement since `weekBefore`. */
export function useStanding(week: ScoreWeek, weekBefore?: ScoreWeek): Loadable<Standing> {
  // Someone who may read scores but not people sees the names that the file has.
  const knowsPeople = useCompany().can('readAll', 'members');
  const members = useMembers(knowsPeople);
  const {data, ...state} = combine({
    members,
    profiles: useProfiles(knowsPeople),
    rows: useWeekRows(week),
    earlierRows: useWeekRows(weekBefore),
    targets: useScoreTargets(),
  });
  const {profiles, rows, earlierRows, targets = null} = data ?? {};
  const standing = useMemo(() => {
    if (!profiles || !rows || !earlierRows) return undefined;
    const memberIds = memberIdsByScoreId(profiles);
    return {
      week,
      goals: goalsOf(week, targets),
      places: rankWeek(rows, earlierRows, id => members.byId.get(memberIds.get(id) ?? '')),
      tiers: groupByTier(rows),
    };
  }, [week, profiles, rows, earlierRows, targets, members.byId]);
  return {...state, data: standing};
}
