import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../hooks/useColors';
import Text from './Text';

/** An unread or waiting count. Zero shows nothing. */
const Count = ({value, max = 99}: {value: number; max?: number}): ReactNode => {
  const colors = useColors();
  if (value <= 0) return null;
  return (
    <View style={[styles.count, {backgroundColor: colors.dangerFill}]}>
      <Text variant="micro" color="onFill" center maxFontSizeMultiplier={1.3}>
        {value > max ? `${max}+` : value}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  count: {minWidth: 19, paddingHorizontal: 5, paddingVertical: 2, borderRadius: 10},
});

export default Count;
