import {Refusal} from '../../../domain/core/refusal';
import {
  clearScoreTarget,
  importScoreTargets,
  setScoreTarget,
} from '../../../domain/scores/callables';
import {metricKeyOf} from '../../../domain/scores/metricNames';
import {scoreTargets, type ScoreTargets, type Target} from '../../../domain/scores/records';
import {MAX_METRICS} from '../../../domain/scores/sheet';
import type {Change, Unstamped} from '../core/change';
import {handle} from '../core/handlers';

/** Every driver reads this one document, so it keeps only the newest thresholds files. */
const FILES_KEPT = 13;

const currentTargets = async (change: Change): Promise<Unstamped<ScoreTargets>> =>
  (await change.get(scoreTargets, change.orgId)) ?? {id: change.orgId, imported: [], byHand: []};

const without = (targets: Target[], metric: string): Target[] =>
  targets.filter(each => metricKeyOf(each.metric) !== metricKeyOf(metric));

export const importTargetsHandler = handle(importScoreTargets, async ({change, actor, input}) => {
  const current = await currentTargets(change);
  const imported = [...current.imported.filter(each => each.weekStart !== input.weekStart), input]
    .sort((a, b) => a.weekStart.localeCompare(b.weekStart))
    .slice(-FILES_KEPT);
  if (!imported.includes(input)) throw new Refusal('scores:errors.thresholdsTooOld');
  change.set(scoreTargets, {...current, imported});
  change.audit(actor, 'scores:audit.targetsImported', {date: input.weekStart});
});

export const setTargetHandler = handle(setScoreTarget, async ({change, actor, input}) => {
  const current = await currentTargets(change);
  const byHand = [...without(current.byHand, input.metric), input];
  if (byHand.length > MAX_METRICS)
    throw new Refusal('scores:errors.tooManyMetrics', {max: MAX_METRICS});
  change.set(scoreTargets, {...current, byHand});
  change.audit(actor, 'scores:audit.targetSet', {metric: input.metric, target: input.target});
});

export const clearTargetHandler = handle(clearScoreTarget, async ({change, actor, input}) => {
  const current = await currentTargets(change);
  change.set(scoreTargets, {...current, byHand: without(current.byHand, input.metric)});
  change.audit(actor, 'scores:audit.targetCleared', input);
});
