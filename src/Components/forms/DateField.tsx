import {useState, type ReactNode} from 'react';
import {useCompany} from '../../context/CompanyContext';
import {useDevice} from '../../context/DeviceContext';
import {useFormat} from '../../hooks/useFormat';
import type {FieldProps} from './Field';
import FieldButton from './FieldButton';

interface Props extends FieldProps {
  mode?: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null | undefined;
  min?: string;
  max?: string;
  onChange(value: string): void;
}

const DateField = ({mode = 'date', value, min, max, onChange, ...field}: Props): ReactNode => {
  const {DatePicker} = useDevice();
  const {today} = useCompany();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const isDate = mode === 'date';
  return (
    <>
      <FieldButton
        {...field}
        text={value ? (isDate ? format.day(value) : format.clock(value)) : undefined}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DatePicker
          mode={mode}
          label={field.label}
          value={value || (isDate ? (min ?? today) : '09:00')}
          min={min}
          max={max}
          onCancel={() => setOpen(false)}
          onPick={picked => {
            setOpen(false);
            onChange(picked);
          }}
        />
      )}
    </>
  );
};

export default DateField;
