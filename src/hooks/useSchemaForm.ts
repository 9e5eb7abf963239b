import {zodResolver} from '@hookform/resolvers/zod';
import {
  useController,
  useForm,
  type Control,
  type ControllerRenderProps,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {describeIssue} from '../i18n/describeIssue';
import {isErrorKey} from '../i18n/resources';
import {useWording} from './useWording';

/** A form checked by the same schema as the server's handler. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const {t} = useTranslation();
  return useForm({
    resolver: zodResolver(schema, {error: issue => describeIssue(issue, t)}),
    defaultValues,
  });
}

export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function useFormField<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output>,
): {field: ControllerRenderProps<Values>; error: string | undefined} {
  const wording = useWording();
  const {field, fieldState} = useController({control: binding.control, name: binding.name});
  const message = fieldState.error?.message;
  return {field, error: message && isErrorKey(message) ? wording(message) : message};
}
