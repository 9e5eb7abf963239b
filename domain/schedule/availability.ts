import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {ownedRecord} from '../core/fields';
import {addDays, daysFrom, weekdayOf} from '../core/time';

export const AVAILABILITY_STATES = ['available', 'preferred', 'unavailable'] as const;
export type AvailabilityState = (typeof AVAILABILITY_STATES)[number];

const states = z.record(z.string(), z.enum(AVAILABILITY_STATES));

/** One per member, under the member's id. */
const availabilitySchema = ownedRecord.extend({
  /** By weekday, 0 being Sunday. */
  weekly: states,
  /** By date; these overrule the weekly pattern. */
  dates: states,
});
export type Availability = z.infer<typeof availabilitySchema>;
export const availability = defineCollection({
  name: 'availability',
  schema: availabilitySchema,
  replaceable: true,
});

export type Stated = Pick<Availability, 'weekly' | 'dates'>;

export const NOTHING_STATED: Stated = {weekly: {}, dates: {}};

/** Keeps `dates` under the 400 entries that the rules take. */
export const MAX_WEEKS_AHEAD = 52;

export const usualOn = (stated: Stated | null | undefined, date: string): AvailabilityState =>
  stated?.weekly[weekdayOf(date)] ?? 'available';

export const availabilityOn = (
  stated: Stated | null | undefined,
  date: string,
): AvailabilityState => stated?.dates[date] ?? usualOn(stated, date);

/** Sets one date. Dates over a week old, and those that match the weekly pattern, are dropped. */
export function stateDate(
  stated: Stated,
  date: string,
  state: AvailabilityState,
  today: string,
): Stated {
  const oldest = addDays(today, -7);
  const exceptions = Object.entries({...stated.dates, [date]: state}).filter(
    ([day, chosen]) => day >= oldest && chosen !== usualOn(stated, day),
  );
  return {weekly: stated.weekly, dates: Object.fromEntries(exceptions)};
}

/** Makes one week the pattern for all. Dates set in other weeks still overrule it. */
export function repeatWeekly(stated: Stated, weekStart: string): Stated {
  const days = daysFrom(weekStart, 7);
  return {
    weekly: Object.fromEntries(days.map(day => [weekdayOf(day), availabilityOn(stated, day)])),
    dates: Object.fromEntries(Object.entries(stated.dates).filter(([day]) => !days.includes(day))),
  };
}
