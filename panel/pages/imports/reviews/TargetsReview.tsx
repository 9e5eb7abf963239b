import {Text} from '@mantine/core';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {importScoreTargets} from '../../../../domain/scores/callables';
import type {ThresholdRow} from '../../../../domain/scores/files/thresholds';
import {targetText} from '../../../../domain/scores/metrics';
import {useCall} from '../../../../src/hooks/data/useCall';
import {DataTable} from '../../../components';
import ConfirmImport from '../components/ConfirmImport';
import Problems from '../components/Problems';
import WeekDates from '../components/WeekDates';
import {useFileWeeks} from '../hooks/useFileWeeks';
import type {ReviewProps, RunImport} from '../importReview';

const TargetsReview = ({reading: {rows, problems}}: ReviewProps<ThresholdRow, null>): ReactNode => {
  const {t} = useTranslation('scores');
  const call = useCall();
  const {weeks, ready} = useFileWeeks(rows);
  const count = rows.length;

  const run: RunImport = async () => {
    for (const week of weeks)
      await call(importScoreTargets, {weekStart: week.weekStart, targets: week.rows});
    return {
      message: t('review.targetsImported', {count}),
      next: {label: t('review.seeTargets'), to: '/standing/targets'},
    };
  };

  return (
    <>
      {weeks.map(week => (
        <Fragment key={week.week}>
          <WeekDates week={week}>
            <Text size="sm">{t('review.targetsApply')}</Text>
          </WeekDates>
          <DataTable
            label={t('titles.targets')}
            pageSize={15}
            rows={week.rows.map(row => ({...row, id: row.metric}))}
            columns={[
              {title: t('metric'), cell: row => row.metric},
              {title: t('targets.direction'), cell: row => t(`better.${row.better}`)},
              {title: t('target'), numeric: true, cell: row => targetText({...row, unit: ''})},
            ]}
          />
        </Fragment>
      ))}
      <Problems problems={problems} />
      <ConfirmImport label={t('review.importTargets', {count})} disabled={!ready} run={run} />
    </>
  );
};

export default TargetsReview;
