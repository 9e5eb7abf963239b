import {Avatar, Group, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../../../../src/constant/colors';
import {DataTable, Status, TwoLines, type Column} from '../../../components';
import type {Account} from '../hooks/useAccounts';
import PersonActions from './PersonActions';

const TONES: Record<Account['standing'], Tone> = {
  active: 'success',
  invited: 'accent',
  notInvited: 'caution',
  deactivated: 'neutral',
};

interface Props {
  people: Account[];
  view: string;
  manages(person: Account): boolean;
  onEdit(person: Account): void;
}

const PeopleTable = ({people, view, manages, onEdit}: Props): ReactNode => {
  const {t} = useTranslation(['company', 'common']);
  const columns: Column<Account>[] = [
    {
      title: t('person.name'),
      cell: ({displayName, email}) => (
        <Group gap="sm" wrap="nowrap">
          <Avatar name={displayName} color="accent" aria-hidden />
          <TwoLines main={displayName} below={email} />
        </Group>
      ),
    },
    {title: t('person.role'), cell: ({role}) => t(`common:roles.${role}`)},
    {title: t('person.transporterId'), cell: ({transporterId}) => transporterId},
    {
      title: t('person.qualifications'),
      cell: ({qualifications}) =>
        qualifications.length > 0 && (
          <Text size="sm" lineClamp={2} maw={280}>
            {qualifications.join(', ')}
          </Text>
        ),
    },
    {
      title: t('people.status'),
      cell: ({standing}) => <Status label={t(`standings.${standing}`)} tone={TONES[standing]} />,
    },
    {
      title: t('people.actions'),
      actions: true,
      cell: person =>
        manages(person) && <PersonActions person={person} onEdit={() => onEdit(person)} />,
    },
  ];
  return (
    <DataTable
      label={t('titles.people')}
      columns={columns}
      rows={people}
      view={view}
      pageSize={25}
    />
  );
};

export default PeopleTable;
