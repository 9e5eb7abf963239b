import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {companyRecord, day, id, instant} from '../core/fields';

export const DIRECTIONS = ['higher', 'lower'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** A cell as the file printed it. Missing is an empty text; words have no value. */
const readingSchema = z.object({text: z.string(), value: z.number().nullable()});
export type Reading = z.infer<typeof readingSchema>;

const resultSchema = readingSchema.extend({
  key: z.string(),
  label: z.string(),
  tier: z.string().nullable(),
  score: z.number().nullable(),
  weight: z.number().nullable(),
});
export type MetricResult = z.infer<typeof resultSchema>;

const scoreRowSchema = z.object({
  transporterId: z.string(),
  name: z.string().nullable(),
  standing: z.string().nullable(),
  overall: readingSchema,
  metrics: z.array(resultSchema),
});
/** One driver's line of one week's scorecard. */
export type ScoreRow = z.infer<typeof scoreRowSchema>;

const metricSchema = z.object({
  key: z.string(),
  label: z.string(),
  unit: z.string(),
  /** As far as the week's own scores and tiers tell. */
  better: z.enum(DIRECTIONS).nullable(),
});
export type Metric = z.infer<typeof metricSchema>;

/** A week shows only what belongs to its `revision`, so one write publishes it whole. */
const revised = companyRecord.extend({weekStart: day, revision: z.string()});

const scoreWeekSchema = revised.extend({
  /** The file's own label, as in `2026-W38`. */
  week: z.string(),
  metrics: z.array(metricSchema),
});
export type ScoreWeek = z.infer<typeof scoreWeekSchema>;
export const scoreWeeks = defineCollection({name: 'scoreWeeks', schema: scoreWeekSchema});

/** What a driver reads. It names no member, so it is theirs as soon as their profile has its ID. */
const weeklyScoreSchema = revised.extend(scoreRowSchema.shape);
export const weeklyScores = defineCollection({name: 'weeklyScores', schema: weeklyScoreSchema});

/** The same rows, a few hundred to a document, so that the whole team costs a few reads. */
const scorePageSchema = revised.extend({rowCount: z.number(), packed: z.string()});
export type ScorePage = z.infer<typeof scorePageSchema>;
export const scorePages = defineCollection({name: 'scorePages', schema: scorePageSchema});

/** Who has been told of a week. It outlives the week, so that nobody is told twice. */
export const scoreNotices = defineCollection({
  name: 'scoreNotices',
  schema: companyRecord.extend({weekStart: day, toldIds: z.array(id)}),
});

export const targetSchema = z.object({
  metric: z.string().trim().min(1).max(120),
  better: z.enum(DIRECTIONS),
  target: z.number(),
});
export type Target = z.infer<typeof targetSchema>;

/** One per company, under the company's id. */
const scoreTargetsSchema = companyRecord.extend({
  /** Oldest first. */
  imported: z.array(z.object({weekStart: day, targets: z.array(targetSchema)})),
  byHand: z.array(targetSchema),
});
export type ScoreTargets = z.infer<typeof scoreTargetsSchema>;
export const scoreTargets = defineCollection({name: 'scoreTargets', schema: scoreTargetsSchema});

const header = z.string().min(1).max(120);

/** Which columns of another network's file are which. */
export const mappingSchema = z.object({
  person: header,
  week: header,
  standing: header,
  name: header.nullable(),
  overall: header.nullable(),
});
export type Mapping = z.infer<typeof mappingSchema>;
export const scorecardMappings = defineCollection({
  name: 'scorecardMappings',
  schema: companyRecord.extend({columns: mappingSchema}),
});

const weekReading = readingSchema.extend({week: z.string()}).nullable();

const coachingNoteSchema = companyRecord.extend({
  memberId: id,
  memberName: z.string(),
  authorId: id,
  authorName: z.string(),
  topic: z.string(),
  body: z.string(),
  /** The newest scorecard when the note was sent. */
  weekStart: day.nullable(),
  metric: metricSchema
    .omit({unit: true})
    .extend({before: weekReading, after: weekReading})
    .nullable(),
  sentAt: instant,
  /** Copied from the driver's receipt when it arrives. */
  acknowledgedAt: instant.nullable(),
});
export type CoachingNote = z.infer<typeof coachingNoteSchema>;
export const coachingNotes = defineCollection({
  name: 'coachingNotes',
  pulseBy: 'memberId',
  schema: coachingNoteSchema,
});

const EARNED_BADGES = ['topTier', 'streak', 'mostImproved'] as const;

const badgeSchema = companyRecord.extend({
  kind: z.enum([...EARNED_BADGES, 'byHand']),
  /** A Transporter ID if it was earned, a member id if it was awarded by hand. */
  holder: z.string(),
  /** The label of the week that earned it, or the name that an owner gave it. */
  name: z.string(),
  weekStart: day.nullable(),
  awardedAt: instant,
});
export type Badge = z.infer<typeof badgeSchema>;
export const badges = defineCollection({name: 'badges', schema: badgeSchema});
