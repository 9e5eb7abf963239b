import {z} from 'zod';
import type {WordingKey} from '../../src/i18n/resources';
import type {Need} from '../access/permissions';
import {defineCollection} from '../core/collection';
import {companyRecord, id, instant, ownedRecord} from '../core/fields';
import type {WordingParams} from '../core/refusal';
import {DAY} from '../core/time';

/** What a member can switch pushes off for. */
export const TOPICS = [
  'schedule',
  'dispatch',
  'chat',
  'announcements',
  'documents',
  'incidents',
  'scores',
  'timeclock',
  'fleet',
  'weather',
] as const;
export type Topic = (typeof TOPICS)[number];

const contentSchema = z.object({
  topic: z.enum(TOPICS),
  /** Its wording has a `title` and a `body`. */
  kind: z.custom<WordingKey<'notices'>>(),
  params: z.custom<WordingParams>(),
  target: z.object({screen: z.string(), params: z.record(z.string(), z.string()).optional()}),
});

export type Target = z.infer<typeof contentSchema>['target'];

export interface Notice extends z.infer<typeof contentSchema> {
  /** Member ids. */
  to: readonly string[];
  /** For what has an unread count of its own, as chat does. */
  pushOnly?: boolean;
  /** With `pushOnly`: what a recipient's account must allow when the push is sent. */
  needs?: Need;
}

const notificationSchema = companyRecord.extend({...contentSchema.shape, memberId: id});
export type Notification = z.infer<typeof notificationSchema>;
export const notifications = defineCollection({
  name: 'notifications',
  pulseBy: 'memberId',
  schema: notificationSchema,
  lifespan: 90 * DAY,
});

/** How far a member has read their inbox, by the server's clock. Its id is the member's. */
export const inboxMarks = defineCollection({
  name: 'inboxMarks',
  pulseBy: 'memberId',
  schema: ownedRecord.extend({seenUpTo: instant}),
  replaceable: true,
});

/** The topics that a member wants no pushes for. Its id is the member's. */
export const pushPreferences = defineCollection({
  name: 'pushPreferences',
  schema: ownedRecord.extend({muted: z.array(z.enum(TOPICS))}),
  replaceable: true,
});
