import {Refusal} from '../../../domain/core/refusal';
import {assignSpareVans, assignVan} from '../../../domain/dispatch/callables';
import {byHand} from '../../../domain/dispatch/routeDetails';
import {routes, type Route} from '../../../domain/dispatch/routes';
import {isRoadworthy, routesOpenToSpares, spareVans} from '../../../domain/dispatch/spareVan';
import {vehicles, type Vehicle} from '../../../domain/fleet/vehicles';
import {handle} from '../core/handlers';
import {routeAsSeen, swapPartner} from './booking';
import {routesBooking} from './lookups';
import {isDayOver, tellDriver, type DispatchCall} from './tell';

function giveVan(call: DispatchCall, route: Route, van: Vehicle | null): Promise<void> {
  const {id, code, date, memberId} = route;
  call.change.update(routes, id, byHand(route, {vehicleId: van?.id ?? null}));
  return van
    ? tellDriver(call, memberId, 'dispatch:notices.vanGiven', {code, date, van: van.label})
    : tellDriver(call, memberId, 'dispatch:notices.vanTaken', {code, date});
}

export const assignVanHandler = handle(assignVan, async call => {
  const {change, actor, input} = call;
  const route = await routeAsSeen(change, input, 'vehicleId');
  const {code, date} = route;
  if (input.vehicleId === route.vehicleId) return;
  if (input.vehicleId === null) {
    change.audit(actor, 'dispatch:audit.vanUnassigned', {code, date});
    return giveVan(call, route, null);
  }

  const van = await change.require(vehicles, input.vehicleId);
  const name = van.label;
  if (van.status !== 'active') throw new Refusal('dispatch:errors.vanNotActive', {name});
  const booked = {id: van.id, name, routes: await routesBooking(change, date, 'vehicleId', van.id)};
  const partner = swapPartner(route, 'vehicleId', booked, input);
  if (partner) {
    const relieved = route.vehicleId ? await change.get(vehicles, route.vehicleId) : null;
    await giveVan(call, partner, isRoadworthy(relieved) ? relieved : null);
  }
  await giveVan(call, route, van);
  change.audit(actor, 'dispatch:audit.assigned', {name, code, date});
});

export const assignSpareVansHandler = handle(assignSpareVans, async call => {
  const {change, actor, input} = call;
  const [dayRoutes, vans] = await Promise.all([
    change.list({collection: routes, where: [['date', '==', input.date]]}),
    change.list({collection: vehicles}),
  ]);
  const sound = new Set(vans.filter(isRoadworthy).map(van => van.id));
  const wanting = routesOpenToSpares(dayRoutes, await isDayOver(call, input.date)).filter(
    route => !sound.has(route.vehicleId ?? ''),
  );
  const spares = spareVans(dayRoutes, vans, wanting);
  await Promise.all(
    wanting.map(route => {
      const spare = spares.get(route.id);
      return spare && giveVan(call, route, spare);
    }),
  );
  const assigned = spares.size;
  if (assigned > 0) change.audit(actor, 'dispatch:audit.sparesAssigned', {assigned, ...input});
  return {assigned, left: wanting.length - assigned};
});
