import {day} from '../../core/fields';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH = `(?<month>${MONTHS.join('|')})[a-z]{0,6}\\.?`;

// Stations are in the United States, so a date in digits has its month first.
const DATE_PATTERNS = [
  '(?<year>\\d{4})[-/._](?<month>\\d{1,2})[-/._](?<date>\\d{1,2})',
  '(?<month>\\d{1,2})[-/._](?<date>\\d{1,2})[-/._](?<year>\\d{4}|\\d{2})',
  `(?<date>\\d{1,2})[-/ ]${MONTH}(?:,?[-/ ](?<year>\\d{4}|\\d{2}(?!:)))?`,
  `${MONTH}[-/ ](?<date>\\d{1,2})(?:,?[-/ ](?<year>\\d{4}))?`,
  '(?<year>20\\d{2})(?<month>\\d{2})(?<date>\\d{2})',
  '(?<month>\\d{1,2})/(?<date>\\d{1,2})',
].map(pattern => new RegExp(`(?<![\\da-z])${pattern}(?!\\d)`));

export interface DateParts {
  year: number | null;
  month: number;
  date: number;
}

/** The first date that a text holds, which may lack its year, as `Sun, 13/Sep` does. */
export function findDateParts(text: string): DateParts | null {
  const [first] = DATE_PATTERNS.flatMap(pattern => {
    const match = pattern.exec(text.toLowerCase());
    return match ? [match] : [];
  }).sort((a, b) => a.index - b.index);
  const {year, month, date} = first?.groups ?? {};
  if (!month) return null;
  return {
    year: year ? Number(year.padStart(4, '20')) : null,
    month: MONTHS.indexOf(month) + 1 || Number(month),
    date: Number(date),
  };
}

/** Null for a day that the calendar lacks. */
export function dayOf({year, month, date}: DateParts): string | null {
  const padded = [year, month, date].map(part => String(part).padStart(2, '0'));
  return day.safeParse(padded.join('-')).data ?? null;
}

/** The first whole date in a cell, a title or a file name, as `YYYY-MM-DD`. */
export function findDate(text: string): string | null {
  const parts = findDateParts(text);
  return parts && dayOf(parts);
}
