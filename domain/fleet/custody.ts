import {compareText} from '../core/text';
import {addDays} from '../core/time';
import type {Route} from '../dispatch/routes';
import type {Inspection} from './inspections';

/** How far back to look when a side has no earlier photo. */
const DAYS_WITHOUT_PHOTO = 7;

type Sighting = Pick<Inspection, 'date' | 'phase' | 'memberId'>;

/** The inspections from a side's last earlier photo to the one that reported damage on it. */
export interface DamageWindow<T extends Sighting = Sighting> {
  before: T | null;
  between: T[];
  found: T;
}

export interface Custody {
  date: string;
  memberId: string;
  /** Null for someone who inspected the van without having it on a route. */
  routeCode: string | null;
}

/** A post-route photo clears that day's route, and so does damage found before setting out. */
export function daysInQuestion({before, found}: DamageWindow): {first: string; last: string} {
  return {
    first: before
      ? addDays(before.date, before.phase === 'post' ? 1 : 0)
      : addDays(found.date, -DAYS_WITHOUT_PHOTO),
    last: addDays(found.date, found.phase === 'pre' ? -1 : 0),
  };
}

/** Who had the van while the damage happened: once for each person and day, oldest first. */
export function custodyOf(
  window: DamageWindow,
  vanRoutes: readonly Pick<Route, 'date' | 'code' | 'memberId'>[],
): Custody[] {
  const {before, between, found} = window;
  const {first, last} = daysInQuestion(window);
  const inspected = [
    ...(before?.phase === 'pre' ? [before] : []),
    ...between.filter(({date}) => before || date >= first),
    ...(found.phase === 'post' ? [found] : []),
  ].map(({date, memberId}): Custody => ({date, memberId, routeCode: null}));
  const drove = vanRoutes.flatMap(({date, memberId, code}) =>
    memberId && first <= date && date <= last ? {date, memberId, routeCode: code} : [],
  );
  const once = new Map(
    [...inspected, ...drove].map(each => [`${each.date}/${each.memberId}`, each]),
  );
  return [...once.values()].sort((a, b) => compareText(a.date, b.date));
}
