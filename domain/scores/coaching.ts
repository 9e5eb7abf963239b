import {addDays} from '../core/time';
import {costsOf, gradeOf, resultIn, type Goal} from './metrics';
import type {CoachingNote, MetricResult, ScoreRow} from './records';
import type {Place} from './standing';
import {isLow, tierOf, type Grade} from './tiers';

/** A note's "after" is the newest reading within this many weeks of its "before". */
export const WEEKS_FOLLOWED = 3;

/** A week with its rows by Transporter ID. */
export interface WeekResults {
  week: string;
  weekStart: string;
  rows: Map<string, ScoreRow>;
}

export interface CoachingNeed {
  id: string;
  place: Place;
  /** Costliest first. Empty where only the standing is low. */
  misses: {goal: Goal; result: MetricResult; grade: Grade}[];
}

function missesOf(row: ScoreRow, goals: readonly Goal[]): CoachingNeed['misses'] {
  const points = new Map(costsOf(row).map(cost => [cost.key, cost.points]));
  return goals
    .flatMap(goal => {
      const result = resultIn(row, goal.key);
      const grade = result && gradeOf(result, goal);
      return result && grade && isLow(grade) ? [{goal, result, grade}] : [];
    })
    .sort(
      (a, b) =>
        (points.get(b.goal.key) ?? 0) - (points.get(a.goal.key) ?? 0) ||
        Number(b.grade === 'poor') - Number(a.grade === 'poor'),
    );
}

/** Active drivers with a low standing or metric and no note on this week yet, lowest first. */
export const coachingNeedsOf = (
  ranked: readonly Place[],
  goals: readonly Goal[],
  coachedIds: ReadonlySet<string>,
): CoachingNeed[] =>
  ranked
    .flatMap(place => {
      if (!place.member?.active || coachedIds.has(place.member.id)) return [];
      const misses = missesOf(place, goals);
      return misses.length > 0 || isLow(tierOf(place.standing)?.grade)
        ? [{id: place.member.id, place, misses}]
        : [];
    })
    .reverse();

type Effect = Pick<NonNullable<CoachingNote['metric']>, 'before' | 'after'>;

/** `weeks` are oldest first. */
export function effectOf(
  weeks: readonly WeekResults[],
  note: {weekStart: string; metricKey: string; scoreIds: readonly string[]},
): Effect {
  const lastFollowed = addDays(note.weekStart, 7 * WEEKS_FOLLOWED);
  const effect: Effect = {before: null, after: null};
  for (const {week, weekStart, rows} of weeks) {
    const row = note.scoreIds.map(scoreId => rows.get(scoreId)).find(Boolean);
    const result = resultIn(row, note.metricKey);
    if (!result?.text || weekStart < note.weekStart || weekStart > lastFollowed) continue;
    const side = weekStart === note.weekStart ? 'before' : 'after';
    effect[side] = {week, text: result.text, value: result.value};
  }
  return effect;
}
