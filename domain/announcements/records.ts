import {z} from 'zod';
import type {Member} from '../access/records';
import {defineCollection} from '../core/collection';
import {companyRecord, id, instant} from '../core/fields';
import type {Receipt} from '../receipts/records';
import {rollCall, type RollCall} from '../receipts/rollCall';

/** It never changes once sent. */
const announcementSchema = companyRecord.extend({
  title: z.string(),
  body: z.string(),
  /** A policy update asks everyone to acknowledge it. */
  isPolicy: z.boolean(),
  authorId: id,
  authorName: z.string(),
  sentAt: instant,
});
export type Announcement = z.infer<typeof announcementSchema>;
export const announcements = defineCollection({
  name: 'announcements',
  pulseBy: 'orgId',
  schema: announcementSchema,
});

/** Whom a policy update went to, under its id. It stands apart so that no driver downloads it. */
const audienceSchema = companyRecord.extend({
  driverIds: z.array(id),
  staffIds: z.array(id),
  remindedAt: instant.nullable(),
});
export type Audience = z.infer<typeof audienceSchema>;
export const audiences = defineCollection({name: 'audiences', schema: audienceSchema});

export const asksAcknowledgement = (announcement: Announcement, memberId: string): boolean =>
  announcement.isPolicy && announcement.authorId !== memberId;

export type Tally = Record<'drivers' | 'staff', RollCall>;

/** Counts those it was sent to who still work here. */
export function tallyOf(
  audience: Audience,
  people: ReadonlyMap<string, Member>,
  given: readonly Receipt[],
): Tally {
  const among = (ids: string[]): RollCall =>
    rollCall(
      ids.flatMap(memberId => people.get(memberId) ?? []).filter(({active}) => active),
      given,
    );
  return {drivers: among(audience.driverIds), staff: among(audience.staffIds)};
}

export const missingFrom = ({drivers, staff}: Tally): string[] =>
  [...drivers.answers, ...staff.answers].filter(({receipt}) => !receipt).map(answer => answer.id);
