import {callOuts} from '../../../domain/dispatch/callOuts';
import {workingShiftOf, type PersonDay} from '../../../domain/dispatch/personDay';
import type {Vacancy} from '../../../domain/dispatch/replacement';
import {byHand} from '../../../domain/dispatch/routeDetails';
import {routes, type Route} from '../../../domain/dispatch/routes';
import {newShift, shifts} from '../../../domain/schedule/shifts';
import type {Change} from '../core/change';
import {saveShifts} from '../schedule/saveShifts';
import {tellDriver, type DispatchCall} from './tell';

export function giveRoute(change: Change, route: Route, memberId: string | null): void {
  change.update(routes, route.id, {
    ...byHand(route, {memberId}),
    helperIds: route.helperIds.filter(helperId => helperId !== memberId),
    seenById: null,
  });
}

/** Passes a called-out shift to its replacement, and notes what an undo would put back. */
export async function coverShift(
  call: DispatchCall,
  {shift, routes: moved}: Vacancy,
  cover: PersonDay,
): Promise<void> {
  const {change} = call;
  const {date, start, end} = shift;
  const own = workingShiftOf(cover);
  const clockedInAt = own?.clockedInAt ?? null;
  const kind = moved.length > 0 ? 'route' : shift.kind;
  change.update(shifts, shift.id, {status: 'replaced', replacedById: cover.id});
  await saveShifts(call, [newShift({memberId: cover.id, date, start, end, kind, clockedInAt})]);
  if (await change.get(callOuts, shift.id)) {
    change.update(callOuts, shift.id, {
      movedRouteIds: moved.map(route => route.id),
      coverShiftBefore: own && {kind: own.kind, start: own.start, end: own.end},
    });
  }
  const name = cover.member.displayName;
  await tellDriver(call, shift.memberId, 'dispatch:notices.covered', {name, date});
}
