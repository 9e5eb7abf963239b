import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FULL_WEEK} from '../../../../domain/timeclock/hours';
import {useEntryText} from '../../../../src/hooks/timeclock/useEntryText';
import {Figures} from '../../../components';
import type {WeekRow} from '../hooks/useWeekRows';

const WeekFigures = ({rows}: {rows: WeekRow[]}): ReactNode => {
  const {t} = useTranslation('timeclock');
  const {hours} = useEntryText();
  const figures = [
    {label: t('week.exceptions'), value: rows.flatMap(row => row.exceptions).length},
    {label: t('week.worked'), value: hours(rows.reduce((total, row) => total + row.worked, 0))},
    {label: t('week.over40'), value: rows.filter(row => row.worked > FULL_WEEK).length},
    {label: t('week.approved'), value: `${rows.filter(row => row.approval).length}/${rows.length}`},
  ];
  return <Figures figures={figures} />;
};

export default WeekFigures;
