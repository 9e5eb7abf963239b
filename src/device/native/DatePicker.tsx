import NativePicker from '@react-native-community/datetimepicker';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {useCallback, useLayoutEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {Button, Sheet} from '../../Components';
import {palettes} from '../../constant/colors';
import {useColors} from '../../hooks/useColors';
import type {DatePickerProps} from '../ports/views';

/** Android shows its own dialog. iOS draws in place, so it gets a sheet. */
const DatePicker = ({
  mode,
  label,
  value,
  min,
  max,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode => {
  const {t, i18n} = useTranslation();
  const colors = useColors();
  const [shown, setShown] = useState(() =>
    parseISO(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`),
  );
  const pick = (date: Date): void => onPick(format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));

  // Android's dialog goes back to its starting value whenever it is handed a new callback.
  const latest = useRef({pick, onCancel});
  useLayoutEffect(() => {
    latest.current = {pick, onCancel};
  });
  const onValueChange = useCallback((_event: unknown, date: Date) => latest.current.pick(date), []);
  const onDismiss = useCallback(() => latest.current.onCancel(), []);

  const common = {
    mode,
    value: shown,
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(`${max}T23:59`) : undefined,
  };

  if (Platform.OS === 'android')
    return <NativePicker {...common} onValueChange={onValueChange} onDismiss={onDismiss} />;
  return (
    <Sheet title={label} onClose={onCancel} holdsInput>
      <NativePicker
        {...common}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={i18n.language}
        themeVariant={colors === palettes.dark ? 'dark' : 'light'}
        accentColor={colors.accent}
        onValueChange={(_event, date) => setShown(date)}
      />
      <Button label={t('done')} onPress={() => pick(shown)} />
    </Sheet>
  );
};

export default DatePicker;
