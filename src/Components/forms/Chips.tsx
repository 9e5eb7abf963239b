import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {GUTTER, radius} from '../../constant/measures';
import {useColors} from '../../hooks/useColors';
import Text from '../Text';
import Touch from '../Touch';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
}

export interface Choice<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** One of several, in a row that wraps, or scrolls from one edge of the screen to the other. */
const Chips = <Value extends string>({
  label,
  options,
  value,
  onChange,
  wrap,
}: Choice<Value> & {wrap?: boolean}): ReactNode => {
  const colors = useColors();
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.chips, wrap ? styles.wrapping : styles.scrolling]}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.value}
            role="radio"
            aria-checked={chosen}
            haptic="choice"
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View
              style={[
                styles.chip,
                {
                  backgroundColor: chosen ? colors.accentFill : colors.card,
                  borderColor: chosen ? colors.accentFill : colors.divider,
                },
              ]}>
              <Text variant="label" color={chosen ? 'onFill' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
  return wrap ? (
    chips
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}>
      {chips}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER},
  chips: {flexDirection: 'row', columnGap: 8},
  wrapping: {flexWrap: 'wrap'},
  scrolling: {paddingHorizontal: GUTTER},
  target: {maxWidth: '100%', paddingVertical: 4},
  chip: {paddingHorizontal: 16, paddingVertical: 8, borderWidth: 1, borderRadius: radius.pill},
});

export default Chips;
