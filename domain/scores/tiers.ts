/** How a tier reads, whichever family it is from. */
export type Grade = 'top' | 'good' | 'weak' | 'poor';

interface Tier {
  /** Lower is better. */
  rank: number;
  grade: Grade;
}

const TIERS = new Map<string, Tier>([
  ['fantasticplus', {rank: 0, grade: 'top'}],
  ['fantastic', {rank: 1, grade: 'top'}],
  ['great', {rank: 2, grade: 'good'}],
  ['fair', {rank: 3, grade: 'weak'}],
  ['poor', {rank: 4, grade: 'poor'}],
  ['platinum', {rank: 1, grade: 'top'}],
  ['gold', {rank: 2, grade: 'good'}],
  ['silver', {rank: 3, grade: 'weak'}],
  ['bronze', {rank: 4, grade: 'poor'}],
]);

/** Undefined for a word of another network's, which is shown as imported and never judged. */
export const tierOf = (word: string | null | undefined): Tier | undefined =>
  word
    ? TIERS.get(
        word
          .toLowerCase()
          .replace('+', 'plus')
          .replace(/[\s._-]/g, ''),
      )
    : undefined;

export const isLow = (grade: Grade | undefined): boolean => grade === 'weak' || grade === 'poor';
