import {Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {reasonSchema, reviewNoteSchema} from '../../../../domain/timeclock/callables';
import {useSchemaForm} from '../../../../src/hooks/useSchemaForm';
import {FormDialog, FormText} from '../../../components';

interface Props {
  title: string;
  detail: string;
  optional?: boolean;
  onSubmit(reason: string): Promise<void>;
  onClose(): void;
}

const ReasonDialog = ({title, detail, optional, onSubmit, onClose}: Props): ReactNode => {
  const {t} = useTranslation('timeclock');
  const form = useSchemaForm(optional ? reviewNoteSchema : reasonSchema, {reason: ''});
  return (
    <FormDialog
      title={title}
      form={form}
      submitLabel={title}
      onSubmit={({reason}) => onSubmit(reason).then(onClose)}
      onClose={onClose}>
      <Text size="sm">{detail}</Text>
      <FormText
        data-autofocus
        control={form.control}
        name="reason"
        label={t(optional ? 'review.note' : 'correct.reason')}
        rows={2}
      />
    </FormDialog>
  );
};

export default ReasonDialog;
