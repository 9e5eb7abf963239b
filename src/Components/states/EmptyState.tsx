import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../../constant/colors';
import {useColors} from '../../hooks/useColors';
import Button from '../Button';
import type {IconName} from '../Icon';
import IconTile from '../IconTile';
import Stack from '../Stack';
import Text from '../Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: {label: string; onPress(): void};
}

const EmptyState = ({icon, title, message, tone = 'accent', action}: Props): ReactNode => (
  <Stack align="center" gap={16} style={styles.state}>
    <View style={styles.mark}>
      <View style={[StyleSheet.absoluteFill, styles.halo, {backgroundColor: useColors()[tone]}]} />
      <IconTile icon={icon} tone={tone} size={88} />
    </View>
    <Stack gap={6}>
      <Text variant="header" role="heading" aria-level={2} center>
        {title}
      </Text>
      <Text color="secondary" center>
        {message}
      </Text>
    </Stack>
    {action && <Button look="tinted" compact {...action} />}
  </Stack>
);

const styles = StyleSheet.create({
  state: {paddingHorizontal: 24, paddingVertical: 28},
  mark: {padding: 6},
  // A tint alone is lost on a muted page.
  halo: {borderRadius: 50, opacity: 0.1},
});

export default EmptyState;
