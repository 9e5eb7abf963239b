import type {Member} from '../access/records';
import {groupBy, indexById} from '../core/lists';
import {compareText} from '../core/text';
import {hasCriticalDefect, type Vehicle} from '../fleet/vehicles';
import type {Shift} from '../schedule/shifts';
import type {Seat} from './booking';
import {isCalledOut} from './callOuts';
import type {Route} from './routes';
import {isRoadworthy, routesOpenToSpares, spareVans} from './spareVan';

export const CHECKS = ['seen', 'van', 'inspected', 'clockedIn'] as const;
export type Checks = Record<(typeof CHECKS)[number], boolean>;

const PROBLEMS = [
  'calledOut',
  'noDriver',
  'vanOut',
  'vanUnsafe',
  'driverTwice',
  'vanTwice',
] as const;
export type Problem = (typeof PROBLEMS)[number];

/** A route with what dispatch needs to know of it at load-out. */
export interface RouteStatus {
  id: string;
  route: Route;
  driver: Member | null;
  shift: Shift | null;
  van: Vehicle | null;
  /** Proposed while its own van is missing or can't go out. */
  spare: Vehicle | null;
  /** Worst first. */
  problems: Problem[];
  /** Null on a day that isn't under way. */
  checks: Checks | null;
  /** How far it is from leaving. Zero is ready. */
  gaps: number;
}

export type DayPhase = 'ahead' | 'underWay' | 'over';

interface DayRecords {
  routes: readonly Route[];
  shifts: readonly Shift[];
  members: readonly Member[];
  vans: readonly Vehicle[];
}

/** An import can put someone on two main routes, which the board itself never does. */
function doubleBookings(routes: readonly Route[], seat: Seat): Set<Route> {
  const booked = routes.filter(route => !route.isExtra && route[seat] !== null);
  return new Set(
    [...groupBy(booked, route => route[seat]).values()].filter(same => same.length > 1).flat(),
  );
}

/** One date's routes, in the order of their codes. */
export function routeStatuses(day: DayRecords, phase: DayPhase): RouteStatus[] {
  const members = indexById(day.members);
  const vans = indexById(day.vans);
  const shifts = new Map(day.shifts.map(shift => [shift.memberId, shift]));
  const underWay = phase === 'underWay';
  const judgesVans = phase !== 'over';
  const spares = spareVans(day.routes, day.vans, routesOpenToSpares(day.routes, !judgesVans));
  const driverTwice = doubleBookings(day.routes, 'memberId');
  const vanTwice = doubleBookings(day.routes, 'vehicleId');

  function statusOf(route: Route): RouteStatus {
    const driver = members.get(route.memberId ?? '') ?? null;
    const shift = shifts.get(route.memberId ?? '') ?? null;
    const van = vans.get(route.vehicleId ?? '') ?? null;
    const found: Record<Problem, boolean> = {
      calledOut: isCalledOut(shift),
      noDriver: driver === null,
      vanOut: judgesVans && van !== null && van.status !== 'active',
      vanUnsafe: judgesVans && van?.status === 'active' && hasCriticalDefect(van),
      driverTwice: driverTwice.has(route),
      vanTwice: vanTwice.has(route),
    };
    const problems = PROBLEMS.filter(problem => found[problem]);
    const preRoute = van?.lastPreRoute;
    const checks: Checks = {
      seen: driver !== null && route.seenById === driver.id,
      van: judgesVans ? isRoadworthy(van) : van !== null,
      inspected: preRoute?.date === route.date && preRoute.memberId === route.memberId,
      clockedIn: shift !== null && shift.clockedInAt !== null,
    };
    const undone = (underWay ? Object.values(checks) : [checks.van]).filter(done => !done).length;
    return {
      id: route.id,
      route,
      driver,
      shift,
      van,
      problems,
      spare: spares.get(route.id) ?? null,
      checks: underWay ? checks : null,
      // Any problem outranks all the checks together.
      gaps: problems.length * (CHECKS.length + 1) + undone,
    };
  }
  return day.routes.map(statusOf).sort((a, b) => compareText(a.route.code, b.route.code));
}

export const needsDriver = ({problems}: RouteStatus): boolean =>
  problems.includes('noDriver') || problems.includes('calledOut');

export const needsVan = ({van, problems}: RouteStatus): boolean =>
  van === null || problems.includes('vanOut') || problems.includes('vanUnsafe');
