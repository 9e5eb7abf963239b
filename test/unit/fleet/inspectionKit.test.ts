import {randomUUID} from 'node:crypto';
import {MAX_VANS, withVans} from '../../../domain/fleet/inspectionKit';
import {planVehicles} from '../../../domain/imports/vehicles/vehiclesPlan';

const van = (index, status = 'active') => ({
  id: `0123456789ab_${randomUUID()}`,
  label: String(index).padEnd(40, 'x'),
  plate: 'X'.repeat(15),
  status,
});
const fleet = Array.from({length: MAX_VANS}, (_, index) => van(index));

test('the largest fleet fits in one document', () => {
  expect(JSON.stringify(withVans([], fleet)).length).toBeLessThan(900_000);
});

test('one van more is refused, unless it is retired', () => {
  expect(() => withVans(fleet, [van(MAX_VANS)])).toThrow('tooManyVans');
  expect(withVans(fleet, [van(MAX_VANS, 'retired')])).toHaveLength(MAX_VANS);
});

test('an import fills the room that retired vans leave, and no more', () => {
  const vans = [van(0, 'retired'), ...fleet.slice(1)].map(each => ({...each, vin: each.id}));
  const rows = ['A', 'B'].map(vin => ({vin, label: vin, plate: null, type: null, status: null}));
  const entries = planVehicles({rows}, {vans, imported: []}, row => row.vin);
  expect(entries.map(entry => entry.outcome)).toEqual(['new', 'skipped']);
});
