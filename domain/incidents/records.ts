import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {companyRecord, id, instant, ownedRecord} from '../core/fields';

export const INCIDENT_TYPES = [
  'collision',
  'propertyDamage',
  'injury',
  'dog',
  'theft',
  'customer',
  'nearMiss',
  'other',
] as const;
export type IncidentType = (typeof INCIDENT_TYPES)[number];

export const INCIDENT_STATUSES = ['open', 'closed'] as const;
export type IncidentStatus = (typeof INCIDENT_STATUSES)[number];

const factsSchema = z.object({
  type: z.enum(INCIDENT_TYPES),
  /** Whom it is about. */
  driverId: id,
  vehicleId: id.nullable(),
  occurredAt: instant,
  description: z.string(),
  photoIds: z.array(id),
});
export type IncidentFacts = z.infer<typeof factsSchema>;

/** The report as its author sent it. It holds no names, so none can be forged. */
const incidentSchema = ownedRecord.extend(factsSchema.shape);
export type Incident = z.infer<typeof incidentSchema>;
export const incidents = defineCollection({name: 'incidents', schema: incidentSchema});

const noteSchema = z.object({
  authorName: z.string(),
  at: instant,
  text: z.string(),
  /** The status that this entry changed it to. */
  status: z.enum(INCIDENT_STATUSES).nullable(),
});
export type IncidentNote = z.infer<typeof noteSchema>;

const namesSchema = z.object({
  driverName: z.string().nullable(),
  vehicleLabel: z.string().nullable(),
  reporterName: z.string(),
  /** Who is asked to acknowledge it. */
  asked: z.array(z.object({id, displayName: z.string()})),
});

/** What screens read: the report, with the names that the server found and all that followed. */
const caseSchema = companyRecord.extend({
  ...factsSchema.shape,
  ...namesSchema.shape,
  incidentId: id,
  reportedAt: instant,
  status: z.enum(INCIDENT_STATUSES),
  notes: z.array(noteSchema),
});
export type IncidentCase = z.infer<typeof caseSchema>;
export const incidentCases = defineCollection({
  name: 'incidentCases',
  pulseBy: 'driverId',
  schema: caseSchema,
});

export const caseIdOf = (orgId: string, incidentId: string): string => `${orgId}_${incidentId}`;

export const openCase = (report: Incident, names: z.infer<typeof namesSchema>): IncidentCase => ({
  ...factsSchema.parse(report),
  ...names,
  id: caseIdOf(report.orgId, report.id),
  orgId: report.orgId,
  updatedAt: report.updatedAt,
  incidentId: report.id,
  reportedAt: report.updatedAt,
  status: 'open',
  notes: [],
});

export const isAsked = ({asked}: IncidentCase, memberId: string): boolean =>
  asked.some(person => person.id === memberId);
