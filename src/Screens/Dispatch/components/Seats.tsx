import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Seat} from '../../../../domain/dispatch/booking';
import type {RouteStatus} from '../../../../domain/dispatch/readiness';
import {Group, Row} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useBooking} from '../../../hooks/dispatch/useBooking';
import type {Day} from '../../../hooks/dispatch/useDay';
import SeatPicker from './SeatPicker';

const SEATS = [
  {seat: 'memberId', icon: 'person-outline'},
  {seat: 'vehicleId', icon: 'bus-outline'},
] as const;

/** A route's driver and van, each a tap away from another. */
const Seats = ({day, status: {route, driver, van}}: {day: Day; status: RouteStatus}): ReactNode => {
  const {t} = useTranslation('dispatch');
  const {can} = useCompany();
  const booking = useBooking(day);
  const [choosing, setChoosing] = useState<Seat>();
  const names = {memberId: driver?.displayName, vehicleId: van?.label};
  return (
    <>
      <Group>
        {SEATS.map(({seat, icon}) => {
          const name = names[seat] ?? t('notAssigned');
          return (
            <Row
              key={seat}
              icon={icon}
              tone={names[seat] ? 'accent' : 'caution'}
              title={name}
              subtitle={t(`fields.${seat}`)}
              aria-label={`${t(`fields.${seat}`)}: ${name}`}
              disabled={booking.busy}
              onPress={can('writeAll', 'dispatch') ? () => setChoosing(seat) : undefined}
            />
          );
        })}
      </Group>
      {choosing && (
        <SeatPicker
          day={day}
          route={route}
          seat={choosing}
          onChoose={booking.run}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </>
  );
};

export default Seats;
