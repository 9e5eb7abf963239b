import {vehicles} from '../../../domain/fleet/vehicles';
import {importedValues} from '../../../domain/imports/importedValues';
import {isWritten, tallyOf} from '../../../domain/imports/plan';
import {importVehicles, planVehicles} from '../../../domain/imports/vehicles/vehiclesPlan';
import {handle} from '../core/handlers';
import {listVans} from '../fleet/inspectionKit';
import {setVehicleStatus} from '../fleet/vehicleStatus';
import {rememberImported} from './remember';

export const importVehiclesHandler = handle(importVehicles, async call => {
  const {change, actor, today, input} = call;
  const [vans, imported] = await Promise.all([
    change.list({collection: vehicles}),
    change.list({collection: importedValues, where: [['kind', '==', 'vehicles']]}),
  ]);
  const entries = planVehicles(input, {vans, imported}, () => change.newId());
  const written = entries.filter(isWritten);

  for (const {id, before, after} of written) {
    const {label, plate, vin, type} = after;
    if (before) change.update(vehicles, id, {label, plate, vin, type});
    else change.set(vehicles, after);
  }
  const newStatuses = written.flatMap(({before: vehicle, after: {status, statusNote: note}}) =>
    vehicle && vehicle.status !== status ? {vehicle, status, note} : [],
  );
  await setVehicleStatus(change, {actor, today, statusSetBy: 'import'}, newStatuses);

  const said = entries.flatMap(({id, outcome, remember: values}) =>
    outcome === 'skipped' ? [] : {id, values},
  );
  rememberImported(change, 'vehicles', imported, said);
  const tally = tallyOf(entries);
  if (written.length === 0) return tally;
  await listVans(
    change,
    written.map(entry => entry.after),
  );
  change.audit(actor, 'imports:audit.vehiclesImported', tally);
  return tally;
});
