import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TARGET} from '../constant/measures';
import type {Haptic} from '../device/ports';
import {useHaptics} from '../hooks/useHaptics';

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  haptic?: Haptic;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a thumb-sized button that shows the press. */
const Touch = ({
  onPress,
  haptic = 'tap',
  role = 'button',
  style,
  disabled,
  ...rest
}: TouchProps): ReactNode => {
  const vibrate = useHaptics();
  return (
    <Pressable
      role={role}
      {...rest}
      disabled={disabled}
      onPress={() => {
        vibrate(haptic);
        onPress();
      }}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  target: {minHeight: TARGET, minWidth: TARGET, justifyContent: 'center'},
  pressed: {opacity: 0.7, transform: [{scale: 0.98}]},
  disabled: {opacity: 0.45},
});

export default Touch;
