import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {companyRecord, day, id, instant} from '../core/fields';
import {addDays} from '../core/time';
import {PUNCH_TYPES} from './punches';

const REJECTIONS = ['wrongCode', 'replacedCode', 'alreadyIn', 'notIn', 'mealOutOfTurn'] as const;
const VERDICTS = ['accepted', 'duplicate', 'removed', 'weekLocked', ...REJECTIONS] as const;
export type Verdict = (typeof VERDICTS)[number];

export const isRejection = (verdict: Verdict): boolean => REJECTIONS.some(each => each === verdict);

/** Doubts about a punch that counts all the same. */
const FLAGS = ['requested', 'suspectClock', 'oldCodeLate', 'afterDeactivation'] as const;
export type Flag = (typeof FLAGS)[number];

/** What a manager may let stand. A missing punch has to be supplied. */
export const REVIEWABLE = [...FLAGS, 'rejected', 'afterApproval', 'noMeal'] as const;
export type Reviewable = (typeof REVIEWABLE)[number];

const decisionSchema = z.object({byName: z.string(), at: instant, reason: z.string()});
export type Decision = z.infer<typeof decisionSchema>;

/** A punch without its code, or a manager's correction. Its time and type never change. */
const entrySchema = z.object({
  id,
  type: z.enum(PUNCH_TYPES),
  at: instant,
  arrivedAt: instant,
  /** The date on which its shift began. */
  date: day,
  verdict: z.enum(VERDICTS),
  flags: z.array(z.enum(FLAGS)),
  added: decisionSchema.nullable(),
  removed: decisionSchema.nullable(),
  reviews: z.array(decisionSchema.extend({kind: z.enum(REVIEWABLE)})),
});
export type Entry = z.infer<typeof entrySchema>;

/** One person's week. */
const timecardSchema = companyRecord.extend({
  memberId: id,
  weekStart: day,
  /** In time order. */
  entries: z.array(entrySchema),
  /** From when it has an exception, which for a running shift lies ahead. Null if it is clean. */
  attentionAt: instant.nullable(),
  approval: decisionSchema.omit({reason: true}).nullable(),
});
export type StoredTimecard = z.infer<typeof timecardSchema>;
export type Timecard = Omit<StoredTimecard, 'orgId' | 'updatedAt'>;
export const timecards = defineCollection({
  name: 'timecards',
  pulseBy: 'memberId',
  schema: timecardSchema,
});

export const timecardIdOf = (memberId: string, weekStart: string): string =>
  `${memberId}_${weekStart}`;

export const lastDayOf = (weekStart: string): string => addDays(weekStart, 6);

/** By range, so that cards from before a change of the week's first day still show, each once. */
export const startingInWeek = (
  weekStart: string,
): [['weekStart', '>=', string], ['weekStart', '<=', string]] => [
  ['weekStart', '>=', weekStart],
  ['weekStart', '<=', lastDayOf(weekStart)],
];

export const isReadyToApprove = (card: Timecard, today: string): boolean =>
  card.approval === null && card.attentionAt === null && today > lastDayOf(card.weekStart);

export const entriesOfWeek = (entries: readonly Entry[], weekStart: string): Entry[] =>
  entries.filter(({date}) => weekStart <= date && date <= lastDayOf(weekStart));
