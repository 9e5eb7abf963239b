import {useEffect, useEffectEvent, useMemo, useRef} from 'react';
import {listNewcomers} from '../../../domain/access/callables';
import type {Member, Profile} from '../../../domain/access/records';
import {searchable} from '../../../domain/core/text';
import {useCall} from '../../../src/hooks/data/useCall';
import {useMembers, useProfiles} from '../../../src/hooks/data/useDirectory';
import {useFetched} from '../../../src/hooks/data/useFetched';
import {combine, type Loadable} from '../../../src/lib/loadable';

export interface Person extends Member, Profile {
  standing: 'active' | 'invited' | 'notInvited' | 'deactivated';
  searchText: string;
}

function standingOf({active, invitedAt}: Member & Profile, isNew: boolean): Person['standing'] {
  if (!active) return 'deactivated';
  if (!isNew) return 'active';
  return invitedAt === undefined ? 'notInvited' : 'invited';
}

/** Only Firebase Auth knows who has signed in, so the list shows first and that follows. */
function useNewcomers(activeCount: number | undefined): string[] | undefined {
  const call = useCall();
  const {data, retry} = useFetched('newcomers', () => call(listNewcomers, {}));
  const counted = useRef(activeCount);
  const askAgain = useEffectEvent(retry);
  useEffect(() => {
    if ((activeCount ?? 0) > (counted.current ?? Infinity)) askAgain();
    counted.current = activeCount;
  }, [activeCount]);
  return data;
}

export function usePeople(): Loadable<Person[]> {
  const members = useMembers();
  const profiles = useProfiles();
  const newcomers = useNewcomers(members.data?.filter(member => member.active).length);
  return useMemo(() => {
    const both = combine({members, profiles});
    const neverSignedIn = new Set(newcomers);
    const data = both.data?.members.flatMap((member): Person[] => {
      const profile = profiles.byId.get(member.id);
      if (!profile) return [];
      const person = {...profile, ...member};
      const {displayName, email, transporterId, payrollId} = person;
      const searchText = searchable([displayName, email, transporterId, payrollId].join(' '));
      return [{...person, searchText, standing: standingOf(person, neverSignedIn.has(member.id))}];
    });
    return {...both, data};
  }, [members, profiles, newcomers]);
}
