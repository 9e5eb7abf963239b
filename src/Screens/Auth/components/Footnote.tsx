import type {ReactNode} from 'react';
import {Icon, Stack, Text, type IconName} from '../../../Components';

const Footnote = ({icon, text}: {icon: IconName; text: string}): ReactNode => (
  <Stack row justify="center" gap={6}>
    <Icon name={icon} size={14} color="secondary" />
    <Text variant="caption">{text}</Text>
  </Stack>
);

export default Footnote;
