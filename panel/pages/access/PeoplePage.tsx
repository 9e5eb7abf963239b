import {Button} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd} from 'react-icons/io5';
import {compareText} from '../../../domain/core/text';
import {useCompany} from '../../../src/context/CompanyContext';
import {ImportButton, Loaded, Page} from '../../components';
import PeopleList from './components/PeopleList';
import PersonDrawer from './components/PersonDrawer';
import {useAccounts, type Account} from './hooks/useAccounts';

const PeoplePage = (): ReactNode => {
  const {t} = useTranslation('company');
  const {can} = useCompany();
  const people = useAccounts();
  const [editing, setEditing] = useState<{person?: Account}>();
  const qualifications = new Set(people.data?.flatMap(person => person.qualifications));
  return (
    <Page
      title={t('titles.people')}
      summary={t('people.summary')}
      actions={
        can('writeAll', 'members') && (
          <>
            <ImportButton label={t('people.import')} />
            <Button leftSection={<IoAdd aria-hidden />} onClick={() => setEditing({})}>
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
