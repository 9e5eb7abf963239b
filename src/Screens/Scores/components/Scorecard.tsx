import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, EmptyState, Loaded} from '../../../Components';
import {useChosenWeek} from '../../../hooks/scores/useChosenWeek';
import {useDriverScores} from '../../../hooks/scores/useDriverScores';
import Metrics from './Metrics';
import PointsLost from './PointsLost';
import RecentWeeks from './RecentWeeks';
import TierHero from './TierHero';

const WEEKS_IN_A_TREND = 6;

interface Props {
  name: string;
  scoreIds: string[];
  /** The last week to show, if not the newest. */
  weekStart?: string;
}

const Scorecard = ({name, scoreIds, weekStart}: Props): ReactNode => {
  const {t} = useTranslation('scores');
  const weeks = useDriverScores(scoreIds, weekStart);
  const {fromChosen, picker} = useChosenWeek(weeks);
  const recent = fromChosen.slice(0, WEEKS_IN_A_TREND);
  const [week, weekBefore] = recent;

  if (!week) {
    return (
      <Loaded source={weeks}>
        {() => (
          <EmptyState
            icon="trending-up-outline"
            title={t('progress.empty')}
            message={t('progress.emptyDetail')}
            action={weeks.loadMore && {label: t('earlierWeeks'), onPress: weeks.loadMore}}
          />
        )}
      </Loaded>
    );
  }
  return (
    <>
      <Chips {...picker} />
      <TierHero name={name} week={week} weekBefore={weekBefore} />
      <PointsLost row={week.row} />
      <RecentWeeks weeks={recent} />
      {week.goals.length > 0 && <Metrics week={week} recent={recent} />}
    </>
  );
};

export default Scorecard;
