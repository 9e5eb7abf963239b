import {Button} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {clearScoreTarget} from '../../../domain/scores/callables';
import {goalsOf, targetText, type Goal} from '../../../domain/scores/metrics';
import {useCompany} from '../../../src/context/CompanyContext';
import {useFeedback} from '../../../src/context/FeedbackContext';
import {useCall} from '../../../src/hooks/data/useCall';
import {useNewestWeeks, useScoreTargets} from '../../../src/hooks/scores/useScoreWeeks';
import {useAction} from '../../../src/hooks/useAction';
import {combine} from '../../../src/lib/loadable';
import {DataTable, Page, Status, type Column} from '../../components';
import NoWeeks from './components/NoWeeks';
import TargetDialog from './components/TargetDialog';

const TargetsPage = (): ReactNode => {
  const {t} = useTranslation(['scores', 'common']);
  const {can} = useCompany();
  const {confirm} = useFeedback();
  const call = useCall();
  const [editing, setEditing] = useState<Goal>();
  const source = combine({weeks: useNewestWeeks(1), targets: useScoreTargets()});
  const week = source.data?.weeks[0];

  const clear = useAction(async (metric: string) => {
    const sure = await confirm({
      title: t('targets.clearQuestion', {metric}),
      message: t('targets.clearDetail'),
      confirmLabel: t('targets.clear'),
    });
    if (sure) await call(clearScoreTarget, {metric});
  });

  const actions: Column<Goal> = {
    title: t('common:edit'),
    actions: true,
    cell: goal => (
      <>
        {goal.source === 'byHand' && (
          <Button variant="subtle" mr="xs" onClick={() => void clear.run(goal.label)}>
            {t('targets.clear')}
          </Button>
        )}
        <Button
          variant="light"
          aria-label={t('targets.setFor', {metric: goal.label})}
          onClick={() => setEditing(goal)}>
          {t('targets.set')}
        </Button>
      </>
    ),
  };

  return (
    <Page
      title={t('titles.targets')}
      summary={t('targets.summary')}
      back={{label: t('titles.standing'), to: '/standing'}}>
      {week ? (
        <DataTable<Goal & {id: string}>
          label={t('titles.targets')}
          rows={goalsOf(week, source.data?.targets ?? null).map(goal => ({...goal, id: goal.key}))}
          columns={[
            {title: t('metric'), cell: ({label}) => <b>{label}</b>},
            {title: t('targets.direction'), cell: ({better}) => better && t(`better.${better}`)},
            {title: t('target'), cell: goal => targetText(goal) ?? t('targets.none')},
            {
              title: t('targets.source'),
              cell: ({source: from}) =>
                from && (
                  <Status
                    tag
                    tone={from === 'byHand' ? 'accent' : 'neutral'}
                    label={t(`targets.${from}`)}
                  />
                ),
            },
            ...(can('writeAll', 'scores') ? [actions] : []),
          ]}
        />
      ) : (
        <NoWeeks weeks={source} />
      )}
      {editing && <TargetDialog goal={editing} onClose={() => setEditing(undefined)} />}
    </Page>
  );
};

export default TargetsPage;
