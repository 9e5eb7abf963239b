import {publishWeek, type Publication} from '../../../domain/schedule/callables';
import {
  datedWithin,
  freesRoutes,
  obstacleToPublishing,
  shiftDrafts,
  weekFrom,
  type ShiftDraft,
  type SkippedDay,
} from '../../../domain/schedule/drafts';
import {newShift, shiftIdOf, shifts, type NewShift} from '../../../domain/schedule/shifts';
import {handleInSteps} from '../core/handlers';
import {transact, transactOnce} from '../core/transact';
import {crewOf, routesOf, takeOffRoute} from './crews';
import {readDays, stepsByPerson} from './personDays';
import {saveShifts, type ShiftContext} from './saveShifts';

/** Each draft is read again and used up here, so a retry or a second publisher repeats nothing. */
async function publishStep(
  context: ShiftContext,
  listed: readonly ShiftDraft[],
  weekStart: string,
): Promise<Publication> {
  const {change} = context;
  const dayOf = await readDays(change, listed);
  const stoodDown = listed.flatMap(({memberId, date}) => {
    const day = dayOf(memberId, date);
    return day.draft && freesRoutes(day, day.draft) ? memberId : [];
  });
  const theirRoutes = await routesOf(change, [...new Set(stoodDown)], weekFrom(weekStart));
  const planned: NewShift[] = [];
  const leaving = new Set<string>();
  const affected: string[] = [];
  const skipped: SkippedDay[] = [];

  for (const {id, memberId, date} of listed) {
    const day = dayOf(memberId, date);
    const {draft} = day;
    if (!draft) continue;
    change.remove(shiftDrafts, id);
    const freed = freesRoutes(day, draft)
      ? theirRoutes.filter(route => route.date === date && crewOf(route).includes(memberId))
      : [];
    const obstacle = obstacleToPublishing(day, draft, freed);
    if (obstacle) {
      skipped.push({memberId, date, obstacle});
      continue;
    }
    if (draft.plan) planned.push(newShift({memberId, date, ...draft.plan}));
    else if (day.shift) change.remove(shifts, id);
    if (freed.length > 0) leaving.add(id);
    affected.push(memberId);
  }

  await saveShifts(context, planned);
  for (const route of theirRoutes) {
    const gone = crewOf(route).filter(memberId => leaving.has(shiftIdOf(memberId, route.date)));
    takeOffRoute(change, route, gone);
  }
  change.notify({
    to: affected,
    topic: 'schedule',
    kind: 'schedule:notices.weekPublished',
    params: {weekStart},
    target: {screen: 'Schedule', params: {view: 'shifts', week: weekStart}},
  });
  return {published: affected.length, notified: new Set(affected).size, skipped};
}

export const publishWeekHandler = handleInSteps(
  publishWeek,
  async ({server, read, org, today, actor, requestKey, input: {weekStart}}) => {
    const where = datedWithin(weekFrom(weekStart));
    const total: Publication = {published: 0, notified: 0, skipped: []};
    for (const step of stepsByPerson(await read.list({collection: shiftDrafts, where}))) {
      const part = await transact(server, org.id, change =>
        publishStep({change, org, today}, step, weekStart),
      );
      total.published += part.published;
      total.notified += part.notified;
      total.skipped.push(...part.skipped);
    }
    return transactOnce(server, org.id, requestKey, change => {
      if (total.published > 0)
        change.audit(actor, 'schedule:audit.weekPublished', {weekStart, changes: total.published});
      return total;
    });
  },
);
