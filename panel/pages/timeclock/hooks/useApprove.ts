import {useTranslation} from 'react-i18next';
import {approveTimecards} from '../../../../domain/timeclock/callables';
import {useFeedback} from '../../../../src/context/FeedbackContext';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useAction, type UserAction} from '../../../../src/hooks/useAction';
import type {WeekRow} from './useWeekRows';

export function useApprove(): UserAction<[rows: WeekRow[]]> {
  const {t} = useTranslation('timeclock');
  const {confirm, toast} = useFeedback();
  const call = useCall();
  return useAction(async (rows: WeekRow[]) => {
    const count = rows.length;
    const question = {
      title: t('approve.question', {count}),
      message: t('approve.detail'),
      confirmLabel: t('approve.confirm'),
    };
    if (!(await confirm(question))) return;
    await call(approveTimecards, {cards: rows.map(({id, worked}) => ({id, worked}))});
    toast(t('approve.done', {count}));
  });
}
