import {useState, type ReactNode} from 'react';
import PickerSheet from '../overlays/PickerSheet';
import type {Choice} from './Chips';
import type {FieldProps} from './Field';
import FieldButton from './FieldButton';

const PickerField = <Value extends string>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & Choice<Value>): ReactNode => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <FieldButton
        {...field}
        text={options.find(option => option.value === value)?.label}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          label={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default PickerField;
