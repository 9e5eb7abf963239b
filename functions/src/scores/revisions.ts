/*
 * A week can be too large for one commit. Its rows are written page by page under a revision that
 * nothing shows yet; one write to the week then publishes them all, and the old ones are swept away.
 */
import type {Filter} from '../../../domain/core/collection';
import {MINUTE} from '../../../domain/core/time';
import type {WeekResults} from '../../../domain/scores/coaching';
import {scorePages, scoreWeeks, weeklyScores, type ScoreWeek} from '../../../domain/scores/records';
import {rowsInPages, rowsOf, splitIntoPages, type Sheet} from '../../../domain/scores/sheet';
import {byTransporterId} from '../../../domain/scores/standing';
import type {Reader} from '../core/reader';
import type {Server} from '../core/server';
import {transact} from '../core/transact';

/** Longer than a function may run, so no import is still writing a page of this age. */
const ABANDONED_AFTER = 10 * MINUTE;

/** For small records. Their index entries count toward a commit's size too. */
export const WRITES_A_COMMIT = 500;

export const weekIdOf = (orgId: string, weekStart: string): string => `${orgId}_${weekStart}`;

const rowIdOf = (pageId: string, index: number): string => `${pageId}_${index}`;

export async function stageRevision(
  server: Server,
  orgId: string,
  revised: Pick<ScoreWeek, 'weekStart' | 'revision'>,
  sheet: Sheet,
): Promise<void> {
  for (const [number, page] of splitIntoPages(sheet).entries()) {
    const id = `${orgId}_${revised.revision}_${number}`;
    await transact(server, orgId, change => {
      const packed = JSON.stringify(page);
      change.set(scorePages, {...revised, id, rowCount: page.lines.length, packed});
      for (const [index, row] of rowsOf(page).entries())
        change.set(weeklyScores, {...revised, ...row, id: rowIdOf(id, index)});
    });
  }
}

/** Removes a week's `finished` and abandoned revisions, and spares one that is still being written. */
export async function sweepRevisions(
  server: Server,
  read: Reader,
  weekStart: string,
  finished: readonly string[],
): Promise<void> {
  const pages = await read.list({collection: scorePages, where: [['weekStart', '==', weekStart]]});
  const shown = await read.get(scoreWeeks, weekIdOf(read.orgId, weekStart));
  for (const {id, revision, rowCount, updatedAt} of pages) {
    const isOver = finished.includes(revision) || updatedAt < server.now() - ABANDONED_AFTER;
    if (revision === shown?.revision || !isOver) continue;
    await transact(server, read.orgId, change => {
      change.remove(scorePages, id);
      for (let index = 0; index < rowCount; index += 1)
        change.remove(weeklyScores, rowIdOf(id, index));
    });
  }
}

export async function resultsOf(read: Reader, week: ScoreWeek): Promise<WeekResults> {
  const pages = await read.list({
    collection: scorePages,
    where: [['revision', '==', week.revision]],
  });
  return {...week, rows: byTransporterId(rowsInPages(pages))};
}

/** Oldest first. */
export const weeksBetween = (read: Reader, first: string, last: string): Promise<ScoreWeek[]> =>
  read.list({
    collection: scoreWeeks,
    where: startingBetween(first, last),
    orderBy: [['weekStart', 'asc']],
  });

export const startingBetween = (first: string, last: string): Filter<'weekStart'>[] => [
  ['weekStart', '>=', first],
  ['weekStart', '<=', last],
];
