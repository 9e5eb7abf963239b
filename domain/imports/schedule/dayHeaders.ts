import {Refusal} from '../../core/refusal';
import {daysBetween, weekdayOf} from '../../core/time';
import {dayOf, findDateParts} from '../table/dates';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
/** A date falls on the same weekday again five years later at the soonest. */
const YEARS_AROUND = [0, -1, 1, -2, 2];
const MAX_DAYS = 42;

export interface DayColumn {
  index: number;
  date: string;
}

/** A header without a year takes the one nearest to `near` in which its weekday is right. */
function dateOfHeader(header: string, near: string): string | null {
  const parts = findDateParts(header);
  if (!parts) return null;
  const weekday = WEEKDAYS.findIndex(name => header.toLowerCase().includes(name));
  const nearYear = Number(near.slice(0, 4));
  const years = parts.year ? [parts.year] : YEARS_AROUND.map(offset => nearYear + offset);
  const distance = (date: string): number => Math.abs(daysBetween(near, date));
  const [nearest] = years
    .flatMap(year => dayOf({...parts, year}) ?? [])
    .filter(date => weekday < 0 || weekdayOf(date) === weekday)
    .sort((a, b) => distance(a) - distance(b));
  if (!nearest) throw new Refusal('imports:errors.notDayHeader', {header});
  return nearest;
}

/** In date order. */
export function dayColumnsOf(headers: readonly string[], near: string): DayColumn[] {
  const columns: DayColumn[] = [];
  headers.forEach((header, index) => {
    const first = columns[0]?.date;
    const date = dateOfHeader(header, first ?? near);
    if (!date) return;
    const isAstray = Math.abs(daysBetween(first ?? date, date)) >= MAX_DAYS;
    if (isAstray || columns.some(column => column.date === date)) {
      throw new Refusal('imports:errors.notDayHeader', {header});
    }
    columns.push({index, date});
  });
  return columns.sort((a, b) => daysBetween(b.date, a.date));
}
