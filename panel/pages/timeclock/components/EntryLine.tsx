import {Box, Flex, Group, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCreateOutline, IoTrashOutline} from 'react-icons/io5';
import type {Entry} from '../../../../domain/timeclock/timecards';
import {useEntryText} from '../../../../src/hooks/timeclock/useEntryText';
import {IconButton, Status} from '../../../components';
import type {Task} from './TaskDialog';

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
      gap={0}
      align="flex-start"
      wrap="nowrap">
      <Flex flex={1} wrap="wrap" columnGap="xs" py={7}>
        <Text size="sm" fw={700} miw={104} flex="none" {...struck}>
          {text.time(entry)}
        </Text>
        <Box flex="1 1 160px" miw={0}>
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
      </Flex>
      {onTask &&
        !entry.removed &&
        CORRECTIONS.map(({name, Icon}) => (
          <IconButton
            key={name}
            Icon={Icon}
            label={t(`correct.${name}`)}
            onClick={() => onTask({name, entry})}
          />
        ))}
    </Group>
  );
};

export default EntryLine;
