import {z} from 'zod';
import {defineCollection} from './collection';
import {companyRecord, id} from './fields';

/**
 * Counts the changes to each collection, for a whole company or for one member. A phone follows its
 * two pulses, and doesn't ask again for what they say is unchanged.
 */
const pulseSchema = companyRecord.extend({
  /** The company's id or the member's, as is its own. */
  audience: id,
  beats: z.record(z.string(), z.number()),
});
export type Pulse = z.infer<typeof pulseSchema>;
export const pulses = defineCollection({name: 'pulses', schema: pulseSchema});
