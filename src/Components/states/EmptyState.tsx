import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Tone} from '../../constant/colors';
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

const EmptyState = ({icon, title, message, tone, action}: Props): ReactNode => (
  <Stack align="center" gap={16} style={styles.state}>
    <IconTile icon={icon} tone={tone} size={96} />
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

const styles = StyleSheet.create({state: {paddingHorizontal: 24, paddingVertical: 28}});

export default EmptyState;
