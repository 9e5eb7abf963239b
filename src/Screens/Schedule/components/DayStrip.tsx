import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isWorking} from '../../../../domain/schedule/shifts';
import {Stack, Touch} from '../../../Components';
import {KIND_TONES} from '../../../hooks/schedule/tones';
import {useFormat} from '../../../hooks/useFormat';
import type {MyDay} from '../hooks/useMyWeek';
import DayTile from './DayTile';

interface Props {
  days: MyDay[];
  chosen: string | undefined;
  /** Tapping the chosen day again lets go of it. */
  onChoose(date: string | undefined): void;
}

const DayStrip = ({days, chosen, onChoose}: Props): ReactNode => {
  const {t} = useTranslation('schedule');
  const format = useFormat();
  return (
    <Stack row gap={0} justify="center" style={styles.strip}>
      {days.map(({date, shift}) => {
        const kind = shift && isWorking(shift) ? shift.kind : undefined;
        const selected = date === chosen;
        return (
          <Touch
            key={date}
            role="checkbox"
            aria-checked={selected}
            aria-label={`${format.day(date, 'long')}: ${t(kind ? `kinds.${kind}` : 'noShift')}`}
            haptic="choice"
            onPress={() => onChoose(selected ? undefined : date)}
            style={styles.day}>
            <DayTile date={date} selected={selected} dot={kind && KIND_TONES[kind]} />
          </Touch>
        );
      })}
    </Stack>
  );
};

const styles = StyleSheet.create({
  strip: {marginHorizontal: -2},
  day: {flex: 1, paddingHorizontal: 2},
});

export default DayStrip;
