import {useTranslation} from 'react-i18next';
import {addDays} from '../../../domain/core/time';
import type {CoachingDraft} from '../../../domain/scores/callables';
import type {CoachingNeed} from '../../../domain/scores/coaching';
import {targetText} from '../../../domain/scores/metrics';
import type {Reading} from '../../../domain/scores/records';
import {headingOf, type Movement} from '../../../domain/scores/standing';
import type {Tone} from '../../constant/colors';
import {useFormat} from '../useFormat';

export interface ScoreWording {
  reading(reading: Reading | null | undefined): string;
  standing(standing: string | null): string;
  dates(weekStart: string): string;
  /** Undefined for someone who didn't move. */
  movement(movement: Movement | null): {text: string; tone: Tone} | undefined;
  draft(need: CoachingNeed, week: string): CoachingDraft;
}

export function useScoreWording(): ScoreWording {
  const {t} = useTranslation('scores');
  const format = useFormat();
  return {
    reading: reading => reading?.text || t('noData'),
    standing: standing => standing ?? t('noStanding'),
    dates: weekStart =>
      `${format.day(weekStart, 'date')} – ${format.day(addDays(weekStart, 6), 'withYear')}`,

    movement(movement) {
      const heading = headingOf(movement);
      if (!movement || heading === 0) return undefined;
      const {tiers, points, from} = movement;
      const way = heading > 0 ? 'up' : 'down';
      return {
        tone: heading > 0 ? 'success' : 'danger',
        text: tiers
          ? t(`movement.${way}From`, {tier: from})
          : t(`movement.${way}By`, {points: Math.abs(points)}),
      };
    },

    draft({id: memberId, place, misses: [miss]}, week) {
      const name = place.displayName.split(' ')[0];
      if (!miss) {
        const body = t('draft.standing', {name, week, tier: place.standing});
        return {memberId, metricKey: null, topic: t('draft.standingTopic', {week}), body};
      }
      const {goal, result} = miss;
      const target = targetText(goal);
      const sentences = [
        t('draft.result', {name, week, metric: goal.label, value: result.text || result.tier}),
        target && t('draft.target', {target}),
        t('draft.ask'),
      ];
      const body = sentences.filter(Boolean).join(' ');
      return {memberId, metricKey: goal.key, topic: goal.label, body};
    },
  };
}
