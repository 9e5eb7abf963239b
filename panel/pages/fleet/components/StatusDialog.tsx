import {Alert} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {changeVanStatus} from '../../../../domain/fleet/callables';
import type {Vehicle} from '../../../../domain/fleet/vehicles';
import {STATUS_TONES} from '../../../../src/Components/van/statusTones';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useStatusForm} from '../../../../src/hooks/fleet/useStatusForm';
import {FormDialog, FormRadios, FormText} from '../../../components';
import {useSaved} from '../../../hooks/useSaved';

const StatusDialog = ({van, onClose}: {van: Vehicle; onClose(): void}): ReactNode => {
  const {t} = useTranslation('fleet');
  const call = useCall();
  const {form, options, warning} = useStatusForm(van);
  const saved = useSaved(onClose);
  return (
    <FormDialog
      title={t('status.of', {van: van.label})}
      form={form}
      onSubmit={input => call(changeVanStatus, input).then(saved)}
      onClose={onClose}>
      {van.statusNote && (
        <Alert color={STATUS_TONES[van.status]} title={t(`statuses.${van.status}`)}>
          {van.statusNote}
        </Alert>
      )}
      <FormRadios
        control={form.control}
        name="status"
        label={t('status.changeTo')}
        options={options}
      />
      {warning && <Alert color="caution">{warning}</Alert>}
      <FormText
        control={form.control}
        name="note"
        rows={3}
        label={t('status.note')}
        description={t('status.noteHint')}
      />
    </FormDialog>
  );
};

export default StatusDialog;
