import {Autocomplete, Modal} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {saveVan} from '../../../../domain/fleet/callables';
import type {Vehicle} from '../../../../domain/fleet/vehicles';
import {useFeedback} from '../../../../src/context/FeedbackContext';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useVehicles} from '../../../../src/hooks/data/useDirectory';
import {useSchemaForm} from '../../../../src/hooks/useSchemaForm';
import {Form, FormText, FormValue, useDiscardGuard} from '../../../components';

/** Adds a van, or edits the one given. */
const VanDialog = ({van, onClose}: {van?: Vehicle; onClose(): void}): ReactNode => {
  const {t} = useTranslation(['fleet', 'common']);
  const {toast} = useFeedback();
  const call = useCall();
  const types = new Set(useVehicles().data?.flatMap(({type}) => type ?? []));
  const form = useSchemaForm(saveVan.input, {
    vehicleId: van?.id ?? null,
    label: van?.label ?? '',
    plate: van?.plate ?? '',
    vin: van?.vin ?? '',
    type: van?.type ?? '',
  });
  const {control, formState} = form;
  const leave = useDiscardGuard(formState.isDirty, onClose);
  return (
    <Modal opened title={van ? t('vans.edit', {van: van.label}) : t('vans.add')} onClose={leave}>
      <Form
        form={form}
        onCancel={leave}
        onSubmit={async input => {
          await call(saveVan, input);
          toast(t('common:saved'));
          onClose();
        }}>
        <FormText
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
            />
          )}
        </FormValue>
      </Form>
    </Modal>
  );
};

export default VanDialog;
