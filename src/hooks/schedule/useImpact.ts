import {useTranslation} from 'react-i18next';
import {datedWithin} from '../../../domain/schedule/drafts';
import {isYetToStart, shifts} from '../../../domain/schedule/shifts';
import {useCompany} from '../../context/CompanyContext';
import {useList} from '../data/useList';
import {useFormat} from '../useFormat';
import type {NamedRequest} from './useApprovals';
import {useSpanFormat} from './useSpanFormat';

const MOST_LISTED = 6;

interface Consequence {
  about: 'shifts' | 'others';
  summary: string;
  /** Empty when there is nothing to weigh. */
  details: string[];
}

/** What a decider weighs: the shifts that approval would open, and who else is off then. */
export function useImpact(request: NamedRequest, others: NamedRequest[]): Consequence[] {
  const {t} = useTranslation('schedule');
  const format = useFormat();
  const spans = useSpanFormat();
  const seesShifts = useCompany().can('readAll', 'schedule');
  const {data, status} = useList(
    seesShifts
      ? {collection: shifts, where: [['memberId', '==', request.memberId], ...datedWithin(request)]}
      : null,
  );
  const opened = (data ?? [])
    .filter(isYetToStart)
    .map(shift => shift.date)
    .sort();
  const unknown = t(status === 'loading' ? 'approvals.checking' : 'approvals.shiftsUnknown');
  const shortened = (lines: string[]): string[] =>
    lines.length > MOST_LISTED + 1
      ? [...lines.slice(0, MOST_LISTED), t('approvals.more', {more: lines.length - MOST_LISTED})]
      : lines;

  return [
    {
      about: 'shifts',
      summary: seesShifts && data ? t('approvals.opens', {count: opened.length}) : unknown,
      details: shortened(opened.map(date => format.day(date))),
    },
    {
      about: 'others',
      summary: t('approvals.others', {count: new Set(others.map(other => other.memberId)).size}),
      details: shortened(
        others.map(other =>
          t(other.status === 'pending' ? 'approvals.otherPending' : 'approvals.otherApproved', {
            name: other.name,
            days: spans.days(other, 'date'),
          }),
        ),
      ),
    },
  ];
}
