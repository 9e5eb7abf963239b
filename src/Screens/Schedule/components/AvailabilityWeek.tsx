import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {daysFrom} from '../../../../domain/core/time';
import {availabilityOn, stateDate} from '../../../../domain/schedule/availability';
import {isYetToStart} from '../../../../domain/schedule/shifts';
import {Loaded, Stack, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useMyWork} from '../../../hooks/data/useMyWork';
import {useMyAvailability} from '../hooks/useMyAvailability';
import AvailabilityRow from './AvailabilityRow';
import UsualWeek from './UsualWeek';

const AvailabilityWeek = ({weekStart}: {weekStart: string}): ReactNode => {
  const {t} = useTranslation('schedule');
  const {today, can} = useCompany();
  const mine = useMyAvailability();
  const booked = useMyWork().data?.coming.shifts.filter(isYetToStart) ?? [];
  const editable = can('writeOwn', 'availability');
  const note = editable ? (mine.syncState ?? 'hint') : 'readOnly';
  return (
    <Loaded source={mine}>
      {stated => (
        <>
          <Stack>
            <Text
              variant="secondary"
              color={note === 'failed' ? 'danger' : 'secondary'}
              aria-live="polite">
              {t(`availability.notes.${note}`)}
            </Text>
            {daysFrom(weekStart, 7).map(date => (
              <AvailabilityRow
                key={date}
                date={date}
                value={availabilityOn(stated, date)}
                booked={booked.some(shift => shift.date === date)}
                disabled={!editable || date < today}
                onChange={state => mine.save(stateDate(stated, date, state, today))}
              />
            ))}
          </Stack>
          {editable && <UsualWeek stated={stated} weekStart={weekStart} onChange={mine.save} />}
        </>
      )}
    </Loaded>
  );
};

export default memo(AvailabilityWeek);
