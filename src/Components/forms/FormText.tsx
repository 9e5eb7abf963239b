import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useFormField, type FormBinding} from '../../hooks/useSchemaForm';
import TextField, {type TextFieldProps} from './TextField';

const FormText = <Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormBinding<Values, Output> & TextFieldProps): ReactNode => {
  const {field, error} = useFormField({control, name});
  return (
    <TextField
      {...rest}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error}
    />
  );
};

export default FormText;
