import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScoreWeek} from '../../../../domain/scores/records';
import {Chips, List, Loaded, Text} from '../../../Components';
import {useChosenWeek} from '../../../hooks/scores/useChosenWeek';
import {useScoreWeeks} from '../../../hooks/scores/useScoreWeeks';
import {useStanding} from '../../../hooks/scores/useStanding';
import {useStandingView} from '../../../hooks/scores/useStandingView';
import NoWeeks from './NoWeeks';
import PlaceRow from './PlaceRow';
import StandingControls from './StandingControls';
import TeamSummary from './TeamSummary';

interface Props {
  week: ScoreWeek;
  weekBefore: ScoreWeek | undefined;
  picker: ReactNode;
}

const Ranking = ({week, weekBefore, picker}: Props): ReactNode => {
  const {t} = useTranslation('scores');
  const standing = useStanding(week, weekBefore);
  const view = useStandingView(standing.data);
  return (
    <List
      items={view.shown}
      renderItem={place => (
        <PlaceRow place={place} metric={view.metric} weekStart={week.weekStart} />
      )}
      header={
        <>
          {picker}
          {standing.data && (
            <>
              <TeamSummary standing={standing.data} />
              <StandingControls view={view} metrics={week.metrics} />
            </>
          )}
        </>
      }
      empty={
        <Loaded source={standing}>
          {() => (
            <Text color="secondary" center>
              {t('team.nobody')}
            </Text>
          )}
        </Loaded>
      }
    />
  );
};

const TeamWeeks = (): ReactNode => {
  const weeks = useScoreWeeks();
  const {fromChosen, picker} = useChosenWeek(weeks);
  const [week, weekBefore] = fromChosen;
  if (!week) return <NoWeeks weeks={weeks} />;
  return <Ranking week={week} weekBefore={weekBefore} picker={<Chips {...picker} />} />;
};

export default TeamWeeks;
