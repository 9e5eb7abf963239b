import {Alert, Button, Group, Stack, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd} from 'react-icons/io5';
import {isReviewable, type Exception} from '../../../../domain/timeclock/exceptions';
import {totalsOf} from '../../../../domain/timeclock/hours';
import type {Entry} from '../../../../domain/timeclock/timecards';
import {useEntryText} from '../../../../src/hooks/timeclock/useEntryText';
import {useFormat} from '../../../../src/hooks/useFormat';
import {Card} from '../../../components';
import type {WeekRow} from '../hooks/useWeekRows';
import EntryLine from './EntryLine';
import type {Task} from './TaskDialog';

const remedyFor = ({kind, entry}: Exception): Task =>
  isReviewable(kind)
    ? {name: 'review', entry, kind}
    : {name: 'add', date: entry.date, type: kind === 'missingOut' ? 'out' : 'mealEnd'};

interface Props {
  date: string;
  entries: Entry[];
  row: WeekRow;
  /** Left out for someone who may only read. */
  onTask?(task: Task): void;
}

const DayCard = ({date, entries, row, onTask}: Props): ReactNode => {
  const {t} = useTranslation('timeclock');
  const format = useFormat();
  const {hours} = useEntryText();
  const onCorrect = row.approval ? undefined : onTask;

  const alert = (exception: Exception): ReactNode => (
    <Alert key={exception.kind} color="caution" role="note" p="xs">
      <Group justify="flex-end" gap="xs">
        <Text size="sm" flex="1 1 220px">
          <b>{t(`exceptions.${exception.kind}`)}.</b> {t(`explanations.${exception.kind}`)}
        </Text>
        {onTask && (
          <Button
            variant="default"
            size="xs"
            flex="none"
            onClick={() => onTask(remedyFor(exception))}>
            {t(isReviewable(exception.kind) ? 'review.title' : 'correct.supply')}
          </Button>
        )}
      </Group>
    </Alert>
  );

  const aside = (
    <Group gap="xs">
      {onCorrect && (
        <Button
          variant="subtle"
          size="xs"
          leftSection={<IoAdd aria-hidden />}
          onClick={() => onCorrect({name: 'add', date, type: 'in'})}>
          {t('correct.add')}
        </Button>
      )}
      <Text fw={700}>{hours(totalsOf(entries).worked)}</Text>
    </Group>
  );

  return (
    <Card title={format.day(date)} aside={aside}>
      <Stack gap={2}>
        {entries.map(entry => (
          <Stack key={entry.id} gap={6}>
            <EntryLine entry={entry} onTask={onCorrect} />
            {row.exceptions.filter(exception => exception.entry === entry).map(alert)}
          </Stack>
        ))}
      </Stack>
    </Card>
  );
};

export default DayCard;
