import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Loaded, PickerSheet} from '../../../Components';
import {useInspectionKit} from '../../../hooks/fleet/useInspectionKit';

interface Props {
  value: string | null;
  onChange(vehicleId: string): void;
  onClose(): void;
}

const VanPicker = (props: Props): ReactNode => {
  const {t} = useTranslation(['inspection', 'fleet']);
  const kit = useInspectionKit();
  const options = (kit.data?.vans ?? []).map(({id, label, plate, status}) => ({
    value: id,
    label,
    detail: [plate, status !== 'active' && t(`fleet:statuses.${status}`)]
      .filter(Boolean)
      .join(' · '),
  }));
  return (
    <PickerSheet
      {...props}
      label={t('van.choose')}
      options={options}
      empty={
        <Loaded source={kit}>
          {() => (
            <EmptyState
              icon="bus-outline"
              title={t('fleet:list.empty')}
              message={t('van.noneListed')}
            />
          )}
        </Loaded>
      }
    />
  );
};

export default VanPicker;
