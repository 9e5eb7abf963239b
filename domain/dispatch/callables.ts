import {z} from 'zod';
import {defineCallable, done} from '../core/callable';
import {day, id, optionalText} from '../core/fields';
import {CALL_OUT_REASONS} from './callOuts';
import {routeDetailsSchema, routeFormSchema} from './routeDetails';

const needs = ['writeAll', 'dispatch'] as const;

export const addRoute = defineCallable({
  name: 'addRoute',
  needs,
  input: routeFormSchema.extend({date: day}),
  output: z.object({routeId: id}),
});

/** Takes only the fields that changed, so two people editing one route keep each other's work. */
export const editRoute = defineCallable({
  name: 'editRoute',
  needs,
  input: z.object({routeId: id, changes: routeDetailsSchema.partial()}),
  output: done,
});

export const removeRoute = defineCallable({
  name: 'removeRoute',
  needs,
  input: z.object({routeId: id}),
  output: done,
});

const bookingSchema = z.object({
  routeId: id,
  /** Who or what the screen showed on the route. It is refused if that has changed since. */
  replacing: id.nullable().optional(),
  /** The other route that they are on, which the dispatcher was asked about. */
  despiteRouteId: id.optional(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const assignDriver = defineCallable({
  name: 'assignDriver',
  needs,
  input: bookingSchema.extend({memberId: id.nullable()}),
  output: done,
});

export const assignVan = defineCallable({
  name: 'assignVan',
  needs,
  input: bookingSchema.extend({vehicleId: id.nullable()}),
  output: done,
});

export const assignSpareVans = defineCallable({
  name: 'assignSpareVans',
  needs,
  input: z.object({date: day}),
  output: z.object({assigned: z.number(), left: z.number()}),
});

const ownOrDispatched = z.object({memberId: id, date: day});

/** Anyone may call themselves out. Another person's call-out takes the dispatch permission. */
export const callOut = defineCallable({
  name: 'callOut',
  needs: 'member',
  input: ownOrDispatched.extend({reason: z.enum(CALL_OUT_REASONS), note: optionalText(300)}),
  output: done,
});

export const undoCallOut = defineCallable({
  name: 'undoCallOut',
  needs: 'member',
  input: ownOrDispatched.extend({
    /** The replacement that the screen showed, so that nobody undoes one they haven't seen. */
    replacedById: id.nullable().default(null),
  }),
  output: done,
});

export const replaceDriver = defineCallable({
  name: 'replaceDriver',
  needs,
  input: z.object({memberId: id, date: day, replacementId: id}),
  output: done,
});
