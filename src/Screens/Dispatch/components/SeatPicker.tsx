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
  return (
    <Loaded source={useSeatChoices(day)}>
      {({[seat]: options}) => (
        <PickerSheet
          label={t(`choose.${seat}`, {code: seen.code})}
          options={seen[seat] ? [{value: '', label: t('unassign')}, ...options] : options}
          value={seen[seat]}
          onChange={id => onChoose(seen, seat, id || null)}
          onClose={onClose}
        />
      )}
    </Loaded>
  );
};

export default SeatPicker;
