import {datedWithin} from '../../../domain/schedule/drafts';
import {isWorked, isYetToStart, shifts, type Shift} from '../../../domain/schedule/shifts';
import type {Change} from '../core/change';
import {routesOf, takeOffRoute} from './crews';

/** Reopens the shifts that a person has yet to start in a span of days, and frees their routes. */
export async function releaseShifts(
  change: Change,
  memberId: string,
  first: string,
  last: string = '9999-12-31',
): Promise<Shift[]> {
  const span = {start: first, end: last};
  const [ownShifts, ownRoutes] = await Promise.all([
    change.list({collection: shifts, where: [['memberId', '==', memberId], ...datedWithin(span)]}),
    routesOf(change, [memberId], span),
  ]);
  const worked = new Set(ownShifts.filter(isWorked).map(shift => shift.date));
  const released = ownShifts.filter(isYetToStart);
  for (const shift of released) change.update(shifts, shift.id, {status: 'unassigned'});
  for (const route of ownRoutes) {
    if (!worked.has(route.date)) takeOffRoute(change, route, [memberId]);
  }
  return released;
}
