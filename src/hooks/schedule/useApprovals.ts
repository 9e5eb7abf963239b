import {useTranslation} from 'react-i18next';
import {compareText} from '../../../domain/core/text';
import {
  standingDuring,
  standingTimeOffQuery,
  timeOffRequests,
  type TimeOffRequest,
} from '../../../domain/schedule/timeOff';
import {useCompany} from '../../context/CompanyContext';
import {combine, type Loadable} from '../../lib/loadable';
import {useMembers} from '../data/useDirectory';
import {useList} from '../data/useList';
import {usePagedList, type Paged} from '../data/usePagedList';

const FIRST_PAGE = 50;

export interface NamedRequest extends TimeOffRequest {
  name: string;
}

const VIEWS = ['pending', 'approved'] as const;
export type ApprovalView = (typeof VIEWS)[number];

/** What awaits a decision, and the leave that isn't over yet, each soonest first. */
export interface Approvals extends Record<ApprovalView, NamedRequest[]> {
  views: {value: ApprovalView; label: string}[];
  loadMore: Record<ApprovalView, (() => void) | undefined>;
  othersDuring(request: TimeOffRequest): NamedRequest[];
}

/** Drops the requests of those who have left. */
function useNamed(requests: Loadable<TimeOffRequest[]>): Loadable<NamedRequest[]> {
  const {t} = useTranslation('schedule');
  const people = useMembers(useCompany().can('readOwn', 'members'));
  const {data, ...state} = combine({people, requests});
  const named = data?.requests.flatMap(request => {
    const member = people.byId.get(request.memberId);
    return member?.active === false
      ? []
      : {...request, name: member?.displayName ?? t('approvals.someone')};
  });
  return {
    ...state,
    data: named?.sort((a, b) => compareText(a.start, b.start) || a.updatedAt - b.updatedAt),
  };
}

export function usePendingRequests(wanted: boolean = true): Paged<NamedRequest> {
  const page = usePagedList(
    wanted
      ? {
          collection: timeOffRequests,
          where: [['status', '==', 'pending']],
          orderBy: [['start', 'asc']],
        }
      : null,
    FIRST_PAGE,
  );
  return {...page, ...useNamed(page)};
}

/** Everything that these requests may overlap, which their own page needn't hold. */
function useLeaveAround(requests: TimeOffRequest[] = []): Loadable<NamedRequest[]> {
  const {today} = useCompany();
  const lastDay = requests.reduce((last, {end}) => (end > last ? end : last), '');
  // To the end of that month, so that a decision seldom starts a new query.
  const span = {start: today, end: `${lastDay.slice(0, 7)}-31`};
  return useNamed(
    useList(lastDay ? {...standingTimeOffQuery(span), savedAs: 'leaveAroundRequests'} : null),
  );
}

export function useApprovals(): Loadable<Approvals> {
  const {t} = useTranslation('schedule');
  const {today} = useCompany();
  const pending = usePendingRequests();
  const approved = usePagedList(
    {
      collection: timeOffRequests,
      where: [
        ['status', '==', 'approved'],
        ['end', '>=', today],
      ],
      orderBy: [['end', 'asc']],
    },
    FIRST_PAGE,
  );
  const {data, ...state} = combine({
    pending,
    approved: useNamed(approved),
    around: useLeaveAround(pending.data),
  });
  const loadMore = {pending: pending.loadMore, approved: approved.loadMore};
  return {
    ...state,
    data: data && {
      ...data,
      loadMore,
      views: VIEWS.map(value => ({
        value,
        label: t(`approvals.${value}.tab`, {
          total: `${data[value].length}${loadMore[value] ? '+' : ''}`,
        }),
      })),
      othersDuring: request =>
        standingDuring(data.around, request).filter(other => other.memberId !== request.memberId),
    },
  };
}
