import {z} from 'zod';
import {defineCallable} from '../../core/callable';
import {indexById} from '../../core/lists';
import {searchable} from '../../core/text';
import {isInFleet, MAX_VANS} from '../../fleet/inspectionKit';
import {isHeldByPerson, newVehicle, type Vehicle} from '../../fleet/vehicles';
import {
  mergeKeepingEdits,
  replaceEditsSchema,
  type ImportedValues,
  type Remembered,
} from '../importedValues';
import {outcomeOf, skipping, tallySchema, type Entry} from '../plan';
import {distinctRows, VANS_PER_CALL} from '../rowLists';
import {headerKey} from '../table/headers';
import {endOfVin, vehicleRowSchema, type VehicleRow} from './vehiclesFile';

export const importVehicles = defineCallable({
  name: 'importVehicles',
  needs: ['writeAll', 'fleet'],
  input: z.object({
    rows: distinctRows(vehicleRowSchema, VANS_PER_CALL, [row => row.vin]),
    replaceEdits: replaceEditsSchema,
  }),
  output: tallySchema,
  slow: true,
});
type Request = z.output<typeof importVehicles.input>;

export interface VehicleRecords {
  vans: readonly Vehicle[];
  imported: readonly ImportedValues[];
}

type Van = ReturnType<typeof newVehicle>;

export interface VehicleEntry extends Entry<Van> {
  remember: Remembered;
}

const COMPARED = ['vin', 'label', 'plate', 'type', 'status'] as const;

/** By VIN. A van that was added without one is found by its plate or label, by one row only. */
function vanFinder(vans: readonly Vehicle[]): (row: VehicleRow) => Vehicle | undefined {
  const byVin = new Map(vans.map(van => [van.vin, van]));
  const unclaimed = new Set(vans.filter(van => van.vin === null));
  const byPlate = new Map([...unclaimed].map(van => [headerKey(van.plate), van]));
  const byLabel = new Map([...unclaimed].map(van => [searchable(van.label), van]));
  return ({vin, plate, label}) =>
    byVin.get(vin) ??
    [plate ? byPlate.get(headerKey(plate)) : undefined, byLabel.get(searchable(label))].find(
      van => van && unclaimed.delete(van),
    );
}

/** Drivers pick a van by its label, so a second van with one label gets the end of its VIN too. */
function labeller(vans: readonly Vehicle[]): (row: VehicleRow, vanId: string) => string {
  const inFleet = vans.filter(isInFleet);
  const holders = new Map(inFleet.map(van => [searchable(van.label), van.id]));
  return ({label, vin, status}, vanId) => {
    const holder = holders.get(searchable(label)) ?? vanId;
    if (status === 'retired') return label;
    holders.set(searchable(label), holder);
    return holder === vanId ? label : `${label.slice(0, 30)} (${endOfVin(vin)})`;
  };
}

export function planVehicles(
  {rows, replaceEdits}: Request,
  {vans, imported}: VehicleRecords,
  newId: (row: VehicleRow) => string,
): VehicleEntry[] {
  const [findVan, labelFor, lastImport] = [vanFinder(vans), labeller(vans), indexById(imported)];
  let room = MAX_VANS - vans.filter(isInFleet).length;

  return rows.map(row => {
    const before = findVan(row) ?? null;
    const stored = before ?? newVehicle({id: newId(row), label: '', statusSetBy: 'import'});
    const last = lastImport.get(stored.id)?.values ?? {};
    const label = labelFor(row, stored.id);
    const offered = {label, plate: row.plate, type: row.type};
    const {merged, kept, remember} = mergeKeepingEdits(stored, offered, last, replaceEdits);
    const after: Van = {...merged, vin: row.vin};
    const entry: Omit<VehicleEntry, 'outcome'> = {
      id: stored.id,
      before,
      after,
      kept: kept.map(field => `imports:fields.${field}` as const),
      notes: [],
      remember,
    };
    if (label !== row.label && label !== stored.label && label === after.label) {
      entry.notes.push({key: 'imports:rowNotes.labelTaken', params: {label: row.label}});
    }

    const {status} = row;
    if (status) remember.status = status;
    if (status && status !== stored.status) {
      const wasOverruled = stored.statusSetBy === 'person' && status === last.status;
      if (isHeldByPerson(stored)) entry.notes.push({key: 'imports:rowNotes.heldByPerson'});
      else if (wasOverruled && !replaceEdits) entry.kept.push('imports:fields.status');
      else {
        const statusNote = status === 'active' ? '' : (row.statusNote ?? '');
        Object.assign(after, {status, statusNote});
      }
    }

    const planned = {...entry, outcome: outcomeOf<Van>(before, after, COMPARED)};
    const taken = Number(isInFleet(after)) - Number(before !== null && isInFleet(before));
    if (taken > room) return skipping(planned, 'imports:rowNotes.fleetFull', {max: MAX_VANS});
    room -= taken;
    return planned;
  });
}
