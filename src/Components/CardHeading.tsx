import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Tone} from '../constant/colors';
import Avatar from './Avatar';
import type {IconName} from './Icon';
import IconTile from './IconTile';
import Stack from './Stack';
import Text from './Text';

const MARK = 40;

interface Props {
  title: string;
  subtitle?: string;
  /** Without one, the title is a person's name and gets their initials. */
  icon?: IconName;
  tone?: Tone;
  /** Opposite the title, or below a long one. */
  aside?: ReactNode;
}

const CardHeading = ({title, subtitle, icon, tone, aside}: Props): ReactNode => (
  <Stack row gap={12} align="flex-start">
    {icon ? (
      <IconTile icon={icon} tone={tone} size={MARK} square />
    ) : (
      <Avatar name={title} size={MARK} />
    )}
    <Stack row wrap grow justify="space-between" gap={4}>
      <Stack gap={1} justify="center" style={styles.words}>
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </Stack>
      {aside}
    </Stack>
  </Stack>
);

const styles = StyleSheet.create({words: {minHeight: MARK, flexShrink: 1}});

export default CardHeading;
