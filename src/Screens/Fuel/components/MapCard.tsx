import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {NearbyStation} from '../../../../domain/fuel/nearby';
import {Card, Pill, Stack, Text} from '../../../Components';
import {useDevice} from '../../../context/DeviceContext';
import type {Whereabouts} from '../hooks/usePosition';

interface Props extends Whereabouts {
  stations: NearbyStation[];
}

const MapCard = ({stations, here, source}: Props): ReactNode => {
  const {t} = useTranslation('fuel');
  const {MapView} = useDevice();
  const order = here ? 'nearest' : 'byName';
  return (
    <Card style={styles.card}>
      <Stack row wrap justify="space-between" gap={6} style={styles.title}>
        <Text variant="strong">{t('approved', {count: stations.length})}</Text>
        <Pill
          tone={source === 'fix' ? 'accent' : 'neutral'}
          label={t(`order.${source === 'searching' ? source : order}`)}
        />
      </Stack>
      <View style={styles.map}>
        <MapView
          here={here}
          pins={stations.map(({id, name, lat, lng}) => ({id, title: name, lat, lng}))}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {padding: 0, gap: 0, overflow: 'hidden'},
  title: {paddingHorizontal: 14, paddingVertical: 12},
  map: {height: 180},
});

export default MapCard;
