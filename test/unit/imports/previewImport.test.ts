import {spawnSync} from 'node:child_process';
import {mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {deflateRawSync} from 'node:zlib';
import {build} from 'esbuild';
import {strFromU8, unzipSync, zipSync} from 'fflate';
import {MAX_ROWS, MEGABYTE} from '../../../domain/imports/limits';
import {workbookOf} from '../../support/importFiles';
import {WAVE_SHEET} from '../../support/stationTables';

const SHEET = 'xl/worksheets/sheet1.xml';
const TEXTS = 'xl/sharedStrings.xml';
const folder = mkdtempSync(join(tmpdir(), 'preview-import-'));
const program = join(folder, 'preview.cjs');

beforeAll(() =>
  build({
    entryPoints: ['scripts/previewImport.ts'],
    bundle: true,
    platform: 'node',
    outfile: program,
  }),
);
afterAll(() => rmSync(folder, {recursive: true}));

const preview = (...args) =>
  spawnSync(process.execPath, ['--max-old-space-size=160', program, ...args], {
    encoding: 'utf8',
    maxBuffer: 20 * MEGABYTE,
    env: {},
  });

function previewContent(content) {
  writeFileSync(join(folder, 'file'), content);
  return preview(join(folder, 'file'));
}

const rosterOf = count =>
  `Name,Transporter ID,Email\n${Array.from({length: count}, (_, n) => `Driver,A${n},d${n}@x.example\n`).join('')}`;

/** A small archive of one 150 MB sheet, which claims to be of the given size. */
function swollenWorkbook(claimedSize) {
  const packed = deflateRawSync(Buffer.alloc(150 * MEGABYTE, ' '), {level: 1});
  const header = Buffer.from(zipSync({[SHEET]: Buffer.from(' ')})).subarray(0, 30 + SHEET.length);
  header.writeUInt32LE(packed.length, 18);
  header.writeUInt32LE(claimedSize, 22);
  return Buffer.concat([header, packed]);
}

async function withLastRow(xml, firstText = '') {
  const parts = unzipSync(await workbookOf({Sheet1: WAVE_SHEET}));
  const sheet = strFromU8(parts[SHEET]).replace('</sheetData>', `${xml}</sheetData>`);
  const texts = strFromU8(parts[TEXTS]).replace('<t>', `<t>${firstText}`);
  return zipSync({...parts, [SHEET]: Buffer.from(sheet), [TEXTS]: Buffer.from(texts)});
}

test('prints what it makes of each sample file', () => {
  const printed = readdirSync('dev/sample/files').map(name =>
    JSON.parse(preview(`dev/sample/files/${name}`).stdout),
  );
  expect(printed.map(({kind}) => kind)).toEqual(
    expect.arrayContaining(['roster', 'routes', 'schedule', 'vehicles']),
  );
  expect(printed.flatMap(({problems}) => problems)).toEqual([]);
});

test('words each problem', () => {
  const {status, stdout} = previewContent('Route,Staging,Packages\nCX1,A1,many\n');
  expect(status).toBe(0);
  expect(JSON.parse(stdout).problems).toEqual([
    {row: 2, column: 'Packages', message: '“many” is not a number.'},
  ]);
});

test('says so when it is given no file', () => {
  expect(preview()).toMatchObject({status: 1, stderr: expect.stringContaining('Usage')});
  expect(preview(folder)).toMatchObject({status: 1, stderr: expect.stringContaining('no file')});
});

describe('under a memory cap', () => {
  test('reads as many rows as the limit', () => {
    expect(JSON.parse(previewContent(rosterOf(MAX_ROWS)).stdout).rows).toHaveLength(MAX_ROWS);
  });

  test.each([
    ['one row too many', () => rosterOf(MAX_ROWS + 1), '20,000 rows'],
    ['millions of short rows', () => 'a\n'.repeat(5 * MEGABYTE), '20,000 rows'],
    ['millions of columns', () => ','.repeat(10 * MEGABYTE), '500 columns'],
    [
      'millions of columns after a long cell',
      () => `Name,Email\n${'a'.repeat(MEGABYTE)}${','.repeat(8 * MEGABYTE)}`,
      '500 columns',
    ],
    ['one byte too many', () => Buffer.alloc(10 * MEGABYTE + 1, 'a'), '10 MB'],
    ['a workbook that unpacks to a huge one', () => swollenWorkbook(150 * MEGABYTE), '100 MB'],
    [
      'one that repeats a long text',
      () =>
        withLastRow(
          Array.from(
            {length: 2000},
            (_, n) => `<row r="${n + 9}"><c r="A${n + 9}" t="s"><v>0</v></c></row>`,
          ).join(''),
          'a'.repeat(100_000),
        ),
      '100 MB',
    ],
    ['one that hides its size', () => swollenWorkbook(1000), '100 MB'],
    [
      'a cell in the far corner',
      () => withLastRow('<row r="1048576"><c r="Z1048576"><v>1</v></c></row>'),
      '4,000,000 cells',
    ],
    ['a row far past the last', () => withLastRow('<row r="2000000000"/>'), 'damaged'],
    [
      'a workbook of too many rows',
      () => withLastRow('<row><c r="A1"><v>1</v></c></row>'.repeat(100_000)),
      '20,000 rows',
    ],
    ['millions of stray quotes', () => '"a"b'.repeat(2 * MEGABYTE), 'quotation mark'],
  ])('refuses %s', async (_what, content, limit) => {
    const {status, stdout, stderr} = previewContent(await content());
    expect({status, stdout, stderr}).toEqual({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(limit),
    });
  });
});
