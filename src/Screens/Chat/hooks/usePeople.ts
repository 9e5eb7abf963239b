import {members, type Member} from '../../../../domain/access/records';
import {searchable} from '../../../../domain/core/text';
import {useCompany} from '../../../context/CompanyContext';
import {useMembers} from '../../../hooks/data/useDirectory';
import {useList} from '../../../hooks/data/useList';
import {useRecord} from '../../../hooks/data/useRecord';
import type {Loadable} from '../../../lib/loadable';

const SHOWN = 25;

/** Colleagues by name. Staff hold the directory; a driver's phone asks for a few names at a time. */
export function usePeople(search: string): Loadable<Member[]> & {partial: boolean} {
  const {me, can} = useCompany();
  const holdsDirectory = can('readAll', 'members');
  const start = searchable(search);
  const directory = useMembers(holdsDirectory);
  const few = useList(
    holdsDirectory
      ? null
      : {
          collection: members,
          where: [
            ['active', '==', true],
            ['searchName', '>=', start],
            ['searchName', '<', `${start}\uffff`],
          ],
          orderBy: [['searchName', 'asc']],
          limit: SHOWN,
          savedAs: 'colleagues',
        },
  );
  const source = holdsDirectory ? directory : few;
  return {
    ...source,
    partial: few.data?.length === SHOWN,
    data: source.data?.filter(
      person => person.active && person.id !== me.id && person.searchName.includes(start),
    ),
  };
}

export function usePerson(memberId: string | undefined): Member | undefined {
  const holdsDirectory = useCompany().can('readAll', 'members');
  const {byId} = useMembers(holdsDirectory && memberId !== undefined);
  const asked = useRecord(members, holdsDirectory ? null : memberId).data;
  return asked ?? byId.get(memberId ?? '');
}
