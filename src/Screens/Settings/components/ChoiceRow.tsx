import {useState, type ReactNode} from 'react';
import {PickerSheet, Row, type Choice, type IconName} from '../../../Components';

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
