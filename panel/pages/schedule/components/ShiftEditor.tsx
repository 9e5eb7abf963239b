import {Alert, Stack} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {addMinutes} from '../../../../domain/core/time';
import {
  obstacleToPlanning,
  publishedPlan,
  type Plan,
  type ScheduleDay,
} from '../../../../domain/schedule/drafts';
import {USUAL_SHIFT_MINUTES} from '../../../../domain/schedule/shifts';
import type {PlannedPerson} from '../../../../domain/schedule/weekPlan';
import {requiredContext} from '../../../../src/context/requiredContext';
import {useFormat} from '../../../../src/hooks/useFormat';
import {Dialog} from '../../../components';
import DayActions from './DayActions';
import ShiftDialog from './ShiftDialog';

const FIRST_START = '09:30';
const FIRST_PLAN: Plan = {
  kind: 'route',
  start: FIRST_START,
  end: addMinutes(FIRST_START, USUAL_SHIFT_MINUTES),
};

const [OpenEditorContext, useOpenEditor] =
  requiredContext<(day: ScheduleDay) => void>('ShiftEditor');
export {useOpenEditor};

interface Props {
  people: PlannedPerson[];
  /** The grid, whose hundreds of cells aren't drawn again when the editor opens. */
  children: ReactNode;
}

const ShiftEditor = ({people, children}: Props): ReactNode => {
  const {t} = useTranslation('schedule');
  const format = useFormat();
  const [chosen, setChosen] = useState<ScheduleDay>();
  const [lastSaved, setLastSaved] = useState<Plan>();
  const close = (): void => setChosen(undefined);

  function editor(): ReactNode {
    const person = people.find(({id}) => id === chosen?.memberId);
    const cell = person?.cells.find(({date}) => date === chosen?.date);
    if (!person || !cell) return null;
    const title = `${person.member.displayName} · ${format.day(cell.date)}`;
    const likely = lastSaved ?? person.cells.find(({plan}) => plan)?.plan ?? FIRST_PLAN;
    const obstacle = obstacleToPlanning(cell);
    return obstacle ? (
      <Dialog title={title} onClose={close}>
        <Stack>
          <Alert color="neutral" title={t('editor.locked')}>
            {t(`obstacles.${obstacle}`)}
          </Alert>
          <DayActions cell={cell} onDone={close} />
        </Stack>
      </Dialog>
    ) : (
      <ShiftDialog
        title={title}
        week={person.cells}
        cell={cell}
        initial={cell.plan ?? publishedPlan(cell) ?? likely}
        onSaved={setLastSaved}
        onClose={close}
      />
    );
  }

  return (
    <OpenEditorContext value={setChosen}>
      {children}
      {editor()}
    </OpenEditorContext>
  );
};

export default ShiftEditor;
