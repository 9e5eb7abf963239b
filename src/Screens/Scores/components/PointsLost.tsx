import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {costsOf} from '../../../../domain/scores/metrics';
import type {ScoreRow} from '../../../../domain/scores/records';
import {Card, ProgressBar, Section, Stack, Text} from '../../../Components';

const SHOWN = 3;

const PointsLost = ({row}: {row: ScoreRow}): ReactNode => {
  const {t} = useTranslation('scores');
  const costs = costsOf(row).slice(0, SHOWN);
  const [costliest] = costs;
  if (!costliest) return null;
  return (
    <Card label={t('progress.costs')}>
      <Section title={t('progress.costs')}>
        {costs.map(({key, label, points}) => (
          <Stack key={key} gap={6}>
            <Stack row>
              <Text grow>{label}</Text>
              <Text variant="label" color="caution">
                {t('pointsLost', {points: points.toFixed(1)})}
              </Text>
            </Stack>
            <ProgressBar share={points / costliest.points} tone="caution" />
          </Stack>
        ))}
      </Section>
    </Card>
  );
};

export default PointsLost;
