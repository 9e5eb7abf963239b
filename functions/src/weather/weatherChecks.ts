import {z} from 'zod';
import {defineCollection} from '../../../domain/core/collection';
import {companyRecord, instant} from '../../../domain/core/fields';
import {DAY} from '../../../domain/core/time';
import {SEVERITIES} from '../../../domain/weather/alerts';

const weatherCheckSchema = companyRecord.extend({
  /** When each of the tested hours begins. */
  hours: z.array(instant),
  /** The gravest level that each member has been told of. */
  told: z.record(z.string(), z.enum(SEVERITIES)),
  /** The last change to a shift that has been looked at. */
  shiftsUpTo: instant,
});
export type WeatherCheck = z.infer<typeof weatherCheckSchema>;

/** What the forecast of the same id has covered. It is kept apart, since every phone loads that. */
export const weatherChecks = defineCollection({
  name: 'weatherChecks',
  schema: weatherCheckSchema,
  lifespan: 7 * DAY,
});
