import {useMemo} from 'react';
import {searchable} from '../../../../domain/core/text';
import type {Loadable} from '../../../../src/lib/loadable';
import {usePeople, type Person} from '../../../hooks/usePeople';

export interface Account extends Person {
  standing: 'active' | 'invited' | 'notInvited' | 'deactivated';
  searchText: string;
}

function standingOf({active, joined, invitedAt}: Person): Account['standing'] {
  if (!active) return 'deactivated';
  if (joined) return 'active';
  return invitedAt === undefined ? 'notInvited' : 'invited';
}

/** Everyone, with how far each has come towards signing in. */
export function useAccounts(): Loadable<Account[]> {
  const people = usePeople();
  return useMemo(() => {
    const data = people.data?.map(person => {
      const {displayName, email, transporterId, payrollId} = person;
      const searchText = searchable([displayName, email, transporterId, payrollId].join(' '));
      return {...person, searchText, standing: standingOf(person)};
    });
    return {...people, data};
  }, [people]);
}
