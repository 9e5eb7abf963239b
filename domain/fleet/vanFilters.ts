import {matchesSearch} from '../core/text';
import {hasCriticalDefect, VEHICLE_STATUSES, type Vehicle} from './vehicles';

export const VAN_FILTERS = ['all', 'defects', ...VEHICLE_STATUSES] as const;
export type VanFilter = (typeof VAN_FILTERS)[number];

const passes = (van: Vehicle, filter: VanFilter): boolean =>
  filter === 'defects' ? van.openDefects.length > 0 : filter === 'all' || van.status === filter;

export const findVans = (vans: readonly Vehicle[], filter: VanFilter, search?: string): Vehicle[] =>
  vans.filter(
    van =>
      passes(van, filter) &&
      (!search || matchesSearch([van.label, van.plate, van.vin, van.type].join(' '), search)),
  );

function urgencyOf(van: Vehicle): number {
  if (van.status === 'retired') return 0;
  if (van.status !== 'active') return 3;
  if (van.openDefects.length === 0) return 1;
  return hasCriticalDefect(van) ? 4 : 2;
}

/** Unsafe and still active, then out of service, then with a defect. Retired vans come last. */
export const troubleFirst = (vans: readonly Vehicle[]): Vehicle[] =>
  [...vans].sort((a, b) => urgencyOf(b) - urgencyOf(a));
