import {Button} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCopyOutline} from 'react-icons/io5';
import {copyLastWeek} from '../../../domain/schedule/callables';
import {useCompany} from '../../../src/context/CompanyContext';
import {useFeedback} from '../../../src/context/FeedbackContext';
import {useCall} from '../../../src/hooks/data/useCall';
import {useAction} from '../../../src/hooks/useAction';
import {ImportButton, Page, WeekPicker} from '../../components';
import {useShownWeek} from '../../hooks/useShownDate';
import DraftBar from './components/DraftBar';
import WeekGrid from './components/WeekGrid';
import {useWeekPlan} from './hooks/useWeekPlan';

const SchedulePage = (): ReactNode => {
  const {t} = useTranslation('schedule');
  const {can} = useCompany();
  const {toast} = useFeedback();
  const call = useCall();
  const [weekStart, showWeek] = useShownWeek();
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
            <ImportButton label={t('builder.import')} />
            <Button
              variant="default"
              leftSection={<IoCopyOutline aria-hidden />}
              loading={copy.busy}
              onClick={copy.run}>
              {t('builder.copy')}
            </Button>
          </>
        )
      }>
      {plans && <DraftBar key={weekStart} weekStart={weekStart} week={week.data} />}
      <WeekGrid source={week} picker={<WeekPicker value={weekStart} onChange={showWeek} />} />
    </Page>
  );
};

export default SchedulePage;
