import {coachingNotes, type CoachingNote} from '../../../../domain/scores/records';
import {useCompany} from '../../../context/CompanyContext';
import {useList} from '../../../hooks/data/useList';
import {useReceipts} from '../../../hooks/outbox/useReceipts';

/** This person's notes that have no acknowledgement, sent or queued. Oldest first. */
export function useWaitingNotes(): CoachingNote[] {
  const {me, can} = useCompany();
  const receipts = useReceipts();
  const {data: notes = []} = useList(
    can('readOwn', 'coaching')
      ? {
          collection: coachingNotes,
          where: [
            ['memberId', '==', me.id],
            ['acknowledgedAt', '==', null],
          ],
          limit: 20,
        }
      : null,
  );
  return notes
    .filter(({id}) => !receipts.find({type: 'coaching', id}))
    .sort((a, b) => a.sentAt - b.sentAt);
}
