import {z} from 'zod';
import {defineCallable, done} from '../core/callable';
import {clockTime, day, id, instant, optionalText, requiredText} from '../core/fields';
import {REVIEWABLE} from './timecards';

const MAX_REASON = 300;
const MAX_APPROVALS = 5000;

const posterSchema = z.object({value: z.string(), edition: z.number(), issuedAt: instant});
export type Poster = z.infer<typeof posterSchema>;

export const getPoster = defineCallable({
  name: 'getPoster',
  needs: ['writeAll', 'timeClock'],
  input: z.object({}),
  output: posterSchema,
});

export const replaceStationCode = defineCallable({
  name: 'replaceStationCode',
  needs: ['writeAll', 'timeClock'],
  input: z.object({}),
  output: done,
});

export const reasonSchema = z.object({reason: requiredText(MAX_REASON)});

export const correctedPunchSchema = reasonSchema.extend({
  type: z.enum(['in', 'mealStart', 'mealEnd', 'out']),
  date: day,
  time: clockTime,
});
export type CorrectedPunch = z.infer<typeof correctedPunchSchema>;

const entryAddress = z.object({timecardId: id, entryId: id});
export type EntryAddress = z.infer<typeof entryAddress>;

export const addPunch = defineCallable({
  name: 'addPunch',
  needs: ['writeAll', 'timecards'],
  input: correctedPunchSchema.extend({memberId: id}),
  output: done,
});

export const changePunch = defineCallable({
  name: 'changePunch',
  needs: ['writeAll', 'timecards'],
  input: correctedPunchSchema.extend(entryAddress.shape),
  output: done,
});

export const removePunch = defineCallable({
  name: 'removePunch',
  needs: ['writeAll', 'timecards'],
  input: reasonSchema.extend(entryAddress.shape),
  output: done,
});

export const reviewNoteSchema = z.object({reason: optionalText(MAX_REASON)});

export const reviewException = defineCallable({
  name: 'reviewException',
  needs: ['writeAll', 'timecards'],
  input: reviewNoteSchema.extend({...entryAddress.shape, kind: z.enum(REVIEWABLE)}),
  output: done,
});

export const approveTimecards = defineCallable({
  name: 'approveTimecards',
  needs: ['writeAll', 'timecards'],
  /** `worked` is the total that the approver saw. */
  input: z.object({
    cards: z
      .array(z.object({id, worked: z.number()}))
      .min(1)
      .max(MAX_APPROVALS),
  }),
  output: done,
});

export const reopenTimecard = defineCallable({
  name: 'reopenTimecard',
  needs: ['writeAll', 'timecards'],
  input: reasonSchema.extend({timecardId: id}),
  output: done,
});

export const EXPORT_LAYOUTS = ['day', 'punch'] as const;
export type ExportLayout = (typeof EXPORT_LAYOUTS)[number];

export const exportTimecards = defineCallable({
  name: 'exportTimecards',
  needs: ['readAll', 'timecards'],
  input: z.object({weekStart: day, layout: z.enum(EXPORT_LAYOUTS)}),
  output: z.object({csv: z.string()}),
  slow: true,
});
