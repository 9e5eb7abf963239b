import {Group, Progress, Stack, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {tierTone} from '../../../../src/hooks/scores/tones';
import {useScoreWording} from '../../../../src/hooks/scores/useScoreWording';
import type {Standing} from '../../../../src/hooks/scores/useStanding';
import {Card} from '../../../components';

const TierCounts = ({standing: {week, tiers, places}}: {standing: Standing}): ReactNode => {
  const words = useScoreWording();
  return (
    <Card title={words.dates(week.weekStart)}>
      <Stack gap={6}>
        {tiers.map(({standing, rows: {length}}) => (
          <Group
            key={standing}
            role="group"
            aria-label={`${words.standing(standing)}: ${length}`}
            gap="sm"
            wrap="nowrap">
            <Text size="sm" w={96} truncate>
              {words.standing(standing)}
            </Text>
            <Progress
              aria-hidden
              flex={1}
              color={tierTone(standing)}
              value={(100 * length) / places.length}
            />
            <Text size="sm" fw={700} ta="right" miw={32}>
              {length}
            </Text>
          </Group>
        ))}
      </Stack>
    </Card>
  );
};

export default TierCounts;
