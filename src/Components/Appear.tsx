import {useEffect, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const SPRING = {mass: 0.5, stiffness: 100, damping: 15};

interface Props {
  children: ReactNode;
  /** The points that it drops from. */
  drop?: number;
  /** The share of its size that it grows by. */
  swell?: number;
  style?: StyleProp<ViewStyle>;
}

/** Springs into view as it mounts. */
const Appear = ({children, drop = 0, swell = 0, style}: Props): ReactNode => {
  const away = useSharedValue(useReducedMotion() ? 0 : 1);
  useEffect(() => away.set(withSpring(0, SPRING)), [away]);
  const arriving = useAnimatedStyle(() => ({
    opacity: 1 - away.get(),
    transform: [{translateY: -drop * away.get()}, {scale: 1 - swell * away.get()}],
  }));
  return <Animated.View style={[style, arriving]}>{children}</Animated.View>;
};

export default Appear;
