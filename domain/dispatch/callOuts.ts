import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {clockTime, companyRecord, day, id, instant} from '../core/fields';
import {dayAt} from '../core/time';
import {SHIFT_KINDS, shiftSpan, type Shift} from '../schedule/shifts';

export const CALL_OUT_REASONS = ['sick', 'family', 'transport', 'noShow', 'other'] as const;

/** Why a shift is `called_out` or `replaced`, and what an undo puts back. Its id is the shift's. */
const callOutSchema = companyRecord.extend({
  memberId: id,
  date: day,
  reason: z.enum(CALL_OUT_REASONS),
  note: z.string(),
  reportedAt: instant,
  movedRouteIds: z.array(id),
  /** What the replacement was down for before they covered. Null if they had the day off. */
  coverShiftBefore: z
    .object({kind: z.enum(SHIFT_KINDS), start: clockTime, end: clockTime})
    .nullable(),
});
export type CallOut = z.infer<typeof callOutSchema>;
export const callOuts = defineCollection({
  name: 'callOuts',
  schema: callOutSchema,
  tombstones: true,
});

export const isCalledOut = (shift: Shift | null | undefined): boolean =>
  shift?.status === 'called_out' || shift?.status === 'replaced';

/** A shift stays open to dispatch until both its date and its hours have passed. */
export const isOver = (shift: Shift, now: number, timezone: string): boolean =>
  shift.date < dayAt(now, timezone) && now >= shiftSpan(shift, timezone).to;
