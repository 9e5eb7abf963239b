import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {id, ownedRecord} from '../core/fields';

const FILE_TYPES = ['jpg', 'svg', 'pdf'] as const;

export const fileRefSchema = z.object({id, type: z.enum(FILE_TYPES)});
/** A photo, signature or PDF. Its id is the object's name in the `MediaStore`. */
export type FileRef = z.infer<typeof fileRefSchema>;

/** Stored together with the record that the file belongs to. Whoever reads this gets the file. */
const storedFileSchema = ownedRecord.extend({
  type: z.enum(FILE_TYPES),
  /** The top-level collection and document that decide who reads it: a message's is its channel. */
  parentType: z.string(),
  parentId: id,
  /** Null until the upload is whole. */
  remotePath: z.string().nullable(),
});
export const files = defineCollection({name: 'files', schema: storedFileSchema});
