import {z} from 'zod';
import {optionalText} from '../core/fields';

export const MAX_CHECKLIST_ITEMS = 40;
const MAX_ITEM_LABEL = 60;

const STANDARD_KEYS = [
  'brakes',
  'parkingBrake',
  'steering',
  'lights',
  'tires',
  'wheels',
  'horn',
  'wipers',
  'mirrors',
  'emergencyEquipment',
] as const;
type StandardKey = (typeof STANDARD_KEYS)[number];

const CRITICAL_KEYS: StandardKey[] = ['brakes', 'parkingBrake', 'steering', 'tires', 'wheels'];

export const checklistItemSchema = z.object({
  key: z.string().regex(/^[\w-]{1,40}$/),
  /** Empty for a standard item, which each reader sees in their own language. */
  label: optionalText(MAX_ITEM_LABEL),
  /** The van mustn't be driven when it fails. */
  critical: z.boolean(),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const STANDARD_CHECKLIST: ChecklistItem[] = STANDARD_KEYS.map(key => ({
  key,
  label: '',
  critical: CRITICAL_KEYS.includes(key),
}));

export const isStandardKey = (key: string): key is StandardKey =>
  STANDARD_KEYS.some(standard => standard === key);

/** An item's name, for wording that holds `{{item, wording}}{{label}}`. One of the two is empty. */
export const itemNameParams = ({
  key,
  label,
}: Pick<ChecklistItem, 'key' | 'label'>): {item: string; label: string} => ({
  item: label ? '' : `inspection:items.${isStandardKey(key) ? key : 'other'}`,
  label,
});
