import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import Dialog, {type DialogProps} from '../Dialog';
import Form, {type FormProps} from './Form';

/** Every way out of it asks before typed work is lost. */
const FormDialog = <Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  onClose,
  children,
  ...frame
}: DialogProps & Omit<FormProps<Values, Output>, 'onCancel' | 'wide'>): ReactNode => {
  const leave = useDiscardGuard(form.formState.isDirty, onClose);
  return (
    <Dialog {...frame} onClose={leave}>
      <Form form={form} submitLabel={submitLabel} onSubmit={onSubmit} onCancel={leave}>
        {children}
      </Form>
    </Dialog>
  );
};

export default FormDialog;
