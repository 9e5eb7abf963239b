import {useMemo} from 'react';
import type {Member, Profile} from '../../domain/access/records';
import {peopleOf} from '../../domain/imports/people';
import {useMembers, useProfiles} from '../../src/hooks/data/useDirectory';
import {combine, type Loadable} from '../../src/lib/loadable';

export type Person = Member & Profile;

/** Every member with their profile, by name. */
export function usePeople(): Loadable<Person[]> {
  const members = useMembers();
  const profiles = useProfiles();
  return useMemo(() => {
    const {data, ...state} = combine({members, profiles});
    return {...state, data: data && (peopleOf(data.members, data.profiles) as Person[])};
  }, [members, profiles]);
}
