import {callOuts} from '../../../domain/dispatch/callOuts';
import {datedWithin} from '../../../domain/schedule/drafts';
import {isWorked, isYetToStart, shifts, type Shift} from '../../../domain/schedule/shifts';
import type {Change} from '../core/change';
import {giveRoute} from '../dispatch/handOver';
import {routesOf, takeOffRoute} from './crews';

/**
 * Reopens the shifts that a person has yet to start in a span of days, and frees their routes. A
 * call-out that they were to cover needs cover again, so it gets its routes back.
 */
export async function releaseShifts(
  change: Change,
  memberId: string,
  first: string,
  last: string = '9999-12-31',
): Promise<Shift[]> {
  const span = {start: first, end: last};
  const [ownShifts, ownRoutes, covered] = await Promise.all([
    change.list({collection: shifts, where: [['memberId', '==', memberId], ...datedWithin(span)]}),
    routesOf(change, [memberId], span),
    change.list({
      collection: shifts,
      where: [['replacedById', '==', memberId], ...datedWithin(span)],
    }),
  ]);
  const worked = new Set(ownShifts.filter(isWorked).map(shift => shift.date));
  const released = ownShifts.filter(isYetToStart);
  for (const shift of released) change.update(shifts, shift.id, {status: 'unassigned'});

  const uncovered = covered
    .filter(({date}) => released.some(shift => shift.date === date))
    .map(shift => shift.id);
  for (const id of uncovered) change.update(shifts, id, {status: 'called_out', replacedById: null});
  const reopened = await change.getAll(callOuts, uncovered);
  for (const {id} of reopened)
    change.update(callOuts, id, {movedRouteIds: [], coverShiftBefore: null});

  for (const route of ownRoutes.filter(({date}) => !worked.has(date))) {
    const origin = reopened.find(({movedRouteIds}) => movedRouteIds.includes(route.id));
    if (origin && route.memberId === memberId) giveRoute(change, route, origin.memberId);
    else takeOffRoute(change, route, [memberId]);
  }
  return released;
}
