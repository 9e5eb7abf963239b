import {members} from '../../../domain/access/records';
import {Refusal} from '../../../domain/core/refusal';
import {addDays} from '../../../domain/core/time';
import {
  cancelLeave,
  decideTimeOff,
  requestTimeOff,
  withdrawTimeOff,
} from '../../../domain/schedule/callables';
import {
  checkNewRequest,
  checkPending,
  mayDecide,
  timeOffRequests,
} from '../../../domain/schedule/timeOff';
import {handle} from '../core/handlers';
import {staffWho} from '../core/people';
import {releaseShifts} from './releaseShifts';

const OWN_REQUESTS = {screen: 'Schedule', params: {view: 'timeOff'}};

const requestHandler = handle(requestTimeOff, async ({change, actor, today, input}) => {
  const {start, end} = input;
  const [own, deciders] = await Promise.all([
    change.list({
      collection: timeOffRequests,
      where: [
        ['memberId', '==', actor.id],
        ['end', '>=', start],
      ],
    }),
    staffWho(change, ['writeAll', 'timeOff']),
  ]);
  checkNewRequest(input, own, today);
  const id = change.newId();
  change.set(timeOffRequests, {
    ...input,
    id,
    memberId: actor.id,
    status: 'pending',
    decidedBy: null,
    decisionNote: '',
  });
  change.notify({
    to: deciders.filter(decider => decider !== actor.id),
    topic: 'schedule',
    kind: 'schedule:notices.requested',
    params: {name: actor.displayName, start, end},
    target: {screen: 'Approvals'},
  });
  return {id};
});

const withdrawHandler = handle(withdrawTimeOff, async ({change, actor, input: {id}}) => {
  const request = await change.require(timeOffRequests, id);
  if (request.memberId !== actor.id) throw new Refusal('common:errors.denied');
  checkPending(request);
  change.update(timeOffRequests, id, {status: 'withdrawn'});
});

const decideHandler = handle(decideTimeOff, async ({change, actor, input}) => {
  const {id, decision, note} = input;
  const request = await change.require(timeOffRequests, id);
  checkPending(request);
  if (!mayDecide(actor, request)) throw new Refusal('schedule:errors.ownRequest');
  const {memberId, start, end} = request;
  const {displayName: name} = await change.require(members, memberId);

  change.update(timeOffRequests, id, {status: decision, decidedBy: actor.id, decisionNote: note});
  change.audit(actor, `schedule:audit.${decision}`, {name, start, end});
  change.notify({
    to: [memberId],
    topic: 'schedule',
    kind: `schedule:notices.${decision}`,
    params: {start, end, note},
    target: OWN_REQUESTS,
  });
  if (decision === 'denied') return;

  const [opened, dispatchers] = await Promise.all([
    releaseShifts(change, memberId, start, end),
    staffWho(change, ['writeAll', 'dispatch']),
  ]);
  change.notify({
    to: dispatchers.filter(other => other !== actor.id && other !== memberId),
    topic: 'dispatch',
    kind: 'schedule:notices.leaveGranted',
    params: {name, start, end, opened: opened.length},
    target: {screen: 'Roster', params: {date: opened[0]?.date ?? start}},
  });
});

const cancelHandler = handle(cancelLeave, async ({change, actor, today, input: {id}}) => {
  const {memberId, status, start, end} = await change.require(timeOffRequests, id);
  if (status !== 'approved' || end < today) throw new Refusal('schedule:errors.noLeaveLeft');
  const {displayName: name} = await change.require(members, memberId);
  const begun = start < today;
  const canceled = {start: begun ? today : start, end};

  // Days already taken stay on record.
  change.update(timeOffRequests, id, begun ? {end: addDays(today, -1)} : {status: 'withdrawn'});
  change.audit(actor, 'schedule:audit.leaveCanceled', {name, ...canceled});
  change.notify({
    to: [memberId],
    topic: 'schedule',
    kind: 'schedule:notices.leaveCanceled',
    params: {name: actor.displayName, ...canceled},
    target: OWN_REQUESTS,
  });
});

export const timeOffHandlers = [requestHandler, withdrawHandler, decideHandler, cancelHandler];
