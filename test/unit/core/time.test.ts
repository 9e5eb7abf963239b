import {
  addDays,
  addMinutes,
  clockTimeAt,
  dayAt,
  HOUR,
  instantOf,
  weekStartOf,
} from '../../../domain/core/time';

test('23:30 in the company zone is still that day, though UTC has moved on', () => {
  const at = Date.parse('2027-01-09T05:30:00Z');
  expect([dayAt(at, 'America/Chicago'), clockTimeAt(at, 'America/Chicago')]).toEqual([
    '2027-01-08',
    '23:30',
  ]);
  expect(dayAt(at, 'America/New_York')).toBe('2027-01-09');
});

test.each([
  ['2027-03-14', 23],
  ['2027-11-07', 25],
  ['2027-06-01', 24],
])('%s has %i hours in Chicago', (day, hours) => {
  const midnight = date => instantOf(date, '00:00', 'America/Chicago');
  expect(midnight(addDays(day, 1)) - midnight(day)).toBe(hours * HOUR);
});

test('clock times wrap around midnight', () => {
  expect(addMinutes('00:10', -20)).toBe('23:50');
  expect(addMinutes('17:00', 460)).toBe('00:40');
});

test('a week starts on the company’s chosen day', () => {
  expect(weekStartOf('2027-01-03', 0)).toBe('2027-01-03');
  expect(weekStartOf('2027-01-03', 1)).toBe('2026-12-28');
});

test('a repeated time is its first occurrence, and a skipped one moves forward', () => {
  expect(instantOf('2027-11-07', '01:30', 'America/Chicago')).toBe(Date.parse('2027-11-07T06:30Z'));
  expect(instantOf('2027-03-14', '02:30', 'America/Chicago')).toBe(Date.parse('2027-03-14T08:30Z'));
  expect(instantOf('2027-03-14', '06:00', 'America/Chicago')).toBe(Date.parse('2027-03-14T11:00Z'));
});
