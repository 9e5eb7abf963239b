import {saveChecklist} from '../../../domain/fleet/callables';
import {
  inspectionKits,
  STARTER_KIT,
  withVans,
  type InspectionKit,
  type ListedVan,
} from '../../../domain/fleet/inspectionKit';
import type {Change} from '../core/change';
import {handle} from '../core/handlers';
import type {Reader} from '../core/reader';

export const readKit = async (read: Reader): Promise<InspectionKit> =>
  (await read.get(inspectionKits, read.orgId)) ?? STARTER_KIT;

/**
 * Keeps the list that drivers pick from in step. Call it once in a transaction, with every van that
 * it adds, renames or gives a new status, as each will be afterwards.
 */
export async function listVans(change: Change, changed: readonly ListedVan[]): Promise<void> {
  const {checklist, vans} = await readKit(change);
  change.set(inspectionKits, {id: change.orgId, checklist, vans: withVans(vans, changed)});
}

export const saveChecklistHandler = handle(saveChecklist, async ({change, input, actor}) => {
  const {vans} = await readKit(change);
  change.set(inspectionKits, {id: change.orgId, checklist: input.items, vans});
  change.audit(actor, 'fleet:audit.checklistSaved');
});
