import {addMinutes} from '../../core/time';
import type {Sheet} from '../fileKind';

const MISSING = /^(|no data|coming soon|#?n\/a|null|-{1,2}|[–—])$/i;

export const isMissing = (text: string): boolean => MISSING.test(text);

const NUMBER_PATTERNS = {
  '.': /^([-+]?)([1-9]\d{0,2}(?:[, '’]\d{3})+|\d*)(?:\.(\d*))?(e[-+]?\d+)?(?: ?%)?$/i,
  ',': /^([-+]?)([1-9]\d{0,2}(?:[. '’]\d{3})+|\d*)(?:,(\d*))?(e[-+]?\d+)?(?: ?%)?$/i,
};

/** `99.8%` is 99.8. The sheet's mark decides only what reads both ways. Null if not a number. */
export function parseNumber(text: string, decimalMark: Sheet['decimalMark']): number | null {
  const marks = [decimalMark, '.', ','] as const;
  const [, sign, whole = '', fraction = '', exponent = ''] =
    marks.map(mark => NUMBER_PATTERNS[mark].exec(text.replace('−', '-'))).find(Boolean) ?? [];
  if (!whole && !fraction) return null;
  const value = Number(`${sign}0${whole.replace(/\D/g, '')}.${fraction}0${exponent}`);
  return Number.isFinite(value) ? value : null;
}

const CLOCK =
  /^(?:[\d/.-]{6,10},?[ t])?(\d{1,2})(?:[:.h]([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;
const DAY_FRACTION = /^0?[.,](\d+)$/;

/** `10:20am`, `14:30:00` or a spreadsheet's fraction of a day, as `HH:mm` to the nearest minute. */
export function parseTime(text: string): string | null {
  const fraction = DAY_FRACTION.exec(text)?.[1];
  if (fraction) return addMinutes('00:00', Math.round(Number(`0.${fraction}`) * 24 * 60));
  const [, hours, minutes, seconds = 0, half] = CLOCK.exec(text.toLowerCase()) ?? [];
  if (!(minutes ?? half) || Number(hours) > (half ? 12 : 23)) return null;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  return addMinutes('00:00', hour * 60 + Number(minutes ?? 0) + Math.round(Number(seconds) / 60));
}
