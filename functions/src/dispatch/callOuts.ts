import {members} from '../../../domain/access/records';
import {Refusal} from '../../../domain/core/refusal';
import {codesOf} from '../../../domain/dispatch/booking';
import {callOut, replaceDriver, undoCallOut} from '../../../domain/dispatch/callables';
import {callOuts, isCalledOut, isOver} from '../../../domain/dispatch/callOuts';
import {absenceOf, workingShiftOf, type PersonDay} from '../../../domain/dispatch/personDay';
import {obstacleToCovering} from '../../../domain/dispatch/replacement';
import {isWorked, shifts, type Shift} from '../../../domain/schedule/shifts';
import {handle} from '../core/handlers';
import {saveShifts} from '../schedule/saveShifts';
import {coverShift, giveRoute} from './handOver';
import {personOn} from './lookups';
import {tellDispatch, tellDriver, type DispatchCall} from './tell';

type AboutShift = DispatchCall & {input: {memberId: string; date: string}};

/** The person that a call is about, if the caller may speak for them and their shift isn't over. */
async function subjectOf(call: AboutShift): Promise<PersonDay & {shift: Shift; name: string}> {
  const {change, actor, input, server, org} = call;
  if (input.memberId !== actor.id && !actor.can('writeAll', 'dispatch')) {
    throw new Refusal('common:errors.denied');
  }
  const person = await personOn(change, input.date, input.memberId);
  const {shift, member} = person;
  const name = member.displayName;
  if (!shift || shift.status === 'unassigned') throw new Refusal('dispatch:errors.noShift', {name});
  if (shift.status === 'completed' || isOver(shift, server.now(), org.timezone)) {
    throw new Refusal('dispatch:errors.shiftOver');
  }
  return {...person, shift, name};
}

async function alreadyCovered({change}: DispatchCall, coverId: string): Promise<Refusal> {
  const {displayName} = await change.require(members, coverId);
  return new Refusal('dispatch:errors.alreadyCovered', {name: displayName});
}

export const callOutHandler = handle(callOut, async call => {
  const {change, actor, input, server} = call;
  const {shift, routes, name} = await subjectOf(call);
  const {date} = shift;
  if (isCalledOut(shift)) throw new Refusal('dispatch:errors.calledOut', {name});
  change.update(shifts, shift.id, {status: 'called_out'});
  change.set(callOuts, {
    ...input,
    id: shift.id,
    reportedAt: server.now(),
    movedRouteIds: [],
    coverShiftBefore: null,
  });
  change.audit(actor, 'dispatch:audit.calledOut', {name, date});
  await tellDriver(call, shift.memberId, 'dispatch:notices.markedOut', {date});
  await (routes.length > 0
    ? tellDispatch(call, 'dispatch:notices.routeOpened', {name, date, code: codesOf(routes)})
    : tellDispatch(call, 'dispatch:notices.shiftOpened', {name, date}));
});

export const replaceDriverHandler = handle(replaceDriver, async call => {
  const {change, actor, input} = call;
  const absent = await subjectOf(call);
  const {shift, routes, name} = absent;
  const {date, start} = shift;
  if (shift.replacedById) throw await alreadyCovered(call, shift.replacedById);
  if (!isCalledOut(shift)) throw new Refusal('dispatch:errors.notCalledOut', {name});
  const replacement = await personOn(change, date, input.replacementId);
  const cover = replacement.member.displayName;
  const obstacle = obstacleToCovering(replacement, absent);
  if (obstacle) throw new Refusal(`dispatch:errors.${obstacle}`, {name: cover});

  for (const route of routes) giveRoute(change, route, replacement.id);
  await coverShift(call, absent, replacement);
  change.audit(actor, 'dispatch:audit.replaced', {name, cover, date});
  const kind = routes.length > 0 ? 'coveringRoute' : 'coveringShift';
  const code = codesOf(routes);
  await tellDriver(call, replacement.id, `dispatch:notices.${kind}`, {date, start, code});
});

/** Takes back what a replacement still holds of the call-out, and restores their own day. */
async function releaseCover(call: DispatchCall, shift: Shift, coverId: string): Promise<void> {
  const {change} = call;
  const [record, cover] = await Promise.all([
    change.get(callOuts, shift.id),
    personOn(change, shift.date, coverId),
  ]);
  const returned = cover.routes.filter(route => record?.movedRouteIds.includes(route.id));
  for (const route of returned) giveRoute(change, route, shift.memberId);
  const own = workingShiftOf(cover);
  if (!own) return;
  await tellDriver(call, coverId, 'dispatch:notices.released', {date: shift.date});
  if (cover.routes.length > returned.length) return;
  if (record?.coverShiftBefore) change.update(shifts, own.id, record.coverShiftBefore);
  else if (isWorked(own)) change.update(shifts, own.id, {kind: 'standby'});
  else change.remove(shifts, own.id);
}

export const undoCallOutHandler = handle(undoCallOut, async call => {
  const {change, actor, input} = call;
  const subject = await subjectOf(call);
  const {shift, name} = subject;
  const {date, replacedById} = shift;
  const absence = absenceOf(subject) ?? 'notCalledOut';
  if (absence !== 'calledOut') throw new Refusal(`dispatch:errors.${absence}`, {name});
  if (replacedById) {
    if (input.replacedById !== replacedById || !actor.can('writeAll', 'dispatch')) {
      throw await alreadyCovered(call, replacedById);
    }
    await releaseCover(call, shift, replacedById);
  }
  await saveShifts(call, [{...shift, status: 'scheduled', replacedById: null}]);
  if (await change.get(callOuts, shift.id)) change.remove(callOuts, shift.id);
  change.audit(actor, 'dispatch:audit.callOutUndone', {name, date});
  await tellDriver(call, shift.memberId, 'dispatch:notices.backOn', {date});
  await tellDispatch(call, 'dispatch:notices.callOutUndone', {name, date});
});
