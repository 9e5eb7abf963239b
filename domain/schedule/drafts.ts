/*
 * A draft holds only the days that a planner changed, apart from the published shifts. Publishing
 * looks at each such day again, so that it never undoes what happened on the ground in between.
 */
import {z} from 'zod';
import type {Member} from '../access/records';
import {defineCollection, type Filter} from '../core/collection';
import {clockTime, companyRecord, day, id} from '../core/fields';
import {groupBy, indexById} from '../core/lists';
import {addDays} from '../core/time';
import {isCalledOut, type CallOut} from '../dispatch/callOuts';
import type {Route} from '../dispatch/routes';
import {isWorked, SHIFT_KINDS, shiftIdOf, type Shift} from './shifts';
import {standingOn, type DaySpan, type TimeOffRequest} from './timeOff';

export const planSchema = z.object({kind: z.enum(SHIFT_KINDS), start: clockTime, end: clockTime});
export type Plan = z.infer<typeof planSchema>;

/** Its id is that of the shift it would become. */
const shiftDraftSchema = companyRecord.extend({
  memberId: id,
  date: day,
  /** Null takes the published shift away. */
  plan: planSchema.nullable(),
});
export type ShiftDraft = z.infer<typeof shiftDraftSchema>;
export const shiftDrafts = defineCollection({name: 'shiftDrafts', schema: shiftDraftSchema});

export type PlannedDay = Pick<ShiftDraft, 'memberId' | 'date' | 'plan'>;

const OBSTACLES = ['worked', 'calledOut', 'covering', 'onLeave', 'inactive', 'changed'] as const;
export type Obstacle = (typeof OBSTACLES)[number];

export const skippedDaySchema = z.object({memberId: id, date: day, obstacle: z.enum(OBSTACLES)});
export type SkippedDay = z.infer<typeof skippedDaySchema>;

export const weekFrom = (start: string): DaySpan => ({start, end: addDays(start, 6)});

export const datedWithin = ({start, end}: DaySpan): Filter<'date'>[] => [
  ['date', '>=', start],
  ['date', '<=', end],
];

export interface ScheduleRecords {
  members: readonly Member[];
  shifts: readonly Shift[];
  drafts: readonly ShiftDraft[];
  timeOff: readonly TimeOffRequest[];
}

/** All that bears on one person's shift on one date. */
export interface ScheduleDay {
  memberId: string;
  date: string;
  active: boolean;
  shift: Shift | undefined;
  draft: ShiftDraft | undefined;
  timeOff: TimeOffRequest | undefined;
  /** The called-out shift that they stand in for. */
  covering: Shift | undefined;
}

export type DayFinder = (memberId: string, date: string) => ScheduleDay;

export function indexDays(records: ScheduleRecords): DayFinder {
  const members = indexById(records.members);
  const shifts = indexById(records.shifts);
  const drafts = indexById(records.drafts);
  const timeOff = groupBy(records.timeOff, request => request.memberId);
  const covers = groupBy(
    records.shifts,
    ({replacedById, date}) => replacedById && shiftIdOf(replacedById, date),
  );
  return (memberId, date) => {
    const shiftId = shiftIdOf(memberId, date);
    return {
      memberId,
      date,
      active: members.get(memberId)?.active ?? false,
      shift: shifts.get(shiftId),
      draft: drafts.get(shiftId),
      timeOff: standingOn(timeOff.get(memberId) ?? [], date),
      covering: covers.get(shiftId)?.[0],
    };
  };
}

const planOf = ({kind, start, end}: Shift): Plan => ({kind, start, end});

export const publishedPlan = ({shift}: ScheduleDay): Plan | null =>
  shift && shift.status !== 'unassigned' ? planOf(shift) : null;

export const isSamePlan = (a: Plan | null, b: Plan | null): boolean =>
  a?.kind === b?.kind && a?.start === b?.start && a?.end === b?.end;

/** Why a day is out of the planner's hands, if it is. */
export function obstacleToPlanning(day: ScheduleDay): Exclude<Obstacle, 'changed'> | undefined {
  const {shift} = day;
  if (isCalledOut(shift)) return 'calledOut';
  if (shift && isWorked(shift)) return 'worked';
  if (day.timeOff?.status === 'approved') return 'onLeave';
  if (day.covering && shift?.status === 'scheduled') return 'covering';
  return day.active ? undefined : 'inactive';
}

/** Why a day's draft can't be published. `freed` are the routes that it would take from them. */
export function obstacleToPublishing(
  day: ScheduleDay,
  draft: ShiftDraft,
  freed: readonly Route[] = [],
): Obstacle | undefined {
  const overtaken = [day.shift, ...freed].some(
    record => record && record.updatedAt > draft.updatedAt,
  );
  return obstacleToPlanning(day) ?? (overtaken ? 'changed' : undefined);
}

export const freesRoutes = (day: ScheduleDay, {plan}: ShiftDraft): boolean =>
  plan?.kind !== 'route' && plan?.kind !== publishedPlan(day)?.kind;

/** What the day will hold once the draft is published. */
export const intendedPlan = (day: ScheduleDay): Plan | null =>
  day.draft && !obstacleToPublishing(day, day.draft) ? day.draft.plan : publishedPlan(day);

/** A copy repeats what was planned, not who called out or covered, and only fills an empty day. */
export function planToCopy(
  source: ScheduleDay,
  target: ScheduleDay,
  callOuts: ReadonlyMap<string, CallOut>,
): Plan | null {
  if (target.draft || publishedPlan(target) || obstacleToPlanning(target)) return null;
  if (source.covering) return callOuts.get(source.covering.id)?.coverShiftBefore ?? null;
  if (source.draft) return intendedPlan(source);
  return source.shift ? planOf(source.shift) : null;
}
