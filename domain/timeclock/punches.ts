import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {instant, ownedRecord} from '../core/fields';

/** `forgotOut` is a driver's word for when they left. Only `in` and `out` take a scan. */
export const PUNCH_TYPES = ['in', 'mealStart', 'mealEnd', 'out', 'forgotOut'] as const;
export type PunchType = (typeof PUNCH_TYPES)[number];

const punchSchema = ownedRecord.extend({
  type: z.enum(PUNCH_TYPES),
  /** The phone's time, or for `forgotOut` the stated one. `updatedAt` is when it arrived. */
  at: instant,
  qrValue: z.string().nullable(),
  /** The phone had no connection, which explains an arrival long after `at`. */
  offline: z.boolean(),
  /** When it was sent, by the clock that gave `at`. Null while it waits in the outbox. */
  phoneSentAt: instant.nullish(),
});
export type Punch = z.infer<typeof punchSchema>;
export const punches = defineCollection({name: 'punches', schema: punchSchema});

export const endsShift = (type: PunchType): boolean => type === 'out' || type === 'forgotOut';
