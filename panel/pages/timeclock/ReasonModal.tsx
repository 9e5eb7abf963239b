import {Modal, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {reasonSchema, reviewNoteSchema} from '../../../domain/timeclock/callables';
import {useSchemaForm} from '../../../src/hooks/useSchemaForm';
import {Form, FormText, useDiscardGuard} from '../../components';

interface Props {
  title: string;
  detail: string;
  optional?: boolean;
  onSubmit(reason: string): Promise<void>;
  onClose(): void;
}

const ReasonModal = ({title, detail, optional, onSubmit, onClose}: Props): ReactNode => {
  const {t} = useTranslation('timeclock');
  const form = useSchemaForm(optional ? reviewNoteSchema : reasonSchema, {reason: ''});
  const {isDirty} = form.formState;
  const leave = useDiscardGuard(isDirty, onClose);
  return (
    <Modal opened title={title} closeOnEscape={!isDirty} onClose={leave}>
      <Form
        form={form}
        submitLabel={title}
        onSubmit={({reason}) => onSubmit(reason).then(onClose)}
        onCancel={leave}>
        <Text size="sm">{detail}</Text>
        <FormText
          control={form.control}
          name="reason"
          label={t(optional ? 'review.note' : 'correct.reason')}
          rows={2}
        />
      </Form>
    </Modal>
  );
};

export default ReasonModal;
