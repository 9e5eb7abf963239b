import {useTranslation} from 'react-i18next';
import {compareText} from '../../../domain/core/text';
import {
  standingDuring,
  timeOffRequests,
  type TimeOffRequest,
} from '../../../domain/schedule/timeOff';
import {useCompany} from '../../context/CompanyContext';
import {combine, type Loadable} from '../../lib/loadable';
import {useMembers} from '../data/useDirectory';
import {useList} from '../data/useList';

export interface NamedRequest extends TimeOffRequest {
  name: string;
}

export const APPROVAL_VIEWS = ['pending', 'approved'] as const;
export type ApprovalView = (typeof APPROVAL_VIEWS)[number];

/** What awaits a decision, and the leave that isn't over yet, each soonest first. */
export interface Approvals extends Record<ApprovalView, NamedRequest[]> {
  othersDuring(request: TimeOffRequest): NamedRequest[];
}

export function useApprovals(): Loadable<Approvals> {
  const {t} = useTranslation('schedule');
  const {today, can} = useCompany();
  const people = useMembers(can('readOwn', 'members'));
  const all = combine({
    people,
    pending: useList({collection: timeOffRequests, where: [['status', '==', 'pending']]}),
    approved: useList({
      collection: timeOffRequests,
      where: [
        ['status', '==', 'approved'],
        ['end', '>=', today],
      ],
      savedAs: 'comingLeave',
    }),
  });

  const named = (requests: TimeOffRequest[] = []): NamedRequest[] =>
    requests
      .flatMap(request => {
        const member = people.byId.get(request.memberId);
        return member?.active === false
          ? []
          : {...request, name: member?.displayName ?? t('approvals.someone')};
      })
      .sort((a, b) => compareText(a.start, b.start) || a.updatedAt - b.updatedAt);
  const pending = named(all.data?.pending);
  const approved = named(all.data?.approved);

  return {
    ...all,
    data: all.data && {
      pending,
      approved,
      othersDuring: request =>
        standingDuring([...approved, ...pending], request).filter(
          other => other.memberId !== request.memberId,
        ),
    },
  };
}
