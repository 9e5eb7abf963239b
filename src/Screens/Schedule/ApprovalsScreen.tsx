import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, List, Loaded, Screen, Segmented} from '../../Components';
import {useApprovals, type ApprovalView} from '../../hooks/schedule/useApprovals';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import LeaveCard from './components/LeaveCard';
import PendingCard from './components/PendingCard';

const ApprovalsScreen = (): ReactNode => {
  const {t} = useTranslation('schedule');
  const source = useApprovals();
  const [view, setView] = useState<ApprovalView>('pending');
  const [notes, setNotes] = useState<Record<string, string>>({});
  useLeaveGuard(source.data?.pending.some(({id}) => notes[id]) ?? false);

  return (
    <Screen title={t('titles.approvals')} scroll={false} muted>
      <Loaded source={source}>
        {approvals => (
          <List
            items={approvals[view]}
            onEndReached={approvals.loadMore[view]}
            kindOf={request => request.status}
            header={
              <Segmented<ApprovalView>
                label={t('titles.approvals')}
                options={approvals.views}
                value={view}
                onChange={setView}
              />
            }
            empty={
              <EmptyState
                icon="checkmark-done-outline"
                tone="success"
                title={t(`approvals.${view}.empty`)}
                message={t(`approvals.${view}.emptyDetail`)}
              />
            }
            renderItem={request =>
              request.status === 'pending' ? (
                <PendingCard
                  key={request.id}
                  request={request}
                  others={approvals.othersDuring(request)}
                  note={notes[request.id] ?? ''}
                  onNote={note => setNotes(all => ({...all, [request.id]: note}))}
                />
              ) : (
                <LeaveCard key={request.id} request={request} />
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
};

export default ApprovalsScreen;
