import type {ReactNode} from 'react';
import {useFormState, type FieldValues, type UseFormReturn} from 'react-hook-form';
import {useAction} from '../../hooks/useAction';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import Banner from '../Banner';
import Button from '../Button';
import Screen from '../layout/Screen';
import Denied from '../states/Denied';

interface Props<Values extends FieldValues, Output> {
  title: string;
  allowed: boolean;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  children: ReactNode;
  onSubmit(values: Output): Promise<void>;
  /** Runs after the screen has closed. */
  onDone?(): void;
}

/** A form that closes once it is sent. It keeps its text after a failure, and asks before losing it. */
const FormScreen = <Values extends FieldValues, Output>({
  title,
  allowed,
  form,
  submitLabel,
  children,
  onSubmit,
  onDone,
}: Props<Values, Output>): ReactNode => {
  const leave = useLeaveGuard(useFormState({control: form.control}).isDirty);
  const submit = useAction(
    form.handleSubmit(async values => {
      await onSubmit(values);
      leave();
      onDone?.();
    }),
    {inline: true},
  );
  return (
    <Screen
      title={title}
      footer={
        allowed && (
          <>
            <Banner tone="danger" message={submit.error} />
            <Button label={submitLabel} busy={submit.busy} onPress={submit.run} />
          </>
        )
      }>
      {allowed ? children : <Denied />}
    </Screen>
  );
};

export default FormScreen;
