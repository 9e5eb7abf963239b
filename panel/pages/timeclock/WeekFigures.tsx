import {Paper, SimpleGrid, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FULL_WEEK} from '../../../domain/timeclock/hours';
import {useEntryText} from '../../../src/hooks/timeclock/useEntryText';
import type {WeekRow} from './useWeekRows';

const WeekFigures = ({rows}: {rows: WeekRow[]}): ReactNode => {
  const {t} = useTranslation('timeclock');
  const {hours} = useEntryText();
  const figures = [
    [t('week.exceptions'), rows.flatMap(row => row.exceptions).length],
    [t('week.worked'), hours(rows.reduce((total, row) => total + row.worked, 0))],
    [t('week.over40'), rows.filter(row => row.worked > FULL_WEEK).length],
    [t('week.approved'), `${rows.filter(row => row.approval).length}/${rows.length}`],
  ] as const;
  return (
    <SimpleGrid cols={{base: 2, md: 4}}>
      {figures.map(([label, value]) => (
        <Paper key={label} withBorder radius="lg" px="lg" py="sm">
          <Text size="sm" c="dimmed">
            {label}
          </Text>
          <Text fz={22} fw={800}>
            {value}
          </Text>
        </Paper>
      ))}
    </SimpleGrid>
  );
};

export default WeekFigures;
