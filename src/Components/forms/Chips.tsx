import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {radius} from '../../constant/measures';
import {useColors} from '../../hooks/useColors';
import Stack from '../Stack';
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

/** One of several, in a row that scrolls sideways or wraps. */
const Chips = <Value extends string>({
  label,
  options,
  value,
  onChange,
  wrap,
}: Choice<Value> & {wrap?: boolean}): ReactNode => {
  const colors = useColors();
  const chips = (
    <Stack row wrap={wrap} role="radiogroup" aria-label={label} style={styles.chips}>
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
    </Stack>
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
  scroller: {flexGrow: 0, flexShrink: 0},
  chips: {rowGap: 0},
  target: {maxWidth: '100%'},
  chip: {paddingHorizontal: 16, paddingVertical: 8, borderWidth: 1, borderRadius: radius.pill},
});

export default Chips;
