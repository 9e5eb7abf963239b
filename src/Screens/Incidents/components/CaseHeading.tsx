import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {IncidentType} from '../../../../domain/incidents/records';
import {IconTile, Pill, Stack, Text, type IconName} from '../../../Components';
import {useFormat} from '../../../hooks/useFormat';
import type {ShownCase} from '../hooks/useUnsentCases';

const ICONS: Record<IncidentType, IconName> = {
  collision: 'car-outline',
  propertyDamage: 'home-outline',
  injury: 'medkit-outline',
  dog: 'paw-outline',
  theft: 'cube-outline',
  customer: 'person-outline',
  nearMiss: 'flash-outline',
  other: 'alert-circle-outline',
};

const CaseHeading = ({
  found: {type, status, occurredAt, syncState},
}: {
  found: ShownCase;
}): ReactNode => {
  const {t} = useTranslation(['incidents', 'common']);
  const format = useFormat();
  const tone = status === 'open' ? 'danger' : 'neutral';
  return (
    <Stack row gap={12}>
      <IconTile icon={ICONS[type]} tone={tone} size={42} square />
      <Stack grow gap={0}>
        <Text variant="section">{t(`types.${type}`)}</Text>
        <Text variant="caption">{format.moment(occurredAt)}</Text>
      </Stack>
      {syncState ? (
        <Pill
          tone={syncState === 'failed' ? 'danger' : 'accent'}
          icon="cloud-upload-outline"
          label={t(`common:syncStates.${syncState}`)}
        />
      ) : (
        <Pill tone={tone} label={t(`status.${status}`)} />
      )}
    </Stack>
  );
};

export default CaseHeading;
