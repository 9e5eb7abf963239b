import {itemNameParams, type ChecklistItem} from '../../../domain/fleet/checklist';
import {useWording} from '../useWording';

export function useItemName(): (item: Pick<ChecklistItem, 'key' | 'label'>) => string {
  const wording = useWording();
  return item => item.label || wording(itemNameParams(item).item);
}
