import {Group, Stack, Text, TextInput} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useScoreWording} from '../../../../src/hooks/scores/useScoreWording';
import type {FileWeek} from '../hooks/useFileWeeks';

/** One week of a file: its label, its dates to confirm, and whatever else is said of it. */
const WeekDates = ({week, children}: {week: FileWeek<unknown>; children: ReactNode}): ReactNode => {
  const {t} = useTranslation('scores');
  const words = useScoreWording();
  const {weekStart, otherStart, fault} = week;
  const label = week.week || t('week');
  return (
    <Group role="group" aria-label={label} bg="var(--pageMuted)" bdrs="md" p="md" gap="lg">
      <Stack gap={0} miw={180}>
        <Text fw={800} size="lg">
          {label}
        </Text>
        {fault !== 'undated' && (
          <Text size="sm" c="dimmed">
            {words.dates(weekStart)}
          </Text>
        )}
      </Stack>
      <Stack gap={6} flex="1 1 240px">
        <Group gap="xs">{children}</Group>
        {otherStart && (
          <Text size="sm" c="caution">
            {t('review.twoStarts', {date: otherStart})}
          </Text>
        )}
      </Stack>
      <TextInput
        type="date"
        label={t('review.firstDay')}
        value={weekStart}
        onChange={event => week.setStart(event.currentTarget.value)}
        error={fault && t(`review.${fault}`)}
        w={180}
      />
    </Group>
  );
};

export default WeekDates;
