import {sum} from '../core/numbers';
import {metricKeyOf, pairNames} from './metricNames';
import type {Direction, Metric, MetricResult, ScoreRow, ScoreTargets, ScoreWeek} from './records';
import {tierOf, type Grade} from './tiers';

export const resultIn = (row: ScoreRow | undefined, key: string): MetricResult | undefined =>
  row?.metrics.find(result => result.key === key);

/** Whether the better scores and tiers went to the higher values or the lower. */
function directionOf(results: readonly MetricResult[]): Direction | null {
  const scored = results.some(result => result.score !== null);
  const judged = results.flatMap(({value, score, tier}) => {
    const merit = scored ? (score ?? NaN) : -(tierOf(tier)?.rank ?? NaN);
    return value === null || Number.isNaN(merit) ? [] : [{value, merit}];
  });
  judged.sort((a, b) => a.merit - b.merit);
  const [worst] = judged;
  const best = judged.at(-1);
  if (!worst || !best) return null;
  if (worst.merit !== best.merit && worst.value !== best.value)
    return best.value > worst.value ? 'higher' : 'lower';
  const zeroIsPerfect = results.some(
    ({value, tier}) => value === 0 && tierOf(tier)?.grade === 'top',
  );
  return zeroIsPerfect ? 'lower' : null;
}

export const describeMetrics = (rows: readonly ScoreRow[]): Metric[] =>
  (rows[0]?.metrics ?? []).map(({key, label}, index) => {
    const results = rows.flatMap(row => row.metrics[index] ?? []);
    const isPercent = results.some(result => result.text.endsWith('%'));
    const unit = isPercent ? '%' : (/\((per [^()]+)\)$/i.exec(label)?.[1] ?? '');
    return {key, label, unit, better: directionOf(results)};
  });

export interface Goal extends Metric {
  target: number | null;
  source: 'byHand' | 'imported' | null;
}

/** A week's metrics with their targets: one set by hand, else that of the week's thresholds. */
export function goalsOf(
  {weekStart, metrics}: Pick<ScoreWeek, 'weekStart' | 'metrics'>,
  targets: Pick<ScoreTargets, 'imported' | 'byHand'> | null,
): Goal[] {
  const {imported = [], byHand = []} = targets ?? {};
  const inForce = imported.filter(each => each.weekStart <= weekStart).at(-1) ?? imported[0];
  const thresholds = inForce?.targets ?? [];
  const names = pairNames(
    metrics.map(metric => metric.label),
    thresholds.map(threshold => threshold.metric),
  );
  return metrics.map(metric => {
    const own = byHand.find(each => metricKeyOf(each.metric) === metric.key);
    if (own) return {...metric, better: own.better, target: own.target, source: 'byHand'};
    const threshold = thresholds.find(each => each.metric === names.get(metric.label));
    // A name can outlive its meaning: CDF was a percentage before it was a defect rate.
    const fits =
      threshold &&
      (metric.better ?? threshold.better) === threshold.better &&
      (metric.unit !== '%' || threshold.target <= 100);
    return fits
      ? {...metric, better: threshold.better, target: threshold.target, source: 'imported'}
      : {...metric, target: null, source: null};
  });
}

/** As in `≥ 99.7%` or `≤ 0.01 per trip`. */
export const targetText = ({
  target,
  better,
  unit,
}: Pick<Goal, 'target' | 'better' | 'unit'>): string | null =>
  target === null
    ? null
    : `${better === 'lower' ? '≤' : '≥'} ${target}${unit === '%' ? '' : ' '}${unit}`.trim();

/** The file's tier outranks its rounded value. Only a target set by hand outranks the tier. */
export function gradeOf({value, tier}: MetricResult, goal: Goal): Grade | undefined {
  const imported = tierOf(tier)?.grade;
  if (value === null || goal.target === null || (imported && goal.source !== 'byHand'))
    return imported;
  if (goal.better === 'lower' ? value <= goal.target : value >= goal.target) return 'top';
  return imported === 'poor' ? 'poor' : 'weak';
}

export type Trend = 'better' | 'worse' | 'same';

export function trendOf(
  before: number | null | undefined,
  after: number | null | undefined,
  better: Direction | null,
): Trend | undefined {
  if (typeof before !== 'number' || typeof after !== 'number') return undefined;
  if (before === after) return 'same';
  if (!better) return undefined;
  return (after > before ? 'higher' : 'lower') === better ? 'better' : 'worse';
}

export interface Cost {
  key: string;
  label: string;
  /** Of the overall 100, to one decimal. */
  points: number;
}

/** What each metric took from the overall score, which is their weighted mean. Costliest first. */
export function costsOf({metrics}: ScoreRow): Cost[] {
  const counted = metrics.flatMap(({key, label, score, weight}) =>
    score !== null && weight ? [{key, label, score, weight}] : [],
  );
  const totalWeight = sum(counted.map(each => each.weight));
  return counted
    .map(({key, label, score, weight}) => ({
      key,
      label,
      points: Math.round((10 * (100 - score) * weight) / totalWeight) / 10,
    }))
    .filter(cost => cost.points > 0)
    .sort((a, b) => b.points - a.points);
}
