import {timeOffRequests, type TimeOffRequest} from '../../../../domain/schedule/timeOff';
import {useCompany} from '../../../context/CompanyContext';
import {usePagedList, type Paged} from '../../../hooks/data/usePagedList';

/** Latest first. */
export function useMyRequests(): Paged<TimeOffRequest> {
  const {me, can} = useCompany();
  return usePagedList(
    can('readOwn', 'timeOff')
      ? {
          collection: timeOffRequests,
          where: [['memberId', '==', me.id]],
          orderBy: [['end', 'desc']],
        }
      : null,
  );
}
