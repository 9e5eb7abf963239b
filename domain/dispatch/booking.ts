import type {Route} from './routes';

/** What a route books for the day: a driver or a van. */
export type Seat = 'memberId' | 'vehicleId';

export interface Clash {
  other: Route;
  /** Two main routes trade. An extra is run after another route, so it is shared. */
  resolution: 'swap' | 'share';
}

/** The other route of the day that a driver or van is already on, if any. */
export function clashOf(
  route: Route,
  seat: Seat,
  bookedId: string | null,
  dayRoutes: readonly Route[],
): Clash | null {
  if (bookedId === null) return null;
  const others = dayRoutes.filter(each => each[seat] === bookedId && each.id !== route.id);
  const other = others.find(each => !each.isExtra) ?? others[0];
  if (!other) return null;
  return {other, resolution: route.isExtra || other.isExtra ? 'share' : 'swap'};
}

export const codesOf = (routes: readonly Route[]): string =>
  routes.map(route => route.code).join(', ');
