import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius} from '../../constant/measures';
import {useColors} from '../../hooks/useColors';
import Text from '../Text';
import Touch from '../Touch';
import type {Choice} from './Chips';

/** Two to four views of one screen. */
const Segmented = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: Choice<Value>): ReactNode => {
  const colors = useColors();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.box, {backgroundColor: colors.inset, borderColor: colors.divider}]}>
      {options.map(option => (
        <Touch
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          haptic="choice"
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && {backgroundColor: colors.brand}]}>
          <Text variant="label" color={option.value === value ? 'onFill' : 'secondary'} center>
            {option.label}
          </Text>
        </Touch>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {flexDirection: 'row', padding: 2, borderWidth: 1, borderRadius: radius.control},
  segment: {flexGrow: 1, flexShrink: 1, paddingHorizontal: 6, borderRadius: radius.control - 2},
});

export default Segmented;
