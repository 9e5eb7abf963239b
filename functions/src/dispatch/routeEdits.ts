import {Refusal} from '../../../domain/core/refusal';
import {addRoute, editRoute, removeRoute} from '../../../domain/dispatch/callables';
import {workingShiftOf} from '../../../domain/dispatch/personDay';
import {
  byHand,
  changedFields,
  WHERE_AND_WHEN,
  withStandUp,
} from '../../../domain/dispatch/routeDetails';
import {newRoute, routes} from '../../../domain/dispatch/routes';
import {shiftChangesFor} from '../../../domain/dispatch/routeShift';
import {handle} from '../core/handlers';
import {saveShifts} from '../schedule/saveShifts';
import {personOn} from './lookups';
import {tellDriver} from './tell';

export const addRouteHandler = handle(addRoute, async ({change, actor, org, input}) => {
  const {date, code, ...details} = input;
  const blank = newRoute({orgId: org.id, date, code});
  if (await change.get(routes, blank.id)) {
    throw new Refusal('dispatch:errors.codeTaken', {code, date});
  }
  const typed = changedFields(blank, withStandUp(blank, details, org.standUpLeadMinutes));
  change.set(routes, {...blank, ...byHand(blank, typed)});
  change.audit(actor, 'dispatch:audit.routeAdded', {code, date});
  return {routeId: blank.id};
});

export const editRouteHandler = handle(editRoute, async call => {
  const {change, actor, org, input} = call;
  const route = await change.require(routes, input.routeId);
  const changes = changedFields(route, withStandUp(route, input.changes, org.standUpLeadMinutes));
  if (Object.keys(changes).length === 0) return;
  const {code, date} = route;
  const moved = WHERE_AND_WHEN.some(field => field in changes);
  change.update(routes, route.id, {...byHand(route, changes), ...(moved && {seenById: null})});
  if (route.memberId && changes.standUpTime) {
    const driver = await personOn(change, date, route.memberId);
    if (workingShiftOf(driver))
      await saveShifts(call, shiftChangesFor(driver, {...route, ...changes}, route));
  }
  change.audit(actor, 'dispatch:audit.routeEdited', {code, date});
  if (moved) await tellDriver(call, route.memberId, 'dispatch:notices.routeChanged', {code, date});
});

export const removeRouteHandler = handle(removeRoute, async call => {
  const {change, actor, input} = call;
  const {id, code, date, memberId} = await change.require(routes, input.routeId);
  change.remove(routes, id);
  change.audit(actor, 'dispatch:audit.routeRemoved', {code, date});
  await tellDriver(call, memberId, 'dispatch:notices.routeTaken', {code, date});
});
