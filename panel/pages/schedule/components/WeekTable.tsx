import {Text} from '@mantine/core';
import type {KeyboardEvent, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SHIFT_KINDS} from '../../../../domain/schedule/shifts';
import type {HeadCount, PlannedPerson, WeekPlan} from '../../../../domain/schedule/weekPlan';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useFormat} from '../../../../src/hooks/useFormat';
import {DataTable, Status, TwoLines, type Column} from '../../../components';
import DayCell from './DayCell';

const ARROWS: Record<string, [down: number, across: number]> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};

function moveFocus(event: KeyboardEvent): void {
  const step = ARROWS[event.key];
  const cell = (event.target as Element).closest('td');
  const row = cell?.closest('tr');
  if (!step || !cell || !row) return;
  event.preventDefault();
  const next = row.closest('table')?.rows[row.rowIndex + step[0]]?.cells[cell.cellIndex + step[1]];
  next?.querySelector('button')?.focus();
}

const DayHeading = ({count}: {count: HeadCount}): ReactNode => {
  const {t} = useTranslation('schedule');
  const {today} = useCompany();
  const format = useFormat();
  return (
    <>
      <Text fz={13} fw={700} c={count.date === today ? 'brand' : 'dimmed'}>
        {format.day(count.date)}
      </Text>
      <Text fz={14} fw={800} c="var(--text)">
        {t('builder.working', {total: count.total})}
      </Text>
      <Text fz={11} lh={1.35} style={{whiteSpace: 'pre-line'}}>
        {SHIFT_KINDS.map(kind => `${t(`kinds.${kind}`)} ${count[kind]}`).join('\n')}
      </Text>
    </>
  );
};

const WeekTable = ({people, days, view}: Omit<WeekPlan, 'changes'> & {view: string}): ReactNode => {
  const {t} = useTranslation(['schedule', 'common']);
  const format = useFormat();
  const columns: Column<PlannedPerson>[] = [
    {
      title: t('builder.person'),
      sticky: true,
      cell: ({member}) => (
        <TwoLines
          main={member.displayName}
          below={member.role !== 'driver' && t(`common:roles.${member.role}`)}
        />
      ),
    },
    ...days.map((count, index) => ({
      title: format.day(count.date),
      heading: <DayHeading count={count} />,
      width: 118,
      cell: ({member, cells}: PlannedPerson) =>
        cells[index] && <DayCell name={member.displayName} cell={cells[index]} />,
    })),
    {
      title: t('builder.hours'),
      numeric: true,
      cell: ({minutes, overtime}) => (
        <>
          <Text size="sm" fw={600} c={minutes > 0 ? undefined : 'dimmed'}>
            {minutes > 0 ? format.duration(minutes) : '—'}
          </Text>
          {overtime && <Status tag tone="danger" label={t('builder.overtime')} />}
        </>
      ),
    },
  ];
  return (
    <div onKeyDown={moveFocus}>
      <DataTable
        label={t('titles.schedule')}
        columns={columns}
        rows={people}
        view={view}
        maxHeight="max(420px, 100vh - 280px)"
      />
    </div>
  );
};

export default WeekTable;
