import {z} from 'zod';
import {clockTime, day, id, requiredText} from '../core/fields';
import {errorKey} from '../core/refusal';
import {instantOf} from '../core/time';
import {INCIDENT_TYPES, type IncidentFacts} from './records';

export const MAX_INCIDENT_PHOTOS = 8;

export const reportFields = z.object({
  type: z.enum(INCIDENT_TYPES),
  driverId: id,
  vehicleId: id.nullable(),
  date: day,
  time: clockTime,
  description: requiredText(4000),
  photoIds: z.array(id).max(MAX_INCIDENT_PHOTOS),
});
export type ReportFields = z.infer<typeof reportFields>;

/** The form's fields, whose date and time are the company's, as the facts of a report. */
export const reportSchema = (
  timezone: string,
  now: () => number,
): z.ZodType<IncidentFacts, ReportFields> =>
  reportFields
    .transform(({date, time, ...facts}) => ({
      ...facts,
      occurredAt: instantOf(date, time, timezone),
    }))
    .refine(({occurredAt}) => !(occurredAt > now()), {
      path: ['time'],
      error: errorKey('incidents:errors.inFuture'),
    });
