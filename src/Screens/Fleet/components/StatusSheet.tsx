import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {changeVanStatus} from '../../../../domain/fleet/callables';
import type {Vehicle} from '../../../../domain/fleet/vehicles';
import {Banner, ChipsField, FormSheet, FormText, FormValue} from '../../../Components';
import {useCall} from '../../../hooks/data/useCall';
import {useStatusForm} from '../../../hooks/fleet/useStatusForm';

const StatusSheet = ({van, onClose}: {van: Vehicle; onClose(): void}): ReactNode => {
  const {t} = useTranslation(['fleet', 'common']);
  const call = useCall();
  const {form, options, warning} = useStatusForm(van);
  return (
    <FormSheet
      title={t('status.of', {van: van.label})}
      form={form}
      submitLabel={t('common:save')}
      onSubmit={input => call(changeVanStatus, input)}
      onClose={onClose}>
      <FormValue control={form.control} name="status">
        {bound => <ChipsField {...bound} label={t('fields.status')} options={options} />}
      </FormValue>
      <Banner tone="caution" message={warning} />
      <FormText
        control={form.control}
        name="note"
        label={t('status.note')}
        hint={t('status.noteHint')}
        multiline
      />
    </FormSheet>
  );
};

export default StatusSheet;
