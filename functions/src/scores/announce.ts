import {allows} from '../../../domain/access/permissions';
import {profiles} from '../../../domain/access/records';
import {chunksOf} from '../../../domain/core/lists';
import {hashOf, searchable} from '../../../domain/core/text';
import {daysBetween} from '../../../domain/core/time';
import type {Notice} from '../../../domain/notifications/records';
import {memberIdsByScoreId} from '../../../domain/scores/matching';
import {scoreNotices, type ScoreWeek} from '../../../domain/scores/records';
import {REDATING_DAYS} from '../../../domain/scores/weeks';
import {activeMembers} from '../core/people';
import {Reader} from '../core/reader';
import type {Server} from '../core/server';
import {transact} from '../core/transact';
import {WRITES_A_COMMIT} from './revisions';

/** The told are listed under both the dates and the label, since a correction may change either. */
async function tellOnce(
  server: Server,
  {id, orgId, week, weekStart}: ScoreWeek,
  notice: Pick<Notice, 'to' | 'kind' | 'target'>,
): Promise<void> {
  const listIds = [id, `${orgId}_${hashOf(searchable(week)).slice(0, 16)}`];
  for (const memberIds of chunksOf(notice.to, WRITES_A_COMMIT)) {
    await transact(server, orgId, async change => {
      const lists = (await change.getAll(scoreNotices, listIds)).filter(
        list => Math.abs(daysBetween(list.weekStart, weekStart)) <= REDATING_DAYS,
      );
      const told = new Set(lists.flatMap(list => list.toldIds));
      const to = memberIds.filter(memberId => !told.has(memberId));
      change.notify({...notice, to, topic: 'scores', params: {week}});
      for (const listId of listIds)
        change.set(scoreNotices, {id: listId, weekStart, toldIds: [...told, ...to]});
    });
  }
}

/** Tells those on the scorecard, and those other than its importer who read the whole team's. */
export async function announceWeek(
  server: Server,
  week: ScoreWeek,
  scoreIds: string[],
  importerId: string,
): Promise<void> {
  const read = new Reader(server.db, week.orgId);
  const memberIds = memberIdsByScoreId(await read.list({collection: profiles}));
  const scored = new Set(scoreIds.map(scoreId => memberIds.get(scoreId)));
  const drivers: string[] = [];
  const leaders: string[] = [];
  for (const {id, grants} of await activeMembers(read)) {
    if (scored.has(id) && allows(grants, ['readOwn', 'scores'])) drivers.push(id);
    else if (id !== importerId && allows(grants, ['readAll', 'scores'])) leaders.push(id);
  }
  await tellOnce(server, week, {
    to: drivers,
    kind: 'scores:notices.scorecardIn',
    target: {screen: 'Progress'},
  });
  await tellOnce(server, week, {
    to: leaders,
    kind: 'scores:notices.standingIn',
    target: {screen: 'TeamStanding'},
  });
}
