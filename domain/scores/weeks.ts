import type {Query} from '../core/collection';
import {searchable} from '../core/text';
import {addDays, daysBetween, weekdayOf, weekStartOf} from '../core/time';
import {findDate} from '../imports/table/dates';
import {scoreWeeks, type ScoreWeek} from './records';

export const WEEKS_NEWEST_FIRST: Query<ScoreWeek> = {
  collection: scoreWeeks,
  orderBy: [['weekStart', 'desc']],
};

export type DatedWeek = Pick<ScoreWeek, 'week' | 'weekStart'>;

/** Under a year, since a label such as `Week 38` comes round again. */
export const REDATING_DAYS = 180;

/** An import replaces the week that shares most of its days, and its own label under other dates. */
export function isReplacedBy(old: DatedWeek, imported: DatedWeek): boolean {
  const apart = Math.abs(daysBetween(old.weekStart, imported.weekStart));
  return apart <= (searchable(old.week) === searchable(imported.week) ? REDATING_DAYS : 3);
}

const WORD = '(?:w|wk|week|semana)';
const YEAR_FIRST = new RegExp(`^(20\\d\\d)[-_/ ]*${WORD}?[-_. ]*(\\d\\d?)$`, 'i');
const YEAR_LAST = new RegExp(`^${WORD}?[-_. ]*(\\d\\d?)(?:[-_/, ]+(20\\d\\d))?$`, 'i');

/** Reads `2026-W38`, `2026-38`, `Week 38, 2026` or `38`. */
function numberedWeek(label: string): {year: number | null; number: number} | null {
  const first = YEAR_FIRST.exec(label);
  const last = YEAR_LAST.exec(label);
  const year = Number(first?.[1] ?? last?.[2]) || null;
  const number = Number(first?.[2] ?? last?.[1]);
  return number >= 1 && number <= 53 ? {year, number} : null;
}

/** The Sunday before the ISO week's Monday. */
const isoStart = (year: number, number: number): string =>
  addDays(weekStartOf(`${year}-01-04`, 1), 7 * (number - 1) - 1);

/** Counting from the week that holds January 1, which in some years is a week earlier. */
const calendarStart = (year: number, number: number): string =>
  addDays(weekStartOf(`${year}-01-01`, 0), 7 * (number - 1));

const SATURDAY = 6;

/** A lone date begins its week, unless it is a Saturday, which ends one. */
function datedStarts(label: string): string[] {
  const date = findDate(label);
  return date ? [weekdayOf(date) === SATURDAY ? addDays(date, -6) : date] : [];
}

export const isWeekLabel = (label: string): boolean =>
  Boolean(numberedWeek(label) ?? findDate(label));

/**
 * The days that a week may begin on, likeliest first. Where there are two, the company's
 * nearest week shows how its network counts; failing that, a scorecard's week is over.
 */
export function possibleStarts(
  label: string,
  today: string,
  known: readonly DatedWeek[],
): string[] {
  const week = numberedWeek(label);
  if (!week) return datedStarts(label);
  const thisYear = Number(today.slice(0, 4));
  const year = week.year ?? thisYear - Number(calendarStart(thisYear, week.number) > today);
  const iso = isoStart(year, week.number);
  const calendar = calendarStart(year, week.number);
  if (iso === calendar) return [iso];

  const distance = ({weekStart}: {weekStart: string}): number =>
    Math.abs(daysBetween(weekStart, calendar));
  const countsByIso = [...known]
    .sort((a, b) => distance(a) - distance(b))
    .flatMap(({week: otherLabel, weekStart}) => {
      const number = numberedWeek(otherLabel)?.number;
      if (number === undefined) return [];
      if (weekStart === calendarStart(year, number)) return [false];
      const endsLastYear = number > 1 && weekStart === calendarStart(year, 1);
      return endsLastYear || weekStart === isoStart(year, number) ? [true] : [];
    })[0];
  return (countsByIso ?? addDays(iso, 6) < today) ? [iso, calendar] : [calendar, iso];
}
