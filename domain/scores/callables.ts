import {z} from 'zod';
import {defineCallable, done} from '../core/callable';
import {day, id, requiredText} from '../core/fields';
import {mappingSchema, targetSchema} from './records';
import {MAX_CELL_LENGTH, MAX_METRICS, sheetSchema} from './sheet';

export const publishScoreWeek = defineCallable({
  name: 'publishScoreWeek',
  needs: ['writeAll', 'scores'],
  input: z.object({week: requiredText(MAX_CELL_LENGTH), weekStart: day, sheet: sheetSchema}),
  output: done,
  slow: true,
});

export const removeScoreWeek = defineCallable({
  name: 'removeScoreWeek',
  needs: ['writeAll', 'scores'],
  input: z.object({weekStart: day}),
  output: done,
  slow: true,
});

export const rememberScorecardMapping = defineCallable({
  name: 'rememberScorecardMapping',
  needs: ['writeAll', 'scores'],
  input: mappingSchema,
  output: done,
});

export const importScoreTargets = defineCallable({
  name: 'importScoreTargets',
  needs: ['writeAll', 'scores'],
  input: z.object({weekStart: day, targets: z.array(targetSchema).min(1).max(MAX_METRICS)}),
  output: done,
});

export const setScoreTarget = defineCallable({
  name: 'setScoreTarget',
  needs: ['writeAll', 'scores'],
  input: targetSchema,
  output: done,
});

export const clearScoreTarget = defineCallable({
  name: 'clearScoreTarget',
  needs: ['writeAll', 'scores'],
  input: targetSchema.pick({metric: true}),
  output: done,
});

export const sendCoachingNote = defineCallable({
  name: 'sendCoachingNote',
  needs: ['writeAll', 'coaching'],
  input: z.object({
    memberId: id,
    topic: requiredText(120),
    body: requiredText(2000),
    metricKey: z.string().nullable(),
  }),
  output: done,
});
export type CoachingDraft = z.input<typeof sendCoachingNote.input>;

export const awardBadge = defineCallable({
  name: 'awardBadge',
  needs: ['writeAll', 'scores'],
  input: z.object({memberId: id, name: requiredText(40)}),
  output: done,
});
