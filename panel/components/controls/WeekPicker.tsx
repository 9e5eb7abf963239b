import {Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {addDays, weekStartOf} from '../../../domain/core/time';
import {useCompany} from '../../../src/context/CompanyContext';
import {useFormat} from '../../../src/hooks/useFormat';
import Stepper, {type DateChoice} from './Stepper';

/** Its value is the week's first day. */
const WeekPicker = (week: DateChoice): ReactNode => {
  const {t} = useTranslation();
  const {org, today} = useCompany();
  const format = useFormat();
  return (
    <Stepper
      {...week}
      days={7}
      home={weekStartOf(today, org.weekStart)}
      labels={{
        previous: t('panel.previousWeek'),
        next: t('panel.nextWeek'),
        home: t('panel.thisWeek'),
      }}>
      <Text fw={700} miw={180} flex="auto" ta="center" aria-live="polite">
        {format.day(week.value, 'date')} – {format.day(addDays(week.value, 6), 'withYear')}
      </Text>
    </Stepper>
  );
};

export default WeekPicker;
