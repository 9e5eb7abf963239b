import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AVAILABILITY_STATES,
  type AvailabilityState,
} from '../../../../domain/schedule/availability';
import {Icon, Stack, Text, Touch, type IconName} from '../../../Components';
import {tintOf} from '../../../constant/colors';
import {AVAILABILITY_TONES} from '../../../hooks/schedule/tones';
import {useColors} from '../../../hooks/useColors';
import {useFormat} from '../../../hooks/useFormat';
import DayTile from './DayTile';

const ICONS = {
  available: 'checkmark-circle',
  preferred: 'star',
  unavailable: 'close-circle',
} as const satisfies Record<AvailabilityState, IconName>;

interface Props {
  date: string;
  value: AvailabilityState;
  booked: boolean;
  disabled: boolean;
  onChange(state: AvailabilityState): void;
}

const AvailabilityRow = ({date, value, booked, disabled, onChange}: Props): ReactNode => {
  const {t} = useTranslation('schedule');
  const colors = useColors();
  const format = useFormat();
  return (
    <Stack gap={4}>
      <Stack row align="stretch" gap={4} role="radiogroup" aria-label={format.day(date, 'long')}>
        <View aria-hidden style={styles.day}>
          <DayTile date={date} dot={booked ? 'accent' : undefined} />
        </View>
        {AVAILABILITY_STATES.map(state => {
          const tone = state === value ? AVAILABILITY_TONES[state] : undefined;
          return (
            <Touch
              key={state}
              role="radio"
              aria-checked={state === value}
              haptic="choice"
              disabled={disabled}
              onPress={() => state !== value && onChange(state)}
              style={[
                styles.choice,
                {
                  backgroundColor: colors[tone ? tintOf(tone) : 'inset'],
                  borderColor: colors[tone ?? 'inset'],
                },
              ]}>
              <Icon
                name={tone ? ICONS[state] : `${ICONS[state]}-outline`}
                size={18}
                color={tone ?? 'secondary'}
              />
              <Text variant="micro" color={tone ?? 'secondary'} maxFontSizeMultiplier={1.3} center>
                {t(`availability.states.${state}`)}
              </Text>
            </Touch>
          );
        })}
      </Stack>
      {booked && value === 'unavailable' && !disabled && (
        <Text variant="caption" color="caution">
          {t('availability.stillBooked')}
        </Text>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  day: {width: 46, marginRight: 2},
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    borderWidth: 1,
    borderRadius: 10,
  },
});

export default AvailabilityRow;
