import {hashOf} from '../../../domain/core/text';
import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {entryOf} from '../../../domain/timeclock/entries';
import {stintsOf} from '../../../domain/timeclock/hours';
import {
  leavingBoundsOf,
  leavingInstantOf,
  suggestLeavingTime,
} from '../../../domain/timeclock/leavingTime';
import {codeValueOf, recognizeCode} from '../../../domain/timeclock/stationCode';
import {arriving, at, entriesOf, punch, ZONE} from './support';

test.each([
  [codeValueOf('ours', 2, 'abc'), 'current'],
  [codeValueOf('ours', 3, 'def'), 'newer'],
  [codeValueOf('ours', 1, 'def'), 'replacedCode'],
  [codeValueOf('ours', 2, 'guess'), 'wrongCode'],
  [codeValueOf('theirs', 3, 'abc'), 'wrongCode'],
  [codeValueOf('ours', 3, 'x'.repeat(500)), 'wrongCode'],
  ['TBA304511872000', 'wrongCode'],
])('a phone recognizes a scanned code (%#)', (value, expected) => {
  const held = {edition: 2, hash: hashOf(codeValueOf('ours', 2, 'abc'))};
  expect(recognizeCode(value, 'ours', held)).toBe(expected);
});

const NOON = at('2027-01-05 12:00');

test.each([
  ['on time', {}, {}, 'accepted', []],
  [
    'hours late from a phone that was offline',
    {offline: true, delay: 9 * HOUR},
    {},
    'accepted',
    [],
  ],
  ['late from a phone that was online', {delay: HOUR}, {}, 'accepted', ['suspectClock']],
  ['before it was made', {offline: true, delay: -6 * MINUTE}, {}, 'accepted', ['suspectClock']],
  ['weeks late', {offline: true, delay: 20 * DAY}, {}, 'accepted', ['suspectClock']],
  ['with an unknown code', {}, null, 'wrongCode', []],
  [
    'with a code replaced since',
    {offline: true, delay: HOUR},
    {replacedAt: NOON + 1},
    'accepted',
    ['oldCodeLate'],
  ],
  ['with a code replaced before', {}, {replacedAt: NOON}, 'replacedCode', []],
  [
    'with a code not yet issued',
    {offline: true, delay: DAY},
    {validFrom: NOON + HOUR},
    'accepted',
    ['suspectClock'],
  ],
])('a punch that arrives %s', (_name, {offline = false, delay = 0}, life, verdict, flags) => {
  const made = {id: 'p', type: 'in', at: NOON, updatedAt: NOON + delay, qrValue: 'secret', offline};
  const code = life && {validFrom: 0, replacedAt: null, ...life};
  const entry = entryOf(made, {code, active: true, timezone: ZONE});
  expect(entry).toMatchObject({verdict, flags});
  expect(JSON.stringify(entry)).not.toContain('secret');
});

test.each([
  ['right', 0, []],
  ['slow', -20 * MINUTE, ['suspectClock']],
  ['fast', 20 * MINUTE, ['suspectClock']],
])('an offline punch from a phone whose clock is %s at sending', (_name, skew, flags) => {
  const updatedAt = NOON + HOUR;
  const made = {id: 'p', type: 'mealStart', at: NOON, qrValue: null, offline: true};
  const sent = {...made, updatedAt, phoneSentAt: updatedAt + skew};
  expect(entryOf(sent, {code: null, active: true, timezone: ZONE}).flags).toEqual(flags);
});

describe('the time that someone left', () => {
  const entries = entriesOf(
    arriving([punch('in', '2027-01-05 17:00'), punch('in', '2027-01-06 09:00')]),
  );
  const bounds = leavingBoundsOf(stintsOf(entries)[0], entries, at('2027-01-06 11:00'));

  test('lies between their clock-in and the next, also past midnight', () => {
    expect(leavingInstantOf('22:15', bounds, ZONE)).toBe(at('2027-01-05 22:15'));
    expect(leavingInstantOf('00:40', bounds, ZONE)).toBe(at('2027-01-06 00:40'));
    expect(leavingInstantOf('10:00', bounds, ZONE)).toBeUndefined();
  });

  test('is suggested from the inspection, or else from the end of the shift', () => {
    const shiftEnd = at('2027-01-06 03:00');
    const suggested = inspection => suggestLeavingTime({inspection, shiftEnd}, bounds, ZONE);
    expect(suggested(at('2027-01-06 01:12'))).toEqual({basis: 'inspection', time: '01:12'});
    expect(suggested(at('2027-01-05 12:00'))).toEqual({basis: 'shiftEnd', time: '03:00'});
  });
});
