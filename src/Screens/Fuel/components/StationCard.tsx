import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {directionsLink} from '../../../../domain/fuel/directions';
import {formatMiles, type NearbyStation} from '../../../../domain/fuel/nearby';
import {Card, IconTile, Stack, Text} from '../../../Components';
import {useDevice} from '../../../context/DeviceContext';
import {useFeedback} from '../../../context/FeedbackContext';

const StationCard = ({station}: {station: NearbyStation}): ReactNode => {
  const {t} = useTranslation('fuel');
  const {links, os} = useDevice();
  const {toast} = useFeedback();
  const {name, address, note, miles} = station;
  const distance = miles === null ? undefined : t('miles', {miles: formatMiles(miles)});
  return (
    <Card
      label={[t('directionsTo', {name}), distance, address, note].filter(Boolean).join(', ')}
      onPress={() =>
        links.open(directionsLink(station, os)).catch(() => toast(t('noMapsApp'), 'danger'))
      }>
      <Stack row gap={12}>
        <Stack grow gap={2}>
          <Text variant="strong">{name}</Text>
          {address ? <Text variant="secondary">{address}</Text> : null}
          {note ? (
            <Text variant="caption" color="text">
              {note}
            </Text>
          ) : null}
        </Stack>
        <Stack align="center" gap={4}>
          <IconTile icon="navigate" />
          <Text variant="label" color="accent">
            {distance ?? t('go')}
          </Text>
        </Stack>
      </Stack>
    </Card>
  );
};

export default StationCard;
