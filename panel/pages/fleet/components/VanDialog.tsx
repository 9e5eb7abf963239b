import {Autocomplete} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {saveVan} from '../../../../domain/fleet/callables';
import type {Vehicle} from '../../../../domain/fleet/vehicles';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useVehicles} from '../../../../src/hooks/data/useDirectory';
import {useSchemaForm} from '../../../../src/hooks/useSchemaForm';
import {FormDialog, FormText, FormValue} from '../../../components';
import {useSaved} from '../../../hooks/useSaved';

/** Adds a van, or edits the one given. */
const VanDialog = ({van, onClose}: {van?: Vehicle; onClose(): void}): ReactNode => {
  const {t} = useTranslation('fleet');
  const call = useCall();
  const types = new Set(useVehicles().data?.flatMap(({type}) => type ?? []));
  const form = useSchemaForm(saveVan.input, {
    vehicleId: van?.id ?? null,
    label: van?.label ?? '',
    plate: van?.plate ?? '',
    vin: van?.vin ?? '',
    type: van?.type ?? '',
  });
  const {control} = form;
  const saved = useSaved(onClose);
  return (
    <FormDialog
      title={van ? t('vans.edit', {van: van.label}) : t('vans.add')}
      form={form}
      onSubmit={input => call(saveVan, input).then(saved)}
      onClose={onClose}>
      <FormText
        data-autofocus
        control={control}
        name="label"
        label={t('fields.label')}
        description={t('vans.labelHint')}
      />
      <FormText control={control} name="plate" label={t('fields.plate')} />
      <FormText
        control={control}
        name="vin"
        label={t('fields.vin')}
        description={t('vans.vinHint')}
      />
      <FormValue control={control} name="type">
        {bound => (
          <Autocomplete
            {...bound}
            label={t('fields.type')}
            description={t('vans.typeHint')}
            data={[...types]}
            limit={20}
          />
        )}
      </FormValue>
    </FormDialog>
  );
};

export default VanDialog;
