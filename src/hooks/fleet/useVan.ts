import {VALUES_PER_FILTER} from '../../../domain/core/collection';
import {routes} from '../../../domain/dispatch/routes';
import {vehicles, type Vehicle} from '../../../domain/fleet/vehicles';
import {useCompany} from '../../context/CompanyContext';
import {useList} from '../data/useList';
import {useMyWork} from '../data/useMyWork';
import {useRecord} from '../data/useRecord';
import {useOnline} from '../useOnline';
import {useInspectionKit} from './useInspectionKit';

/** As much of a van as this phone has, and this person may read. */
export type KnownVan = Pick<Vehicle, 'id'> & Partial<Vehicle>;

/** The vans of today's and the coming routes, through one listener, saved ahead of need. */
export function useRouteVans(): {ids: string[]; vans: Vehicle[]} {
  const {can} = useCompany();
  const work = useMyWork().data;
  const coming = work?.coming.routes.filter(route => route.date >= work.date) ?? [];
  const ids = [...new Set(coming.flatMap(route => route.vehicleId ?? []))].slice(
    0,
    VALUES_PER_FILTER,
  );
  const {data: vans = []} = useList(
    ids.length > 0 && can('readOwn', 'fleet')
      ? {
          collection: vehicles,
          where: [['id', 'in', ids]],
          savedAs: 'myVans',
          restsWithMy: routes.name,
        }
      : null,
  );
  return {ids, vans};
}

export function useVan(id: string | null): KnownVan | null {
  const readable = useCompany().can('readOwn', 'fleet');
  const online = useOnline();
  const {ids, vans} = useRouteVans();
  const picked = id !== null && !ids.includes(id);
  const record = useRecord(vehicles, picked && readable ? id : null).data;
  const listed = useInspectionKit(id !== null && !(online && readable)).data?.vans;
  if (id === null) return null;
  return vans.find(van => van.id === id) ?? {id, ...record, ...listed?.find(van => van.id === id)};
}
