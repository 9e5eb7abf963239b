import {Refusal} from '../../../domain/core/refusal';
import {closeDefect, repairDamage} from '../../../domain/fleet/callables';
import {itemNameParams} from '../../../domain/fleet/checklist';
import {damages} from '../../../domain/fleet/damage';
import {defects} from '../../../domain/fleet/defects';
import type {Finding, Repair} from '../../../domain/fleet/findings';
import {vehicles} from '../../../domain/fleet/vehicles';
import {handle, type CompanyCall} from '../core/handlers';

function repairOf({repair}: Finding, {actor, server, input}: CompanyCall<{note: string}>): Repair {
  if (repair) throw new Refusal('fleet:errors.alreadyRepaired', {name: repair.name});
  return {memberId: actor.id, name: actor.displayName, at: server.now(), note: input.note};
}

export const closeDefectHandler = handle(closeDefect, async call => {
  const {change, input, actor} = call;
  const defect = await change.require(defects, input.findingId);
  const van = await change.require(vehicles, defect.vehicleId);
  change.update(defects, defect.id, {repair: repairOf(defect, call)});
  change.update(vehicles, van.id, {
    openDefects: van.openDefects.filter(({id}) => id !== defect.id),
  });
  change.audit(actor, 'fleet:audit.defectClosed', {
    ...itemNameParams(defect),
    van: van.label,
    note: input.note,
  });
});

export const repairDamageHandler = handle(repairDamage, async call => {
  const {change, input, actor} = call;
  const damage = await change.require(damages, input.findingId);
  const van = await change.require(vehicles, damage.vehicleId);
  change.update(damages, damage.id, {repair: repairOf(damage, call)});
  change.update(vehicles, van.id, {
    knownDamage: van.knownDamage.filter(({id}) => id !== damage.id),
  });
  change.audit(actor, 'fleet:audit.damageRepaired', {van: van.label, note: input.note});
});
