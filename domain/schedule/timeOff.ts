import {z} from 'zod';
import type {Member} from '../access/records';
import {defineCollection, type Query} from '../core/collection';
import {companyRecord, day, id} from '../core/fields';
import {Refusal} from '../core/refusal';
import {daysBetween} from '../core/time';

export const MAX_TIME_OFF_TEXT = 500;
export const MAX_TIME_OFF_DAYS = 366;

const timeOffRequestSchema = companyRecord.extend({
  memberId: id,
  start: day,
  end: day,
  reason: z.string(),
  status: z.enum(['pending', 'approved', 'denied', 'withdrawn']),
  decidedBy: id.nullable(),
  decisionNote: z.string(),
});
export type TimeOffRequest = z.infer<typeof timeOffRequestSchema>;
export const timeOffRequests = defineCollection({
  name: 'timeOffRequests',
  schema: timeOffRequestSchema,
});

export const isLeaveOn = ({status, start, end}: TimeOffRequest, date: string): boolean =>
  status === 'approved' && start <= date && date <= end;

/** Both days count. */
export type DaySpan = Pick<TimeOffRequest, 'start' | 'end'>;

export const daysIn = ({start, end}: DaySpan): number => daysBetween(start, end) + 1;

const overlaps = (a: DaySpan, b: DaySpan): boolean => a.start <= b.end && b.start <= a.end;

const STANDING_STATUSES: TimeOffRequest['status'][] = ['pending', 'approved'];

/** The pending and approved requests that touch a span. */
export const standingDuring = <Request extends TimeOffRequest>(
  requests: readonly Request[],
  span: DaySpan,
): Request[] =>
  requests.filter(request => STANDING_STATUSES.includes(request.status) && overlaps(request, span));

export const standingOn = (
  own: readonly TimeOffRequest[],
  date: string,
): TimeOffRequest | undefined => standingDuring(own, {start: date, end: date})[0];

export const standingTimeOffQuery = ({start, end}: DaySpan): Query<TimeOffRequest> => ({
  collection: timeOffRequests,
  where: [
    ['status', 'in', STANDING_STATUSES],
    ['end', '>=', start],
    ['start', '<=', end],
  ],
});

export function checkNewRequest(
  span: DaySpan,
  own: readonly TimeOffRequest[],
  today: string,
): void {
  if (span.start < today) throw new Refusal('schedule:errors.startInPast');
  const [clash] = standingDuring(own, span);
  if (!clash) return;
  throw new Refusal(
    clash.status === 'pending'
      ? 'schedule:errors.overlapsPending'
      : 'schedule:errors.overlapsApproved',
    {start: clash.start, end: clash.end},
  );
}

const ALREADY = {
  approved: 'schedule:errors.alreadyApproved',
  denied: 'schedule:errors.alreadyDenied',
  withdrawn: 'schedule:errors.alreadyWithdrawn',
} as const;

export function checkPending({status}: TimeOffRequest): void {
  if (status !== 'pending') throw new Refusal(ALREADY[status]);
}

/** Nobody decides their own request, except an owner, who has nobody to ask. */
export const mayDecide = (decider: Pick<Member, 'id' | 'role'>, request: TimeOffRequest): boolean =>
  request.memberId !== decider.id || decider.role === 'owner';
