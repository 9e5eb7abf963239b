import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, List, Loaded} from '../../../Components';
import {useCoachingNotes} from '../../../hooks/scores/useCoaching';
import NoteCard from './NoteCard';

const SentList = (): ReactNode => {
  const {t} = useTranslation('scores');
  const notes = useCoachingNotes(20);
  return (
    <List
      items={notes.data ?? []}
      renderItem={note => <NoteCard note={note} />}
      onEndReached={notes.loadMore}
      empty={
        <Loaded source={notes}>
          {() => (
            <EmptyState
              icon="school-outline"
              title={t('coaching.noneSent')}
              message={t('coaching.noneSentDetail')}
            />
          )}
        </Loaded>
      }
    />
  );
};

export default SentList;
