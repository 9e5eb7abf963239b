import fc from 'fast-check';
import {unzipSync, zipSync} from 'fflate';
import {Refusal} from '../../../domain/core/refusal';
import {importRoster} from '../../../domain/imports/roster/rosterPlan';
import {importRoutes} from '../../../domain/imports/routes/routesPlan';
import {importSchedule} from '../../../domain/imports/schedule/schedulePlan';
import {importVehicles} from '../../../domain/imports/vehicles/vehiclesPlan';
import {csvOf, readContent, workbookOf} from '../../support/importFiles';
import {ROSTER, ROUTES_EXPORT, SCHEDULE, VEHICLES, WAVE_SHEET} from '../../support/stationTables';

const RUNS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 60),
};
const CALLABLES = {
  roster: importRoster,
  routes: importRoutes,
  schedule: importSchedule,
  vehicles: importVehicles,
};

/** Whatever a file holds, it is refused with a reason, or gives rows that the server accepts. */
async function expectReadOrRefused(content) {
  const result = await readContent(content).catch(error => {
    if (!(error instanceof Refusal)) throw error;
  });
  const request = {date: '2026-09-14', source: 'waveSheet', rows: result?.rows};
  expect(CALLABLES[result?.kind]?.input.safeParse(request).error).toBeUndefined();
}

const edits = values =>
  fc.array(fc.tuple(fc.nat(), fc.nat(), values), {minLength: 1, maxLength: 6});

const awkwardText = fc.oneof(
  fc.string({unit: 'binary'}),
  fc.stringMatching(/^[\d:.,/|% •apmhrse+-]{0,14}$/),
  fc.constantFrom(
    '__proto__',
    'constructor',
    '=1+1',
    'ß'.repeat(15),
    'ß'.repeat(40),
    '9'.repeat(400),
    '1/1/0000',
    '12/31/9999',
    'Email',
    'vin',
  ),
);

const spliced = (bytes, changes) =>
  changes.reduce((all, [at, cut, added]) => {
    const from = at % (all.length + 1);
    return Buffer.concat([
      all.subarray(0, from),
      Buffer.from(added),
      all.subarray(from + (cut % 8)),
    ]);
  }, Buffer.from(bytes));

describe.each(Object.entries({ROSTER, WAVE_SHEET, ROUTES_EXPORT, VEHICLES, SCHEDULE}))(
  '%s',
  (_kind, table) => {
    const fuzz = (values, contentOf) =>
      fc.assert(
        fc.asyncProperty(edits(values), changes => expectReadOrRefused(contentOf(changes))),
        RUNS,
      );

    test('with any text in its cells', () =>
      fuzz(awkwardText, changes => {
        const cells = table.map(row => [...row]);
        for (const [row, column, text] of changes)
          cells[row % table.length][column % table[0].length] = text;
        return csvOf(cells);
      }));

    test('with stray separators and quotes', () =>
      fuzz(fc.stringMatching(/^[",;\t\r\n]{0,3}$/), changes => spliced(csvOf(table), changes)));

    test('as a workbook with damaged bytes', async () => {
      const workbook = await workbookOf({Sheet1: table});
      await fuzz(fc.uint8Array({maxLength: 8}), changes => spliced(workbook, changes));
    });

    test('as a workbook with damaged XML', async () => {
      const parts = unzipSync(await workbookOf({Sheet1: table}));
      const sheet = 'xl/worksheets/sheet1.xml';
      await fuzz(fc.stringMatching(/^[\dA-Z<>"/e-]{0,9}$/), changes =>
        zipSync({...parts, [sheet]: spliced(parts[sheet], changes.slice(0, 2))}),
      );
    });
  },
);
