import {Group, Stack, Text, ThemeIcon, Title} from '@mantine/core';
import type {ReactNode} from 'react';
import {IoWarningOutline} from 'react-icons/io5';

interface Props {
  title: string;
  detail: string;
  children: ReactNode;
}

/** A part of a page that a person should look at before going on. */
const Attention = ({title, detail, children}: Props): ReactNode => (
  <Stack gap="xs">
    <Group gap="sm" wrap="nowrap" align="flex-start">
      <ThemeIcon variant="light" color="caution" size={32} radius="50%">
        <IoWarningOutline size={18} aria-hidden />
      </ThemeIcon>
      <div>
        <Title order={3} size={14} fw={700}>
          {title}
        </Title>
        <Text c="dimmed" fz={13}>
          {detail}
        </Text>
      </div>
    </Group>
    {children}
  </Stack>
);

export default Attention;
