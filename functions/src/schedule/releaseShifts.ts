import type {Filter} from '../../../domain/core/collection';
import {routes} from '../../../domain/dispatch/routes';
import {shifts, type Shift} from '../../../domain/schedule/shifts';
import type {Change} from '../core/change';

/** Reopens the shifts that a person has yet to start in a span of days, and frees their routes. */
export async function releaseShifts(
  change: Change,
  memberId: string,
  first: string,
  last: string = '9999-12-31',
): Promise<Shift[]> {
  const where: Filter<'memberId' | 'date'>[] = [
    ['memberId', '==', memberId],
    ['date', '>=', first],
    ['date', '<=', last],
  ];
  const [ownShifts, ownRoutes] = await Promise.all([
    change.list({collection: shifts, where}),
    change.list({collection: routes, where}),
  ]);
  const worked = new Set(
    ownShifts
      .filter(shift => shift.clockedInAt !== null || shift.status === 'completed')
      .map(shift => shift.date),
  );
  const released = ownShifts.filter(
    shift => shift.status === 'scheduled' && !worked.has(shift.date),
  );
  for (const shift of released) change.update(shifts, shift.id, {status: 'unassigned'});
  for (const route of ownRoutes.filter(({date}) => !worked.has(date))) {
    change.update(routes, route.id, {memberId: null});
  }
  return released;
}
