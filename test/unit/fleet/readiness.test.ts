import {failuresOf} from '../../../domain/fleet/defects';
import {
  hadPreRoute,
  lastPreRouteAfter,
  phaseDue,
  stopReasonFor,
} from '../../../domain/fleet/readiness';
import {findVans, troubleFirst} from '../../../domain/fleet/vanFilters';
import {newVehicle} from '../../../domain/fleet/vehicles';
import {failing} from '../../support/inspections';

const [monday, tuesday] = ['2027-03-01', '2027-03-02'];
const made = (phase, more = {}) => ({vehicleId: 'a', date: tuesday, phase, items: [], ...more});
const van = (label, more = {}) => newVehicle({id: label, label, ...more});

test.each([
  ['nothing', [], 'pre'],
  ['yesterday’s', [made('pre', {date: monday})], 'pre'],
  ['another van’s', [made('pre', {vehicleId: 'b'})], 'pre'],
  ['one with failed brakes', [made('pre', {items: failing('brakes')})], 'pre'],
  ['one with a failed horn', [made('pre', {items: failing('horn')})], 'post'],
  ['both', [made('pre'), made('post')], null],
])('the inspection due after %s', (_case, own, due) => {
  expect(phaseDue(own, 'a', tuesday)).toBe(due);
});

test('a pre-route inspection counts for its van and day, whoever made it and wherever it is', () => {
  const inspectedOn = date => ({id: 'a', lastPreRoute: {date, memberId: 'someone'}});
  expect(hadPreRoute(inspectedOn(tuesday), tuesday, [])).toBe(true);
  expect(hadPreRoute(inspectedOn(monday), tuesday, [made('pre')])).toBe(true);
  expect(hadPreRoute(inspectedOn(monday), tuesday, [made('pre', {vehicleId: 'b'})])).toBe(false);
});

test('the last pre-route date moves neither back nor into the future', () => {
  const lastPreRoute = {date: tuesday, memberId: 'first'};
  const after = (phase, date) =>
    lastPreRouteAfter({lastPreRoute}, {phase, date, memberId: 'second'}, tuesday);
  expect(after('pre', monday)).toEqual(lastPreRoute);
  expect(after('post', tuesday)).toEqual(lastPreRoute);
  expect(after('pre', '2031-01-01')).toEqual({date: tuesday, memberId: 'second'});
});

test('a van is stopped by its status, an open critical defect, or a failure still on the phone', () => {
  expect(stopReasonFor(van('a', {status: 'in_repair'}))).toBe('outOfService');
  expect(stopReasonFor(van('a', {openDefects: [{critical: true}]}))).toBe('criticalDefect');
  expect(stopReasonFor({}, [{items: failing('steering')}])).toBe('criticalDefect');
  expect(
    stopReasonFor(van('a', {openDefects: [{critical: false}]}), [{items: failing('horn')}]),
  ).toBeNull();
});

test('failures come once each, worst first, by the stricter of two checklists', () => {
  const items = [...failing('lights', 'horn', 'wheels'), ...failing('lights')];
  const now = [
    {key: 'horn', critical: true},
    {key: 'wheels', critical: false},
  ];
  expect(failuresOf(items, now).map(({key, critical}) => [key, critical])).toEqual([
    ['wheels', true],
    ['horn', true],
    ['lights', false],
  ]);
});

describe('the list of vans', () => {
  const vans = [
    van('1', {status: 'retired'}),
    van('2', {plate: 'ABC 123', vin: '1FTBR1C82MKA00001'}),
    van('3', {openDefects: [{critical: false}]}),
    van('4', {status: 'grounded'}),
    van('5', {openDefects: [{critical: true}]}),
  ];
  const labels = found => found.map(({label}) => label).join('');

  test('puts trouble first', () => expect(labels(troubleFirst(vans))).toBe('54321'));

  test('filters and searches', () => {
    expect(labels(findVans(vans, 'defects'))).toBe('35');
    expect(labels(findVans(vans, 'active', 'abc'))).toBe('2');
    expect(labels(findVans(vans, 'all', 'mka0'))).toBe('2');
    expect(labels(findVans(vans, 'grounded', 'abc'))).toBe('');
  });
});
