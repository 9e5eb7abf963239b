import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Denied, Screen} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import type {ScreenProps} from '../../Navigations/area';
import {useNavigate} from '../../Navigations/useNavigate';
import AwardButton from './components/AwardButton';
import Badges from './components/Badges';
import NoteHistory from './components/NoteHistory';
import Scorecard from './components/Scorecard';

const DriverScoresScreen = ({route}: ScreenProps<'DriverScores'>): ReactNode => {
  const {scoreId, name, weekStart, memberId} = route.params;
  const {t} = useTranslation('scores');
  const {can} = useCompany();
  const navigate = useNavigate();
  return (
    <Screen
      title={t('titles.scorecard')}
      muted
      actions={memberId && <AwardButton memberId={memberId} />}
      footer={
        memberId &&
        can('writeAll', 'coaching') && (
          <Button
            label={t('coaching.write')}
            icon="create-outline"
            onPress={() => navigate.to('CoachingComposer', {memberId})}
          />
        )
      }>
      {can('readAll', 'scores') ? (
        <>
          <Scorecard name={name} scoreIds={[scoreId]} weekStart={weekStart} />
          <Badges holders={memberId ? [memberId, scoreId] : [scoreId]} />
          {memberId && can('readAll', 'coaching') && <NoteHistory memberId={memberId} />}
        </>
      ) : (
        <Denied />
      )}
    </Screen>
  );
};

export default DriverScoresScreen;
