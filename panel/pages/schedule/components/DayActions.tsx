import {Button, Group} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoArrowUndoOutline, IoTrashOutline} from 'react-icons/io5';
import {discardDraftDay, draftDayOff} from '../../../../domain/schedule/callables';
import {obstacleToPlanning} from '../../../../domain/schedule/drafts';
import type {PlannedCell} from '../../../../domain/schedule/weekPlan';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useAction} from '../../../../src/hooks/useAction';

interface Props {
  cell: PlannedCell;
  onDone(): void;
}

const DayActions = ({cell, onDone}: Props): ReactNode => {
  const {t} = useTranslation('schedule');
  const call = useCall();
  const {memberId, date} = cell;
  const remove = useAction(() => call(draftDayOff, {memberId, date}).then(onDone));
  const undo = useAction(() => call(discardDraftDay, {memberId, date}).then(onDone));
  const removable = cell.plan !== null && !obstacleToPlanning(cell);
  if (!removable && !cell.draft) return null;
  return (
    <Group gap="sm">
      {removable && (
        <Button
          variant="light"
          color="danger"
          leftSection={<IoTrashOutline aria-hidden />}
          loading={remove.busy}
          onClick={remove.run}>
          {t('editor.remove')}
        </Button>
      )}
      {cell.draft && (
        <Button
          variant="light"
          leftSection={<IoArrowUndoOutline aria-hidden />}
          loading={undo.busy}
          onClick={undo.run}>
          {t('editor.undo')}
        </Button>
      )}
    </Group>
  );
};

export default DayActions;
