import {z} from 'zod';
import {defineCallable, done} from '../core/callable';
import {day, id, instant, optionalText, requiredText} from '../core/fields';
import {errorKey} from '../core/refusal';
import {checklistItemSchema, isStandardKey, MAX_CHECKLIST_ITEMS} from './checklist';
import {PHASES} from './inspections';
import {VEHICLE_STATUSES} from './vehicles';

const note = requiredText(500);

export const saveVan = defineCallable({
  name: 'saveVan',
  needs: ['writeAll', 'fleet'],
  input: z.object({
    /** Null adds a van. */
    vehicleId: id.nullable(),
    label: requiredText(40),
    plate: optionalText(15).toUpperCase(),
    vin: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^([A-Z\d]{17})?$/, errorKey('fleet:errors.vinShape')),
    type: optionalText(100),
  }),
  output: z.object({vehicleId: id}),
});

export const changeVanStatus = defineCallable({
  name: 'changeVanStatus',
  needs: ['writeAll', 'fleet'],
  input: z.object({vehicleId: id, status: z.enum(VEHICLE_STATUSES), note}),
  output: done,
});

export const repairInputSchema = z.object({findingId: id, note});

export const closeDefect = defineCallable({
  name: 'closeDefect',
  needs: ['writeAll', 'fleet'],
  input: repairInputSchema,
  output: done,
});

export const repairDamage = defineCallable({...closeDefect, name: 'repairDamage'});

export const saveChecklist = defineCallable({
  name: 'saveChecklist',
  needs: ['writeAll', 'fleet'],
  input: z.object({
    items: z
      .array(
        checklistItemSchema.refine(({key, label}) => label !== '' || isStandardKey(key), {
          path: ['label'],
          error: errorKey('fleet:errors.itemUnnamed'),
        }),
      )
      .min(1)
      .max(MAX_CHECKLIST_ITEMS)
      .refine(items => new Set(items.map(item => item.key)).size === items.length),
  }),
  output: done,
});

export const reviewInspection = defineCallable({
  name: 'reviewInspection',
  needs: ['writeAll', 'inspections'],
  input: z.object({flagId: id}),
  output: done,
});

const sightingSchema = z.object({
  photoId: id.nullable(),
  phase: z.enum(PHASES),
  at: instant,
  name: z.string(),
});

const damageTraceSchema = z.object({
  before: sightingSchema.nullable(),
  found: sightingSchema,
  custody: z.array(z.object({id, date: day, name: z.string(), routeCode: z.string().nullable()})),
});
export type DamageTrace = z.infer<typeof damageTraceSchema>;

export const traceDamage = defineCallable({
  name: 'traceDamage',
  needs: ['readAll', 'inspections'],
  input: z.object({damageId: id}),
  output: damageTraceSchema,
});
