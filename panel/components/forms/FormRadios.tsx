import {Group, Radio} from '@mantine/core';
import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useFormField, type FormBinding} from '../../../src/hooks/useSchemaForm';

interface Props<Values extends FieldValues, Output> extends FormBinding<Values, Output> {
  label: string;
  description?: string;
  options: {value: string; label: string}[];
}

const FormRadios = <Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...words
}: Props<Values, Output>): ReactNode => {
  const {field, error} = useFormField({control, name});
  return (
    <Radio.Group {...words} value={field.value ?? null} onChange={field.onChange} error={error}>
      <Group my={6} style={{rowGap: 12}}>
        {options.map(option => (
          <Radio key={option.value} {...option} />
        ))}
      </Group>
    </Radio.Group>
  );
};

export default FormRadios;
