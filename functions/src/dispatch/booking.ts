import {Refusal} from '../../../domain/core/refusal';
import {clashOf, type Seat} from '../../../domain/dispatch/booking';
import type {Booking} from '../../../domain/dispatch/callables';
import {routes, type Route} from '../../../domain/dispatch/routes';
import type {Reader} from '../core/reader';

/** The route, provided that nobody has changed this seat since the dispatcher looked. */
export async function routeAsSeen(read: Reader, booking: Booking, seat: Seat): Promise<Route> {
  const route = await read.require(routes, booking.routeId);
  if (booking.replacing !== undefined && booking.replacing !== route[seat]) {
    throw new Refusal('dispatch:errors.changedMeanwhile', {code: route.code});
  }
  return route;
}

/** The route to trade with, if any. A clash that the dispatcher wasn't asked about is refused. */
export function swapPartner(
  route: Route,
  seat: Seat,
  booked: {id: string; name: string; routes: readonly Route[]},
  {despiteRouteId}: Booking,
): Route | null {
  const clash = clashOf(route, seat, booked.id, booked.routes);
  if (clash && clash.other.id !== despiteRouteId) {
    throw new Refusal('dispatch:errors.alreadyBooked', {name: booked.name, code: clash.other.code});
  }
  return clash?.resolution === 'swap' ? clash.other : null;
}
