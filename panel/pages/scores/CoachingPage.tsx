import {Button, Tabs} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd} from 'react-icons/io5';
import type {CoachingDraft} from '../../../domain/scores/callables';
import {useCompany} from '../../../src/context/CompanyContext';
import {Page} from '../../components';
import NeedsTable from './components/NeedsTable';
import NoteDialog from './components/NoteDialog';
import SentTable from './components/SentTable';

const CoachingPage = (): ReactNode => {
  const {t} = useTranslation('scores');
  const {can} = useCompany();
  const [draft, setDraft] = useState<Partial<CoachingDraft>>();
  const coaches = can('writeAll', 'coaching');
  const seesNeeds = can('readAll', 'scores') && can('readAll', 'members');
  return (
    <Page
      title={t('titles.coaching')}
      summary={t('coaching.summary')}
      actions={
        coaches && (
          <Button leftSection={<IoAdd aria-hidden />} onClick={() => setDraft({})}>
            {t('coaching.write')}
          </Button>
        )
      }>
      <Tabs
        color="accent"
        styles={{tab: {minHeight: 44, fontWeight: 600}}}
        defaultValue={seesNeeds ? 'needs' : 'sent'}
        keepMounted={false}>
        <Tabs.List mb="md">
          {seesNeeds && <Tabs.Tab value="needs">{t('coaching.needs')}</Tabs.Tab>}
          <Tabs.Tab value="sent">{t('coaching.sent')}</Tabs.Tab>
        </Tabs.List>
        <Tabs.Panel value="needs">
          <NeedsTable onCoach={coaches ? setDraft : undefined} />
        </Tabs.Panel>
        <Tabs.Panel value="sent">
          <SentTable />
        </Tabs.Panel>
      </Tabs>
      {draft && <NoteDialog draft={draft} onClose={() => setDraft(undefined)} />}
    </Page>
  );
};

export default CoachingPage;
