import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {readyCount} from '../../../../domain/dispatch/board';
import {needsDriver} from '../../../../domain/dispatch/readiness';
import {timeOffRequests} from '../../../../domain/schedule/timeOff';
import {Button, ButtonRow, Stack, StatTile} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useList} from '../../../hooks/data/useList';
import type {Day} from '../../../hooks/dispatch/useDay';
import {useNavigate} from '../../../Navigations/useNavigate';

const MOST_COUNTED = 9;

const BoardSummary = ({day: {date, statuses, shifts}}: {day: Day}): ReactNode => {
  const {t} = useTranslation('dispatch');
  const {can, today} = useCompany();
  const navigate = useNavigate();
  const approves = can('readAll', 'timeOff');
  const waiting =
    useList(
      approves
        ? {
            collection: timeOffRequests,
            where: [['status', '==', 'pending']],
            limit: MOST_COUNTED + 1,
          }
        : null,
    ).data?.length ?? 0;
  const ready = readyCount(statuses);
  const open = statuses.filter(needsDriver).length;
  const calledOut = shifts.filter(shift => shift.status === 'called_out').length;
  return (
    <Stack>
      <Stack row align="stretch">
        <StatTile label={t('counts.routes')} value={statuses.length} />
        <StatTile
          label={t(date === today ? 'counts.ready' : 'counts.staffed')}
          value={ready}
          tone={ready > 0 ? 'success' : undefined}
        />
        <StatTile label={t('counts.open')} value={open} tone={open > 0 ? 'caution' : undefined} />
        <StatTile
          label={t('sections.callOuts')}
          value={calledOut}
          tone={calledOut > 0 ? 'danger' : undefined}
        />
      </Stack>
      <ButtonRow>
        <Button
          look="tinted"
          compact
          grow={2}
          icon="people-outline"
          label={t('titles.roster')}
          onPress={() => navigate.to('Roster', {date})}
        />
        {approves && (
          <Button
            look="tinted"
            compact
            grow={3}
            icon="checkmark-done-outline"
            label={
              waiting > 0
                ? t('approvalsWaiting', {
                    waiting: waiting > MOST_COUNTED ? `${MOST_COUNTED}+` : waiting,
                  })
                : t('approvals')
            }
            onPress={() => navigate.to('Approvals')}
          />
        )}
      </ButtonRow>
    </Stack>
  );
};

export default memo(BoardSummary);
