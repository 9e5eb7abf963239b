import {Refusal} from '../../../domain/core/refusal';
import {
  discardDraftDay,
  discardDraftWeek,
  draftDayOff,
  draftShift,
} from '../../../domain/schedule/callables';
import {
  datedWithin,
  isSamePlan,
  obstacleToPlanning,
  publishedPlan,
  shiftDrafts,
  weekFrom,
  type DayFinder,
  type PlannedDay,
  type SkippedDay,
} from '../../../domain/schedule/drafts';
import {shiftIdOf} from '../../../domain/schedule/shifts';
import type {Change} from '../core/change';
import {handle, handleInSteps} from '../core/handlers';
import {transact, transactOnce} from '../core/transact';
import {readDays, stepsByPerson} from './personDays';

/** Puts shifts into the draft, in place of what it held for those days. Returns the locked days. */
export function draftShifts(
  change: Change,
  dayOf: DayFinder,
  planned: readonly PlannedDay[],
): SkippedDay[] {
  const skipped: SkippedDay[] = [];
  const lastOfEach = new Map(planned.map(each => [shiftIdOf(each.memberId, each.date), each]));
  for (const [id, {memberId, date, plan}] of lastOfEach) {
    const day = dayOf(memberId, date);
    const obstacle = obstacleToPlanning(day);
    if (isSamePlan(plan, publishedPlan(day))) {
      if (day.draft) change.remove(shiftDrafts, id);
    } else if (obstacle) {
      skipped.push({memberId, date, obstacle});
    } else {
      change.set(shiftDrafts, {id, memberId, date, plan});
    }
  }
  return skipped;
}

async function draftAllOrNone(change: Change, planned: readonly PlannedDay[]): Promise<void> {
  const [refused] = draftShifts(change, await readDays(change, planned), planned);
  if (!refused) return;
  throw new Refusal('schedule:errors.dayLocked', {
    date: refused.date,
    reason: `schedule:obstacles.${refused.obstacle}`,
  });
}

export const draftHandlers = [
  handle(draftShift, ({change, input: {memberId, dates, ...plan}}) =>
    draftAllOrNone(
      change,
      dates.map(date => ({memberId, date, plan})),
    ),
  ),

  handle(draftDayOff, ({change, input}) => draftAllOrNone(change, [{...input, plan: null}])),

  handle(discardDraftDay, async ({change, input: {memberId, date}}) => {
    const draft = await change.get(shiftDrafts, shiftIdOf(memberId, date));
    if (draft) change.remove(shiftDrafts, draft.id);
  }),

  handleInSteps(discardDraftWeek, async ({server, read, org, actor, input, requestKey}) => {
    const where = datedWithin(weekFrom(input.weekStart));
    for (const step of stepsByPerson(await read.list({collection: shiftDrafts, where}))) {
      await transact(server, org.id, change => {
        for (const draft of step) change.remove(shiftDrafts, draft.id);
      });
    }
    await transactOnce(server, org.id, requestKey, change =>
      change.audit(actor, 'schedule:audit.draftDiscarded', input),
    );
  }),
];
