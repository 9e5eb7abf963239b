import {profiles} from '../../../domain/access/records';
import {chunksOf, indexById} from '../../../domain/core/lists';
import {hashOf} from '../../../domain/core/text';
import {addDays} from '../../../domain/core/time';
import {badgesEarnedIn, STREAK_WEEKS} from '../../../domain/scores/badges';
import {effectOf, WEEKS_FOLLOWED, type WeekResults} from '../../../domain/scores/coaching';
import {scoreIdsOf} from '../../../domain/scores/matching';
import {badges, coachingNotes} from '../../../domain/scores/records';
import type {Change} from '../core/change';
import {Reader} from '../core/reader';
import type {Server} from '../core/server';
import {transact} from '../core/transact';
import {resultsOf, startingBetween, weeksBetween, WRITES_A_COMMIT} from './revisions';

/** How far one week's results reach into other weeks' badges and notes. */
const REACH_DAYS = 7 * Math.max(STREAK_WEEKS - 1, WEEKS_FOLLOWED);

type Write = (change: Change) => void;

/** Awards what the changed week and those that look back on it earn, and withdraws the rest. */
async function settleBadges(
  read: Reader,
  weeks: WeekResults[],
  changed: string,
  awardedAt: number,
): Promise<Write[]> {
  // Newest first, so that of two weeks that earn one badge, the earlier is kept.
  const earned = indexById(
    weeks
      .filter(week => week.weekStart >= changed)
      .flatMap(week => badgesEarnedIn(week, weeks))
      .map(badge => ({
        ...badge,
        id: `${read.orgId}_${badge.kind}_${hashOf(badge.holder).slice(0, 24)}`,
      }))
      .reverse(),
  );
  const inQuestion = indexById(
    await read.list({
      collection: badges,
      where: startingBetween(changed, addDays(changed, REACH_DAYS)),
    }),
  );
  const unseenIds = [...earned.keys()].filter(id => !inQuestion.has(id));
  const settled = indexById(await read.getAll(badges, unseenIds));
  const withdrawn = [...inQuestion.keys()].filter(id => !earned.has(id));
  const awarded = [...earned.values()].filter(({id, weekStart}) => {
    const heldSince = settled.get(id)?.weekStart;
    return heldSince ? weekStart < heldSince : weekStart !== inQuestion.get(id)?.weekStart;
  });
  return [
    ...withdrawn.map(
      (id): Write =>
        change =>
          change.remove(badges, id),
    ),
    ...awarded.map(
      (badge): Write =>
        change =>
          change.set(badges, {...badge, awardedAt}),
    ),
  ];
}

async function measureCoaching(
  read: Reader,
  weeks: WeekResults[],
  changed: string,
): Promise<Write[]> {
  const notes = await read.list({
    collection: coachingNotes,
    where: startingBetween(addDays(changed, -7 * WEEKS_FOLLOWED), changed),
  });
  const memberIds = notes.map(note => note.memberId);
  const people = indexById(await read.getAll(profiles, memberIds));
  return notes.flatMap(({id, memberId, weekStart, metric}): Write[] => {
    const profile = people.get(memberId);
    if (!metric || !weekStart || !profile) return [];
    const scoreIds = scoreIdsOf(profile);
    const effect = effectOf(weeks, {weekStart, metricKey: metric.key, scoreIds});
    return [change => change.update(coachingNotes, id, {metric: {...metric, ...effect}})];
  });
}

/** Works out again what follows from a week that came, changed or went. It is safe to repeat. */
export async function followUpWeek(server: Server, orgId: string, changed: string): Promise<void> {
  const read = new Reader(server.db, orgId);
  const near = await weeksBetween(
    read,
    addDays(changed, -REACH_DAYS),
    addDays(changed, REACH_DAYS),
  );
  const weeks = await Promise.all(near.map(week => resultsOf(read, week)));
  const writes = [
    ...(await settleBadges(read, weeks, changed, server.now())),
    ...(await measureCoaching(read, weeks, changed)),
  ];
  for (const chunk of chunksOf(writes, WRITES_A_COMMIT))
    await transact(server, orgId, change => chunk.forEach(write => write(change)));
}
