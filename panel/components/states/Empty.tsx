import {Stack, Text, ThemeIcon} from '@mantine/core';
import type {ReactNode} from 'react';
import type {IconType} from 'react-icons';
import type {Tone} from '../../../src/constant/colors';

interface Props {
  Icon: IconType;
  title: string;
  message: string;
  tone?: Tone;
  children?: ReactNode;
}

const Empty = ({Icon, title, message, tone = 'accent', children}: Props): ReactNode => (
  <Stack align="center" gap="xs" px="md" py={48} ta="center">
    <ThemeIcon variant="light" color={tone} size={88} radius="50%">
      <Icon size={42} aria-hidden />
    </ThemeIcon>
    <Text fw={700} size="lg">
      {title}
    </Text>
    <Text c="dimmed" size="sm" maw={440}>
      {message}
    </Text>
    {children}
  </Stack>
);

export default Empty;
