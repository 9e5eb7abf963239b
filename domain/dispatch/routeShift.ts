import {isYetToStart, newShift, type NewShift} from '../schedule/shifts';
import {workingShiftOf, type PersonDay} from './personDay';
import type {Route} from './routes';

const START_OF_UNTIMED_ROUTE = '09:00';

type TimedRoute = Pick<Route, 'id' | 'date' | 'standUpTime'>;

/**
 * The shift to save, if any, so that a person can drive a route. `former` is the route as it was,
 * or the one they traded for it: a shift that is just as that made it follows to the new stand-up.
 */
export function shiftChangesFor(
  person: PersonDay,
  route: TimedRoute,
  former: TimedRoute | null,
): NewShift[] {
  const madeBy = ({date, standUpTime}: TimedRoute): NewShift =>
    newShift({memberId: person.id, date, start: standUpTime ?? START_OF_UNTIMED_ROUTE});
  const own = workingShiftOf(person);
  if (!own) return [madeBy(route)];

  const fits = (each: TimedRoute): boolean => {
    const {start, end} = madeBy(each);
    return own.start === start && own.end === end;
  };
  const isHeld = person.routes.some(
    other => !other.isExtra && other.id !== route.id && other.id !== former?.id && fits(other),
  );
  if (former && route.standUpTime && isYetToStart(own) && fits(former) && !fits(route) && !isHeld) {
    return [madeBy(route)];
  }
  return own.kind === 'route' ? [] : [{...own, kind: 'route'}];
}
