import {Group, Text} from '@mantine/core';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {publishScoreWeek} from '../../../../domain/scores/callables';
import type {Scorecard, ScorecardRow} from '../../../../domain/scores/files/scorecard';
import {memberIdsByScoreId} from '../../../../domain/scores/matching';
import {sheetOf} from '../../../../domain/scores/sheet';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useProfiles} from '../../../../src/hooks/data/useDirectory';
import {Status, UnmatchedPeople} from '../../../components';
import ConfirmImport from '../components/ConfirmImport';
import Problems from '../components/Problems';
import WeekDates from '../components/WeekDates';
import {useFileWeeks} from '../hooks/useFileWeeks';
import type {RunImport} from '../importReview';

interface Props {
  reading: Scorecard;
  /** Runs first, as part of the import. */
  prepare?(): Promise<void>;
}

const ScorecardReview = ({reading: {rows, problems}, prepare}: Props): ReactNode => {
  const {t} = useTranslation('scores');
  const call = useCall();
  const {weeks, ready} = useFileWeeks(rows);
  const {data: profiles} = useProfiles(useCompany().can('readAll', 'members'));
  const unmatched = useMemo(() => {
    const known = profiles && memberIdsByScoreId(profiles);
    return known ? rows.filter(row => !known.has(row.transporterId)) : [];
  }, [rows, profiles]);
  const strangers = new Set<ScorecardRow>(unmatched);
  const metrics = rows[0]?.metrics ?? [];

  const run: RunImport = async showProgress => {
    await prepare?.();
    let done = 0;
    // Newest first, since drivers are told only of a week that is the newest when it lands.
    for (const each of [...weeks].sort((a, b) => b.weekStart.localeCompare(a.weekStart))) {
      const {week, weekStart} = each;
      await call(publishScoreWeek, {week, weekStart, sheet: sheetOf(each.rows)});
      showProgress((done += each.rows.length), rows.length);
    }
    return {
      message: t('review.imported', {count: done, weeks: weeks.map(({week}) => week).join(', ')}),
      next: {label: t('review.seeCoaching'), to: '/coaching'},
    };
  };

  return (
    <>
      {weeks.map(week => {
        const unknown = week.rows.filter(row => strangers.has(row)).length;
        return (
          <WeekDates key={week.week} week={week}>
            <Text size="sm" fw={600}>
              {t('driverCount', {count: week.rows.length})}
            </Text>
            {profiles && (
              <Status
                tone="success"
                label={t('review.matched', {count: week.rows.length - unknown})}
              />
            )}
            {unknown > 0 && (
              <Status tone="caution" label={t('review.unmatched', {total: unknown})} />
            )}
            {week.replaces.map(old => (
              <Status
                key={old.weekStart}
                tone="danger"
                label={t('review.replaces', {week: old.week})}
              />
            ))}
          </WeekDates>
        );
      })}
      <Group role="group" aria-label={t('metrics')} gap={6}>
        <Text size="sm" fw={700} mr={4}>
          {t('review.metricsFound', {count: metrics.length})}
        </Text>
        {metrics.map(({key, label}) => (
          <Status tag key={key} label={label} />
        ))}
      </Group>
      <Problems problems={problems} />
      <UnmatchedPeople named={unmatched} detail={t('review.unmatchedDetail')} />
      <ConfirmImport
        label={t('review.import', {count: weeks.length})}
        disabled={!ready}
        run={run}
      />
    </>
  );
};

export default ScorecardReview;
