import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import type {NamedRequest} from '../../../hooks/schedule/useApprovals';
import {useCancelLeave} from '../../../hooks/schedule/useDecisions';
import RequestCard from './RequestCard';

const LeaveCard = ({request}: {request: NamedRequest}): ReactNode => {
  const {t} = useTranslation('schedule');
  const {can} = useCompany();
  const {busy, run} = useCancelLeave(request);
  return (
    <RequestCard request={request}>
      {can('writeAll', 'timeOff') && (
        <Button look="quiet" compact label={t('approvals.cancel')} busy={busy} onPress={run} />
      )}
    </RequestCard>
  );
};

export default LeaveCard;
