import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {closeDefect, repairDamage, repairInputSchema} from '../../../../domain/fleet/callables';
import {FormSheet, FormText} from '../../../Components';
import {useCall} from '../../../hooks/data/useCall';
import {useSchemaForm} from '../../../hooks/useSchemaForm';

const CALLABLES = {defect: closeDefect, damage: repairDamage};

interface Props {
  kind: keyof typeof CALLABLES;
  findingId: string;
  title: string;
  onClose(): void;
}

const RepairSheet = ({kind, findingId, ...sheet}: Props): ReactNode => {
  const {t} = useTranslation('fleet');
  const call = useCall();
  const form = useSchemaForm(repairInputSchema, {findingId, note: ''});
  return (
    <FormSheet
      {...sheet}
      form={form}
      submitLabel={t(`repair.${kind}.action`)}
      onSubmit={input => call(CALLABLES[kind], input)}>
      <FormText
        control={form.control}
        name="note"
        label={t('repair.note')}
        hint={t(`repair.${kind}.hint`)}
        multiline
      />
    </FormSheet>
  );
};

export default RepairSheet;
