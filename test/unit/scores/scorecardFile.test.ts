import fc from 'fast-check';
import {openFile} from '../../../domain/imports/file/openFile';
import {readMapped} from '../../../domain/scores/files/scorecard';
import {MAX_DRIVERS_A_WEEK, rowsOf, sheetOf, sheetSchema} from '../../../domain/scores/sheet';
import {csvOf, readContent, RESAVED} from '../../support/importFiles';

/** Takes a table by its columns. */
const tableOf = columns => {
  const cells = Object.values(columns);
  return [Object.keys(columns), ...cells[0].map((_, row) => cells.map(column => column[row]))];
};
const read = (columns, options?) => readContent(csvOf(tableOf(columns)), options);
const byLabel = row => Object.fromEntries(row.metrics.map(result => [result.label, result]));
const places = problems => problems.map(({row, column, key}) => [row, column, key]);

const WHO = {
  Week: ['2026-W38', '2026-W38'],
  'Delivery Associate ': ['Ana Sol', 'Ben Ito'],
  'Transporter ID': ['A1', 'a2'],
  'Overall Standing': ['Silver', 'Platinum'],
};
const COLUMNS = {
  ...WHO,
  'Overall Score': ['88.00', '100'],
  'FICO Metric': ['', 'No Data'],
  'FICO Tier': ['', 'Coming Soon'],
  'FICO Score': ['', '-'],
  'Seatbelt-Off Rate (per trip)': ['0.3', '0.0'],
  'Seatbelt-Off Rate Tier': ['Bronze', 'Platinum'],
  'Seatbelt-Off Rate Score': ['0', '100'],
  DSB: ['1204', '0'],
  'DSB DPMO Tier': ['Gold', 'Platinum'],
  'DSB DPMO Score': ['61.25', '100'],
  POD: ['99.8%', '100.0%'],
  'Packages Delivered': ['911', 'N/A'],
  'FICO Metric Weight Applied': ['0', '0'],
  'Seatbelt-Off Rate Weight Applied': ['60.5', '60.5'],
  'DSB DPMO Weight Applied': ['39.5', '39.5'],
};

test('keeps each value as printed, with its own tier, score and weight', async () => {
  const {kind, rows, problems} = await read(COLUMNS);
  expect([kind, problems]).toEqual(['scorecard', []]);
  expect(rows[0]).toMatchObject({
    week: '2026-W38',
    transporterId: 'A1',
    name: 'Ana Sol',
    standing: 'Silver',
    overall: {text: '88.00', value: 88},
    metrics: [
      {label: 'Seatbelt-Off Rate (per trip)', text: '0.3', tier: 'Bronze', score: 0, weight: 60.5},
      {label: 'DSB', value: 1204, tier: 'Gold', score: 61.25, weight: 39.5},
      {label: 'FICO Metric', text: '', value: null, tier: null, score: null, weight: 0},
      {label: 'Packages Delivered', value: 911, weight: null},
      {label: 'POD', text: '99.8%', value: 99.8},
    ],
  });
});

test('missing is never zero, and zero is never missing', async () => {
  const {rows} = await read(COLUMNS);
  expect(byLabel(rows[1])).toMatchObject({
    'FICO Metric': {text: 'No Data', value: null, tier: null, score: null},
    DSB: {text: '0', value: 0},
  });
  expect(byLabel(rowsOf(sheetOf(rows))[1])).toMatchObject({
    'Packages Delivered': {text: '', value: null},
    'Seatbelt-Off Rate (per trip)': {text: '0.0', value: 0},
  });
});

test.each(RESAVED)('reads the same when saved with %s', async (_name, resave) => {
  const inOneCase = reading => JSON.parse(JSON.stringify(reading).toLowerCase());
  expect(inOneCase(await readContent(resave(tableOf(COLUMNS))))).toEqual(
    inOneCase(await read(COLUMNS)),
  );
});

test('reads the same in any order of columns', async () => {
  const expected = await read(COLUMNS);
  const all = Object.entries(COLUMNS);
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(all, {minLength: all.length}), async shuffled => {
      expect(await read(Object.fromEntries(shuffled))).toEqual(expected);
    }),
    {seed: 6, numRuns: 30},
  );
});

test('reads an older file, with other tiers, other metrics and columns of words', async () => {
  const {rows, problems} = await read({
    ...WHO,
    Week: ['2024-07', '2024-07'],
    'Overall Standing': ['Fantastic Plus', 'Poor'],
    'Key Focus Area': ['', 'Contact Compliance'],
    'On-Road Safety Score': ['Fantastic', 'Fair'],
    'FICO Score': ['843', '702'],
    'FICO Tier': ['Fantastic', 'Poor'],
    DNR: ['0', '3'],
    'DNR DPMO': ['0', '2,950'],
    'DNR DPMO Tier': ['Fantastic', 'Poor'],
    'SWC-POD': ['99.1%', '93%'],
    'POD Tier': ['Fantastic', 'Great'],
    'POD Score': ['100', '55'],
  });
  expect(problems).toEqual([]);
  expect(rows.map(row => row.standing)).toEqual(['Fantastic Plus', 'Poor']);
  expect(rows[1].metrics).toMatchObject([
    {label: 'DNR', value: 3, tier: null},
    {label: 'DNR DPMO', text: '2,950', value: 2950, tier: 'Poor'},
    {label: 'FICO Score', value: 702, tier: 'Poor', score: null},
    {label: 'Key Focus Area', text: 'Contact Compliance', value: null},
    {label: 'On-Road Safety Score', value: null, tier: 'Fair'},
    {label: 'SWC-POD', value: 93, tier: 'Great', score: 55},
  ]);
});

test('one driver may be in two weeks of a file, but not twice in one', async () => {
  const twice = {...COLUMNS, 'Transporter ID': ['A1', 'a1']};
  expect((await read({...twice, Week: ['2026-W37', '2026-W38']})).rows).toHaveLength(2);
  const {rows, problems} = await read(twice);
  expect(rows.map(row => row.name)).toEqual(['Ana Sol']);
  expect(places(problems)).toEqual([[3, 'Transporter ID', 'imports:errors.duplicate']]);
});

test.each([
  ['POD', ['great', '99%'], 2, 'imports:errors.notNumber'],
  ['FICO Metric', ['pending', ''], 2, 'imports:errors.notNumber'],
  ['DSB DPMO Score', ['1', 'full'], 3, 'imports:errors.notNumber'],
  ['Week', ['2026-W38', '2026-W77'], 3, 'scores:errors.notWeek'],
  ['Transporter ID', ['', 'A2'], 2, 'imports:errors.emptyCell'],
  ['Remarks', ['x'.repeat(121), ''], 2, 'scores:errors.cellTooLong'],
  ['Idling Tier', ['Gold', 'Gold'], null, 'scores:errors.noMetric'],
])(
  'names the row and column of a bad %s, and can import the rest',
  async (column, cells, row, key) => {
    const {rows, problems} = await read({...COLUMNS, [column]: cells});
    expect(places(problems)).toEqual([[row, column, key]]);
    expect(sheetSchema.safeParse(sheetOf(rows)).success).toBe(true);
  },
);

test('refuses a file that is cut off, ambiguous or past a limit', async () => {
  const refusal = reading => reading.catch(error => error.key);
  const crowd = Array.from({length: MAX_DRIVERS_A_WEEK + 1}, (_, n) => [
    '38',
    'N',
    `A${n}`,
    'Gold',
  ]);
  const metrics = Object.fromEntries(Array.from({length: 61}, (_, n) => [`M${n}`, ['1', '2']]));
  expect(await refusal(readContent(csvOf(tableOf(COLUMNS)).slice(0, -30)))).toBe(
    'imports:errors.cutOff',
  );
  expect(await refusal(read({...COLUMNS, pod: ['1', '2']}))).toBe('imports:errors.columnTwice');
  expect(await refusal(read({...WHO, ...metrics}))).toBe('scores:errors.tooManyMetrics');
  expect(await refusal(readContent(csvOf([Object.keys(WHO), ...crowd])))).toBe(
    'scores:errors.tooManyDrivers',
  );
});

test('a file with no week column takes the week from its name', async () => {
  const {Week, ...columns} = COLUMNS;
  expect((await read(columns, {name: 'Dashboard_2026-W31.csv'})).rows[0].week).toBe('2026-W31');
  await expect(read(columns)).rejects.toMatchObject({params: {column: 'Week'}});
});

test('another network’s file is read through its mapped columns', async () => {
  const table = tableOf({
    Courier: ['ana@x.example'],
    Period: ['P9/2'],
    Level: ['Elite'],
    'On time': ['97.5%'],
  });
  const file = await openFile(new File([csvOf(table)], 'other.csv'));
  const mapping = {person: 'Courier', week: 'Period', standing: 'Level', name: null, overall: null};
  expect(readMapped(file, mapping).rows).toMatchObject([
    {
      transporterId: 'ANA@X.EXAMPLE',
      week: 'P9/2',
      standing: 'Elite',
      metrics: [{label: 'On time', value: 97.5}],
    },
  ]);
  expect(readMapped(file, {...mapping, standing: 'Grade'})).toBeNull();
});
