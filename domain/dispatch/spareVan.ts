import {groupBy, indexById} from '../core/lists';
import {compareText, searchable} from '../core/text';
import {hasCriticalDefect, type Vehicle} from '../fleet/vehicles';
import type {Route} from './routes';

export const isRoadworthy = (van: Vehicle | null | undefined): boolean =>
  van?.status === 'active' && !hasCriticalDefect(van);

/** A service type may add to its van's, as "Standard Parcel - Large Van - Recycle" does. */
function vanTypeFor(serviceType: string, fleetTypes: ReadonlySet<string>): string {
  const type = searchable(serviceType);
  const shorter = type.split(' - ').slice(0, -1).join(' - ');
  return shorter && !fleetTypes.has(type) ? shorter : type;
}

/**
 * A free, roadworthy van for each of a day's routes that lacks one, by route id.
 * It is of the type of the van it relieves, or else of the route's service type. No van is proposed
 * twice, and a route that names no type takes from what the others leave.
 */
export function spareVans(
  dayRoutes: readonly Route[],
  vans: readonly Vehicle[],
  wanting: readonly Route[] = dayRoutes,
): Map<string, Vehicle> {
  const vansById = indexById(vans);
  const booked = new Set(dayRoutes.map(route => route.vehicleId));
  const freeByType = groupBy(
    vans
      .filter(van => isRoadworthy(van) && !booked.has(van.id))
      .sort((a, b) => compareText(b.label, a.label)),
    van => searchable(van.type ?? ''),
  );
  const fleetTypes = new Set(vans.map(van => searchable(van.type ?? '')));
  const needs = wanting
    .map(route => ({route, van: vansById.get(route.vehicleId ?? '')}))
    .filter(({van}) => !isRoadworthy(van))
    .map(({route, van}) => ({
      route,
      type: vanTypeFor(van?.type ?? route.serviceType ?? '', fleetTypes),
    }))
    .sort(
      (a, b) =>
        Number(!a.type) - Number(!b.type) ||
        Number(a.route.isExtra) - Number(b.route.isExtra) ||
        compareText(a.route.code, b.route.code),
    );

  const proposed = new Map<string, Vehicle>();
  for (const {route, type} of needs) {
    const spare =
      freeByType.get(type)?.pop() ??
      (type ? undefined : [...freeByType.values()].find(free => free.length > 0)?.pop());
    if (spare) proposed.set(route.id, spare);
  }
  return proposed;
}

/** The van to propose for one route whose own is missing or out of service. */
export const spareVanFor = (
  route: Route,
  dayRoutes: readonly Route[],
  vans: readonly Vehicle[],
): Vehicle | null => spareVans(dayRoutes, vans, [route]).get(route.id) ?? null;

/** A day that is over keeps the vans it went out with, whatever has become of them since. */
export const routesOpenToSpares = (dayRoutes: readonly Route[], dayIsOver: boolean): Route[] =>
  dayRoutes.filter(route => !dayIsOver || route.vehicleId === null);
