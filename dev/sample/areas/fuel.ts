import {saveFuelStation} from '../../../domain/fuel/stations';
import {SAMPLE_STATION} from '../../project';
import type {Sample} from '../sample';

/** Name, address, note, and degrees north and east of the delivery station. */
const STATIONS = [
  ['Prairie Fuel Pulaski', '3501 S Pulaski Rd', 'Fleet card at any pump', -0.0062, -0.0131],
  ['Canal Truck Stop', '3940 S Kedzie Ave', 'Diesel in lanes 5 to 8', -0.0113, 0.0217],
  ['Archer Gas & Go', '3150 S Archer Ave', 'Low canopy: no step vans', 0.0035, 0.0498],
  [
    'Voltway Commercial Fleet Charging Hub at Ogden',
    '4820 W Ogden Ave',
    'Electric vans only',
    0.0118,
    -0.0296,
  ],
  ['Berwyn Corner Fuel', '6400 W 34th St', '', -0.0044, -0.0622],
  ['Midway Express', '5500 S Cicero Ave', 'Stopped taking our card', -0.0415, -0.0214],
] as const;

export async function seedFuel({company, manager}: Sample): Promise<void> {
  for (const [name, address, note, north, east] of STATIONS) {
    await company.call(manager, saveFuelStation, {
      name,
      address,
      note,
      lat: Number((SAMPLE_STATION.lat + north).toFixed(4)),
      lng: Number((SAMPLE_STATION.lng + east).toFixed(4)),
      approved: name !== 'Midway Express',
    });
  }
}
