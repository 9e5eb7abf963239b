import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {ColorRole} from '../constant/colors';
import {CONTROL_HEIGHT, radius, shadow} from '../constant/measures';
import {useColors} from '../hooks/useColors';
import Icon, {type IconName} from './Icon';
import Stack from './Stack';
import Text from './Text';
import Touch, {type TouchProps} from './Touch';

const LOOKS = {
  primary: {fill: 'brand', text: 'onFill'},
  accent: {fill: 'accentFill', text: 'onFill'},
  danger: {fill: 'dangerFill', text: 'onFill'},
  tinted: {fill: 'accentTint', text: 'accent'},
  dangerTinted: {fill: 'dangerTint', text: 'danger'},
  quiet: {fill: 'neutralTint', text: 'text'},
  outline: {border: 'outline', text: 'brandText'},
  link: {text: 'accent'},
  dangerLink: {text: 'danger'},
} as const;

interface Props extends TouchProps {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  compact?: boolean;
  /** Its share of the spare width in a `ButtonRow`. */
  grow?: number;
}

const Button = ({
  label,
  look = 'primary',
  icon,
  busy,
  compact,
  grow,
  onPress,
  style,
  ...rest
}: Props): ReactNode => {
  const colors = useColors();
  const {fill, border, text}: {fill?: ColorRole; border?: ColorRole; text: ColorRole} = LOOKS[look];
  const bare = !fill && !border;
  const small = compact || bare;
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      haptic={look === 'primary' ? 'submit' : 'tap'}
      {...rest}
      onPress={() => busy || onPress()}
      style={[
        styles.button,
        !small && styles.tall,
        !small && look === 'primary' && styles.raised,
        bare && styles.bare,
        {flexGrow: grow, backgroundColor: fill && colors[fill]},
        border && {borderWidth: 1, borderColor: colors[border]},
        style,
      ]}>
      {/* The label keeps its place under the spinner, so that no button changes width. */}
      <Stack row style={[styles.label, busy && styles.unseen]}>
        {icon && <Icon name={icon} size={18} color={text} />}
        <Text variant={small ? 'label' : 'section'} color={text} center>
          {label}
        </Text>
      </Stack>
      {busy && (
        <ActivityIndicator color={colors[text]} aria-hidden style={StyleSheet.absoluteFill} />
      )}
    </Touch>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  tall: {minHeight: CONTROL_HEIGHT},
  raised: {boxShadow: shadow.action},
  bare: {paddingHorizontal: 4},
  label: {flexShrink: 1},
  unseen: {opacity: 0},
});

export default Button;
