import {isFailed, type Item} from './item';

const MAX_BATCH = 25;
/** The rules may look up 20 documents for one batch. These fields name them. */
const MAX_LOOK_UPS = 20;
const LOOKED_UP = ['orgId', 'subjectId', 'channelId', 'signatureId'];
/** After this many failed tries an item travels alone, in case it is what fails the batch. */
const TRIES_IN_COMPANY = 2;

/** The messages of one channel go in order. Nothing else waits for anything. */
function laneOf({path}: Item): string | undefined {
  const [, parentId, nested] = path.split('/');
  return nested && `${parentId}/${nested}`;
}

/** The records to send in the next commit, oldest first. */
export function nextBatch(
  items: readonly Item[],
  {resting, suspect}: {resting(item: Item): boolean; suspect(item: Item): boolean},
): Item[] {
  const batch: Item[] = [];
  const heldLanes = new Set<string | undefined>();
  const lookUps = new Set<unknown>();
  for (const item of items) {
    if (item.recordSent || isFailed(item)) continue;
    const lane = laneOf(item);
    if (resting(item) || (lane && heldLanes.has(lane))) {
      heldLanes.add(lane);
      continue;
    }
    if (suspect(item) || item.tries >= TRIES_IN_COMPANY) return batch.length > 0 ? batch : [item];
    for (const field of LOOKED_UP) lookUps.add(item.fields[field] ?? item.orgId);
    if (batch.length === MAX_BATCH || lookUps.size > MAX_LOOK_UPS) break;
    batch.push(item);
  }
  return batch;
}
