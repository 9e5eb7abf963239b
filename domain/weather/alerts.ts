import {z} from 'zod';
import {defineCallable, done} from '../core/callable';
import {defineCollection} from '../core/collection';
import {companyRecord, day, id, requiredText} from '../core/fields';

export const SEVERITIES = ['info', 'caution', 'danger'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const rankOf = (severity: Severity): number => SEVERITIES.indexOf(severity);

export const HAZARDS = ['heat', 'cold', 'wind', 'rain'] as const;
export type Hazard = (typeof HAZARDS)[number];

/** The extremes of the shift hours, in °C, m/s and mm in three hours. Null where none is known. */
const extremesSchema = z.record(z.enum(HAZARDS), z.number().nullable());
export type Extremes = z.infer<typeof extremesSchema>;

const advisorySchema = z.object({
  /** The provider's own name for it, such as "Flood Watch". */
  event: z.string(),
  /** A warning, or an alert that the provider rates extreme. */
  dangerous: z.boolean(),
});
export type Advisory = z.infer<typeof advisorySchema>;

const outlookSchema = z.object({
  extremes: extremesSchema,
  advisories: z.array(advisorySchema),
  /** Why this isn't the whole picture yet. The check is repeated until there is none. */
  problem: z.enum(['unreachable', 'stale', 'incomplete']).nullable(),
});
export type Outlook = z.infer<typeof outlookSchema>;

/** The morning's forecast, which has an outlook, or a dispatcher's alert, which has a summary. */
const weatherAlertSchema = companyRecord.extend({
  date: day,
  severity: z.enum(SEVERITIES),
  /** The provider's or the dispatcher's name. */
  source: z.string(),
  summary: z.string(),
  outlook: outlookSchema.nullable(),
});
export type WeatherAlert = z.infer<typeof weatherAlertSchema>;
export const weatherAlerts = defineCollection({
  name: 'weatherAlerts',
  pulseBy: 'orgId',
  schema: weatherAlertSchema,
});

export const forecastIdOf = (orgId: string, date: string): string => `${orgId}_${date}`;

export const gravestFirst = (alerts: readonly WeatherAlert[]): WeatherAlert[] =>
  [...alerts].sort((a, b) => rankOf(b.severity) - rankOf(a.severity) || b.updatedAt - a.updatedAt);

export const postSafetyAlert = defineCallable({
  name: 'postSafetyAlert',
  needs: ['writeAll', 'dispatch'],
  input: z.object({severity: z.enum(SEVERITIES), summary: requiredText(280)}),
  output: done,
});

export const withdrawSafetyAlert = defineCallable({
  name: 'withdrawSafetyAlert',
  needs: ['writeAll', 'dispatch'],
  input: z.object({id}),
  output: done,
});

export const getWeatherSource = defineCallable({
  name: 'getWeatherSource',
  needs: ['readAll', 'dispatch'],
  input: z.object({}),
  /** Null where the deployment has no weather address. */
  output: z.object({name: z.string().nullable()}),
});
