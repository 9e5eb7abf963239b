import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {companyRecord, day, id, instant, ownedRecord, uuid, type OwnedRecord} from '../core/fields';
import type {FileRef} from '../files/records';
import {checklistItemSchema, MAX_CHECKLIST_ITEMS, STANDARD_CHECKLIST} from './checklist';

export const MAX_DAMAGE_MARKS = 40;
export const MAX_FINDING_NOTE = 200;

export const PHASES = ['pre', 'post'] as const;
export type Phase = (typeof PHASES)[number];

/** In the order of a walk around the van. Left is the driver's side. */
export const SIDES = ['front', 'left', 'rear', 'right'] as const;
export type Side = (typeof SIDES)[number];

const share = z.number().min(0).max(1);
const note = z.string().max(MAX_FINDING_NOTE);

export const damageMarkSchema = z.object({
  side: z.enum(SIDES),
  /** From the left and the top of that side's drawing. */
  x: share,
  y: share,
  note,
  photoId: uuid.nullable(),
});
export type DamageMark = z.infer<typeof damageMarkSchema>;
export type Spot = Pick<DamageMark, 'side' | 'x' | 'y'>;

/** It carries its question, so an inspection reads the same after the checklist has changed. */
export const checkedItemSchema = checklistItemSchema.extend({pass: z.boolean(), note});
export type CheckedItem = z.infer<typeof checkedItemSchema>;

export const inspectionSchema = ownedRecord.extend({
  vehicleId: id,
  vehicleLabel: z.string(),
  phase: z.enum(PHASES),
  /** The work day that it counts for. */
  date: day,
  items: z.array(checkedItemSchema).max(MAX_CHECKLIST_ITEMS),
  damageMarks: z.array(damageMarkSchema).max(MAX_DAMAGE_MARKS),
  /** File ids. */
  photos: z.partialRecord(z.enum(SIDES), uuid),
  /** The phone's time; `updatedAt` is when it arrived. */
  submittedAt: instant,
});
export type Inspection = z.infer<typeof inspectionSchema>;
export type InspectionFields = Omit<Inspection, keyof OwnedRecord>;
export const inspections = defineCollection({
  name: 'inspections',
  pulseBy: 'memberId',
  schema: inspectionSchema,
});

/** A pre-route inspection that found nothing, unless told otherwise. */
export const newInspection = (
  fields: Pick<Inspection, 'vehicleId' | 'date' | 'submittedAt'> & Partial<InspectionFields>,
): InspectionFields => ({
  vehicleLabel: '',
  phase: 'pre',
  items: STANDARD_CHECKLIST.map(item => ({...item, pass: true, note: ''})),
  damageMarks: [],
  photos: {},
  ...fields,
});

export const isCriticalFailure = (item: {critical: boolean; pass: boolean | null}): boolean =>
  item.critical && item.pass === false;

export const sidesWithoutPhoto = ({photos}: Pick<Inspection, 'photos'>): Side[] =>
  SIDES.filter(side => !photos[side]);

export const photoFile = (photoId: string): FileRef => ({id: photoId, type: 'jpg'});

/** In the order they upload: on a weak link, damage matters most. */
export const photosOf = ({
  photos,
  damageMarks,
}: Pick<Inspection, 'photos' | 'damageMarks'>): FileRef[] =>
  [...damageMarks.map(mark => mark.photoId), ...SIDES.map(side => photos[side])].flatMap(photoId =>
    photoId ? photoFile(photoId) : [],
  );

/** Marks an inspection that arrived after its driver was deactivated. */
const inspectionFlagSchema = companyRecord.extend({
  inspectionId: id,
  vehicleId: id,
  reviewerName: z.string().nullable(),
});
export const inspectionFlags = defineCollection({
  name: 'inspectionFlags',
  schema: inspectionFlagSchema,
});
