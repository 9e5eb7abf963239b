import {Button, Group, NativeSelect, SegmentedControl, TextInput} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd, IoCloudUploadOutline, IoSearchOutline} from 'react-icons/io5';
import {Link} from 'react-router';
import {mayManage} from '../../../domain/access/people';
import {ROLES} from '../../../domain/access/permissions';
import {compareText, searchable} from '../../../domain/core/text';
import {useCompany} from '../../../src/context/CompanyContext';
import {Loaded, Page} from '../../components';
import InviteBanner from './InviteBanner';
import PeopleTable from './PeopleTable';
import PersonDrawer from './PersonDrawer';
import {usePeople, type Person} from './usePeople';

const VIEWS = {
  current: ({active}: Person) => active,
  newcomers: ({standing}: Person) => standing === 'invited' || standing === 'notInvited',
  former: ({active}: Person) => !active,
};
type View = keyof typeof VIEWS;

const PeopleList = ({
  people,
  onEdit,
}: {
  people: Person[];
  onEdit(person: Person): void;
}): ReactNode => {
  const {t} = useTranslation(['company', 'common']);
  const {me, can} = useCompany();
  const [search, setSearch] = useState('');
  const [role, setRole] = useState('');
  const [view, setView] = useState<View>('current');
  const manages = (person: Person): boolean =>
    can('writeAll', 'members') && mayManage(me.role, person.role);
  const sought = searchable(search);
  const matches = people.filter(
    person => person.searchText.includes(sought) && [person.role, ''].includes(role),
  );
  const uninvited = people.filter(person => person.standing === 'notInvited' && manages(person));
  return (
    <>
      <InviteBanner memberIds={uninvited.map(({id}) => id)} />
      <Group gap="sm">
        <TextInput
          type="search"
          aria-label={t('common:search')}
          placeholder={t('people.search')}
          leftSection={<IoSearchOutline aria-hidden />}
          value={search}
          onChange={({target}) => setSearch(target.value)}
          flex="1 1 220px"
        />
        <NativeSelect
          aria-label={t('people.roleFilter')}
          data={[
            {value: '', label: t('people.allRoles')},
            ...ROLES.map(value => ({value, label: t(`common:roles.${value}`)})),
          ]}
          value={role}
          onChange={({target}) => setRole(target.value)}
        />
        <SegmentedControl
          aria-label={t('people.status')}
          color="brand"
          bg="var(--card)"
          bd="1px solid var(--divider)"
          data={(Object.keys(VIEWS) as View[]).map(value => ({
            value,
            label: `${t(`people.views.${value}`)} ${matches.filter(VIEWS[value]).length}`,
          }))}
          value={view}
          onChange={setView}
        />
      </Group>
      <PeopleTable
        key={`${view}/${role}/${sought}`}
        people={matches.filter(VIEWS[view])}
        manages={manages}
        onEdit={onEdit}
      />
    </>
  );
};

const PeoplePage = (): ReactNode => {
  const {t} = useTranslation('company');
  const {can} = useCompany();
  const people = usePeople();
  const [editing, setEditing] = useState<{person?: Person}>();
  const qualifications = new Set(people.data?.flatMap(person => person.qualifications));
  return (
    <Page
      title={t('titles.people')}
      summary={t('people.summary')}
      actions={
        can('writeAll', 'members') && (
          <>
            <Button
              component={Link}
              to="/import"
              variant="default"
              leftSection={<IoCloudUploadOutline size={18} aria-hidden />}>
              {t('people.import')}
            </Button>
            <Button leftSection={<IoAdd size={18} aria-hidden />} onClick={() => setEditing({})}>
              {t('people.add')}
            </Button>
          </>
        )
      }>
      <Loaded source={people}>
        {all => <PeopleList people={all} onEdit={person => setEditing({person})} />}
      </Loaded>
      {editing && (
        <PersonDrawer
          {...editing}
          knownQualifications={[...qualifications].sort(compareText)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Page>
  );
};

export default PeoplePage;
