import {csvOf, readContent, RESAVED, workbookOf} from '../../support/importFiles';
import {
  ROSTER,
  ROUTES_EXPORT,
  SCHEDULE,
  VEHICLES,
  WAVE_SHEET,
  withCell,
} from '../../support/stationTables';

const read = (table, options) => readContent(csvOf(table), options);
const refusal = (key, params = {}) => ({key: `imports:errors.${key}`, params});
const TABLES = Object.entries({ROSTER, WAVE_SHEET, ROUTES_EXPORT, VEHICLES, SCHEDULE});

test('a roster', async () => {
  expect(await read(ROSTER)).toMatchObject({
    kind: 'roster',
    problems: [],
    rows: [
      {
        transporterId: 'A1INES',
        name: 'Inés Muñoz',
        email: 'ines@x.example',
        active: true,
        phone: '+13125550111',
        qualifications: ['Standard Parcel', 'EDV'],
      },
      {transporterId: 'A2BO', phone: '+13125550112', qualifications: []},
      {active: false, phone: null},
    ],
  });
});

test('a vehicle list', async () => {
  expect(await read(VEHICLES)).toMatchObject({
    kind: 'vehicles',
    problems: [],
    rows: [
      {vin: '1TESTVAN000000001', label: '52', plate: '0041207', type: 'Step Van', status: 'active'},
      {plate: 'AB 123', status: 'grounded', statusNote: 'Recall'},
      {label: '000003', status: 'in_repair'},
      {plate: null, status: 'retired'},
    ],
  });
});

describe('routes', () => {
  test('in a wave sheet, missing is null and zero is zero', async () => {
    expect(await read(WAVE_SHEET)).toMatchObject({
      kind: 'routes',
      problems: [],
      details: {source: 'waveSheet', date: null},
      rows: [
        {
          code: 'CX1',
          transporterIds: ['A1INES'],
          stagingLocation: 'STG.A1',
          departureTime: '09:50',
        },
        {packageCount: 0},
        {transporterIds: [], stagingLocation: null, packageCount: null, departureTime: null},
      ],
    });
  });

  test('a Routes export lists everyone on a route', async () => {
    expect(await read(ROUTES_EXPORT)).toMatchObject({
      details: {source: 'routesExport'},
      rows: [
        {transporterIds: ['A2BO', 'A1INES'], packageCount: 270, departureTime: '10:20'},
        {stagingLocation: null, departureTime: '12:05', serviceType: 'Step Van'},
      ],
    });
  });

  test.each([undefined, 'h:mm AM/PM'])('a time just off the minute, in format %s', async format => {
    const time = {type: Number, value: 590 / 1440 - 1e-9, format};
    const workbook = workbookOf({Waves: withCell(WAVE_SHEET, 2, 'Dispatch Time', time)});
    expect((await readContent(workbook)).rows[0].departureTime).toBe('09:50');
  });

  test.each([
    ['DWP_DSP-ABCD_03-04-2027.xlsx', '2027-03-04'],
    ['Routes_ABC1_2027-03-04_07_15 (CST).xlsx', '2027-03-04'],
    ['Routes_AB12_2027-03-04_07_15.xlsx', '2027-03-04'],
    ['waves 3.4.27 (1).csv', '2027-03-04'],
    ['waves 13-13-2027.csv', null],
  ])('the date of %s', async (name, date) => {
    expect((await read(WAVE_SHEET, {name})).details.date).toBe(date);
  });

  test('two days in one file are refused', async () => {
    const dates = ['Date', '3/4/2027', '2027-03-05', ''];
    await expect(read(WAVE_SHEET.map((row, at) => [...row, dates[at]]))).rejects.toMatchObject(
      refusal('manyDates', {first: '2027-03-04', second: '2027-03-05'}),
    );
  });
});

describe('a schedule', () => {
  test('has a row for each rostered shift', async () => {
    expect(await read(SCHEDULE)).toMatchObject({
      kind: 'schedule',
      problems: [],
      details: {firstDay: '2026-09-13', lastDay: '2026-09-15'},
      rows: [
        {transporterId: 'A1INES', date: '2026-09-13', start: '09:50', end: '19:50', kind: 'route'},
        {date: '2026-09-14', start: '12:15', end: '16:45', kind: 'standby'},
        {transporterId: 'A2BO', start: '18:00', end: '02:00', kind: 'route'},
      ],
    });
  });

  test.each([
    ['its time stamp', [['Time Stamp'], ['1/1/27, 7:15:20 AM']], '2032-06-01'],
    ['today, before New Year', [], '2026-12-20'],
    ['the weekdays, most of a year later', [], '2027-11-20'],
  ])('takes its years from %s', async (_how, titles, today) => {
    const header = ['Associate Name', 'Transporter ID', 'Thu, 31/Dec', 'Fri, 01/Jan', 'Sat, 2/Jan'];
    const {details} = await read([...titles, ...SCHEDULE.with(0, header)], {today});
    expect(details).toMatchObject({firstDay: '2026-12-31', lastDay: '2027-01-02'});
  });

  test('refuses a day that does not fit the others', async () => {
    await expect(read(withCell(SCHEDULE, 1, 'Mon, 14/Sep', 'Tue, 14/Sep'))).rejects.toMatchObject(
      refusal('notDayHeader', {header: 'Tue, 14/Sep'}),
    );
  });

  test('finds the rostered sheet by its content, and offers the other one’s shifts', async () => {
    const shift = 'Training\n8am - 4:30pm';
    const plan = [
      SCHEDULE[0],
      ['Inés', 'A1INES', shift, shift, shift],
      ['Bo', 'A2BO', 'Unavailable', shift, ''],
    ];
    const {rows, details} = await readContent(workbookOf({One: plan, Two: SCHEDULE}));
    expect(rows).toEqual((await read(SCHEDULE)).rows);
    expect(details.planned).toMatchObject([
      {date: '2026-09-15', kind: 'training', start: '08:00', end: '16:30'},
    ]);
  });
});

describe.each(TABLES)('%s', (_kind, table) => {
  test.each(RESAVED)('reads the same with %s', async (_form, save) => {
    expect(await readContent(save(table))).toEqual(await read(table));
  });

  test('reads the same with a repeated header, totals and a note', async () => {
    const totals = table[0].map((_, index) => (index === 0 ? 'Total' : ''));
    const padded = [...table, table[0], totals, ['Exported on 9/14/2026']];
    expect(await read(padded)).toEqual(await read(table));
  });

  test('a duplicate is named and left out', async () => {
    const {rows, problems} = await read([...table, table.at(-1)]);
    expect(rows).toEqual((await read(table)).rows);
    expect(problems).toMatchObject([
      {row: table.length + 1, ...refusal('duplicate', {first: table.length})},
    ]);
  });

  test('a truncated file is refused', async () => {
    const cut = csvOf([...table.slice(0, -1), table.at(-1).slice(0, 2)]).slice(0, -2);
    await expect(readContent(cut)).rejects.toMatchObject(refusal('cutOff', {row: table.length}));
    const workbook = await workbookOf({Sheet1: table});
    await expect(readContent(workbook.subarray(0, workbook.length / 2))).rejects.toMatchObject(
      refusal('brokenWorkbook'),
    );
  });
});

test.each([
  ['notNumber', WAVE_SHEET, 'Packages', 'many', 3],
  ['notPackageCount', WAVE_SHEET, 'Packages', '-4', 3],
  ['notTime', WAVE_SHEET, 'Dispatch Time', '25:10', 3],
  ['notCode', WAVE_SHEET, 'Route Code', '../CX2', 2],
  ['emptyCell', ROSTER, 'TransporterID', '', 2],
  ['notEmail', ROSTER, 'Email', 'bo at home', 3],
  ['duplicate', ROSTER, 'Email', 'INES@x.example', 2],
  ['notPhone', ROSTER, 'Personal Phone Number', '3.13E+09', 3],
  ['notActiveWord', ROSTER, 'Status', 'ACTI', 2],
  ['notVin', VEHICLES, 'vin', '1TESTVAN', 3],
  ['notVanStatus', VEHICLES, 'operationalStatus', 'TOWED', 3],
  ['notShift', SCHEDULE, 'Mon, 14/Sep', 'ask Dana', 2],
])('%s is reported by row and column', async (key, table, column, value, rowsLeft) => {
  const {rows, problems} = await read(withCell(table, 3, column, value));
  expect(problems).toMatchObject([{row: 3, column, ...refusal(key, {value})}]);
  expect(rows).toHaveLength(rowsLeft);
});

test('a row with too many or too few cells is reported', async () => {
  const [header, first, second, third] = WAVE_SHEET;
  const {rows, problems} = await read([header, ['STRAY', ...first], second.slice(0, 4), third]);
  expect(rows.map(row => row.code)).toEqual(['CX2', 'CX3']);
  expect(problems).toMatchObject([
    {row: 2, ...refusal('extraCells')},
    {row: 3, column: 'Staging', ...refusal('shortRow')},
  ]);
});

test('a second sheet of the same kind is named as left out', async () => {
  const {problems} = await readContent(workbookOf({Monday: WAVE_SHEET, Tuesday: WAVE_SHEET}));
  expect(problems).toMatchObject([refusal('otherSheet', {sheet: 'Tuesday', used: 'Monday'})]);
});

test.each(
  [
    ['empty', ''],
    ['empty', ' \n,,\n'],
    ['noRows', csvOf(ROSTER.slice(0, 1))],
    ['unknownKind', 'Item,Price\nMilk,2.50\n'],
    ['missingColumn', csvOf(ROSTER.map(row => row.toSpliced(4, 1))), {column: 'Email'}],
    ['columnTwice', csvOf(withCell(WAVE_SHEET, 1, 'Staging', 'packages')), {column: 'packages'}],
    ['openQuote', `${csvOf(ROSTER)}Ann,A4ANN,"EDV, Ste`, {row: 5}],
    ['notUtf8', Buffer.from(csvOf(ROSTER), 'latin1')],
    ['notUtf8', Buffer.from(`\ufeff${csvOf(ROSTER)}`, 'utf16le')],
  ].map(([key, content, params]) => ({key, content, params})),
)('a file is refused as $key', async ({key, content, params}) => {
  await expect(readContent(content)).rejects.toMatchObject(refusal(key, params));
});
