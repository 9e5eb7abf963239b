import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {gradeOf, targetText, trendOf, type Goal} from '../../../../domain/scores/metrics';
import type {MetricResult} from '../../../../domain/scores/records';
import type {Grade} from '../../../../domain/scores/tiers';
import {IconTile, ProgressBar, Stack, Text, Touch, type IconName} from '../../../Components';
import {gradeTone, TREND_TONES} from '../../../hooks/scores/tones';
import {useScoreWording} from '../../../hooks/scores/useScoreWording';

const ICONS: Record<Grade, IconName> = {
  top: 'checkmark',
  good: 'flag-outline',
  weak: 'alert',
  poor: 'warning-outline',
};

interface Props {
  goal: Goal;
  result: MetricResult | undefined;
  before: MetricResult | undefined;
  onPress(): void;
}

const MetricRow = ({goal, result, before, onPress}: Props): ReactNode => {
  const {t} = useTranslation('scores');
  const value = useScoreWording().reading(result);
  const grade = result && gradeOf(result, goal);
  const tone = gradeTone(grade);
  const target = targetText(goal);
  const trend = trendOf(before?.value, result?.value, goal.better);
  const change = trend && trend !== 'same' ? t(`trends.${trend}`) : undefined;
  const verdict = grade && t(grade === 'top' ? 'onTarget' : 'offTarget');
  const detail = [
    goal.source === 'byHand' ? verdict : (result?.tier ?? verdict),
    target && t('targetIs', {target}),
  ].filter(Boolean);
  return (
    <Touch
      aria-label={[`${goal.label}: ${value}`, ...detail, change].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}>
      <Stack row gap={10}>
        <IconTile icon={grade ? ICONS[grade] : 'stats-chart-outline'} tone={tone} size={32} />
        <Stack grow gap={1}>
          <Text variant="strong">{goal.label}</Text>
          {detail.length > 0 && <Text variant="caption">{detail.join(' · ')}</Text>}
        </Stack>
        <Stack gap={0} align="flex-end" style={styles.value}>
          <Text variant={result?.value === null ? 'secondary' : 'section'} color={grade && tone}>
            {value}
          </Text>
          {trend && change && (
            <Text variant="micro" color={TREND_TONES[trend]}>
              {change}
            </Text>
          )}
        </Stack>
      </Stack>
      {typeof result?.score === 'number' && <ProgressBar share={result.score / 100} tone={tone} />}
    </Touch>
  );
};

const styles = StyleSheet.create({row: {gap: 10, padding: 14}, value: {maxWidth: '45%'}});

export default MetricRow;
