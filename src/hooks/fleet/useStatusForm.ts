import {useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {changeVanStatus} from '../../../domain/fleet/callables';
import {VEHICLE_STATUSES, type Vehicle, type VehicleStatus} from '../../../domain/fleet/vehicles';
import {useSchemaForm} from '../useSchemaForm';
import {useItemName} from './useItemName';

interface StatusForm {
  form: UseFormReturn<z.infer<typeof changeVanStatus.input>>;
  options: {value: VehicleStatus; label: string}[];
  warning: string | undefined;
}

/** An active van's starts on grounding it. Returning one to service always takes a choice. */
export function useStatusForm(van: Vehicle): StatusForm {
  const {t} = useTranslation('fleet');
  const nameOf = useItemName();
  const items = van.openDefects
    .filter(defect => defect.critical)
    .map(nameOf)
    .join(', ');
  const grounding = van.status === 'active';
  const form = useSchemaForm(changeVanStatus.input, {
    vehicleId: van.id,
    status: grounding ? 'grounded' : van.status,
    note: grounding && items ? t('status.failed', {items}) : '',
  });
  const chosen = useWatch({control: form.control, name: 'status'});
  return {
    form,
    options: VEHICLE_STATUSES.map(value => ({value, label: t(`statuses.${value}`)})),
    warning: chosen === 'active' && items ? t('status.stillCritical', {items}) : undefined,
  };
}
