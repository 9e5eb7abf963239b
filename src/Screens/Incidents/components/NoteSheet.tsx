import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Banner, Button, FormText, Sheet} from '../../../Components';
import {useAction} from '../../../hooks/useAction';
import {useConfirmDiscard} from '../../../hooks/useConfirmDiscard';
import {useSchemaForm} from '../../../hooks/useSchemaForm';

interface Props {
  title: string;
  label: string;
  rule: z.ZodString;
  onSave(text: string): Promise<void>;
  onClose(): void;
}

const NoteSheet = ({title, label, rule, onSave, onClose}: Props): ReactNode => {
  const {t} = useTranslation(['incidents', 'common']);
  const {control, handleSubmit, formState} = useSchemaForm(z.object({text: rule}), {text: ''});
  const cancel = useConfirmDiscard(formState.isDirty, onClose);
  const save = useAction(
    handleSubmit(({text}) => onSave(text).then(onClose)),
    {inline: true},
  );
  return (
    <Sheet title={title} onClose={cancel} holdsInput>
      <FormText
        control={control}
        name="text"
        label={label}
        hint={t('followUp.readers')}
        multiline
      />
      <Banner tone="danger" message={save.error} />
      <Button label={t('common:save')} busy={save.busy} onPress={save.run} />
    </Sheet>
  );
};

export default NoteSheet;
