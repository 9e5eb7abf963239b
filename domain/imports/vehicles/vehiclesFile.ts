import {z} from 'zod';
import {requiredText} from '../../core/fields';
import {saveVan} from '../../fleet/callables';
import {VEHICLE_STATUSES, type VehicleStatus} from '../../fleet/vehicles';
import {defineLayout, type FileKind} from '../fileKind';
import {wordReader} from '../table/headers';
import {findTable} from '../table/table';
import {repeatCheck} from '../table/tableRow';

const van = saveVan.input.shape;

export const vehicleRowSchema = z.object({
  vin: van.vin.min(1),
  label: van.label,
  plate: van.plate.nullable(),
  status: z.enum(VEHICLE_STATUSES).nullable(),
  statusNote: requiredText(500).nullable(),
  type: van.type.nullable(),
});
export type VehicleRow = z.output<typeof vehicleRowSchema>;

const layout = defineLayout({
  headers: {
    vin: ['VIN', 'VIN number', 'Vehicle VIN'],
    label: ['vehicleName', 'Van name', 'Van', 'Vehicle', 'Label', 'Name', 'Unit', 'Unit number'],
    plate: ['licensePlateNumber', 'License plate', 'Plate', 'Plate number'],
    type: ['serviceType', 'Vehicle type'],
    status: ['operationalStatus', 'Status'],
    inFleet: ['Status'],
    statusNote: ['statusReasonMessage', 'Status reason'],
  },
  required: ['vin', 'label'],
});

const parseStatus = wordReader<VehicleStatus>([
  ['active', ['Operational', 'Active']],
  ['in_repair', ['Not operational', 'Non-operational', 'In repair']],
  ['grounded', ['Grounded']],
  ['retired', ['Inactive', 'Retired']],
]);

/** The serial number, by which yards tell vans apart. */
export const endOfVin = (vin: string): string => vin.slice(-6);

export const vehiclesFile: FileKind<VehicleRow, null> = {
  kind: 'vehicles',
  layout,
  read(file) {
    const table = findTable(file, layout);
    if (!table) return null;
    const repeatsVin = repeatCheck('vin');

    const rows = table.rows.flatMap((row): VehicleRow[] => {
      const vin = row.required('vin') && row.fitting('vin', van.vin, 'imports:errors.notVin');
      if (!vin || repeatsVin(row, vin)) return [];
      const status = row.parsed('status', 'imports:errors.notVanStatus', parseStatus);
      // An unknown word may well mean that the van is unsafe, so it isn't added as active.
      if (!status && row.text('status')) return [];
      return [
        {
          vin,
          label: row.fitting('label', van.label) ?? endOfVin(vin),
          plate: row.fitting('plate', van.plate),
          status: parseStatus(row.text('inFleet') ?? '') === 'retired' ? 'retired' : status,
          statusNote: row.fitting('statusNote', vehicleRowSchema.shape.statusNote),
          type: row.fitting('type', van.type),
        },
      ];
    });
    return {rows, problems: table.problems, details: null};
  },
};
