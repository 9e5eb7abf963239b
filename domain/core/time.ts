export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const clocks: Record<string, Intl.DateTimeFormat> = {};

// Hermes can't name a zone's offset without a megabyte of polyfills, but it can read the zone's clock.
function offsetAt(at: number, timeZone: string): number {
  clocks[timeZone] ??= new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const parts = clocks[timeZone].formatToParts(at);
  const read = (field: string): number => Number(parts.find(({type}) => type === field)?.value);
  const wall = Date.UTC(
    read('year'),
    read('month') - 1,
    read('day'),
    read('hour') % 24,
    read('minute'),
  );
  return wall - Math.floor(at / MINUTE) * MINUTE;
}

const wallClock = (at: number, timezone: string): string =>
  new Date(at + offsetAt(at, timezone)).toISOString();

export const dayAt = (at: number, timezone: string): string => wallClock(at, timezone).slice(0, 10);

export const clockTimeAt = (at: number, timezone: string): string =>
  wallClock(at, timezone).slice(11, 16);

export const minutesOf = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** Wraps around midnight in both directions. */
export const addMinutes = (time: string, minutes: number): string =>
  new Date((minutesOf(time) + minutes) * MINUTE).toISOString().slice(11, 16);

/** When the clocks change, a repeated time is its first occurrence and a skipped one moves forward. */
export function instantOf(day: string, time: string, timezone: string): number {
  const wall = Date.parse(day) + minutesOf(time) * MINUTE;
  const byOldOffset = wall - offsetAt(wall - DAY, timezone);
  const byNewOffset = wall - offsetAt(wall + DAY, timezone);
  return [byOldOffset, byNewOffset].find(at => at + offsetAt(at, timezone) === wall) ?? byOldOffset;
}

// Days are counted in UTC, where each has 24 hours whatever zone this code runs in.
export const addDays = (day: string, days: number): string =>
  new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY;

/** 0 is Sunday. */
export const weekdayOf = (day: string): number => new Date(day).getUTCDay();

export const weekStartOf = (day: string, firstWeekday: number): string =>
  addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));

export const daysFrom = (first: string, count: number): string[] =>
  Array.from({length: count}, (_, offset) => addDays(first, offset));
