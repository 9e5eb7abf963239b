import {useMemo} from 'react';
import {peopleOf, type Person} from '../../../domain/imports/people';
import {useMembers, useProfiles} from '../../../src/hooks/data/useDirectory';
import {combine, type Loadable} from '../../../src/lib/loadable';

export function usePeople(): Loadable<Person[]> {
  const members = useMembers();
  const profiles = useProfiles();
  return useMemo(() => {
    const both = combine({members, profiles});
    return {...both, data: both.data && peopleOf(both.data.members, both.data.profiles)};
  }, [members, profiles]);
}
