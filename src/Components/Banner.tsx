import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {tintOf, type Tone} from '../constant/colors';
import {radius} from '../constant/measures';
import {useColors} from '../hooks/useColors';
import {useSpoken} from '../hooks/useSpoken';
import Icon, {type IconName} from './Icon';
import Stack from './Stack';
import Text from './Text';
import Touch from './Touch';

export const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  caution: 'warning',
  danger: 'alert-circle',
};

interface Props {
  /** Nothing shows without it, so a form can pass its error straight in. */
  message: string | undefined;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress(): void};
}

const Banner = ({message, detail, tone = 'accent', icon, action}: Props): ReactNode => {
  const colors = useColors();
  useSpoken(tone === 'danger' ? message : undefined);
  if (!message) return null;
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[
        styles.banner,
        {backgroundColor: colors[tintOf(tone)], borderLeftColor: colors[tone]},
      ]}>
      <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />
      <Stack grow gap={2}>
        <Text variant="label" color={tone}>
          {message}
        </Text>
        {detail ? (
          <Text variant="secondary" color="text">
            {detail}
          </Text>
        ) : null}
        {action && (
          <Touch onPress={action.onPress} style={styles.action}>
            <Text variant="label" color={tone} style={styles.link}>
              {action.label}
            </Text>
          </Touch>
        )}
      </Stack>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: 12,
    borderLeftWidth: 4,
    borderRadius: radius.tag,
  },
  action: {alignSelf: 'flex-start', marginBottom: -10, marginTop: -6},
  link: {textDecorationLine: 'underline'},
});

export default Banner;
