import type {ReactNode} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {INCIDENT_TYPES, type IncidentFacts} from '../../../../domain/incidents/records';
import type {ReportFields} from '../../../../domain/incidents/report';
import {ChipsField, DateField, FormText, FormValue, PickerField, Stack} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useMembers} from '../../../hooks/data/useDirectory';
import {useInspectionKit} from '../../../hooks/fleet/useInspectionKit';
import PhotosField from './PhotosField';

const NO_VEHICLE = '';

const ReportFieldset = ({
  control,
}: {
  control: Control<ReportFields, unknown, IncidentFacts>;
}): ReactNode => {
  const {t} = useTranslation('incidents');
  const {today, can} = useCompany();
  const aboutAnyone = can('writeAll', 'incidents');
  const people = useMembers(aboutAnyone).data?.filter(({active}) => active) ?? [];
  const vans = useInspectionKit().data?.vans ?? [];
  return (
    <>
      <FormValue control={control} name="type">
        {bound => (
          <ChipsField
            {...bound}
            label={t('fields.type')}
            options={INCIDENT_TYPES.map(value => ({value, label: t(`types.${value}`)}))}
          />
        )}
      </FormValue>
      {aboutAnyone && (
        <FormValue control={control} name="driverId">
          {bound => (
            <PickerField
              {...bound}
              label={t('fields.driver')}
              options={people.map(({id, displayName}) => ({value: id, label: displayName}))}
            />
          )}
        </FormValue>
      )}
      <FormValue control={control} name="vehicleId">
        {({value, onChange}) => (
          <PickerField
            label={t('fields.vehicle')}
            options={[
              {value: NO_VEHICLE, label: t('report.noVehicle')},
              ...vans.map(({id, label, plate}) => ({value: id, label, detail: plate})),
            ]}
            value={value ?? NO_VEHICLE}
            onChange={picked => onChange(picked === NO_VEHICLE ? null : picked)}
          />
        )}
      </FormValue>
      <Stack row align="flex-start" gap={12}>
        <Stack grow>
          <FormValue control={control} name="date">
            {bound => <DateField {...bound} label={t('fields.date')} max={today} />}
          </FormValue>
        </Stack>
        <Stack grow>
          <FormValue control={control} name="time">
            {bound => <DateField {...bound} mode="time" label={t('fields.time')} />}
          </FormValue>
        </Stack>
      </Stack>
      <FormText
        control={control}
        name="description"
        label={t('fields.description')}
        hint={t('report.descriptionHint')}
        multiline
      />
      <FormValue control={control} name="photoIds">
        {bound => <PhotosField {...bound} />}
      </FormValue>
    </>
  );
};

export default ReportFieldset;
