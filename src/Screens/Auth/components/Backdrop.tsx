import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../../hooks/useColors';

const SIZE = 260;

const Backdrop = (): ReactNode => {
  const circle = [styles.circle, {backgroundColor: useColors().accentTint}];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip]}>
      <View style={[circle, styles.upper]} />
      <View style={[circle, styles.lower]} />
    </View>
  );
};

const styles = StyleSheet.create({
  clip: {overflow: 'hidden', pointerEvents: 'none'},
  circle: {position: 'absolute', width: SIZE, height: SIZE, borderRadius: SIZE / 2, opacity: 0.7},
  upper: {top: -110, right: -90},
  lower: {bottom: -150, left: -110},
});

export default Backdrop;
