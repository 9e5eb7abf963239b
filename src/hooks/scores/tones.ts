import type {Trend} from '../../../domain/scores/metrics';
import {tierOf, type Grade} from '../../../domain/scores/tiers';
import type {Tone} from '../../constant/colors';

const GRADE_TONES: Record<Grade, Tone> = {
  top: 'success',
  good: 'accent',
  weak: 'caution',
  poor: 'danger',
};

export const gradeTone = (grade: Grade | undefined): Tone =>
  grade ? GRADE_TONES[grade] : 'neutral';

export const tierTone = (tier: string | null | undefined): Tone => gradeTone(tierOf(tier)?.grade);

export const TREND_TONES: Record<Trend, Tone> = {
  better: 'success',
  worse: 'danger',
  same: 'neutral',
};
