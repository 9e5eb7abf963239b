import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Sheet} from '../../src/Components';
import type {DatePickerProps} from '../../src/device/ports/views';

const DatePicker = ({
  mode,
  label,
  value,
  min,
  max,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode => {
  const {t} = useTranslation();
  const [picked, setPicked] = useState(value);
  return (
    <Sheet title={label} onClose={onCancel} holdsInput>
      <input
        type={mode}
        aria-label={label}
        value={picked}
        min={min}
        max={max}
        onChange={event => setPicked(event.target.value)}
        style={{padding: 12, fontSize: 18}}
      />
      <Button label={t('done')} disabled={!picked} onPress={() => onPick(picked)} />
    </Sheet>
  );
};

export default DatePicker;
