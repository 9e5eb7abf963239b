import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {id} from '../core/fields';
import {checklistItemSchema, type ChecklistItem} from './checklist';
import {findingSchema} from './findings';
import type {CheckedItem} from './inspections';

export const openDefectSchema = checklistItemSchema.extend({id});

/** A van has at most one open defect for each checklist item. */
const defectSchema = findingSchema.extend({...checklistItemSchema.shape, note: z.string()});
export type Defect = z.infer<typeof defectSchema>;
export const defects = defineCollection({name: 'defects', schema: defectSchema});

export const criticalFirst = (a: ChecklistItem, b: ChecklistItem): number =>
  Number(b.critical) - Number(a.critical);

/** Each failed item once, worst first. It is critical if it was when asked, or is so now. */
export function failuresOf(
  items: readonly CheckedItem[],
  checklist: readonly ChecklistItem[],
): CheckedItem[] {
  const critical = new Set(
    [...items, ...checklist].filter(item => item.critical).map(item => item.key),
  );
  const failed = new Map(items.filter(item => !item.pass).map(item => [item.key, item]));
  return [...failed.values()]
    .map(item => ({...item, critical: critical.has(item.key)}))
    .sort(criticalFirst);
}
