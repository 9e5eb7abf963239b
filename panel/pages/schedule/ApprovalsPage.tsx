import {SimpleGrid} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCheckmarkDoneOutline} from 'react-icons/io5';
import {useApprovals, type ApprovalView} from '../../../src/hooks/schedule/useApprovals';
import {Card, Empty, Filters, Loaded, Page, Pager} from '../../components';
import {useUnsaved} from '../../hooks/useDiscardGuard';
import {usePaging} from '../../hooks/usePaging';
import LeaveTable from './components/LeaveTable';
import PendingRequest from './components/PendingRequest';

/** Each card shown looks up that person's shifts. */
const CARDS_A_PAGE = 10;

const ApprovalsPage = (): ReactNode => {
  const {t} = useTranslation('schedule');
  const source = useApprovals();
  const [view, setView] = useState<ApprovalView>('pending');
  // Kept here, so that a look at another page or at the approved requests loses none.
  const [notes, setNotes] = useState<Record<string, string>>({});
  const pending = source.data?.pending ?? [];
  useUnsaved(pending.some(({id}) => notes[id]));
  const paging = usePaging(pending, {
    pageSize: CARDS_A_PAGE,
    loadMore: source.data?.loadMore.pending,
  });
  const empty = (
    <Empty
      Icon={IoCheckmarkDoneOutline}
      tone="success"
      title={t(`approvals.${view}.empty`)}
      message={t(`approvals.${view}.emptyDetail`)}
    />
  );
  return (
    <Page title={t('titles.approvals')} summary={t('approvals.summary')}>
      <Loaded source={source}>
        {({views, approved, loadMore, othersDuring}) => (
          <>
            <Filters
              label={t('titles.approvals')}
              options={views}
              value={view}
              onChange={setView}
            />
            {view === 'approved' ? (
              <LeaveTable requests={approved} loadMore={loadMore.approved} empty={empty} />
            ) : (
              <div>
                {pending.length === 0 && <Card>{empty}</Card>}
                <SimpleGrid cols={{base: 1, md: 2}}>
                  {paging.shown.map(request => (
                    <PendingRequest
                      key={request.id}
                      request={request}
                      others={othersDuring(request)}
                      note={notes[request.id] ?? ''}
                      onNote={note => setNotes(all => ({...all, [request.id]: note}))}
                    />
                  ))}
                </SimpleGrid>
                <Pager {...paging} onTurn={() => window.scrollTo(0, 0)} />
              </div>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
};

export default ApprovalsPage;
