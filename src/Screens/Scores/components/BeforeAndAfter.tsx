import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {trendOf} from '../../../../domain/scores/metrics';
import type {CoachingNote} from '../../../../domain/scores/records';
import {Card, Pill, Stack, Text} from '../../../Components';
import {radius} from '../../../constant/measures';
import {TREND_TONES} from '../../../hooks/scores/tones';

const SIDES = ['before', 'after'] as const;

const BeforeAndAfter = ({metric}: {metric: NonNullable<CoachingNote['metric']>}): ReactNode => {
  const {t} = useTranslation('scores');
  const trend = trendOf(metric.before?.value, metric.after?.value, metric.better);
  return (
    <Card style={styles.box}>
      <Stack row wrap justify="space-between">
        <Text variant="label">{metric.label}</Text>
        {trend && <Pill tone={TREND_TONES[trend]} label={t(`trends.${trend}`)} />}
      </Stack>
      <Stack row align="flex-start">
        {SIDES.map(side => {
          const reading = metric[side];
          const heading = t(`notes.${side}`);
          const text = reading?.text ?? t(side === 'before' ? 'noData' : 'notes.notYet');
          return (
            <Stack
              key={side}
              grow
              gap={0}
              accessible
              role="group"
              aria-label={`${heading}: ${text}`}>
              <Text variant="caption">{heading}</Text>
              {reading && <Text variant="caption">{reading.week}</Text>}
              <Text variant={reading ? 'section' : 'secondary'}>{text}</Text>
            </Stack>
          );
        })}
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({box: {gap: 6, padding: 10, borderRadius: radius.control}});

export default BeforeAndAfter;
