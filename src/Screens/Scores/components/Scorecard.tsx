import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {resultIn} from '../../../../domain/scores/metrics';
import {Chips, EmptyState, Group, Loaded, Section} from '../../../Components';
import {useChosenWeek} from '../../../hooks/scores/useChosenWeek';
import {useDriverScores} from '../../../hooks/scores/useDriverScores';
import MetricRow from './MetricRow';
import MetricSheet from './MetricSheet';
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
  const [openKey, setOpenKey] = useState<string>();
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
  const openGoal = week.goals.find(goal => goal.key === openKey);
  return (
    <>
      <Chips {...picker} />
      <TierHero name={name} week={week} weekBefore={weekBefore} />
      <PointsLost row={week.row} />
      <RecentWeeks weeks={recent} />
      {week.goals.length > 0 && (
        <Section title={t('metrics')}>
          <Group>
            {week.goals.map(goal => (
              <MetricRow
                key={goal.key}
                goal={goal}
                result={resultIn(week.row, goal.key)}
                before={resultIn(weekBefore?.row, goal.key)}
                onPress={() => setOpenKey(goal.key)}
              />
            ))}
          </Group>
        </Section>
      )}
      {openGoal && (
        <MetricSheet goal={openGoal} weeks={recent} onClose={() => setOpenKey(undefined)} />
      )}
    </>
  );
};

export default Scorecard;
