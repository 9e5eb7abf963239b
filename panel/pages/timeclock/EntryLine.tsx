import {ActionIcon, Box, Group, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCreateOutline, IoTrashOutline} from 'react-icons/io5';
import type {Entry} from '../../../domain/timeclock/timecards';
import {useEntryText} from '../../../src/hooks/timeclock/useEntryText';
import {Status} from '../../components';
import type {Task} from './TaskModal';

const CORRECTIONS = [
  {name: 'change', Icon: IoCreateOutline},
  {name: 'remove', Icon: IoTrashOutline},
] as const;

const EntryLine = ({entry, onTask}: {entry: Entry; onTask?(task: Task): void}): ReactNode => {
  const {t} = useTranslation('timeclock');
  const text = useEntryText();
  const standing = text.standing(entry);
  const title = t(`types.${entry.type}`);
  const struck = entry.verdict === 'accepted' ? {} : {td: 'line-through', c: 'dimmed'};
  return (
    <Group
      role="group"
      aria-label={`${title}, ${text.time(entry)}`}
      gap="xs"
      align="flex-start"
      wrap="nowrap">
      <Text size="sm" fw={700} w={104} flex="none" {...struck}>
        {text.time(entry)}
      </Text>
      <Box flex={1} miw={0}>
        <Group gap="xs">
          <Text size="sm">{title}</Text>
          {standing && <Status {...standing} />}
        </Group>
        {text.history(entry).map(line => (
          <Text key={line} size="xs" c="dimmed" style={{overflowWrap: 'anywhere'}}>
            {line}
          </Text>
        ))}
      </Box>
      {onTask &&
        !entry.removed &&
        CORRECTIONS.map(({name, Icon}) => (
          <ActionIcon
            key={name}
            variant="subtle"
            color="neutral"
            title={t(`correct.${name}`)}
            aria-label={t(`correct.${name}`)}
            onClick={() => onTask({name, entry})}>
            <Icon />
          </ActionIcon>
        ))}
    </Group>
  );
};

export default EntryLine;
