import {HOUR} from '../../../domain/core/time';
import {hazardsOf, outlookOf, severityOf, usFigureOf} from '../../../domain/weather/outlook';
import {alertsReply, gridReply, pointReply} from '../../../functions/src/weather/weatherReplies';

const MIDNIGHT = Date.parse('2027-06-01T00:00:00Z');
const hour = count => MIDNIGHT + count * HOUR;
const iso = count => new Date(hour(count)).toISOString().replace('.000Z', '+00:00');
const SHIFTS = [{from: hour(9.5), to: hour(19.5)}];

/** A usual value all day, and others as `[first hour, duration, value]`. */
const series = (unit, usual, others = []) => ({
  uom: `wmoUnit:${unit}`,
  values: [[0, 'P1DT6H', usual], ...others].map(([from, duration, value]) => ({
    validTime: `${iso(from)}/${duration}`,
    value,
  })),
});

const grid = ({celsius, wind, rain, ...more} = {}) => ({
  properties: {
    updateTime: iso(3),
    temperature: series('degC', 15, celsius),
    windSpeed: series('km_h-1', 10, wind),
    quantitativePrecipitation: series('mm', 0, rain),
    ...more,
  },
});

const alerts = (...list) => ({
  features: list.map(alert => ({
    properties: {
      event: 'Flood Watch',
      status: 'Actual',
      messageType: 'Alert',
      severity: 'Severe',
      effective: iso(1),
      expires: iso(7),
      ends: iso(22),
      ...alert,
    },
  })),
});

const outlook = (gridded, alerted = alerts()) =>
  outlookOf(
    {forecast: gridReply.parse(gridded), advisories: alertsReply.parse(alerted)},
    SHIFTS,
    hour(5),
  );

test.each([
  ['exactly 5 mm in three hours', {rain: [[12, 'PT3H', 5]]}, []],
  ['just over 5 mm', {rain: [[12, 'PT3H', 5.01]]}, ['rain']],
  ['10 mm in six hours', {rain: [[12, 'PT6H', 10]]}, []],
  ['10.1 mm in six hours', {rain: [[12, 'PT6H', 10.1]]}, ['rain']],
  [
    'two showers that meet',
    {
      rain: [
        [11, 'PT1H', 3],
        [12, 'PT2H', 3],
      ],
    },
    ['rain'],
  ],
  ['exactly 12 m/s', {wind: [[12, 'PT1H', 43.2]]}, []],
  ['just over 12 m/s', {wind: [[12, 'PT1H', 43.3]]}, ['wind']],
  ['just under 35 °C', {celsius: [[15, 'PT1H', 34.99]]}, []],
  ['exactly 35 °C', {celsius: [[15, 'PT1H', 35]]}, ['heat']],
  ['just over −10 °C', {celsius: [[9, 'PT1H', -9.99]]}, []],
  ['exactly −10 °C', {celsius: [[9, 'PT1H', -10]]}, ['cold']],
  ['a storm outside the shift hours', {wind: [[6, 'PT3H', 90]], rain: [[20, 'PT3H', 40]]}, []],
])('%s', (_name, weather, hazards) => {
  const found = outlook(grid(weather));
  expect(hazardsOf(found.extremes)).toEqual(hazards);
  expect(severityOf(found)).toBe(hazards.length > 0 ? 'caution' : 'info');
  expect(found.problem).toBeNull();
});

test.each([
  ['a severe watch whose message expires before the shift', {}, 'caution'],
  ['an air quality alert', {event: 'Air Quality Alert', severity: 'Unknown'}, 'caution'],
  ['a warning', {event: 'High Wind Warning', severity: 'Moderate'}, 'danger'],
  ['an extreme alert', {event: 'Tornado Watch', severity: 'Extreme'}, 'danger'],
  ['a test', {status: 'Test'}, 'info'],
  ['a cancellation', {messageType: 'Cancel'}, 'info'],
  ['one that is over before the shift', {ends: null}, 'info'],
  ['one that begins after the shift', {onset: iso(21)}, 'info'],
])('the provider reports %s', (_name, alert, severity) => {
  expect(severityOf(outlook(grid(), alerts(alert)))).toBe(severity);
});

test('an old forecast, or one with holes, is never all clear', () => {
  expect(outlook(grid({updateTime: iso(-83)})).problem).toBe('stale');
  expect(outlook(grid({windSpeed: series('km_h-1', null, [[0, 'PT12H', 9]])})).problem).toBe(
    'incomplete',
  );
});

test('a reply in other units is refused', () => {
  expect(gridReply.safeParse(grid({temperature: series('degF', 60)})).success).toBe(false);
});

test('only the path of the grid’s address is followed', () => {
  const forecastGridData = 'https://elsewhere.example/gridpoints/ABC/1,2';
  expect(pointReply.parse({properties: {forecastGridData}})).toBe('gridpoints/ABC/1,2');
});

test('figures are in °F, mph and inches', () => {
  const extremes = {heat: 35, cold: -10, wind: 13.9, rain: 12.7};
  expect(Object.keys(extremes).map(hazard => usFigureOf(extremes, hazard))).toEqual([
    95, 14, 31, 0.5,
  ]);
});
