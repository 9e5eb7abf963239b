import type {ReactNode} from 'react';
import type {FieldPath, FieldValues, PathValue} from 'react-hook-form';
import {useFormField, type FormBinding} from '../../hooks/useSchemaForm';

interface Props<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
> extends FormBinding<Values, Output> {
  name: Name;
  children(bound: {
    value: PathValue<Values, Name>;
    onChange(value: unknown): void;
    error: string | undefined;
  }): ReactNode;
}

/** Binds any control that takes `value`, `onChange` and `error` to a form, on the phone or the panel. */
const FormValue = <Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  children,
  ...binding
}: Props<Values, Output, Name>): ReactNode => {
  const {field, error} = useFormField(binding);
  return children({value: field.value as PathValue<Values, Name>, onChange: field.onChange, error});
};

export default FormValue;
