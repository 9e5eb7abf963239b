import {pairNames} from '../../../domain/scores/metricNames';
import {
  costsOf,
  describeMetrics,
  goalsOf,
  gradeOf,
  targetText,
  trendOf,
} from '../../../domain/scores/metrics';
import {csvOf, readContent, RESAVED} from '../../support/importFiles';
import {BAD_WEEK, carl, rita, rowsOfWeek} from '../../support/scores';

const FILE = [
  [
    'Metric',
    'Scorecard Week',
    'Indicator',
    'Default Gold Threshold',
    'Platinum Threshold',
    'Gold Threshold',
  ],
  ['POD Acceptance Rate (POD)', '2026-W38', 'POSITIVE', '90', '100', '99.25'],
  ['Speeding Event Rate ', '2026-W38', 'NEGATIVE', '1', '0', '0.05'],
];

test.each([['commas', csvOf], ...RESAVED])(
  'a target is where the top tier begins: %s',
  async (_name, save) => {
    expect(await readContent(save(FILE))).toMatchObject({
      kind: 'targets',
      problems: [],
      rows: [
        {week: '2026-W38', metric: 'POD Acceptance Rate (POD)', better: 'higher', target: 99.25},
        {
          metric: 'Speeding Event Rate',
          better: 'lower',
          target: 0.05,
          thresholds: [{value: 0}, {value: 0.05}],
        },
      ],
    });
  },
);

test('the older tiers give targets too, and a bad row is named and left out', async () => {
  const {rows, problems} = await readContent(
    csvOf([
      ['Metric', 'Indicator', 'Fantastic Threshold', 'Great Threshold'],
      ['DCR', 'Positive', '100', '99'],
      ['dcr', 'Positive', '100', '98'],
      ['DNR', 'sideways', '0', '900'],
      ['CC', 'POSITIVE', '100', 'high'],
    ]),
  );
  expect(rows).toMatchObject([{metric: 'DCR', target: 99}]);
  expect(problems.map(({row, column}) => `${row} ${column}`)).toEqual([
    '3 Metric',
    '4 Indicator',
    '5 Great Threshold',
  ]);
});

test.each([
  ['FICO Metric', 'Safe Driving Metric (FICO)', true],
  ['Sign/ Signal Violations Rate (per trip)', 'Sign/Signal Violations Rate', true],
  ['CDF DPMO', 'Customer Delivery Feedback (CDF DPMO) (CDF)', true],
  ['Delivery Completion DPMO', 'Delivery Completion DPMO (DC_DPMO)', true],
  ['Delivery Completion DPMO', 'Delivery Completion Rate (DCR)', false],
  ['Speeding (per trip)', 'Idling (per trip)', false],
])('whether %s is %s', (label, name, same) => {
  expect(pairNames([label], [name]).has(label)).toBe(same);
});

describe('a week’s goals', () => {
  const rows = rowsOfWeek(38, [rita(), carl(BAD_WEEK)]);
  const metrics = describeMetrics(rows);
  const pod = (target, better = 'higher') => ({metric: 'POD', better, target});
  const podGoal = (weekStart, targets) =>
    goalsOf({weekStart, metrics}, targets).find(goal => goal.key === 'pod');

  test('which way is better shows in the file itself', () => {
    expect(
      Object.fromEntries(metrics.map(({label, better, unit}) => [label, [better, unit]])),
    ).toMatchObject({
      POD: ['higher', '%'],
      'Speeding Event Rate (per trip)': ['lower', 'per trip'],
      DSB: ['lower', ''],
      'Packages Delivered': [null, ''],
    });
  });

  test('thresholds apply from their week on, and a target set by hand comes first', () => {
    const imported = [
      {weekStart: '2026-08-02', targets: [pod(98)]},
      {weekStart: '2026-09-13', targets: [pod(99.5)]},
    ];
    const texts = ['2026-07-26', '2026-09-06', '2026-09-13'].map(start =>
      targetText(podGoal(start, {imported})),
    );
    expect(texts).toEqual(['≥ 98%', '≥ 98%', '≥ 99.5%']);
    expect(podGoal('2026-09-13', {imported, byHand: [pod(97)]})).toMatchObject({
      target: 97,
      source: 'byHand',
    });
  });

  test('a threshold that measures something else under the same name is not used', () => {
    const imported = [{weekStart: '2026-09-13', targets: [pod(900, 'lower')]}];
    expect(podGoal('2026-09-13', {imported})).toMatchObject({target: null, better: 'higher'});
  });

  test('the points lost add up to what the overall score lacks', () => {
    expect(costsOf(rows[0])).toEqual([]);
    expect(rows[1].overall.value).toBe(76.4);
    expect(costsOf(rows[1])).toMatchObject([
      {label: 'Speeding Event Rate (per trip)', points: 16},
      {label: 'POD', points: 7.6},
    ]);
  });
});

test.each([
  [99.7, 'Gold', 'higher', 99.7, 'imported', 'good'],
  [99.7, 'Gold', 'higher', 99.5, 'byHand', 'top'],
  [0, null, 'lower', 0, 'imported', 'top'],
  [0.1, null, 'lower', 0, 'imported', 'weak'],
  [null, null, 'lower', 5, 'byHand', undefined],
  [700, null, null, null, null, undefined],
])(
  '%s in tier %s, where %s than %s (%s) is better, is %s',
  (value, tier, better, target, source, grade) => {
    expect(gradeOf({value, tier}, {better, target, source})).toBe(grade);
  },
);

test('a change is better or worse only where the direction is known', () => {
  expect([
    trendOf(2, 0, 'lower'),
    trendOf(2, 0, 'higher'),
    trendOf(2, 0, null),
    trendOf(null, 0, 'lower'),
  ]).toEqual(['better', 'worse', undefined, undefined]);
});
