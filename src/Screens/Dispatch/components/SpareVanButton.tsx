import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {RouteStatus} from '../../../../domain/dispatch/readiness';
import {Button} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useBooking} from '../../../hooks/dispatch/useBooking';
import type {Day} from '../../../hooks/dispatch/useDay';

/** One tap gives a route the free van that is proposed for it. */
const SpareVanButton = ({day, status}: {day: Day; status: RouteStatus}): ReactNode => {
  const {t} = useTranslation('dispatch');
  const {can} = useCompany();
  const booking = useBooking(day);
  const {route, van, spare} = status;
  if (!spare || !can('writeAll', 'dispatch')) return null;
  return (
    <Button
      look="tinted"
      compact
      icon={van ? 'swap-horizontal' : 'bus-outline'}
      label={t(van ? 'spares.swap' : 'spares.give', {van: spare.label})}
      busy={booking.busy}
      onPress={() => booking.run(route, 'vehicleId', spare.id)}
    />
  );
};

export default SpareVanButton;
