import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Tone} from '../constant/colors';
import Card from './Card';
import Text from './Text';

/** Characters. A longer value is set smaller, to fit a third of a small phone. */
const FULL_SIZE_UP_TO = 6;

interface Props {
  label: string;
  value: string | number;
  tone?: Tone;
  onPress?(): void;
}

/** One figure in a row of them. */
const StatTile = ({label, value, tone, onPress}: Props): ReactNode => (
  <Card label={`${label}: ${value}`} tint={tone} onPress={onPress} style={styles.tile}>
    <Text
      variant="section"
      color={tone}
      center
      maxFontSizeMultiplier={1.2}
      style={String(value).length > FULL_SIZE_UP_TO && styles.long}>
      {value}
    </Text>
    <Text variant="caption" color={tone} center maxFontSizeMultiplier={1.2}>
      {label}
    </Text>
  </Card>
);

const styles = StyleSheet.create({
  tile: {flex: 1, gap: 2, justifyContent: 'flex-start', paddingHorizontal: 2, paddingVertical: 10},
  long: {fontSize: 14},
});

export default StatTile;
