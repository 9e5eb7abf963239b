import {useState, type ReactNode} from 'react';
import {PickerSheet, Row, type IconName} from '../../../Components';
import type {Choice} from '../../../Components/forms/Chips';

const ChoiceRow = <Value extends string>({
  icon,
  ...choice
}: Choice<Value> & {icon: IconName}): ReactNode => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon={icon}
        tone="neutral"
        title={choice.label}
        subtitle={choice.options.find(option => option.value === choice.value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && <PickerSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
};

export default ChoiceRow;
