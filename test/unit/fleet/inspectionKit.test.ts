import {randomUUID} from 'node:crypto';
import {MAX_VANS, withVans} from '../../../domain/fleet/inspectionKit';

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
