import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {companyRecord} from '../core/fields';
import {indexById} from '../core/lists';
import {Refusal} from '../core/refusal';
import {compareText, searchable} from '../core/text';
import {checklistItemSchema, STANDARD_CHECKLIST} from './checklist';
import {vehicleSchema} from './vehicles';

/** Not counting retired ones. So many fit in the 1 MB of a document with room to spare. */
export const MAX_VANS = 5000;

const listedVanSchema = vehicleSchema.pick({id: true, label: true, plate: true, status: true});
export type ListedVan = z.infer<typeof listedVanSchema>;

const contentsSchema = z.object({
  checklist: z.array(checklistItemSchema),
  vans: z.array(listedVanSchema),
});
export type InspectionKit = z.infer<typeof contentsSchema>;

/**
 * What a phone needs in order to inspect any van without signal. It is one document, under the
 * company's id, so it costs one read whatever the size of the fleet.
 */
export const inspectionKits = defineCollection({
  name: 'inspectionKits',
  pulseBy: 'orgId',
  schema: companyRecord.extend(contentsSchema.shape),
});

export const STARTER_KIT: InspectionKit = {checklist: STANDARD_CHECKLIST, vans: []};

export const isInFleet = ({status}: ListedVan): boolean => status !== 'retired';

export function withVans(listed: readonly ListedVan[], changed: readonly ListedVan[]): ListedVan[] {
  const vans = [...indexById([...listed, ...changed]).values()].filter(isInFleet);
  if (vans.length > MAX_VANS) throw new Refusal('fleet:errors.tooManyVans', {max: MAX_VANS});
  return vans
    .map(({id, label, plate, status}) => ({id, label, plate, status}))
    .sort((a, b) => compareText(a.label, b.label));
}

/** Drivers pick a van by its label, so only a retired van may share one. */
export function requireOwnLabel(
  listed: readonly ListedVan[],
  {id, label, status}: ListedVan,
): void {
  const taken = listed.some(van => van.id !== id && searchable(van.label) === searchable(label));
  if (taken && status !== 'retired') throw new Refusal('fleet:errors.labelTaken', {van: label});
}
