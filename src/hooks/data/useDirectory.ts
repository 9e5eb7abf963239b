import {useMemo} from 'react';
import {members, profiles, type Member, type Profile} from '../../../domain/access/records';
import type {Collection} from '../../../domain/core/collection';
import {indexById} from '../../../domain/core/lists';
import {compareText} from '../../../domain/core/text';
import {vehicles, type Vehicle} from '../../../domain/fleet/vehicles';
import type {Loadable} from '../../lib/loadable';
import type {StoredRecord} from '../../services/data/liveQuery';
import {useList} from './useList';

/** A whole collection, read once and then by its changes. It grows with the company. */
export interface Directory<T> extends Loadable<T[]> {
  byId: Map<string, T>;
}

function useDirectory<T extends StoredRecord & Record<Name, string>, Name extends string>(
  collection: Collection<T>,
  sortBy: Name,
  wanted: boolean,
): Directory<T> {
  const list = useList(wanted ? {collection, byChange: true} : null);
  return useMemo(() => {
    const data = list.data && [...list.data].sort((a, b) => compareText(a[sortBy], b[sortBy]));
    return {...list, data, byId: indexById(data ?? [])};
  }, [list, sortBy]);
}

/** Includes those who have left. */
export const useMembers = (wanted: boolean = true): Directory<Member> =>
  useDirectory(members, 'displayName', wanted);

export const useProfiles = (wanted: boolean = true): Directory<Profile> =>
  useDirectory(profiles, 'email', wanted);

export const useVehicles = (wanted: boolean = true): Directory<Vehicle> =>
  useDirectory(vehicles, 'label', wanted);
