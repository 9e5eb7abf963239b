import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import NativeMap, {Marker} from 'react-native-maps';
import {palettes} from '../../constant/colors';
import {useColors} from '../../hooks/useColors';
import type {MapProps} from '../ports/location';

const MARGIN = 1.5;
const LEAST_DEGREES = 0.02;

function frame(degrees: number[]): [middle: number, span: number] {
  const [low, high] = [Math.min(...degrees), Math.max(...degrees)];
  return [(low + high) / 2, Math.min(Math.max((high - low) * MARGIN, LEAST_DEGREES), 90)];
}

const MapView = ({pins, here}: MapProps): ReactNode => {
  const colors = useColors();
  const places = here ? [...pins, here] : pins;
  if (places.length === 0) return null;
  const [latitude, latitudeDelta] = frame(places.map(place => place.lat));
  const [longitude, longitudeDelta] = frame(places.map(place => place.lng));
  return (
    <NativeMap
      region={{latitude, longitude, latitudeDelta, longitudeDelta}}
      userInterfaceStyle={colors === palettes.dark ? 'dark' : 'light'}
      showsUserLocation={here !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      style={StyleSheet.absoluteFill}>
      {pins.map(({id, title, lat, lng}) => (
        <Marker
          key={id}
          title={title}
          coordinate={{latitude: lat, longitude: lng}}
          pinColor={colors.accentFill}
        />
      ))}
    </NativeMap>
  );
};

export default MapView;
