import {z} from 'zod';
import {clockTime, requiredText} from '../../core/fields';
import {Refusal} from '../../core/refusal';
import {routeFormSchema} from '../../dispatch/routeDetails';
import {defineLayout, type FileKind} from '../fileKind';
import {transporterIdSchema, type Named} from '../people';
import {findDate} from '../table/dates';
import {PERSON_NAME_HEADERS, TRANSPORTER_ID_HEADERS} from '../table/headers';
import {findTable, type Table} from '../table/table';
import {repeatCheck, type TableRow} from '../table/tableRow';
import {readTransporterIds} from '../table/transporterIds';

export const routeRowSchema = z.object({
  code: routeFormSchema.shape.code,
  transporterIds: z.array(transporterIdSchema),
  stagingLocation: requiredText(40).nullable(),
  packageCount: z.int().min(0).max(9999).nullable(),
  departureTime: clockTime.nullable(),
  serviceType: requiredText(120).nullable(),
});
export type ListedRoute = z.output<typeof routeRowSchema>;

export interface RouteRow extends ListedRoute {
  /** In the order of the ids. */
  names: string[];
}

export const FILE_SOURCES = ['routesExport', 'waveSheet'] as const;

export interface RoutesDetails {
  source: (typeof FILE_SOURCES)[number];
  /** Only ever a proposal: the person importing chooses the date. */
  date: string | null;
}

const layout = defineLayout({
  headers: {
    code: ['Route Code', 'Route', 'Route number', 'Route ID'],
    transporterIds: TRANSPORTER_ID_HEADERS,
    names: PERSON_NAME_HEADERS,
    staging: ['Staging', 'Staging location', 'Staging area'],
    packages: ['Packages', 'total deliveries', 'Total packages', 'Package count', 'Num packages'],
    departure: [
      'Dispatch Time',
      'Planned Departure Time',
      'Departure time',
      'Departure',
      'Wave time',
    ],
    serviceType: ['Delivery Service Type', 'Service type'],
    date: ['Date', 'Route date', 'Delivery date'],
    onlyInWaveSheets: ['Dispatch Time', 'Wave time', 'Bags'],
  },
  required: ['code'],
  // A driver's own log or a title can have a "Route" too.
  atLeast: 3,
});
type Field = keyof typeof layout.headers;

const fields = routeRowSchema.shape;

function readPackages(row: TableRow<Field>): number | null {
  const count = row.number('packages');
  const fits = fields.packageCount.safeParse(count).success;
  return fits ? count : row.report('packages', 'imports:errors.notPackageCount');
}

function dateOf({rows, titles, sheet}: Table<Field>, fileName: string): string | null {
  const [first, second] = [...new Set(rows.flatMap(row => row.date('date') ?? []))].sort();
  if (first && second) throw new Refusal('imports:errors.manyDates', {first, second});
  return first ?? [...titles, fileName, sheet.name].map(findDate).find(Boolean) ?? null;
}

export const namedIn = (rows: readonly RouteRow[]): Named[] =>
  rows.flatMap(({transporterIds, names}) =>
    transporterIds.map((transporterId, index) => ({
      transporterId,
      name: (names.length === transporterIds.length && names[index]) || null,
    })),
  );

export const routesFile: FileKind<RouteRow, RoutesDetails> = {
  kind: 'routes',
  layout,
  read(file) {
    const table = findTable(file, layout);
    if (!table) return null;
    const {staging, onlyInWaveSheets} = table.columns;
    const source = (staging ?? onlyInWaveSheets) === undefined ? 'routesExport' : 'waveSheet';
    const date = dateOf(table, file.name);
    const repeatsCode = repeatCheck('code');

    const rows = table.rows.flatMap((row): RouteRow[] => {
      const code = row.required('code') && row.fitting('code', fields.code, 'imports:errors.notCode');
      if (!code || repeatsCode(row, code)) return [];
      return [
        {
          code,
          transporterIds: readTransporterIds(row, 'transporterIds'),
          names: row.text('names')?.split(/ ?\| ?/) ?? [],
          stagingLocation: row.fitting('staging', fields.stagingLocation),
          packageCount: readPackages(row),
          departureTime: row.time('departure'),
          serviceType: row.fitting('serviceType', fields.serviceType),
        },
      ];
    });
    return {rows, problems: table.problems, details: {source, date}};
  },
};
