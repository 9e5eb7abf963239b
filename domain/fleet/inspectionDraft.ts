import {z} from 'zod';
import {id, uuid} from '../core/fields';
import type {ChecklistItem} from './checklist';
import {
  checkedItemSchema,
  inspectionSchema,
  isCriticalFailure,
  type DamageMark,
  type InspectionFields,
  type Spot,
} from './inspections';

/** A fingertip, as shares of the drawing's width and height. */
const REACH = {x: 0.045, y: 0.085};

const draftItemSchema = checkedItemSchema.extend({pass: z.boolean().nullable()});
export type DraftItem = z.infer<typeof draftItemSchema>;

export const inspectionDraftSchema = inspectionSchema
  .pick({date: true, damageMarks: true, photos: true})
  .extend({
    /** The inspection's own id from the start, so that queueing it twice can't double it. */
    id: uuid,
    vehicleId: id.nullable(),
    /** The route's van when it was started, by which a swap is noticed. */
    assignedId: id.nullable(),
    items: z.array(draftItemSchema),
  });
export type InspectionDraft = z.infer<typeof inspectionDraftSchema>;

export const newDraft = (
  start: Pick<InspectionDraft, 'id' | 'date' | 'vehicleId' | 'assignedId'>,
  checklist: readonly ChecklistItem[],
): InspectionDraft => ({
  ...start,
  items: checklist.map(item => ({...item, pass: null, note: ''})),
  damageMarks: [],
  photos: {},
});

export type Outdating = 'otherDay' | 'otherVan';

/** Why a saved draft may not be the inspection that its driver has come to do. */
export function outdatingOf(
  draft: InspectionDraft,
  {date, assignedId}: Pick<InspectionDraft, 'date' | 'assignedId'>,
): Outdating | null {
  if (draft.date !== date) return 'otherDay';
  const swapped = assignedId && assignedId !== draft.assignedId && assignedId !== draft.vehicleId;
  return swapped ? 'otherVan' : null;
}

/** The index of the mark under a tap, or -1. */
export const markAt = (marks: readonly Spot[], {side, x, y}: Spot): number =>
  marks.findIndex(
    mark => mark.side === side && Math.hypot((mark.x - x) / REACH.x, (mark.y - y) / REACH.y) <= 1,
  );

export const isDescribed = ({note, photoId}: DamageMark): boolean =>
  note.trim() !== '' || photoId !== null;

/**
 * Null until it has a van and every item has an answer. A critical failure can't wait for the other
 * answers, and photos never hold an inspection back.
 */
export function finishDraft(
  {vehicleId, date, items, damageMarks, photos}: InspectionDraft,
  rest: Pick<InspectionFields, 'phase' | 'vehicleLabel' | 'submittedAt'>,
): InspectionFields | null {
  const answered = items.flatMap(({pass, note, ...item}) =>
    pass === null ? [] : {...item, pass, note: pass ? '' : note.trim()},
  );
  const ready = answered.length === items.length || answered.some(isCriticalFailure);
  if (!vehicleId || !ready) return null;
  const marks = damageMarks.map(mark => ({...mark, note: mark.note.trim()}));
  return {...rest, vehicleId, date, photos, items: answered, damageMarks: marks};
}
