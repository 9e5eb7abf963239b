import fc from 'fast-check';
import {addDays, daysFrom} from '../../../domain/core/time';
import {
  AVAILABILITY_STATES,
  availabilityOn,
  MAX_WEEKS_AHEAD,
  NOTHING_STATED,
  repeatWeekly,
  stateDate,
} from '../../../domain/schedule/availability';

const SUNDAY = '2031-01-05';
const day = offset => addDays(SUNDAY, offset);
const after = (changes, from = NOTHING_STATED) =>
  changes.reduce((stated, [offset, state]) => stateDate(stated, day(offset), state, SUNDAY), from);

describe('availability @dispatch', () => {
  test('a repeated week holds for later ones, except on dates set by themselves', () => {
    const stated = repeatWeekly(
      after([
        [2, 'unavailable'],
        [16, 'preferred'],
      ]),
      SUNDAY,
    );
    expect([2, 3, 9, 16, 23].map(offset => availabilityOn(stated, day(offset)))).toEqual([
      'unavailable',
      'available',
      'unavailable',
      'preferred',
      'unavailable',
    ]);
  });

  test('setting a date changes that date alone, whatever the pattern', () => {
    const change = fc.tuple(fc.nat(20), fc.constantFrom(...AVAILABILITY_STATES));
    const shown = stated => daysFrom(SUNDAY, 21).map(date => availabilityOn(stated, date));
    fc.assert(
      fc.property(fc.array(change), change, (earlier, [offset, state]) => {
        const before = repeatWeekly(after(earlier), SUNDAY);
        expect(shown(after([[offset, state]], before))).toEqual(shown(before).with(offset, state));
      }),
      {seed: 4},
    );
  });

  test('years of use stay within the 400 dates that the rules take', () => {
    const everyDay = daysFrom(day(-700), 700 + (MAX_WEEKS_AHEAD + 1) * 7);
    const full = {weekly: {}, dates: Object.fromEntries(everyDay.map(date => [date, 'preferred']))};
    expect(Object.keys(after([[0, 'unavailable']], full).dates).length).toBeLessThanOrEqual(400);
  });
});
