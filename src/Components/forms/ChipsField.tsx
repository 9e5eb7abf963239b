import type {ReactNode} from 'react';
import Chips, {type Choice} from './Chips';
import Field, {type FieldProps} from './Field';

const ChipsField = <Value extends string>({
  hint,
  error,
  ...choice
}: FieldProps & Choice<Value>): ReactNode => (
  <Field label={choice.label} hint={hint} error={error}>
    <Chips {...choice} wrap />
  </Field>
);

export default ChipsField;
