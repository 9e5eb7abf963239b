import {matchesSearch} from '../core/text';
import {VEHICLE_STATUSES, type Vehicle} from './vehicles';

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
