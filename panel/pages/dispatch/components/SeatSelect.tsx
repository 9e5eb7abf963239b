import {Text} from '@mantine/core';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Seat} from '../../../../domain/dispatch/booking';
import type {RouteStatus} from '../../../../domain/dispatch/readiness';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useBooking} from '../../../../src/hooks/dispatch/useBooking';
import type {Day} from '../../../../src/hooks/dispatch/useDay';
import type {SeatChoice} from '../../../../src/hooks/dispatch/useSeatChoices';
import {Picker} from '../../../components';

interface Props {
  day: Day;
  status: RouteStatus;
  seat: Seat;
  choices: SeatChoice[];
}

const SeatSelect = ({day, status: {route, driver, van}, seat, choices}: Props): ReactNode => {
  const {t} = useTranslation('dispatch');
  const {can} = useCompany();
  const booking = useBooking(day);
  // A page holds dozens of these, and only the one in use needs the whole company.
  const [used, setUsed] = useState(false);
  const value = route[seat];
  const label = (seat === 'memberId' ? driver?.displayName : van?.label) ?? '';
  // Its holder heads the list, as a called-out driver or a grounded van is no longer among the choices.
  const data = useMemo(() => {
    const others = used ? choices.filter(choice => choice.value !== value) : [];
    return value === null ? others : [{value, label}, {value: '', label: t('unassign')}, ...others];
  }, [used, choices, value, label, t]);
  if (!can('writeAll', 'dispatch')) return label || '—';
  return (
    <Picker
      aria-label={t(`choose.${seat}`, {code: route.code})}
      placeholder={t('notAssigned')}
      miw={seat === 'memberId' ? 190 : 120}
      data={data}
      value={value}
      readOnly={booking.busy}
      comboboxProps={{width: 288, position: 'bottom-start'}}
      renderOption={({option}) => (
        <div>
          <Text size="sm" fw={600}>
            {option.label}
          </Text>
          <Text size="xs">{(option as Partial<SeatChoice>).detail}</Text>
        </div>
      )}
      onFocusCapture={() => setUsed(true)}
      onChange={id => booking.run(route, seat, id || null)}
    />
  );
};

export default SeatSelect;
