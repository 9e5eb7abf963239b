import {Button, NativeSelect} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {removeScoreWeek} from '../../../domain/scores/callables';
import type {DatedWeek} from '../../../domain/scores/weeks';
import {useCompany} from '../../../src/context/CompanyContext';
import {useFeedback} from '../../../src/context/FeedbackContext';
import {useCall} from '../../../src/hooks/data/useCall';
import {useChosenWeek} from '../../../src/hooks/scores/useChosenWeek';
import {useScoreWeeks} from '../../../src/hooks/scores/useScoreWeeks';
import {useAction} from '../../../src/hooks/useAction';
import {Page} from '../../components';
import NoWeeks from './components/NoWeeks';
import WeekStanding from './components/WeekStanding';

const StandingPage = (): ReactNode => {
  const {t} = useTranslation('scores');
  const {can} = useCompany();
  const {confirm, toast} = useFeedback();
  const call = useCall();
  const weeks = useScoreWeeks();
  const {fromChosen, picker} = useChosenWeek(weeks);
  const [week, weekBefore] = fromChosen;

  const remove = useAction(async ({week: label, weekStart}: DatedWeek) => {
    const sure = await confirm({
      title: t('remove.question', {week: label}),
      message: t('remove.detail'),
      confirmLabel: t('remove.label'),
      destructive: true,
    });
    if (!sure) return;
    await call(removeScoreWeek, {weekStart});
    toast(t('remove.done', {week: label}));
  });

  return (
    <Page
      title={t('titles.standing')}
      summary={t('team.summary')}
      actions={
        week && (
          <>
            <NativeSelect
              aria-label={picker.label}
              data={picker.options}
              value={picker.value}
              onChange={event => picker.onChange(event.currentTarget.value)}
            />
            <Button component={Link} to="/standing/targets" variant="default">
              {t('titles.targets')}
            </Button>
            {can('writeAll', 'scores') && (
              <Button
                variant="light"
                color="danger"
                loading={remove.busy}
                onClick={() => void remove.run(week)}>
                {t('remove.label')}
              </Button>
            )}
          </>
        )
      }>
      {week ? <WeekStanding week={week} weekBefore={weekBefore} /> : <NoWeeks weeks={weeks} />}
    </Page>
  );
};

export default StandingPage;
