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
  /** Gives its button the whole width, as a narrow window does. */
  wide?: boolean;
  children: ReactNode;
}

/** Submits on Enter, shows a failure above its buttons, and keeps what was typed. */
const Form = <Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  onCancel,
  wide,
  children,
}: FormProps<Values, Output>): ReactNode => {
  const {t} = useTranslation();
  const submit = useAction(() => form.handleSubmit(values => onSubmit(values))(), {inline: true});
  const flex = wide ? 'auto' : {base: 'auto', xs: 'none'};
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
            <Button variant="default" flex={flex} onClick={onCancel}>
              {t('cancel')}
            </Button>
          )}
          <Button type="submit" size={wide ? 'md' : 'sm'} flex={flex} loading={submit.busy}>
            {submitLabel ?? t('save')}
          </Button>
        </Group>
      </Stack>
    </form>
  );
};

export default Form;
