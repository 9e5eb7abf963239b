import {allows, type Resource} from '../../../domain/access/permissions';
import {members, profiles, type Member} from '../../../domain/access/records';
import {Refusal} from '../../../domain/core/refusal';
import {hashOf, searchable} from '../../../domain/core/text';
import {receipts} from '../../../domain/receipts/records';
import {awardBadge, sendCoachingNote} from '../../../domain/scores/callables';
import {effectOf} from '../../../domain/scores/coaching';
import {scoreIdsOf} from '../../../domain/scores/matching';
import {goalsOf} from '../../../domain/scores/metrics';
import {
  badges,
  coachingNotes,
  scoreTargets,
  type CoachingNote,
  type ScoreWeek,
} from '../../../domain/scores/records';
import {WEEKS_NEWEST_FIRST} from '../../../domain/scores/weeks';
import {onArrival} from '../core/area';
import {handle} from '../core/handlers';
import type {Reader} from '../core/reader';
import {resultsOf} from './revisions';

async function requireRecipient(read: Reader, id: string, resource: Resource): Promise<Member> {
  const member = await read.require(members, id);
  if (!member.active || !allows(member.grants, ['readOwn', resource]))
    throw new Refusal('scores:errors.cannotReceive', {name: member.displayName});
  return member;
}

async function linkMetric(
  read: Reader,
  week: ScoreWeek | undefined,
  memberId: string,
  metricKey: string,
): Promise<CoachingNote['metric']> {
  const targets = await read.get(scoreTargets, read.orgId);
  const goal = week && goalsOf(week, targets).find(each => each.key === metricKey);
  if (!goal) throw new Refusal('scores:errors.metricGone');
  const scoreIds = scoreIdsOf(await read.require(profiles, memberId));
  const {weekStart} = week;
  const effect = effectOf([await resultsOf(read, week)], {weekStart, metricKey, scoreIds});
  return {key: goal.key, label: goal.label, better: goal.better, ...effect};
}

export const sendNoteHandler = handle(sendCoachingNote, async ({server, change, actor, input}) => {
  const {memberId, topic, body, metricKey} = input;
  // The note shows its metric's values to whoever reads it.
  if (metricKey && !actor.can('readAll', 'scores')) throw new Refusal('common:errors.denied');
  const member = await requireRecipient(change, memberId, 'coaching');
  const [week] = await change.list({...WEEKS_NEWEST_FIRST, limit: 1});
  change.set(coachingNotes, {
    id: change.newId(),
    memberId,
    memberName: member.displayName,
    authorId: actor.id,
    authorName: actor.displayName,
    topic,
    body,
    weekStart: week?.weekStart ?? null,
    metric: metricKey ? await linkMetric(change, week, memberId, metricKey) : null,
    sentAt: server.now(),
    acknowledgedAt: null,
  });
  change.notify({
    to: [memberId],
    topic: 'scores',
    kind: 'scores:notices.coachingNote',
    params: {author: actor.displayName, topic},
    target: {screen: 'Progress'},
  });
  change.audit(actor, 'scores:audit.noteSent', {name: member.displayName});
});

export const noteAcknowledged = onArrival({
  name: 'coachingAcknowledged',
  collection: receipts,
  when: receipt => receipt.subjectType === 'coaching',
  async work({change, record: receipt}) {
    const note = await change.get(coachingNotes, receipt.subjectId);
    if (note?.memberId !== receipt.memberId || note.acknowledgedAt !== null) return;
    // A phone's clock may be wrong, but it can't have been before the note or after its arrival.
    const at = Math.max(note.sentAt, Math.min(receipt.acknowledgedAt, receipt.updatedAt));
    change.update(coachingNotes, note.id, {acknowledgedAt: at});
  },
});

export const awardBadgeHandler = handle(awardBadge, async ({server, change, actor, input}) => {
  const {memberId, name: badge} = input;
  const {displayName: name} = await requireRecipient(change, memberId, 'scores');
  const id = `${memberId}_${hashOf(searchable(badge)).slice(0, 24)}`;
  if (await change.get(badges, id)) throw new Refusal('scores:errors.badgeHeld', {name});
  change.set(badges, {
    id,
    kind: 'byHand',
    holder: memberId,
    name: badge,
    weekStart: null,
    awardedAt: server.now(),
  });
  change.notify({
    to: [memberId],
    topic: 'scores',
    kind: 'scores:notices.badgeAwarded',
    params: {author: actor.displayName, badge},
    target: {screen: 'Progress'},
  });
  change.audit(actor, 'scores:audit.badgeAwarded', {name, badge});
});
