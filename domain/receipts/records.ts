import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {id, instant, ownedRecord} from '../core/fields';

export const SUBJECT_TYPES = ['announcement', 'document', 'incident', 'coaching', 'route'] as const;
export type SubjectType = (typeof SUBJECT_TYPES)[number];

const receiptSchema = ownedRecord.extend({
  subjectType: z.enum(SUBJECT_TYPES),
  subjectId: id,
  /** 1 for subjects that have no versions. */
  version: z.number(),
  contentHash: z.string().nullable(),
  signatureId: id.nullable(),
  /** The phone's time; `updatedAt` is when it arrived. */
  acknowledgedAt: instant,
});
export type Receipt = z.infer<typeof receiptSchema>;
export const receipts = defineCollection({
  name: 'receipts',
  pulseBy: 'memberId',
  schema: receiptSchema,
});

/** One receipt per person, subject and version, however many phones send it. */
export const receiptIdOf = (
  type: SubjectType,
  subjectId: string,
  version: number,
  uid: string,
): string => `${type}_${subjectId}_${version}_${uid}`;
