import {z} from 'zod';
import {defineCallable, done} from '../core/callable';
import {day, id, optionalText} from '../core/fields';
import {errorKey} from '../core/refusal';
import {planSchema, skippedDaySchema} from './drafts';
import {daysIn, MAX_TIME_OFF_DAYS, MAX_TIME_OFF_TEXT} from './timeOff';

/** The seven days from this one. */
const week = z.object({weekStart: day});
const personDay = z.object({memberId: id, date: day});

export const draftShift = defineCallable({
  name: 'draftShift',
  needs: ['writeAll', 'schedule'],
  input: planSchema
    .extend({memberId: id, dates: z.array(day).min(1).max(7)})
    .refine(({start, end}) => start !== end, {
      path: ['end'],
      error: errorKey('schedule:errors.noLength'),
    }),
  output: done,
});

export const draftDayOff = defineCallable({
  name: 'draftDayOff',
  needs: ['writeAll', 'schedule'],
  input: personDay,
  output: done,
});

export const discardDraftDay = defineCallable({
  name: 'discardDraftDay',
  needs: ['writeAll', 'schedule'],
  input: personDay,
  output: done,
});

export const discardDraftWeek = defineCallable({
  name: 'discardDraftWeek',
  needs: ['writeAll', 'schedule'],
  input: week,
  output: done,
  slow: true,
});

export const copyLastWeek = defineCallable({
  name: 'copyLastWeek',
  needs: ['writeAll', 'schedule'],
  input: week,
  output: z.object({drafted: z.number()}),
  slow: true,
});

const publicationSchema = z.object({
  published: z.number(),
  notified: z.number(),
  skipped: z.array(skippedDaySchema),
});
export type Publication = z.infer<typeof publicationSchema>;

export const publishWeek = defineCallable({
  name: 'publishWeek',
  needs: ['writeAll', 'schedule'],
  input: week,
  output: publicationSchema,
  slow: true,
});

export const requestTimeOff = defineCallable({
  name: 'requestTimeOff',
  needs: ['writeOwn', 'timeOff'],
  input: z
    .object({start: day, end: day, reason: optionalText(MAX_TIME_OFF_TEXT)})
    .superRefine((span, context) => {
      if (![span.start, span.end].every(date => day.safeParse(date).success)) return;
      const refuse = (message: string): void =>
        context.addIssue({code: 'custom', path: ['end'], message});
      if (span.end < span.start) refuse(errorKey('schedule:errors.endBeforeStart'));
      if (daysIn(span) > MAX_TIME_OFF_DAYS) refuse(errorKey('schedule:errors.overAYear'));
    }),
  output: z.object({id}),
});

export const withdrawTimeOff = defineCallable({
  name: 'withdrawTimeOff',
  needs: ['writeOwn', 'timeOff'],
  input: z.object({id}),
  output: done,
});

const decision = z.enum(['approved', 'denied']);
export type Decision = z.infer<typeof decision>;

export const decideTimeOff = defineCallable({
  name: 'decideTimeOff',
  needs: ['writeAll', 'timeOff'],
  input: z.object({id, decision, note: optionalText(MAX_TIME_OFF_TEXT)}),
  output: done,
});

export const cancelLeave = defineCallable({
  name: 'cancelLeave',
  needs: ['writeAll', 'timeOff'],
  input: z.object({id}),
  output: done,
});
