import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {resultIn} from '../../../../domain/scores/metrics';
import {Group, Section} from '../../../Components';
import type {DriverWeek} from '../../../hooks/scores/useDriverScores';
import MetricRow from './MetricRow';
import MetricSheet from './MetricSheet';

interface Props {
  week: DriverWeek;
  /** That week, then those before it. */
  recent: DriverWeek[];
}

const Metrics = ({week, recent}: Props): ReactNode => {
  const {t} = useTranslation('scores');
  const [openKey, setOpenKey] = useState<string>();
  const openGoal = week.goals.find(goal => goal.key === openKey);
  return (
    <Section title={t('metrics')}>
      <Group>
        {week.goals.map(goal => (
          <MetricRow
            key={goal.key}
            goal={goal}
            result={resultIn(week.row, goal.key)}
            before={resultIn(recent[1]?.row, goal.key)}
            onPress={() => setOpenKey(goal.key)}
          />
        ))}
      </Group>
      {openGoal && (
        <MetricSheet goal={openGoal} weeks={recent} onClose={() => setOpenKey(undefined)} />
      )}
    </Section>
  );
};

export default Metrics;
