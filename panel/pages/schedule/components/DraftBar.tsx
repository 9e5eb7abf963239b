import {Button, Group, Paper, Text} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {discardDraftWeek, publishWeek} from '../../../../domain/schedule/callables';
import type {SkippedDay} from '../../../../domain/schedule/drafts';
import {isFlagged, type WeekPlan} from '../../../../domain/schedule/weekPlan';
import {useFeedback} from '../../../../src/context/FeedbackContext';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useAction} from '../../../../src/hooks/useAction';
import SkippedDays from './SkippedDays';

interface Props {
  weekStart: string;
  /** Undefined until it has loaded. */
  week: WeekPlan | undefined;
}

const DraftBar = ({weekStart, week}: Props): ReactNode => {
  const {t} = useTranslation('schedule');
  const {toast, confirm} = useFeedback();
  const call = useCall();
  const [skipped, setSkipped] = useState<SkippedDay[]>([]);
  const {changes = 0, people = []} = week ?? {};

  const publish = useAction(async () => {
    const affected = people.filter(({cells}) =>
      cells.some(cell => cell.draft && cell.flag !== 'stale'),
    );
    const flagged = affected.filter(isFlagged).length;
    const warning = flagged > 0 ? ` ${t('draft.flagged', {count: flagged})}` : '';
    const sure = await confirm({
      title: t('draft.publishQuestion', {weekStart}),
      message: t('draft.publishDetail', {count: affected.length}) + warning,
      confirmLabel: t('draft.publish'),
    });
    if (!sure) return;
    const outcome = await call(publishWeek, {weekStart});
    setSkipped(outcome.skipped);
    toast(t('draft.published', {count: outcome.notified}));
  });

  const discard = useAction(async () => {
    const sure = await confirm({
      title: t('draft.discardQuestion'),
      message: t('draft.discardDetail'),
      confirmLabel: t('draft.discard'),
      destructive: true,
    });
    if (sure) await call(discardDraftWeek, {weekStart});
  });

  return (
    <>
      <Paper
        withBorder
        radius="lg"
        px="md"
        py="xs"
        bg={changes > 0 ? 'var(--accentTint)' : undefined}>
        <Group gap="sm" justify="flex-end">
          <Text size="sm" flex={1} miw={220} role="status">
            {week && <b>{t('draft.changes', {count: changes})} </b>}
            {t('draft.explanation')}
          </Text>
          {changes > 0 && (
            <Button
              variant="default"
              loading={discard.busy}
              disabled={publish.busy}
              onClick={discard.run}>
              {t('draft.discard')}
            </Button>
          )}
          <Button
            loading={publish.busy}
            disabled={changes === 0 || discard.busy}
            onClick={publish.run}>
            {t('draft.publish')}
          </Button>
        </Group>
      </Paper>
      {skipped.length > 0 && <SkippedDays days={skipped} onClose={() => setSkipped([])} />}
    </>
  );
};

export default DraftBar;
