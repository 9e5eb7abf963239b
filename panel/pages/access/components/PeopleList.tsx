import {NativeSelect} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {mayManage} from '../../../../domain/access/people';
import {ROLES} from '../../../../domain/access/permissions';
import {searchable} from '../../../../domain/core/text';
import {useCompany} from '../../../../src/context/CompanyContext';
import {Filters, SearchField, Toolbar} from '../../../components';
import type {Account} from '../hooks/useAccounts';
import InviteBanner from './InviteBanner';
import PeopleTable from './PeopleTable';

const VIEWS = {
  current: ({active}: Account) => active,
  newcomers: ({standing}: Account) => standing === 'invited' || standing === 'notInvited',
  former: ({active}: Account) => !active,
};
type View = keyof typeof VIEWS;

interface Props {
  people: Account[];
  onEdit(person: Account): void;
}

const PeopleList = ({people, onEdit}: Props): ReactNode => {
  const {t} = useTranslation(['company', 'common']);
  const {me, can} = useCompany();
  const [search, setSearch] = useState('');
  const [role, setRole] = useState('');
  const [view, setView] = useState<View>('current');
  const edits = can('writeAll', 'members');
  const manages = (person: Account): boolean => edits && mayManage(me.role, person.role);
  const sought = searchable(search);
  const matches = people.filter(
    person => person.searchText.includes(sought) && [person.role, ''].includes(role),
  );
  const uninvited = people.filter(person => person.standing === 'notInvited' && manages(person));
  return (
    <>
      <InviteBanner memberIds={uninvited.map(({id}) => id)} />
      <Toolbar>
        <Filters
          label={t('people.status')}
          options={(Object.keys(VIEWS) as View[]).map(value => ({
            value,
            label: `${t(`people.views.${value}`)} (${matches.filter(VIEWS[value]).length})`,
          }))}
          value={view}
          onChange={setView}
        />
        <NativeSelect
          aria-label={t('people.roleFilter')}
          w={{base: '100%', xs: 'auto'}}
          data={[
            {value: '', label: t('people.allRoles')},
            ...ROLES.map(value => ({value, label: t(`common:roles.${value}`)})),
          ]}
          value={role}
          onChange={({target}) => setRole(target.value)}
        />
        <SearchField label={t('people.search')} search={search} onSearch={setSearch} />
      </Toolbar>
      <PeopleTable
        view={`${view}/${role}/${sought}`}
        people={matches.filter(VIEWS[view])}
        manages={manages}
        onEdit={onEdit}
      />
    </>
  );
};

export default PeopleList;
