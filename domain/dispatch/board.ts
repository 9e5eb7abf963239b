import {groupBy} from '../core/lists';
import {compareText, matchesSearch} from '../core/text';
import type {RouteStatus} from './readiness';

export interface Wave {
  departureTime: string | null;
  /** The earliest of its routes'. */
  standUpTime: string | null;
  /** The furthest from ready come first. */
  routes: RouteStatus[];
}

export interface Board {
  /** Routes that wait for a dispatcher, other than for a call-out, which has a card of its own. */
  blocked: RouteStatus[];
  openExtras: RouteStatus[];
  waves: Wave[];
}

export const readyCount = (routes: readonly RouteStatus[]): number =>
  routes.filter(({gaps}) => gaps === 0).length;

export const routeMatches = ({route, driver, van}: RouteStatus, search: string): boolean =>
  matchesSearch(
    [route.code, route.stagingLocation, driver?.displayName, van?.label].join(' '),
    search,
  );

function placeOf({route, problems}: RouteStatus): keyof Board {
  if (route.isExtra && problems.includes('noDriver')) return 'openExtras';
  return problems.some(problem => problem !== 'calledOut') ? 'blocked' : 'waves';
}

/** Waves leave in order, but one that is wholly ready goes below those that aren't. */
export function arrangeBoard(routes: readonly RouteStatus[]): Board {
  const placed = groupBy(routes, placeOf);
  const isReady = (wave: Wave): number => Number(readyCount(wave.routes) === wave.routes.length);
  const waves = [...groupBy(placed.get('waves') ?? [], ({route}) => route.departureTime)]
    .map(([departureTime, leaving]) => ({
      departureTime,
      standUpTime: leaving.flatMap(({route}) => route.standUpTime ?? []).sort()[0] ?? null,
      routes: leaving.sort((a, b) => b.gaps - a.gaps),
    }))
    .sort(
      (a, b) =>
        isReady(a) - isReady(b) ||
        compareText(a.departureTime ?? '24:00', b.departureTime ?? '24:00'),
    );
  return {blocked: placed.get('blocked') ?? [], openExtras: placed.get('openExtras') ?? [], waves};
}
