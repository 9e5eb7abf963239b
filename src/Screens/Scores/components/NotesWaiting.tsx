import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {WaitingCard} from '../../../Components';
import {useNavigate} from '../../../Navigations/useNavigate';
import {useWaitingNotes} from '../hooks/useWaitingNotes';

const NotesWaiting = (): ReactNode => {
  const {t} = useTranslation('scores');
  const navigate = useNavigate();
  return (
    <WaitingCard
      icon="school-outline"
      label={t('notes.title')}
      count={useWaitingNotes().length}
      onPress={() => navigate.to('Progress')}
    />
  );
};

export default NotesWaiting;
