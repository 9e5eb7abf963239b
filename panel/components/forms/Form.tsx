import {Alert, Button, Group, Stack} from '@mantine/core';
import type {ReactNode} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useAction} from '../../../src/hooks/useAction';

export interface FormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  onSubmit(values: Output): Promise<unknown>;
  onCancel?(): void;
  children: ReactNode;
}

/** Submits on Enter, shows a failure above its buttons, and keeps what was typed. */
const Form = <Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  onCancel,
  children,
}: FormProps<Values, Output>): ReactNode => {
  const {t} = useTranslation();
  const submit = useAction(() => form.handleSubmit(values => onSubmit(values))(), {inline: true});
  return (
    <form
      noValidate
      onSubmit={event => {
        event.preventDefault();
        void submit.run();
      }}>
      <Stack>
        {children}
        {submit.error && <Alert color="danger">{submit.error}</Alert>}
        <Group justify="flex-end" gap="sm">
          {onCancel && (
            <Button variant="default" onClick={onCancel}>
              {t('cancel')}
            </Button>
          )}
          <Button type="submit" loading={submit.busy}>
            {submitLabel ?? t('save')}
          </Button>
        </Group>
      </Stack>
    </form>
  );
};

export default Form;
