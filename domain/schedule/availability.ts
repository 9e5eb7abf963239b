import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {ownedRecord} from '../core/fields';
import {weekdayOf} from '../core/time';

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

export const availabilityOn = (
  stated: Pick<Availability, 'weekly' | 'dates'> | null | undefined,
  date: string,
): AvailabilityState => stated?.dates[date] ?? stated?.weekly[weekdayOf(date)] ?? 'available';
