import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Seat} from '../../../../domain/dispatch/booking';
import type {RouteStatus} from '../../../../domain/dispatch/readiness';
import {Group, Loaded, PickerSheet, Row} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useBooking} from '../../../hooks/dispatch/useBooking';
import type {Day} from '../../../hooks/dispatch/useDay';
import {useSeatChoices} from '../../../hooks/dispatch/useSeatChoices';

const SEATS = [
  {seat: 'memberId', icon: 'person-outline'},
  {seat: 'vehicleId', icon: 'bus-outline'},
] as const;

/** A route's driver and van, each a tap away from another. */
const Seats = ({day, status: {route, driver, van}}: {day: Day; status: RouteStatus}): ReactNode => {
  const {t} = useTranslation('dispatch');
  const {can} = useCompany();
  const choices = useSeatChoices(day);
  const booking = useBooking(day);
  // The route as it was on opening the list, which then covers it: a change since is refused.
  const [choosing, setChoosing] = useState<{seat: Seat; route: typeof route}>();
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
              onPress={can('writeAll', 'dispatch') ? () => setChoosing({seat, route}) : undefined}
            />
          );
        })}
      </Group>
      {choosing && (
        <Loaded source={choices}>
          {({[choosing.seat]: options}) => (
            <PickerSheet
              label={t(`choose.${choosing.seat}`, {code: route.code})}
              options={
                route[choosing.seat] ? [{value: '', label: t('unassign')}, ...options] : options
              }
              value={route[choosing.seat]}
              onChange={id => booking.run(choosing.route, choosing.seat, id || null)}
              onClose={() => setChoosing(undefined)}
            />
          )}
        </Loaded>
      )}
    </>
  );
};

export default Seats;
