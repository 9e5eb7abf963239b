import {OUTCOMES, tallyOf, type Tally} from '../../../domain/imports/plan';
import type {ShowProgress} from './importReview';

/** Each part is whole or not at all, and safe to repeat, so a failed import is simply run again. */
export async function sendInParts<Row>(
  parts: readonly Row[][],
  send: (rows: Row[]) => Promise<Tally>,
  showProgress: ShowProgress,
): Promise<Tally> {
  const total = parts.flat().length;
  const tally = tallyOf([]);
  let done = 0;
  for (const rows of parts) {
    if (parts.length > 1) showProgress(done, total);
    const part = await send(rows);
    for (const outcome of OUTCOMES) tally[outcome] += part[outcome];
    done += rows.length;
  }
  return tally;
}
