import {Group, Stack, Text, Title} from '@mantine/core';
import {useDocumentTitle} from '@mantine/hooks';
import type {ReactNode} from 'react';

interface Props {
  title: string;
  summary?: string;
  actions?: ReactNode;
  children: ReactNode;
}

const Page = ({title, summary, actions, children}: Props): ReactNode => {
  useDocumentTitle(`${title} · Vanward`);
  return (
    <Stack maw={1400} mx="auto">
      <Group justify="space-between">
        <div>
          <Title order={1} size={24}>
            {title}
          </Title>
          {summary && (
            <Text c="dimmed" size="sm" maw={720}>
              {summary}
            </Text>
          )}
        </div>
        <Group gap="sm" className="no-print">
          {actions}
        </Group>
      </Group>
      {children}
    </Stack>
  );
};

export default Page;
