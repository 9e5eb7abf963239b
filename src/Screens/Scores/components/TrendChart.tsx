import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-gifted-charts';
import type {Reading, ScoreRow} from '../../../../domain/scores/records';
import {Stack, Text} from '../../../Components';
import type {DriverWeek} from '../../../hooks/scores/useDriverScores';
import {useColors} from '../../../hooks/useColors';
import {useFormat} from '../../../hooks/useFormat';

const HEIGHT = 72;
/** The lowest value is drawn this far up, so that the line never lies on the chart's edge. */
const FLOOR = 0.25;

interface Props {
  /** Newest first. */
  weeks: DriverWeek[];
  readingOf(row: ScoreRow): Reading | undefined;
}

/** A line through the weeks that have a value, with each value written under its point. */
const TrendChart = ({weeks, readingOf}: Props): ReactNode => {
  const {accent} = useColors();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const points = [...weeks].reverse().flatMap(({weekStart, row}) => {
    const {text, value = null} = readingOf(row) ?? {};
    return value === null ? [] : [{date: format.day(weekStart, 'date'), text, value}];
  });
  if (points.length < 2) return null;
  const values = points.map(point => point.value);
  const low = Math.min(...values);
  const range = Math.max(...values) - low;
  const column = width / points.length;
  return (
    <View
      accessible
      role="img"
      aria-label={points.map(({date, text}) => `${date}: ${text}`).join(', ')}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      <View aria-hidden style={styles.plot}>
        {width > 0 && (
          <LineChart
            data={values.map(value => ({
              value: 100 * (FLOOR + (1 - FLOOR) * (range ? (value - low) / range : 0.5)),
            }))}
            maxValue={110}
            width={width}
            height={HEIGHT}
            spacing={column}
            initialSpacing={column / 2}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            hideAxesAndRules
            disableScroll
            areaChart
            thickness={2.5}
            color={accent}
            dataPointsColor={accent}
            dataPointsRadius={4}
            startFillColor={accent}
            endFillColor={accent}
            startOpacity={0.22}
            endOpacity={0.01}
          />
        )}
      </View>
      <Stack row gap={0} align="flex-start">
        {points.map(({date, text}) => (
          <Stack key={date} grow gap={0}>
            <Text variant="micro" center allowFontScaling={false}>
              {text}
            </Text>
            <Text variant="micro" color="secondary" center maxFontSizeMultiplier={1.3}>
              {date}
            </Text>
          </Stack>
        ))}
      </Stack>
    </View>
  );
};

const styles = StyleSheet.create({plot: {height: HEIGHT + 20, overflow: 'hidden'}});

export default TrendChart;
