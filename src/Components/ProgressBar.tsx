import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../constant/colors';
import {useColors} from '../hooks/useColors';

/** Decoration beside a figure that is also written out. */
const ProgressBar = ({share, tone = 'accent'}: {share: number; tone?: Tone}): ReactNode => {
  const colors = useColors();
  const percent = Math.min(Math.max(share || 0, 0), 1) * 100;
  return (
    <View aria-hidden style={[styles.bar, {backgroundColor: colors.divider}]}>
      <View style={[styles.bar, {width: `${percent}%`, backgroundColor: colors[tone]}]} />
    </View>
  );
};

const styles = StyleSheet.create({bar: {height: 4, borderRadius: 2}});

export default ProgressBar;
