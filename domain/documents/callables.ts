import {z} from 'zod';
import {defineCallable, done} from '../core/callable';
import {id, optionalText, requiredText, uuid} from '../core/fields';
import {errorKey} from '../core/refusal';

export const documentFields = z.object({
  title: requiredText(120),
  requiresSignature: z.boolean(),
  /** Left out of a document that has a PDF. */
  body: optionalText(20_000),
});

export const hasContent = z.refine<{body: string; pdf: unknown}>(
  ({body, pdf}) => pdf !== null || body !== '',
  {
    path: ['body'],
    error: errorKey('documents:errors.noContent'),
  },
);

/** Makes the file record that lets the publisher put a PDF in the media store. */
export const reserveDocumentFile = defineCallable({
  name: 'reserveDocumentFile',
  needs: ['writeAll', 'documents'],
  input: z.object({}),
  output: z.object({fileId: uuid}),
});

const uploadedPdfSchema = z.object({
  fileId: uuid,
  remotePath: requiredText(1000),
  contentHash: z.hash('sha256'),
});
export type UploadedPdf = z.infer<typeof uploadedPdfSchema>;

export const publishDocument = defineCallable({
  name: 'publishDocument',
  needs: ['writeAll', 'documents'],
  input: documentFields
    .extend({
      /** Null for a new document; otherwise this becomes its next version. */
      documentId: id.nullable(),
      pdf: uploadedPdfSchema.nullable(),
    })
    .check(hasContent),
  output: z.object({documentId: id}),
});

export const archiveDocument = defineCallable({
  name: 'archiveDocument',
  needs: ['writeAll', 'documents'],
  input: z.object({documentId: id, archived: z.boolean()}),
  output: done,
});
