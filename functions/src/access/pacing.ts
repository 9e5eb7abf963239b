import {setTimeout as sleep} from 'node:timers/promises';
import {chunksOf} from '../../../domain/core/lists';

const GROUPS_AT_ONCE = 5;
/** Firebase Auth takes ten account updates a second for a whole project. */
const AUTH_REQUEST_GAP = 100;

/** Works through the items in groups of `size`, a few groups at a time. */
export async function inGroups<Item, Result>(
  items: readonly Item[],
  size: number,
  work: (group: Item[]) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const groups of chunksOf(chunksOf(items, size), GROUPS_AT_ONCE)) {
    results.push(...(await Promise.all(groups.map(group => work(group)))));
  }
  return results;
}

/** Returns a wait that spaces out the requests to Firebase Auth of all who share it. */
export function createPacer(): () => Promise<void> {
  let nextAt = 0;
  return () => {
    const now = performance.now();
    const wait = Math.max(0, nextAt - now);
    nextAt = now + wait + AUTH_REQUEST_GAP;
    return sleep(wait);
  };
}
