import {Alert, Button, Group, Stack, Text} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {groupBy} from '../../../../domain/core/lists';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useEntryText} from '../../../../src/hooks/timeclock/useEntryText';
import {useFormat} from '../../../../src/hooks/useFormat';
import {Dialog} from '../../../components';
import {useApprove} from '../hooks/useApprove';
import type {WeekRow} from '../hooks/useWeekRows';
import DayCard from './DayCard';
import TaskDialog, {type Task} from './TaskDialog';

const TimecardDrawer = ({row, onClose}: {row: WeekRow; onClose(): void}): ReactNode => {
  const {t} = useTranslation('timeclock');
  const format = useFormat();
  const {hours} = useEntryText();
  const decides = useCompany().can('writeAll', 'timecards');
  const approve = useApprove();
  const [task, setTask] = useState<Task>();
  const {approval} = row;
  const doubtful = new Set(row.exceptions.map(({entry}) => entry.date));
  const days = [...groupBy(row.entries, entry => entry.date)].sort(
    ([a], [b]) => Number(doubtful.has(b)) - Number(doubtful.has(a)),
  );

  return (
    <Dialog drawer size={620} title={row.name} onClose={onClose}>
      <Stack>
        <Group justify="space-between">
          <div>
            <Text size="sm" c="dimmed">
              {t('week.of', {date: format.day(row.weekStart, 'withYear')})}
            </Text>
            <Text fz={24} fw={800}>
              {hours(row.worked)}
            </Text>
          </div>
          {decides && approval && (
            <Button variant="default" onClick={() => setTask({name: 'reopen'})}>
              {t('reopen.title')}
            </Button>
          )}
          {decides && row.ready && (
            <Button loading={approve.busy} onClick={() => approve.run([row])}>
              {t('approve.one')}
            </Button>
          )}
        </Group>
        {approval && (
          <Alert color="success" role="note" py="xs">
            {t('approvedBy', {name: approval.byName, moment: format.moment(approval.at)})}
          </Alert>
        )}
        {days.map(([date, entries]) => (
          <DayCard
            key={date}
            date={date}
            entries={entries}
            row={row}
            onTask={decides ? setTask : undefined}
          />
        ))}
      </Stack>
      {task && <TaskDialog task={task} card={row} onClose={() => setTask(undefined)} />}
    </Dialog>
  );
};

export default TimecardDrawer;
