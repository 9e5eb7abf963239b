import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {hasCriticalDefect, type Vehicle} from '../../../../domain/fleet/vehicles';
import {
  Banner,
  Button,
  Card,
  Divider,
  Facts,
  Pill,
  Stack,
  STATUS_TONES,
  Text,
  VanDrawing,
} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useFormat} from '../../../hooks/useFormat';
import StatusSheet from './StatusSheet';

const StatusCard = ({van}: {van: Vehicle}): ReactNode => {
  const {t} = useTranslation('fleet');
  const {can} = useCompany();
  const format = useFormat();
  const [changing, setChanging] = useState(false);
  const tone = STATUS_TONES[van.status];
  const unsafe = van.status === 'active' && hasCriticalDefect(van);
  const facts = [
    {label: t('fields.plate'), value: van.plate},
    {label: t('fields.vin'), value: van.vin},
    {label: t('fields.lastPreRoute'), value: van.lastPreRoute && format.day(van.lastPreRoute.date)},
  ];
  return (
    <Card>
      <Stack row gap={10}>
        <Stack grow gap={6} align="flex-start">
          <Pill tone={tone} label={t(`statuses.${van.status}`)} />
          <Text variant="section">{van.type ?? van.label}</Text>
        </Stack>
        <VanDrawing side="left" width="38%" />
      </Stack>
      {van.status !== 'active' && <Banner tone={tone} message={van.statusNote} />}
      {unsafe && <Banner tone="danger" message={t('status.unsafe')} />}
      <Divider />
      <Facts facts={facts} />
      {can('writeAll', 'fleet') && (
        <Button
          look={unsafe ? 'danger' : 'outline'}
          compact
          label={t(unsafe ? 'status.ground' : 'status.change')}
          onPress={() => setChanging(true)}
        />
      )}
      {changing && <StatusSheet van={van} onClose={() => setChanging(false)} />}
    </Card>
  );
};

export default StatusCard;
