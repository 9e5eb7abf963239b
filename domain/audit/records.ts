import {z} from 'zod';
import type {WordingKey} from '../../src/i18n/resources';
import {defineCollection} from '../core/collection';
import {companyRecord, id} from '../core/fields';
import type {WordingParams} from '../core/refusal';

const auditEntrySchema = companyRecord.extend({
  actorId: id,
  actorName: z.string(),
  /** The wording namespace of `action`, for filtering. */
  area: z.string(),
  action: z.custom<WordingKey<'audit'>>(),
  params: z.custom<WordingParams>(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
export const auditEntries = defineCollection({name: 'auditEntries', schema: auditEntrySchema});
