import {allows} from '../../../domain/access/permissions';
import {profiles} from '../../../domain/access/records';
import {hashOf} from '../../../domain/core/text';
import {addDays} from '../../../domain/core/time';
import {publishScoreWeek, removeScoreWeek} from '../../../domain/scores/callables';
import {memberIdsByScoreId} from '../../../domain/scores/matching';
import {describeMetrics} from '../../../domain/scores/metrics';
import {scoreNotices, scoreWeeks, type ScoreWeek} from '../../../domain/scores/records';
import {rowsOf} from '../../../domain/scores/sheet';
import {isReplacedBy, REDATING_DAYS, WEEKS_NEWEST_FIRST} from '../../../domain/scores/weeks';
import type {Change, Unstamped} from '../core/change';
import {handleInSteps} from '../core/handlers';
import {activeMembers} from '../core/people';
import type {Reader} from '../core/reader';
import {transactOnce} from '../core/transact';
import {followUpWeek} from './followUp';
import {stageRevision, sweepRevisions, weekIdOf, weeksBetween} from './revisions';

interface Audience {
  drivers: string[];
  leaders: string[];
}

async function audienceOf(read: Reader, scoreIds: string[], actorId: string): Promise<Audience> {
  const memberIds = memberIdsByScoreId(await read.list({collection: profiles}));
  const scored = new Set(scoreIds.map(scoreId => memberIds.get(scoreId)));
  const audience: Audience = {drivers: [], leaders: []};
  for (const {id, grants} of await activeMembers(read)) {
    if (scored.has(id) && allows(grants, ['readOwn', 'scores'])) audience.drivers.push(id);
    else if (id !== actorId && allows(grants, ['readAll', 'scores'])) audience.leaders.push(id);
  }
  return audience;
}

/** Tells each person of a week once, and nobody of an old week that is only being filled in. */
async function announce(
  change: Change,
  {id, week, weekStart}: Unstamped<ScoreWeek>,
  replacedIds: string[],
  {drivers, leaders}: Audience,
): Promise<void> {
  const [newest] = await change.list({...WEEKS_NEWEST_FIRST, limit: 1});
  if (newest && newest.weekStart > weekStart && !replacedIds.includes(newest.id)) return;
  const earlier = await change.getAll(scoreNotices, [id, ...replacedIds]);
  const told = new Set(earlier.flatMap(notice => notice.toldIds));
  const untold = (memberIds: string[]): string[] => memberIds.filter(each => !told.has(each));
  const about = {topic: 'scores', params: {week}} as const;
  change.notify({
    ...about,
    to: untold(drivers),
    kind: 'scores:notices.scorecardIn',
    target: {screen: 'Progress'},
  });
  change.notify({
    ...about,
    to: untold(leaders),
    kind: 'scores:notices.standingIn',
    target: {screen: 'TeamStanding'},
  });
  change.set(scoreNotices, {id, toldIds: [...new Set([...told, ...drivers, ...leaders])]});
}

export const publishWeekHandler = handleInSteps(
  publishScoreWeek,
  async ({server, read, org, actor, requestKey, input: {sheet, ...dated}}) => {
    const {weekStart} = dated;
    const revision = hashOf(requestKey).slice(0, 16);
    const rows = rowsOf(sheet);
    const id = weekIdOf(org.id, weekStart);
    const week = {...dated, id, revision, metrics: describeMetrics(rows)};
    const scoreIds = rows.map(row => row.transporterId);
    const audience = await audienceOf(read, scoreIds, actor.id);
    await stageRevision(server, org.id, {weekStart, revision}, sheet);

    const replaced = await transactOnce(server, org.id, requestKey, async change => {
      const nearby = await weeksBetween(
        change,
        addDays(weekStart, -REDATING_DAYS),
        addDays(weekStart, REDATING_DAYS),
      );
      const old = nearby.filter(each => isReplacedBy(each, week));
      const oldIds = old.map(each => each.id);
      for (const oldId of oldIds) if (oldId !== id) change.remove(scoreWeeks, oldId);
      change.set(scoreWeeks, week);
      await announce(change, week, oldIds, audience);
      change.audit(actor, 'scores:audit.weekImported', {week: week.week, rows: rows.length});
      return old.map(each => ({weekStart: each.weekStart, revision: each.revision}));
    });

    const finished = [revision, ...replaced.map(each => each.revision)];
    for (const changed of new Set([...replaced.map(each => each.weekStart), weekStart])) {
      await followUpWeek(server, org.id, changed);
      await sweepRevisions(server, read, changed, finished);
    }
  },
);

export const removeWeekHandler = handleInSteps(
  removeScoreWeek,
  async ({server, read, org, actor, requestKey, input: {weekStart}}) => {
    const revision = await transactOnce(server, org.id, requestKey, async change => {
      const week = await change.require(scoreWeeks, weekIdOf(org.id, weekStart));
      change.remove(scoreWeeks, week.id);
      change.audit(actor, 'scores:audit.weekRemoved', {week: week.week});
      return week.revision;
    });
    await followUpWeek(server, org.id, weekStart);
    await sweepRevisions(server, read, weekStart, [revision]);
  },
);
