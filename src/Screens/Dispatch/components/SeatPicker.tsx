import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Seat} from '../../../../domain/dispatch/booking';
import type {Route} from '../../../../domain/dispatch/routes';
import {Loaded, PickerSheet} from '../../../Components';
import type {Day} from '../../../hooks/dispatch/useDay';
import {useSeatChoices} from '../../../hooks/dispatch/useSeatChoices';

interface Props {
  day: Day;
  route: Route;
  seat: Seat;
  onChoose(route: Route, seat: Seat, id: string | null): Promise<void>;
  onClose(): void;
}

const SeatPicker = ({day, route, seat, onChoose, onClose}: Props): ReactNode => {
  const {t} = useTranslation('dispatch');
  // The list covers the route, so a change made behind it wasn't seen, and refuses this one.
  const [seen] = useState(route);
  const choices = useSeatChoices(day);
  const unassign = seen[seat] ? [{value: '', label: t('unassign')}] : [];
  return (
    <PickerSheet
      label={t(`choose.${seat}`, {code: seen.code})}
      options={choices.data ? [...unassign, ...choices.data[seat]] : []}
      value={seen[seat]}
      empty={choices.data ? undefined : <Loaded source={choices}>{() => null}</Loaded>}
      onChange={id => onChoose(seen, seat, id || null)}
      onClose={onClose}
    />
  );
};

export default SeatPicker;
