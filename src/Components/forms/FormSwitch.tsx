import type {ComponentProps, ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useFormField, type FormBinding} from '../../hooks/useSchemaForm';
import Group from '../Group';
import SwitchRow from './SwitchRow';

type RowProps = Omit<ComponentProps<typeof SwitchRow>, 'value' | 'onChange'>;

const FormSwitch = <Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: FormBinding<Values, Output> & RowProps): ReactNode => {
  const {field} = useFormField({control, name});
  return (
    <Group>
      <SwitchRow {...row} value={field.value} onChange={field.onChange} />
    </Group>
  );
};

export default FormSwitch;
