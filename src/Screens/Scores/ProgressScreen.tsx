import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Denied, Loaded, Screen} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useMyScoreIds} from '../../hooks/scores/useDriverScores';
import Badges from './components/Badges';
import NoteCard from './components/NoteCard';
import NoteHistory from './components/NoteHistory';
import Scorecard from './components/Scorecard';
import {useWaitingNotes} from './hooks/useWaitingNotes';

const MyScores = (): ReactNode => {
  const {me} = useCompany();
  return (
    <Loaded source={useMyScoreIds()}>
      {scoreIds => (
        <>
          <Scorecard name={me.displayName} scoreIds={scoreIds} />
          <Badges holders={[me.id, ...scoreIds]} />
        </>
      )}
    </Loaded>
  );
};

const ProgressScreen = (): ReactNode => {
  const {t} = useTranslation('scores');
  const {me, can} = useCompany();
  const waiting = useWaitingNotes();
  const seesScores = can('readOwn', 'scores');
  const seesNotes = can('readOwn', 'coaching');
  return (
    <Screen title={t('titles.progress')} muted>
      {waiting.map(note => (
        <NoteCard key={note.id} note={note} />
      ))}
      {seesScores && <MyScores />}
      {seesNotes && <NoteHistory memberId={me.id} except={waiting} />}
      {!seesScores && !seesNotes && <Denied />}
    </Screen>
  );
};

export default ProgressScreen;
