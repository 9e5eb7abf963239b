import {isFailed, type Item} from './item';

const MAX_BATCH = 25;
/** The rules may look up 20 documents for one batch, and the member's own is one of them. */
const MAX_LOOK_UPS = 18;
/** After this many failed tries an item travels alone, in case it is what fails the batch. */
const TRIES_IN_COMPANY = 2;

/** The messages of one channel go in order. Nothing else waits for anything. */
function laneOf({path}: Item): string | undefined {
  const [, parentId, nested] = path.split('/');
  return nested && `${parentId}/${nested}`;
}

/** The document that the rules will look up for this item, as far as its ids tell. */
const lookUpOf = (item: Item): unknown =>
  laneOf(item) ?? item.fields.subjectId ?? item.fields.channelId ?? item.orgId;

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
    if (batch.length === MAX_BATCH || lookUps.add(lookUpOf(item)).size > MAX_LOOK_UPS) break;
    batch.push(item);
  }
  return batch;
}
