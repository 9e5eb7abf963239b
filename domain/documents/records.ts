import {z} from 'zod';
import {allows} from '../access/permissions';
import {defineCollection} from '../core/collection';
import {companyRecord, id, instant} from '../core/fields';

/** What one version says. It has text or a PDF, never both. */
const editionSchema = z.object({
  title: z.string(),
  version: z.number(),
  requiresSignature: z.boolean(),
  body: z.string().nullable(),
  fileId: id.nullable(),
  /** The SHA-256 of the text, or of the PDF's bytes. */
  contentHash: z.string(),
  publishedAt: instant,
});
export type Edition = z.infer<typeof editionSchema>;

const documentSchema = companyRecord.extend({
  ...editionSchema.shape,
  /** What a receipt for each version must hold, so that the rules need one look-up. */
  terms: z.array(editionSchema.pick({contentHash: true, requiresSignature: true})),
  archived: z.boolean(),
});
/** A document at its current version. */
export type CompanyDocument = z.infer<typeof documentSchema>;
export const documents = defineCollection({
  name: 'documents',
  pulseBy: 'orgId',
  schema: documentSchema,
});

/** Every version ever published, unchanged, so that a receipt can show what was signed. */
export const editions = defineCollection({
  name: 'editions',
  schema: companyRecord.extend(editionSchema.shape),
});

export const editionIdOf = (documentId: string, version: number): string =>
  `${documentId}_v${version}`;

/** Everyone who reads the documents is asked to acknowledge them, except those who publish them. */
export const isAskedToSign = (grants: string | undefined): boolean =>
  allows(grants, ['readOwn', 'documents']) && !allows(grants, ['writeAll', 'documents']);

export type DocumentStatus = 'toSign' | 'toAcknowledge' | 'signed' | 'acknowledged';

export function statusOf({requiresSignature}: Edition, done: boolean): DocumentStatus {
  if (requiresSignature) return done ? 'signed' : 'toSign';
  return done ? 'acknowledged' : 'toAcknowledge';
}
