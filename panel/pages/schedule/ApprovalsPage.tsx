import {Button, SimpleGrid} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCheckmarkDoneOutline} from 'react-icons/io5';
import {
  APPROVAL_VIEWS,
  useApprovals,
  type ApprovalView,
} from '../../../src/hooks/schedule/useApprovals';
import {Card, Empty, Filters, Loaded, Page} from '../../components';
import {useUnsaved} from '../../hooks/useDiscardGuard';
import LeaveTable from './components/LeaveTable';
import PendingRequest from './components/PendingRequest';

/** Each card shown looks up that person's shifts. */
const CARDS_AT_A_TIME = 12;

const ApprovalsPage = (): ReactNode => {
  const {t} = useTranslation(['schedule', 'common']);
  const source = useApprovals();
  const [view, setView] = useState<ApprovalView>('pending');
  const [shown, setShown] = useState(CARDS_AT_A_TIME);
  // Kept here, so that a look at the approved requests loses none.
  const [notes, setNotes] = useState<Record<string, string>>({});
  useUnsaved(source.data?.pending.some(({id}) => notes[id]) ?? false);
  return (
    <Page title={t('titles.approvals')} summary={t('approvals.summary')}>
      <Filters
        label={t('titles.approvals')}
        options={APPROVAL_VIEWS.map(value => ({
          value,
          label: t(`approvals.${value}.tab`, {total: source.data?.[value].length ?? '…'}),
        }))}
        value={view}
        onChange={setView}
      />
      <Loaded source={source}>
        {approvals => {
          const requests = approvals[view];
          if (requests.length === 0) {
            return (
              <Card>
                <Empty
                  Icon={IoCheckmarkDoneOutline}
                  tone="success"
                  title={t(`approvals.${view}.empty`)}
                  message={t(`approvals.${view}.emptyDetail`)}
                />
              </Card>
            );
          }
          if (view === 'approved') return <LeaveTable requests={requests} />;
          return (
            <>
              <SimpleGrid cols={{base: 1, md: 2, xl: 3}}>
                {requests.slice(0, shown).map(request => (
                  <PendingRequest
                    key={request.id}
                    request={request}
                    others={approvals.othersDuring(request)}
                    note={notes[request.id] ?? ''}
                    onNote={note => setNotes(all => ({...all, [request.id]: note}))}
                  />
                ))}
              </SimpleGrid>
              {requests.length > shown && (
                <Button variant="light" mx="auto" onClick={() => setShown(shown + CARDS_AT_A_TIME)}>
                  {t('common:loadMore')}
                </Button>
              )}
            </>
          );
        }}
      </Loaded>
    </Page>
  );
};

export default ApprovalsPage;
