import {Group, Paper, Stack, Title} from '@mantine/core';
import type {ReactNode} from 'react';

interface Props {
  title?: string;
  aside?: ReactNode;
  children: ReactNode;
}

const Card = ({title, aside, children}: Props): ReactNode => (
  <Paper component="section" aria-label={title} withBorder radius="lg" p={{base: 'md', sm: 'lg'}}>
    <Stack>
      {title && (
        <Group justify="space-between" gap="xs">
          <Title order={2} size={16} fw={700}>
            {title}
          </Title>
          {aside}
        </Group>
      )}
      {children}
    </Stack>
  </Paper>
);

export default Card;
