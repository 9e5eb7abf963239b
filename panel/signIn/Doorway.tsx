import {Center, Paper, Stack, Text, Title} from '@mantine/core';
import type {ReactNode} from 'react';
import mark from '../mark.svg';

/** The frame of every page before the panel itself. */
const Doorway = ({
  title,
  summary,
  children,
}: {
  title: string;
  summary?: string;
  children?: ReactNode;
}): ReactNode => (
  <Center component="main" mih="100vh" p="md">
    <Paper withBorder radius={24} p="xl" w={440} maw="100%">
      <Stack>
        <img src={mark} alt="" width={48} height={48} />
        <Title order={1} size={24}>
          {title}
        </Title>
        {summary && (
          <Text c="dimmed" size="sm">
            {summary}
          </Text>
        )}
        {children}
      </Stack>
    </Paper>
  </Center>
);

export default Doorway;
