import {Textarea, TextInput} from '@mantine/core';
import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useFormField, type FormBinding} from '../../../src/hooks/useSchemaForm';

interface Props {
  label: string;
  description?: string;
  placeholder?: string;
  autoComplete?: string;
  type?: 'email' | 'password' | 'tel' | 'date' | 'time';
  disabled?: boolean;
  /** Makes it a text area of this many lines. */
  rows?: number;
}

const FormText = <Values extends FieldValues, Output>({
  control,
  name,
  type,
  rows,
  ...rest
}: FormBinding<Values, Output> & Props): ReactNode => {
  const {field, error} = useFormField({control, name});
  const input = {...field, ...rest, value: field.value ?? '', error};
  return rows ? (
    <Textarea {...input} rows={rows} resize="vertical" />
  ) : (
    <TextInput {...input} type={type} />
  );
};

export default FormText;
