import type {ReactNode} from 'react';
import type {MapProps} from '../../src/device/ports/location';

const MapView = ({pins}: MapProps): ReactNode => (
  <svg role="img" aria-label={pins.map(pin => pin.title).join(', ')} />
);

export default MapView;
