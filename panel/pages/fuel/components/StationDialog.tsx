import {Group, Text} from '@mantine/core';
import type {ClipboardEvent, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {saveFuelStation, type FuelStation} from '../../../../domain/fuel/stations';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useSchemaForm} from '../../../../src/hooks/useSchemaForm';
import {FormCheckbox, FormDialog, FormText} from '../../../components';
import {useSaved} from '../../../hooks/useSaved';

/** As maps sites copy a place: `41.8339, -87.7204`. */
const COORDINATE_PAIR = /(-?\d+\.\d+),\s*(-?\d+\.\d+)/;

interface Props {
  station: FuelStation | undefined;
  onClose(): void;
}

const StationDialog = ({station, onClose}: Props): ReactNode => {
  const {t} = useTranslation('fuel');
  const call = useCall();
  const form = useSchemaForm(
    saveFuelStation.input,
    station ?? {name: '', address: '', note: '', lat: '', lng: '', approved: true},
  );
  const saved = useSaved(onClose);

  function pasteBoth(event: ClipboardEvent): void {
    const [, lat, lng] = COORDINATE_PAIR.exec(event.clipboardData.getData('text')) ?? [];
    if (!lat || !lng) return;
    event.preventDefault();
    form.setValue('lat', lat, {shouldValidate: true, shouldDirty: true});
    form.setValue('lng', lng, {shouldValidate: true, shouldDirty: true});
  }

  return (
    <FormDialog
      title={station ? t('panel.edit', {name: station.name}) : t('panel.add')}
      form={form}
      onSubmit={details => call(saveFuelStation, details).then(saved)}
      onClose={onClose}>
      <FormText data-autofocus control={form.control} name="name" label={t('panel.name')} />
      <FormText control={form.control} name="address" label={t('panel.address')} />
      <div>
        <Group grow align="flex-start" onPaste={pasteBoth}>
          <FormText control={form.control} name="lat" label={t('panel.lat')} />
          <FormText control={form.control} name="lng" label={t('panel.lng')} />
        </Group>
        <Text size="xs" c="dimmed" mt={6}>
          {t('panel.coordinatesHint')}
        </Text>
      </div>
      <FormText
        control={form.control}
        name="note"
        label={t('panel.note')}
        description={t('panel.noteHint')}
      />
      <FormCheckbox
        control={form.control}
        name="approved"
        label={t('panel.approved')}
        description={t('panel.approvedHint')}
      />
    </FormDialog>
  );
};

export default StationDialog;
