import {Checkbox, type CheckboxProps} from '@mantine/core';
import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useFormField, type FormBinding} from '../../../src/hooks/useSchemaForm';

const FormCheckbox = <Values extends FieldValues, Output>({
  control,
  name,
  ...look
}: FormBinding<Values, Output> & CheckboxProps): ReactNode => {
  const {value, ...field} = useFormField({control, name}).field;
  return <Checkbox {...look} {...field} checked={value} />;
};

export default FormCheckbox;
