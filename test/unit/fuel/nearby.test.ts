import fc from 'fast-check';
import {directionsLink} from '../../../domain/fuel/directions';
import {formatMiles, milesBetween, nearestFirst} from '../../../domain/fuel/nearby';

const at = (lat, lng) => ({lat, lng});

test.each([
  ['a degree of latitude', at(41, -87), at(42, -87), '69.1'],
  ['a degree of longitude at 60° north', at(60, -150), at(60, -149), '34.5'],
  ['across the date line', at(0, 179.5), at(0, -179.5), '69.1'],
  ['half the globe', at(30, 10), at(-30, -170), '12437'],
  ['no distance', at(41, -87), at(41, -87), '0.0'],
])('%s', (_name, from, to, miles) => {
  expect(formatMiles(milesBetween(from, to))).toBe(miles);
});

test('no way round is shorter than the direct one', () => {
  const degrees = limit => fc.double({min: -limit, max: limit, noNaN: true});
  const place = fc.record({lat: degrees(90), lng: degrees(180)});
  fc.assert(
    fc.property(place, place, place, (a, b, c) => {
      expect(milesBetween(a, c)).toBeLessThan(milesBetween(a, b) + milesBetween(c, b) + 0.01);
    }),
    {seed: 11},
  );
});

describe('the order of stations', () => {
  const stations = [
    {name: 'Stop 10', ...at(60.6, -150), approved: true},
    {name: 'Closed', ...at(60, -150), approved: false},
    {name: 'Yukon Gas', ...at(60, -149), approved: true},
    {name: 'stop 2', ...at(58, -150), approved: true},
  ];
  const namesFrom = here => nearestFirst(stations, here).map(station => station.name);

  test('is by distance on the globe, not in degrees', () => {
    expect(namesFrom(at(60, -150))).toEqual(['Yukon Gas', 'Stop 10', 'stop 2']);
  });

  test('is by name without a position', () => {
    expect(namesFrom(null)).toEqual(['stop 2', 'Stop 10', 'Yukon Gas']);
  });
});

test('each platform gets its own link, and a name stays a label', () => {
  const station = {name: 'Gas & Go (#2)?q=x', lat: 41.5, lng: -0.0000004};
  expect(directionsLink({...station, lng: -87.25}, 'ios')).toBe(
    'https://maps.apple.com/?daddr=41.500000,-87.250000&dirflg=d',
  );
  expect(directionsLink(station, 'android')).toBe(
    'geo:41.500000,-0.000000?q=41.500000,-0.000000(Gas%20%26%20Go%20%232%3Fq%3Dx)',
  );
});
