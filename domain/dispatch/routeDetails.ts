import {z} from 'zod';
import {clockTime, optionalText, requiredText} from '../core/fields';
import {errorKey} from '../core/refusal';
import {addMinutes, minutesOf} from '../core/time';
import type {Route} from './routes';

const orNull = (text: string): string | null => text || null;
const optionalTime = z.union([z.literal(''), clockTime]).transform(orNull);

/** A route's details as a person types them. A blank is "not known". */
export const routeDetailsSchema = z.object({
  stagingLocation: optionalText(40).transform(orNull),
  packageCount: z
    .string()
    .trim()
    .regex(/^\d{0,4}$/, errorKey('dispatch:errors.packageCount'))
    .transform(digits => (digits ? Number(digits) : null)),
  departureTime: optionalTime,
  standUpTime: optionalTime,
  serviceType: optionalText(120).transform(orNull),
  isExtra: z.boolean(),
});
type RouteDetails = z.output<typeof routeDetailsSchema>;

export const routeFormSchema = routeDetailsSchema.extend({
  code: requiredText(20)
    .toUpperCase()
    .regex(/^[\w .-]*$/, errorKey('dispatch:errors.codeCharacters')),
});
export type RouteForm = z.input<typeof routeFormSchema>;

export const routeFormOf = (route?: Route): RouteForm => ({
  code: route?.code ?? '',
  stagingLocation: route?.stagingLocation ?? '',
  packageCount: route?.packageCount?.toString() ?? '',
  departureTime: route?.departureTime ?? '',
  standUpTime: route?.standUpTime ?? '',
  serviceType: route?.serviceType ?? '',
  isExtra: route?.isExtra ?? false,
});

/** A change to one of these sends the driver somewhere else, or at another time. */
export const WHERE_AND_WHEN = ['stagingLocation', 'standUpTime', 'departureTime'] as const;

export const changedFields = <T extends object>(before: T, after: Partial<T>): Partial<T> =>
  Object.fromEntries(
    Object.entries(after).filter(([field, value]) => before[field as keyof T] !== value),
  ) as Partial<T>;

/** Stand-up moves with the departure unless it is set too. A blank one takes the company's lead. */
export function withStandUp(
  route: Pick<Route, 'departureTime' | 'standUpTime'>,
  changes: Partial<RouteDetails>,
  leadMinutes: number,
): Partial<RouteDetails> {
  const {departureTime, standUpTime} = {...route, ...changes};
  if (!departureTime || changes.standUpTime) return changes;
  if (!standUpTime) return {...changes, standUpTime: addMinutes(departureTime, -leadMinutes)};
  const delay = minutesOf(departureTime) - minutesOf(route.departureTime ?? departureTime);
  return {...changes, standUpTime: addMinutes(standUpTime, delay)};
}

/** The update that sets these fields and keeps later imports off them. */
export const byHand = (route: Pick<Route, 'sources'>, fields: Partial<Route>): Partial<Route> => ({
  ...fields,
  sources: {
    ...route.sources,
    ...Object.fromEntries(Object.keys(fields).map(field => [field, 'hand' as const])),
  },
});
