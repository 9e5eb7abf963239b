import {Anchor, Group, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {matchesSearch} from '../../../../domain/core/text';
import {daysFrom, HOUR, MINUTE, weekdayOf} from '../../../../domain/core/time';
import {FULL_WEEK, totalsOf} from '../../../../domain/timeclock/hours';
import {useFormat} from '../../../../src/hooks/useFormat';
import {DataTable, Status, type Column} from '../../../components';
import type {WeekRow} from '../hooks/useWeekRows';

const hoursAndMinutes = (millis: number): string =>
  `${Math.floor(millis / HOUR)}:${String(Math.floor((millis % HOUR) / MINUTE)).padStart(2, '0')}`;

interface Props {
  weekStart: string;
  rows: WeekRow[];
  search: string;
  onOpen(id: string): void;
}

const WeekTable = ({weekStart, rows, search, onOpen}: Props): ReactNode => {
  const {t} = useTranslation('timeclock');
  const format = useFormat();

  function status({exceptions, approval, ready, attentionAt}: WeekRow): ReactNode {
    return (
      <Group gap={4}>
        {approval && <Status tone="success" label={t('week.locked')} />}
        {ready && <Status tone="accent" label={t('week.ready')} />}
        {[...new Set(exceptions.map(({kind}) => kind))].map(kind => (
          <Status key={kind} tone="danger" label={t(`exceptions.${kind}`)} />
        ))}
        {exceptions.length === 0 && attentionAt !== null && <Status label={t('clock.states.in')} />}
      </Group>
    );
  }

  const dayColumn = (day: string): Column<WeekRow> => ({
    title: `${format.day(day, 'weekday')}\u00a0${format.day(day, 'dayOfMonth')}`,
    numeric: true,
    cell({entries, exceptions}) {
      // By weekday, for a card from before the company changed its week's first day.
      const ofDay = entries.filter(({date}) => weekdayOf(date) === weekdayOf(day));
      const doubtful = exceptions.some(({entry}) => ofDay.includes(entry));
      return (
        <Text size="sm" c={doubtful ? 'danger' : undefined} fw={doubtful ? 700 : undefined}>
          {ofDay.length > 0 ? hoursAndMinutes(totalsOf(ofDay).worked) : '·'}
        </Text>
      );
    },
  });

  const columns: Column<WeekRow>[] = [
    {
      title: t('correct.person'),
      sticky: true,
      cell: ({id, name}) => (
        <Anchor component="button" size="sm" fw={600} ta="left" onClick={() => onOpen(id)}>
          {name}
        </Anchor>
      ),
    },
    {title: t('week.status'), cell: status},
    ...daysFrom(weekStart, 7).map(dayColumn),
    {
      title: t('week.total'),
      numeric: true,
      cell: ({worked}) => (
        <Group gap="xs" justify="flex-end" wrap="nowrap">
          {worked > FULL_WEEK && <Status tag tone="caution" label={t('week.over40')} />}
          <Text size="sm" fw={700}>
            {hoursAndMinutes(worked)}
          </Text>
        </Group>
      ),
    },
  ];
  return (
    <DataTable
      label={t('titles.timecards')}
      columns={columns}
      rows={rows.filter(row => matchesSearch(row.name, search))}
      view={`${weekStart}/${search}`}
    />
  );
};

export default WeekTable;
