import {useTranslation} from 'react-i18next';
import {cancelLeave, decideTimeOff, type Decision} from '../../../domain/schedule/callables';
import {mayDecide} from '../../../domain/schedule/timeOff';
import {useCompany} from '../../context/CompanyContext';
import {useFeedback} from '../../context/FeedbackContext';
import {useCall} from '../data/useCall';
import {useAction, type UserAction} from '../useAction';
import type {NamedRequest} from './useApprovals';
import {useSpanFormat} from './useSpanFormat';

interface Decisions {
  allowed: boolean;
  approve: UserAction<[note: string]>;
  deny: UserAction<[note: string]>;
}

export function useDecisions(request: NamedRequest, onDecided?: () => void): Decisions {
  const {t} = useTranslation('schedule');
  const {me, can} = useCompany();
  const {toast, confirm} = useFeedback();
  const spans = useSpanFormat();
  const call = useCall();
  const decide = (decision: Decision) => async (note: string) => {
    const question = {
      title: t('approvals.denyQuestion', {name: request.name}),
      message: t('approvals.denyDetail', {days: spans.days(request)}),
      confirmLabel: t('approvals.deny'),
      destructive: true,
    };
    if (decision === 'denied' && !(await confirm(question))) return;
    await call(decideTimeOff, {id: request.id, decision, note});
    onDecided?.();
    toast(t(`approvals.done.${decision}`, {name: request.name}));
  };
  return {
    allowed: can('writeAll', 'timeOff') && mayDecide(me, request),
    approve: useAction(decide('approved')),
    deny: useAction(decide('denied')),
  };
}

export function useCancelLeave(request: NamedRequest): UserAction<[]> {
  const {t} = useTranslation('schedule');
  const {toast, confirm} = useFeedback();
  const spans = useSpanFormat();
  const call = useCall();
  return useAction(async () => {
    const {id, name} = request;
    const sure = await confirm({
      title: t('approvals.cancelQuestion', {name}),
      message: t('approvals.cancelDetail', {days: spans.days(request)}),
      confirmLabel: t('approvals.cancel'),
      cancelLabel: t('keep'),
      destructive: true,
    });
    if (!sure) return;
    await call(cancelLeave, {id});
    toast(t('approvals.done.canceled', {name}));
  });
}
