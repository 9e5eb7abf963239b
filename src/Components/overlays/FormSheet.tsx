import type {ReactNode} from 'react';
import {useFormState, type FieldValues, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useFeedback} from '../../context/FeedbackContext';
import {useAction} from '../../hooks/useAction';
import {useConfirmDiscard} from '../../hooks/useConfirmDiscard';
import Banner from '../Banner';
import Button from '../Button';
import Sheet from './Sheet';

interface Props<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  children: ReactNode;
  onSubmit(values: Output): Promise<void>;
  onClose(): void;
}

/** A short form in a sheet. It keeps its text after a failure, and asks before losing it. */
const FormSheet = <Values extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  children,
  onSubmit,
  onClose,
}: Props<Values, Output>): ReactNode => {
  const {t} = useTranslation();
  const {toast} = useFeedback();
  const {isDirty} = useFormState({control: form.control});
  const submit = useAction(
    form.handleSubmit(async values => {
      await onSubmit(values);
      toast(t('saved'));
      onClose();
    }),
    {inline: true},
  );
  const leave = useConfirmDiscard(isDirty, onClose);

  return (
    <Sheet title={title} holdsInput onClose={leave}>
      {children}
      <Banner tone="danger" message={submit.error} />
      <Button label={submitLabel} busy={submit.busy} onPress={submit.run} />
    </Sheet>
  );
};

export default FormSheet;
