import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {companyRecord, day, id} from '../core/fields';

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
