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
  type PlannedDay,
  type SkippedDay,
} from '../../../domain/schedule/drafts';
import {shiftIdOf} from '../../../domain/schedule/shifts';
import type {Change} from '../core/change';
import {handle, handleInSteps} from '../core/handlers';
import {transact, transactOnce} from '../core/transact';
import {readDays, stepsByPerson} from './personDays';

export interface Drafted {
  drafted: number;
  /** Days that are already published that way. */
  unchanged: number;
  skipped: SkippedDay[];
}

/** Puts shifts into the draft, in place of what it held for those people on those days. */
export async function draftShifts(
  change: Change,
  planned: readonly PlannedDay[],
): Promise<Drafted> {
  const dayOf = await readDays(change, planned);
  const outcome: Drafted = {drafted: 0, unchanged: 0, skipped: []};
  const lastOfEach = new Map(planned.map(each => [shiftIdOf(each.memberId, each.date), each]));
  for (const [id, {memberId, date, plan}] of lastOfEach) {
    const day = dayOf(memberId, date);
    const obstacle = obstacleToPlanning(day);
    if (isSamePlan(plan, publishedPlan(day))) {
      if (day.draft) change.remove(shiftDrafts, id);
      outcome.unchanged += 1;
    } else if (obstacle) {
      outcome.skipped.push({memberId, date, obstacle});
    } else {
      change.set(shiftDrafts, {id, memberId, date, plan});
      outcome.drafted += 1;
    }
  }
  return outcome;
}

async function draftAllOrNone(change: Change, planned: readonly PlannedDay[]): Promise<void> {
  const [refused] = (await draftShifts(change, planned)).skipped;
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
