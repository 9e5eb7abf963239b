import {Refusal} from '../../../domain/core/refusal';
import {saveVan} from '../../../domain/fleet/callables';
import {requireOwnLabel} from '../../../domain/fleet/inspectionKit';
import {newVehicle, vehicles} from '../../../domain/fleet/vehicles';
import {handle} from '../core/handlers';
import {listVans, readKit} from './inspectionKit';

export const saveVanHandler = handle(saveVan, async ({change, input, actor}) => {
  const {vehicleId, label, plate, vin, type} = input;
  const [known, kit, withVin] = await Promise.all([
    vehicleId ? change.require(vehicles, vehicleId) : null,
    readKit(change),
    vin ? change.list({collection: vehicles, where: [['vin', '==', vin]], limit: 2}) : [],
  ]);
  const twin = withVin.find(van => van.id !== vehicleId);
  if (twin) throw new Refusal('fleet:errors.vinTaken', {van: twin.label});

  const details = {label, plate, vin: vin || null, type: type || null};
  const van = newVehicle({id: change.newId(), ...known, ...details});
  requireOwnLabel(kit.vans, van);
  change.set(vehicles, van);
  await listVans(change, [van]);
  change.audit(actor, known ? 'fleet:audit.vanEdited' : 'fleet:audit.vanAdded', {van: label});
  return {vehicleId: van.id};
});
