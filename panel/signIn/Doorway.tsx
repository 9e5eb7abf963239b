import {Center, Group, Paper, Stack, Text, Title} from '@mantine/core';
import {useDocumentTitle} from '@mantine/hooks';
import {createContext, use, type ReactNode} from 'react';
import mark from '../mark.svg';

/** The ways out of the current step, shown under its card. */
export const ExitsContext = createContext<ReactNode>(null);

const circle = (corner: string, radius: number): string =>
  `radial-gradient(circle at ${corner}, color-mix(in srgb, var(--accent) 8%, transparent) ${radius}px, transparent ${radius + 1}px)`;

interface Props {
  title: string;
  summary?: string;
  children?: ReactNode;
}

/** The frame of every page before the panel itself. */
const Doorway = ({title, summary, children}: Props): ReactNode => {
  useDocumentTitle(`${title} · Vanward`);
  return (
    <Center
      component="main"
      mih="100vh"
      p="md"
      bg={`${circle('100% 0', 300)}, ${circle('0 100%', 220)}`}>
      <Stack w={460} maw="100%">
        <Group justify="center" gap="sm">
          <img src={mark} alt="" width={40} height={40} />
          <Text fw={800} fz={26} c="brand">
            Vanward
          </Text>
        </Group>
        <Paper withBorder radius={24} p={{base: 'lg', xs: 'xl'}}>
          <Stack>
            <div>
              <Title order={1} size={24}>
                {title}
              </Title>
              {summary && (
                <Text c="dimmed" size="sm" mt={4} style={{overflowWrap: 'anywhere'}}>
                  {summary}
                </Text>
              )}
            </div>
            {children}
          </Stack>
        </Paper>
        {use(ExitsContext)}
      </Stack>
    </Center>
  );
};

export default Doorway;
