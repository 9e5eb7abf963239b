import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CoachingNote} from '../../../../domain/scores/records';
import {Button, Section} from '../../../Components';
import {useCoachingNotes} from '../../../hooks/scores/useCoaching';
import NoteCard from './NoteCard';

interface Props {
  memberId: string;
  /** Notes that the screen already shows elsewhere. */
  except?: CoachingNote[];
}

const NoteHistory = ({memberId, except = []}: Props): ReactNode => {
  const {t} = useTranslation(['scores', 'common']);
  const {data = [], loadMore} = useCoachingNotes(5, memberId);
  const notes = data.filter(note => !except.some(shown => shown.id === note.id));
  if (notes.length === 0 && !loadMore) return null;
  return (
    <Section title={t('notes.title')}>
      {notes.map(note => (
        <NoteCard key={note.id} note={note} />
      ))}
      {loadMore && <Button look="link" label={t('common:loadMore')} onPress={loadMore} />}
    </Section>
  );
};

export default NoteHistory;
