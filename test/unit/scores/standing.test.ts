import {coachingNeedsOf} from '../../../domain/scores/coaching';
import {describeMetrics, goalsOf} from '../../../domain/scores/metrics';
import {MAX_CELL_LENGTH, MAX_METRICS, splitIntoPages} from '../../../domain/scores/sheet';
import {moversAmong, rankWeek, sortPlaces} from '../../../domain/scores/standing';
import {possibleStarts} from '../../../domain/scores/weeks';
import {BAD_WEEK, rowsOfWeek} from '../../support/scores';

const row = (transporterId, standing, value = null, dnr = null) => ({
  transporterId,
  name: null,
  standing,
  overall: {value},
  metrics: [{key: 'dnr', value: dnr}],
});
const rank = (rows, earlier = []) => rankWeek(rows, earlier, () => undefined);
const ids = places => places.map(place => place.id).join('');

test('ranks by the imported tier before the score, and a tie shares its rank', () => {
  const places = rank([
    row('E', null, 99),
    row('D', 'Silver', 88),
    row('C', 'GOLD', 87.9),
    row('B', 'Platinum', 96),
    row('A', 'Platinum', 96),
  ]);
  expect(places.map(place => `${place.rank}${place.id}`)).toEqual(['1A', '1B', '3C', '4D', '5E']);
});

test('orders the older tiers, and another network’s by their scores', () => {
  const older = ['Poor', 'Great', 'Fantastic+', 'Fair', 'Fantastic'];
  expect(ids(rank(older.map((tier, index) => row(`${index}`, tier))))).toBe('24130');
  expect(ids(rank([row('C', 'Basic', 3), row('B', 'Gold', 4), row('A', 'Diamond', 5)]))).toBe(
    'ABC',
  );
});

test('sorts by a metric in its own direction, with no data last either way', () => {
  const places = rank([row('A', 'Gold', 93), row('B', 'Gold', 92, 5), row('C', 'Gold', 91, 0)]);
  expect(ids(sortPlaces(places, {key: 'dnr', better: 'lower'}, false))).toBe('CBA');
  expect(ids(sortPlaces(places, {key: 'dnr', better: 'lower'}, true))).toBe('BCA');
  expect(ids(sortPlaces(places, undefined, true))).toBe('CBA');
});

test('a change of tier counts before one of score, and a newcomer hasn’t moved', () => {
  const places = rank(
    [
      row('A', 'Gold', 94),
      row('B', 'Platinum', 95.5),
      row('C', 'Silver', 80),
      row('D', 'Gold', 90),
    ],
    [row('A', 'Gold', 89), row('B', 'Gold', 94.5), row('C', 'Gold', 90)],
  );
  expect([ids(moversAmong(places, 1)), ids(moversAmong(places, -1))]).toEqual(['BA', 'C']);
});

test('coaching is suggested, lowest first, for active drivers who fell short and have no note', () => {
  const slips = {
    FINE: {POD: 0.3},
    PHOTOS: {POD: 0.6},
    BOTH: BAD_WEEK,
    COACHED: BAD_WEEK,
    LEFT: BAD_WEEK,
    UNKNOWN: BAD_WEEK,
  };
  const rows = rowsOfWeek(
    38,
    Object.keys(slips).map(id => ({transporterId: id, name: id, slips: slips[id]})),
  );
  const places = rankWeek(rows, [], id =>
    id === 'UNKNOWN' ? undefined : {id, active: id !== 'LEFT'},
  );
  const goals = goalsOf({metrics: describeMetrics(rows)}, null);
  const needs = coachingNeedsOf(places, goals, new Set(['COACHED']));
  expect(needs.map(({id, misses}) => [id, ...misses.map(miss => miss.goal.label)])).toEqual([
    ['BOTH', 'Speeding Event Rate (per trip)', 'POD'],
    ['PHOTOS', 'POD'],
  ]);
});

test('a page of the widest rows allowed fits in a document', () => {
  const text = '€'.repeat(MAX_CELL_LENGTH);
  const cells = Array(MAX_METRICS).fill([text, 1 / 3, text, 1 / 3, 1 / 3]);
  const lines = Array(100).fill([text, text, text, text, 1 / 3, cells]);
  const pages = splitIntoPages({labels: Array(MAX_METRICS).fill(text), lines});
  expect(pages.flatMap(page => page.lines)).toHaveLength(100);
  expect(Buffer.byteLength(JSON.stringify(pages[0]))).toBeLessThan(2 ** 19);
});

describe('a week’s dates', () => {
  test.each([
    '2026-W38',
    '2026-38',
    '202638',
    'Week 38, 2026',
    'wk38',
    '38',
    '9/13/2026',
    '2026-09-19',
  ])('%s begins on September 13', label => {
    expect(possibleStarts(label, '2027-01-08', [])).toEqual(['2026-09-13']);
  });

  test('the week of December 27, 2026 has two labels', () => {
    expect(possibleStarts('2026-W53', '2027-01-06', [])).toEqual(['2026-12-27']);
    expect(possibleStarts('2027-W01', '2027-01-06', [])).toEqual(['2026-12-27', '2027-01-03']);
  });

  test('the company’s own weeks settle how its network counts', () => {
    const after = (week, label) =>
      possibleStarts(label, '2027-03-01', [{week, weekStart: '2026-12-27'}])[0];
    expect(after('2026-W53', '2027-W01')).toBe('2027-01-03');
    expect(after('2027-W01', '2027-W02')).toBe('2027-01-03');
  });
});
