import {z} from 'zod';
import {errorKey} from '../core/refusal';
import {
  defaultLevels,
  LEVELS,
  RESOURCES,
  ROLES,
  type Level,
  type Resource,
  type Role,
} from './permissions';

/** Owners keep everything, and they alone edit the grid, so nobody can lock out or raise themselves. */
export function levelsOffered(role: Role, resource: Resource): readonly Level[] {
  if (role === 'owner') return ['all'];
  if (resource === 'permissions') return ['none', 'read'];
  if (resource === 'company') return ['none', 'read', 'all'];
  const hasOwnWork = defaultLevels('driver')[resource] === 'own';
  return LEVELS.filter(level => hasOwnWork || level !== 'own');
}

export const cellSchema = z
  .object({role: z.enum(ROLES), resource: z.enum(RESOURCES), level: z.enum(LEVELS)})
  .refine(
    ({role, resource, level}) => levelsOffered(role, resource).includes(level),
    errorKey('company:errors.levelNotOffered'),
  );
export type Cell = z.infer<typeof cellSchema>;
