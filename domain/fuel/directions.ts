import type {FuelStation} from './stations';

/** Apple Maps on an iPhone; on Android, whichever maps app the driver has chosen. */
export function directionsLink(
  {name, lat, lng}: Pick<FuelStation, 'name' | 'lat' | 'lng'>,
  os: 'ios' | 'android',
): string {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  if (os === 'ios') return `https://maps.apple.com/?daddr=${point}&dirflg=d`;
  // Brackets mark the ends of the label.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${point}?q=${point}(${label})`;
}
