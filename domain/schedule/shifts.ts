import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {clockTime, companyRecord, day, id, instant} from '../core/fields';
import {addDays, addMinutes, instantOf, MINUTE} from '../core/time';

export const SHIFT_KINDS = ['route', 'standby', 'training'] as const;
const SHIFT_STATUSES = ['scheduled', 'called_out', 'replaced', 'completed', 'unassigned'] as const;
export const OVERTIME_AFTER_MINUTES = 40 * 60;
export const USUAL_SHIFT_MINUTES = 10 * 60;

/**
 * A published shift. A person has at most one a day, and its member and date never change: an
 * `unassigned` shift is an open slot that remembers whose it was.
 */
const shiftSchema = companyRecord.extend({
  memberId: id,
  date: day,
  start: clockTime,
  end: clockTime,
  kind: z.enum(SHIFT_KINDS),
  status: z.enum(SHIFT_STATUSES),
  replacedById: id.nullable(),
  clockedInAt: instant.nullable(),
});
export type Shift = z.infer<typeof shiftSchema>;
export const shifts = defineCollection({
  name: 'shifts',
  pulseBy: 'memberId',
  schema: shiftSchema,
  tombstones: true,
});

export const shiftIdOf = (memberId: string, date: string): string => `${memberId}_${date}`;

export type NewShift = Omit<Shift, 'orgId' | 'updatedAt'>;

export const newShift = (
  shift: Pick<Shift, 'memberId' | 'date' | 'start'> & Partial<Shift>,
): NewShift => ({
  id: shiftIdOf(shift.memberId, shift.date),
  end: addMinutes(shift.start, USUAL_SHIFT_MINUTES),
  kind: 'route',
  status: 'scheduled',
  replacedById: null,
  clockedInAt: null,
  ...shift,
});

export const isWorking = ({status}: Pick<Shift, 'status'>): boolean =>
  status === 'scheduled' || status === 'completed';

export const isYetToStart = ({status, clockedInAt}: Shift): boolean =>
  status === 'scheduled' && clockedInAt === null;

/** Begun or finished. */
export const isWorked = ({status, clockedInAt}: Shift): boolean =>
  status === 'completed' || clockedInAt !== null;

/** A shift past midnight belongs to its start date and ends on the next. */
export const shiftSpan = (
  {date, start, end}: Pick<Shift, 'date' | 'start' | 'end'>,
  timezone: string,
): {from: number; to: number} => ({
  from: instantOf(date, start, timezone),
  to: instantOf(end > start ? date : addDays(date, 1), end, timezone),
});

/** Time that really passes, so a night on which the clocks change is an hour longer or shorter. */
export function shiftMinutes(
  shift: Pick<Shift, 'date' | 'start' | 'end'>,
  timezone: string,
): number {
  const {from, to} = shiftSpan(shift, timezone);
  return (to - from) / MINUTE;
}

/** `shiftMinutes` for thousands of shifts: they share a few spans, and zone arithmetic is slow. */
export function shiftMinutesIn(
  timezone: string,
): (shift: Pick<Shift, 'date' | 'start' | 'end'>) => number {
  const lengths: Record<string, number> = {};
  return shift => (lengths[shift.date + shift.start + shift.end] ??= shiftMinutes(shift, timezone));
}

/** The date whose work a person is on: yesterday's while that shift runs past midnight. */
export const workDayOf = (
  own: readonly Shift[],
  today: string,
  now: number,
  timezone: string,
): string =>
  own.find(
    shift =>
      shift.date < today && shift.status === 'scheduled' && now < shiftSpan(shift, timezone).to,
  )?.date ?? today;
