import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {hasCriticalDefect, type Vehicle} from '../../../../domain/fleet/vehicles';
import {Card, Pill, Stack, STATUS_TONES, Text, VanDrawing} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useNavigate} from '../../../Navigations/useNavigate';

const VanCard = ({van}: {van: Vehicle}): ReactNode => {
  const {t} = useTranslation('fleet');
  const navigate = useNavigate();
  const {today} = useCompany();
  const inspected = van.lastPreRoute?.date === today;
  const tone = STATUS_TONES[van.status];
  const alarm = van.status === 'grounded' ? tone : undefined;
  const defects = van.openDefects.length;
  return (
    <Card tint={alarm} onPress={() => navigate.to('Vehicle', {vehicleId: van.id})}>
      <Stack row gap={10}>
        <VanDrawing side="left" width={56} />
        <Stack grow gap={0}>
          <Stack row wrap justify="space-between" gap={2}>
            <Text variant="section">{van.label}</Text>
            <Pill tone={tone} label={t(`statuses.${van.status}`)} />
          </Stack>
          <Text variant="caption" numberOfLines={1}>
            {[van.plate, van.type].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
      </Stack>
      {van.status !== 'active' && van.statusNote !== '' && (
        <Text variant="label" color={tone} numberOfLines={2}>
          {van.statusNote}
        </Text>
      )}
      {(inspected || defects > 0) && (
        <Stack row wrap gap={6}>
          {defects > 0 && (
            <Pill
              icon="construct"
              tone={hasCriticalDefect(van) ? 'danger' : 'caution'}
              label={t('list.defects', {count: defects})}
            />
          )}
          {inspected && <Pill icon="checkmark-circle" label={t('list.inspectedToday')} />}
        </Stack>
      )}
    </Card>
  );
};

export default memo(VanCard);
