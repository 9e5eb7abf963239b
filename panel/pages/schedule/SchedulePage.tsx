import {Button} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCloudUploadOutline, IoCopyOutline} from 'react-icons/io5';
import {Link, useSearchParams} from 'react-router';
import {day} from '../../../domain/core/fields';
import {weekStartOf} from '../../../domain/core/time';
import {copyLastWeek} from '../../../domain/schedule/callables';
import {useCompany} from '../../../src/context/CompanyContext';
import {useFeedback} from '../../../src/context/FeedbackContext';
import {useCall} from '../../../src/hooks/data/useCall';
import {useAction} from '../../../src/hooks/useAction';
import {Page, WeekPicker} from '../../components';
import DraftBar from './DraftBar';
import {useWeekPlan} from './useWeekPlan';
import WeekGrid from './WeekGrid';

const SchedulePage = (): ReactNode => {
  const {t} = useTranslation('schedule');
  const {org, today, can} = useCompany();
  const {toast} = useFeedback();
  const call = useCall();
  const [params, setParams] = useSearchParams();
  const weekStart = weekStartOf(day.catch(today).parse(params.get('week')), org.weekStart);
  const week = useWeekPlan(weekStart);
  const plans = can('writeAll', 'schedule');
  const copy = useAction(async () => {
    const {drafted} = await call(copyLastWeek, {weekStart});
    toast(t('builder.copied', {count: drafted}), drafted > 0 ? 'success' : 'accent');
  });

  return (
    <Page
      title={t('titles.schedule')}
      actions={
        plans && (
          <>
            <Button
              component={Link}
              to="/import"
              variant="default"
              leftSection={<IoCloudUploadOutline />}>
              {t('builder.import')}
            </Button>
            <Button
              variant="default"
              leftSection={<IoCopyOutline />}
              loading={copy.busy}
              onClick={copy.run}>
              {t('builder.copy')}
            </Button>
          </>
        )
      }>
      {plans && <DraftBar key={weekStart} weekStart={weekStart} week={week.data} />}
      <WeekGrid
        source={week}
        picker={<WeekPicker value={weekStart} onChange={next => setParams({week: next})} />}
      />
    </Page>
  );
};

export default SchedulePage;
