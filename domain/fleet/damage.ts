import type {z} from 'zod';
import {defineCollection} from '../core/collection';
import {findingSchema} from './findings';
import {damageMarkSchema} from './inspections';

/** The newest this many stay on a van's diagram, which keeps its record small. History has all. */
export const MAX_KNOWN_DAMAGE = 120;

const damageSchema = findingSchema.extend(damageMarkSchema.shape);
export type Damage = z.infer<typeof damageSchema>;
export const damages = defineCollection({name: 'damages', schema: damageSchema});

export const knownDamageSchema = damageSchema.pick({
  id: true,
  side: true,
  x: true,
  y: true,
  note: true,
  reportedAt: true,
});
export type KnownDamage = z.infer<typeof knownDamageSchema>;
