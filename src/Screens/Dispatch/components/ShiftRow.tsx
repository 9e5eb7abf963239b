import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Shift} from '../../../../domain/schedule/shifts';
import {Avatar, Group, Pill, Row} from '../../../Components';
import {useFormat} from '../../../hooks/useFormat';

/** Someone who is scheduled and has no route. */
const ShiftRow = ({name, shift}: {name: string; shift: Shift}): ReactNode => {
  const {t} = useTranslation('dispatch');
  const format = useFormat();
  return (
    <Group>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        subtitle={`${format.clock(shift.start)} – ${format.clock(shift.end)}`}
        trailing={
          shift.clockedInAt !== null && <Pill label={t('checks.clockedIn.done')} tone="success" />
        }
      />
    </Group>
  );
};

export default ShiftRow;
