import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../constant/colors';
import Chevron from './Chevron';
import type {IconName} from './Icon';
import IconTile from './IconTile';
import Stack from './Stack';
import Text from './Text';
import Touch, {type TouchProps} from './Touch';

interface Props extends Pick<TouchProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
}

const Row = ({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  ...touch
}: Props): ReactNode => {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Stack grow gap={1}>
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </Stack>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touch {...touch} onPress={onPress} style={styles.row}>
      {content}
      {!touch.role && <Chevron />}
    </Touch>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12},
});

export default Row;
