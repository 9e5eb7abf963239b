import {useEffect, useEffectEvent, useMemo, useRef} from 'react';
import {listNewcomers} from '../../../../domain/access/callables';
import {searchable} from '../../../../domain/core/text';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useFetched} from '../../../../src/hooks/data/useFetched';
import type {Loadable} from '../../../../src/lib/loadable';
import {usePeople, type Person} from '../../../hooks/usePeople';

export interface Account extends Person {
  standing: 'active' | 'invited' | 'notInvited' | 'deactivated';
  searchText: string;
}

function standingOf({active, invitedAt}: Person, isNew: boolean): Account['standing'] {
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

/** Everyone, with how far each has come towards signing in. */
export function useAccounts(): Loadable<Account[]> {
  const people = usePeople();
  const newcomers = useNewcomers(people.data?.filter(({active}) => active).length);
  return useMemo(() => {
    const neverSignedIn = new Set(newcomers);
    const data = people.data?.map(person => {
      const {id, displayName, email, transporterId, payrollId} = person;
      const searchText = searchable([displayName, email, transporterId, payrollId].join(' '));
      return {...person, searchText, standing: standingOf(person, neverSignedIn.has(id))};
    });
    return {...people, data};
  }, [people, newcomers]);
}
