import fc from 'fast-check';
import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {newEntry} from '../../../domain/timeclock/entries';
import {exceptionsOf} from '../../../domain/timeclock/exceptions';
import {clockStateOf, inTimeOrder, stintsOf, totalsOf} from '../../../domain/timeclock/hours';
import {withEntries} from '../../../domain/timeclock/judge';
import {PUNCH_TYPES} from '../../../domain/timeclock/punches';
import {approved, arriving, at, entriesOf, ORG, punch, verdictsOf, ZONE} from './support';

const minutesByWeek = cards =>
  Object.fromEntries(cards.map(card => [card.weekStart, totalsOf(card.entries).worked / MINUTE]));
const kindsOf = (cards, now = Infinity) =>
  exceptionsOf(entriesOf(cards), now).map(({kind}) => kind);
const orders = items =>
  items.length === 0
    ? [[]]
    : items.flatMap(item =>
        orders(items.filter(other => other !== item)).map(rest => [item, ...rest]),
      );

test.each([
  ['past midnight', '2027-01-05 17:00', '2027-01-06 00:40', {'2027-01-03': 7 * 60 + 40}],
  ['as clocks go forward', '2027-03-13 22:00', '2027-03-14 06:00', {'2027-03-07': 7 * 60}],
  ['as clocks go back', '2027-11-06 22:00', '2027-11-07 06:00', {'2027-10-31': 9 * 60}],
])('a shift %s is one shift of the day and week in which it began', (_name, from, to, minutes) => {
  for (const order of orders([punch('in', from), punch('out', to)])) {
    const cards = arriving(order);
    expect(minutesByWeek(cards)).toEqual(minutes);
    expect(entriesOf(cards).map(entry => entry.date)).toEqual([
      from.slice(0, 10),
      from.slice(0, 10),
    ]);
  }
});

test('all 24 arrival orders of in, out, in, out give one timecard', () => {
  const all = orders([
    punch('in', '2027-01-05 08:00'),
    punch('out', '2027-01-05 12:00'),
    punch('in', '2027-01-05 13:00'),
    punch('out', '2027-01-05 17:30'),
  ]).map(order => arriving(order));
  expect(all).toHaveLength(24);
  for (const cards of all) expect(cards).toEqual(all[0]);
  expect(minutesByWeek(all[0])).toEqual({'2027-01-03': 510});
});

test('a second clock-in is rejected until the driver says when they left', () => {
  const cards = arriving([
    punch('in', '2027-01-08 09:00'),
    punch('in', '2027-01-11 09:00'),
    punch('out', '2027-01-11 14:00'),
  ]);
  expect(verdictsOf(cards)).toEqual(['accepted', 'alreadyIn', 'notIn']);
  expect(kindsOf(cards)).toEqual(['missingOut', 'rejected', 'rejected']);
  expect(minutesByWeek(cards)).toEqual({'2027-01-03': 0, '2027-01-10': 0});

  const mended = arriving([punch('forgotOut', '2027-01-08 15:00')], cards);
  expect(kindsOf(mended)).toEqual(['requested']);
  expect(minutesByWeek(mended)).toEqual({'2027-01-03': 360, '2027-01-10': 300});
});

test('a double scan from two phones counts once and troubles nobody', () => {
  const cards = arriving([
    punch('in', '2027-01-05 09:00'),
    punch('in', '2027-01-05 09:01'),
    punch('out', '2027-01-05 14:00'),
    punch('out', '2027-01-05 14:01'),
  ]);
  expect(verdictsOf(cards)).toEqual(['accepted', 'duplicate', 'accepted', 'duplicate']);
  expect(kindsOf(cards)).toEqual([]);
});

test.each([
  ['a whole meal', {mealStart: '13:00', mealEnd: '13:30'}, 570, []],
  ['no meal', {}, 600, ['noMeal']],
  ['a meal of five minutes', {mealStart: '13:00', mealEnd: '13:05'}, 595, ['noMeal']],
  ['a meal that never ended', {mealStart: '13:00'}, 600, ['missingMealEnd']],
  ['a meal that never began', {mealEnd: '13:30'}, 600, ['rejected', 'noMeal']],
])('ten hours with %s', (_name, meal, minutes, kinds) => {
  const times = Object.entries({in: '09:00', ...meal, out: '19:00'});
  const cards = arriving(times.map(([type, time]) => punch(type, `2027-01-05 ${time}`)));
  expect(minutesByWeek(cards)).toEqual({'2027-01-03': minutes});
  expect(kindsOf(cards)).toEqual(kinds);
});

test('a running shift becomes a missing clock-out with time', () => {
  const cards = arriving([punch('in', '2027-01-05 09:00'), punch('mealStart', '2027-01-05 13:00')]);
  const [soon, later] = [at('2027-01-05 13:10'), at('2027-01-06 08:00')];
  expect(clockStateOf(entriesOf(cards), soon)).toMatchObject({phase: 'meal', worked: 4 * HOUR});
  expect(kindsOf(cards, soon)).toEqual([]);
  expect(clockStateOf(entriesOf(cards), later).phase).toBe('forgotten');
  expect(kindsOf(cards, later)).toEqual(['missingOut']);
  expect(cards[0].attentionAt).toBe(at('2027-01-06 05:00'));
});

test('nothing that arrives later changes an approved week', () => {
  const locked = arriving([punch('in', '2027-01-10 05:00'), punch('out', '2027-01-10 10:00')]).map(
    approved,
  );
  const cards = arriving(
    [punch('in', '2027-01-09 22:00'), punch('out', '2027-01-10 06:00')],
    locked,
  );
  expect(minutesByWeek(cards)).toEqual({'2027-01-03': 0, '2027-01-10': 300});
  expect(kindsOf(cards)).toEqual(['missingOut', 'afterApproval']);
});

test('hours stay on one card each when the company changes its first weekday', () => {
  const day = date => [punch('in', `${date} 09:00`), punch('out', `${date} 10:00`)];
  const later = [...day('2027-01-07'), ...day('2027-01-10')];
  const cards = arriving(later, arriving(day('2027-01-05')), {...ORG, weekStart: 1});
  expect(minutesByWeek(cards)).toEqual({'2027-01-03': 120, '2027-01-04': 60});
});

describe('no minute is paid twice or dropped', () => {
  const SEEDED = {seed: 2027, numRuns: 60};
  const minutes = (min, max) => fc.integer({min, max}).map(count => count * MINUTE);
  const start = fc.constantFrom(at('2027-03-10 06:00'), at('2027-11-03 06:00'));

  function laidOut(from, steps) {
    let time = from;
    return steps.map(([type, gap], index) => {
      time += gap;
      return newEntry({id: `p${index}`, type, at: time, arrivedAt: time}, ZONE);
    });
  }
  const shuffled = entries => fc.shuffledSubarray(entries, {minLength: entries.length});

  test('whole shifts are paid exactly, in any order of arrival', () => {
    const shift = fc.tuple(minutes(3, 3000), minutes(3, 500), minutes(3, 60), minutes(3, 500));
    const worked = fc
      .tuple(start, fc.array(shift, {minLength: 1, maxLength: 8}))
      .chain(([from, shifts]) => {
        const steps = shifts.flatMap(gaps => gaps.map((gap, index) => [PUNCH_TYPES[index], gap]));
        const due = shifts.reduce((total, [, morning, , evening]) => total + morning + evening, 0);
        return fc.tuple(shuffled(laidOut(from, steps)), fc.constant(due));
      });
    fc.assert(
      fc.property(worked, ([entries, due]) => {
        const paid = arriving(entries).map(card => totalsOf(card.entries).worked);
        expect(paid.reduce((a, b) => a + b)).toBe(due);
      }),
      SEEDED,
    );
  });

  test('any jumble of punches is kept whole, judged one way, and paid without overlap', () => {
    const gap = fc.oneof(minutes(0, 3), minutes(0, 900), minutes(0, (8 * DAY) / MINUTE));
    const step = fc.tuple(fc.constantFrom('in', 'out', ...PUNCH_TYPES), gap);
    const jumble = fc
      .tuple(start, fc.array(step, {minLength: 8, maxLength: 24}))
      .chain(([from, steps]) => shuffled(laidOut(from, steps)));
    fc.assert(
      fc.property(jumble, entries => {
        const cards = arriving(entries);
        expect(cards).toEqual(withEntries([], entries, 'm', ORG));
        expect(entriesOf(cards).map(({id}) => id)).toEqual(inTimeOrder(entries).map(({id}) => id));
        const edges = cards
          .flatMap(card => stintsOf(card.entries))
          .flatMap(stint => (stint.out ? [stint.in.at, stint.out.at] : []));
        expect(edges).toEqual(edges.toSorted((a, b) => a - b));
      }),
      SEEDED,
    );
  });
});
