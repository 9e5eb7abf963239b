import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {resultIn, targetText, type Goal} from '../../../../domain/scores/metrics';
import {Group, Pill, Row, Sheet, Stack, Text} from '../../../Components';
import type {DriverWeek} from '../../../hooks/scores/useDriverScores';
import {useScoreWording} from '../../../hooks/scores/useScoreWording';
import {useFormat} from '../../../hooks/useFormat';
import TierPill from './TierPill';
import TrendChart from './TrendChart';

interface Props {
  goal: Goal;
  weeks: DriverWeek[];
  onClose(): void;
}

const MetricSheet = ({goal, weeks, onClose}: Props): ReactNode => {
  const {t} = useTranslation('scores');
  const words = useScoreWording();
  const format = useFormat();
  const target = targetText(goal);
  return (
    <Sheet title={goal.label} onClose={onClose}>
      {goal.better && (
        <Stack row wrap>
          {target && <Pill tone="accent" icon="flag-outline" label={t('targetIs', {target})} />}
          <Pill
            icon={goal.better === 'higher' ? 'arrow-up' : 'arrow-down'}
            label={t(`better.${goal.better}`)}
          />
        </Stack>
      )}
      <TrendChart weeks={weeks} readingOf={row => resultIn(row, goal.key)} />
      <Group>
        {weeks.map(({id, week, weekStart, row}) => {
          const result = resultIn(row, goal.key);
          return (
            <Row
              key={id}
              title={week}
              subtitle={format.day(weekStart, 'date')}
              trailing={
                <>
                  {result?.tier && <TierPill tier={result.tier} />}
                  <Text variant="strong">{words.reading(result)}</Text>
                </>
              }
            />
          );
        })}
      </Group>
    </Sheet>
  );
};

export default MetricSheet;
