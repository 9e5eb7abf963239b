import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {clockTimeAt, dayAt} from '../../../../domain/core/time';
import {
  removePunch,
  reopenTimecard,
  reviewException,
  type CorrectedPunch,
} from '../../../../domain/timeclock/callables';
import type {Entry, Reviewable, Timecard} from '../../../../domain/timeclock/timecards';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useCall} from '../../../../src/hooks/data/useCall';
import PunchDialog from './PunchDialog';
import ReasonDialog from './ReasonDialog';

/** What a manager has set out to do to a timecard. */
export type Task =
  | ({name: 'add'} & Pick<CorrectedPunch, 'date' | 'type'>)
  | {name: 'change' | 'remove'; entry: Entry}
  | {name: 'review'; entry: Entry; kind: Reviewable}
  | {name: 'reopen'};

interface Props {
  task: Task;
  card: Timecard;
  onClose(): void;
}

const TaskDialog = ({task, card: {id: timecardId, memberId}, onClose}: Props): ReactNode => {
  const {t} = useTranslation('timeclock');
  const {timezone} = useCompany().org;
  const call = useCall();

  switch (task.name) {
    case 'add':
      return <PunchDialog start={{memberId, date: task.date, type: task.type}} onClose={onClose} />;
    case 'change': {
      const {id, type, at} = task.entry;
      const start = {
        memberId,
        type: type === 'forgotOut' ? 'out' : type,
        date: dayAt(at, timezone),
        time: clockTimeAt(at, timezone),
      } as const;
      return <PunchDialog start={start} replaces={{timecardId, entryId: id}} onClose={onClose} />;
    }
    case 'remove':
      return (
        <ReasonDialog
          title={t('correct.remove')}
          detail={t('correct.keepsOriginal')}
          onSubmit={reason => call(removePunch, {timecardId, entryId: task.entry.id, reason})}
          onClose={onClose}
        />
      );
    case 'review': {
      const {entry, kind} = task;
      return (
        <ReasonDialog
          optional
          title={t('review.title')}
          detail={t(entry.verdict === 'accepted' ? 'review.counts' : 'review.staysOut')}
          onSubmit={reason => call(reviewException, {timecardId, entryId: entry.id, kind, reason})}
          onClose={onClose}
        />
      );
    }
    case 'reopen':
      return (
        <ReasonDialog
          title={t('reopen.title')}
          detail={t('reopen.detail')}
          onSubmit={reason => call(reopenTimecard, {timecardId, reason})}
          onClose={onClose}
        />
      );
  }
};

export default TaskDialog;
