import {Modal} from '@mantine/core';
import {useCallback, useState, type ReactNode} from 'react';
import {addMinutes} from '../../../domain/core/time';
import {publishedPlan, type ScheduleDay, type Plan} from '../../../domain/schedule/drafts';
import {USUAL_SHIFT_MINUTES} from '../../../domain/schedule/shifts';
import type {PlannedPerson} from '../../../domain/schedule/weekPlan';
import {requiredContext} from '../../../src/context/requiredContext';
import {useFormat} from '../../../src/hooks/useFormat';
import {useDiscardGuard} from '../../components';
import ShiftForm from './ShiftForm';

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
  const format = useFormat();
  const [chosen, setChosen] = useState<ScheduleDay>();
  const [opened, setOpened] = useState(false);
  const [edited, setEdited] = useState(false);
  const [lastSaved, setLastSaved] = useState<Plan>();
  const open = useCallback((day: ScheduleDay) => {
    setChosen(day);
    setOpened(true);
  }, []);

  const person = people.find(({id}) => id === chosen?.memberId);
  const cell = person?.cells.find(({date}) => date === chosen?.date);
  const likely = lastSaved ?? person?.cells.find(({plan}) => plan)?.plan ?? FIRST_PLAN;
  const shown = opened && cell !== undefined;
  const close = (): void => setOpened(false);
  const leave = useDiscardGuard(shown && edited, close);
  return (
    <OpenEditorContext value={open}>
      {children}
      <Modal
        opened={shown}
        onClose={leave}
        closeOnEscape={!edited}
        closeOnClickOutside={false}
        size={520}
        title={cell && `${person?.member.displayName} · ${format.day(cell.date)}`}>
        {person && cell && (
          <ShiftForm
            key={person.id + cell.date}
            week={person.cells}
            cell={cell}
            initial={cell.plan ?? publishedPlan(cell) ?? likely}
            onSaved={setLastSaved}
            onEdited={setEdited}
            onCancel={leave}
            onClose={close}
          />
        )}
      </Modal>
    </OpenEditorContext>
  );
};

export default ShiftEditor;
