import {addDays} from '../core/time';
import type {WeekResults} from './coaching';
import type {Badge, ScoreRow} from './records';
import {movementOf} from './standing';
import {tierOf} from './tiers';

export const STREAK_WEEKS = 4;

export type Earned = Pick<Badge, 'kind' | 'holder' | 'name'> & {weekStart: string};

const isTop = (row: ScoreRow | undefined): boolean => tierOf(row?.standing)?.grade === 'top';

/** By points, or by tiers where the files have no overall score. A tie shares it. */
function mostImproved({rows}: WeekResults, weekBefore: WeekResults | undefined): string[] {
  const gains = [...rows.values()].flatMap(row => {
    const before = weekBefore?.rows.get(row.transporterId);
    return before ? [{holder: row.transporterId, ...movementOf(before, row)}] : [];
  });
  const measure = gains.some(gain => gain.points !== 0) ? 'points' : 'tiers';
  const best = Math.max(...gains.map(gain => gain[measure]));
  return gains.filter(gain => best > 0 && gain[measure] === best).map(gain => gain.holder);
}

/** What one week earns, given the weeks before it. */
export function badgesEarnedIn(week: WeekResults, weeks: readonly WeekResults[]): Earned[] {
  const {weekStart} = week;
  const run = Array.from({length: STREAK_WEEKS}, (_, back) =>
    weeks.find(each => each.weekStart === addDays(weekStart, -7 * back)),
  );
  const top = [...week.rows.keys()].filter(holder => isTop(week.rows.get(holder)));
  const awards = (kind: Earned['kind'], holders: string[]): Earned[] =>
    holders.map(holder => ({kind, holder, name: week.week, weekStart}));
  return [
    ...awards('topTier', top),
    ...awards(
      'streak',
      top.filter(holder => run.every(each => isTop(each?.rows.get(holder)))),
    ),
    ...awards('mostImproved', mostImproved(week, run[1])),
  ];
}
