import {Avatar, Group, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../../../src/constant/colors';
import {DataTable, Status, type Column} from '../../components';
import PersonActions from './PersonActions';
import type {Person} from './usePeople';

const TONES: Record<Person['standing'], Tone> = {
  active: 'success',
  invited: 'accent',
  notInvited: 'caution',
  deactivated: 'neutral',
};

interface Props {
  people: Person[];
  manages(person: Person): boolean;
  onEdit(person: Person): void;
}

const PeopleTable = ({people, manages, onEdit}: Props): ReactNode => {
  const {t} = useTranslation(['company', 'common']);
  const columns: Column<Person>[] = [
    {
      title: t('person.name'),
      cell: ({displayName, email}) => (
        <Group gap="sm" wrap="nowrap">
          <Avatar name={displayName} color="accent" aria-hidden />
          <div>
            <Text size="sm" fw={600}>
              {displayName}
            </Text>
            <Text size="xs" c="dimmed">
              {email}
            </Text>
          </div>
        </Group>
      ),
    },
    {title: t('person.role'), cell: ({role}) => t(`common:roles.${role}`)},
    {title: t('person.transporterId'), cell: ({transporterId}) => transporterId ?? '—'},
    {
      title: t('person.qualifications'),
      cell: ({qualifications}) => (
        <Text size="sm" lineClamp={2} maw={240}>
          {qualifications.join(', ') || '—'}
        </Text>
      ),
    },
    {
      title: t('people.status'),
      cell: ({standing}) => <Status label={t(`standings.${standing}`)} tone={TONES[standing]} />,
    },
    {
      title: t('people.actions'),
      heading: null,
      cell: person =>
        manages(person) && <PersonActions person={person} onEdit={() => onEdit(person)} />,
    },
  ];
  return <DataTable label={t('titles.people')} columns={columns} rows={people} pageSize={25} />;
};

export default PeopleTable;
