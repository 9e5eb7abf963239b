import {Button} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCompany} from '../../../../src/context/CompanyContext';
import type {NamedRequest} from '../../../../src/hooks/schedule/useApprovals';
import {useCancelLeave} from '../../../../src/hooks/schedule/useDecisions';
import {useSpanFormat} from '../../../../src/hooks/schedule/useSpanFormat';
import {DataTable, TwoLines, type Column} from '../../../components';

const CancelButton = ({request}: {request: NamedRequest}): ReactNode => {
  const {t} = useTranslation('schedule');
  const {busy, run} = useCancelLeave(request);
  return (
    <Button variant="subtle" color="danger" px="xs" loading={busy} onClick={run}>
      {t('approvals.cancel')}
    </Button>
  );
};

interface Props {
  requests: NamedRequest[];
  loadMore?: () => void;
  empty: ReactNode;
}

const LeaveTable = ({requests, ...table}: Props): ReactNode => {
  const {t} = useTranslation('schedule');
  const {can} = useCompany();
  const spans = useSpanFormat();
  const columns: Column<NamedRequest>[] = [
    {
      title: t('builder.person'),
      cell: ({name}) => <TwoLines main={name} />,
    },
    {title: t('editor.days'), cell: request => spans.days(request)},
    {title: t('request.reason'), cell: ({reason}) => reason},
    {title: t('timeOff.note'), cell: ({decisionNote}) => decisionNote},
    {
      title: t('approvals.cancel'),
      actions: true,
      cell: request => can('writeAll', 'timeOff') && <CancelButton request={request} />,
    },
  ];
  return <DataTable {...table} label={t('views.timeOff')} columns={columns} rows={requests} />;
};

export default LeaveTable;
