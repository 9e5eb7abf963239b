import {useEffect, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const Pulse = ({
  children,
  style,
}: {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode => {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, {duration: 1000}), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);
  const pulsing = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return <Animated.View style={[style, pulsing]}>{children}</Animated.View>;
};

export default Pulse;
