import {Refusal} from '../../../domain/core/refusal';
import {assignDriver} from '../../../domain/dispatch/callables';
import {absenceOf} from '../../../domain/dispatch/personDay';
import {shiftChangesFor} from '../../../domain/dispatch/routeShift';
import {handle} from '../core/handlers';
import {saveShifts} from '../schedule/saveShifts';
import {routeAsSeen, swapPartner} from './booking';
import {coverShift, giveRoute} from './handOver';
import {personOn} from './lookups';
import {tellDriver} from './tell';

export const assignDriverHandler = handle(assignDriver, async call => {
  const {change, actor, input} = call;
  const route = await routeAsSeen(change, input, 'memberId');
  const {code, date} = route;
  if (input.memberId === route.memberId) return;
  giveRoute(change, route, input.memberId);
  if (input.memberId === null) {
    change.audit(actor, 'dispatch:audit.driverUnassigned', {code, date});
    return tellDriver(call, route.memberId, 'dispatch:notices.routeTaken', {code, date});
  }

  const [incoming, outgoing] = await Promise.all([
    personOn(change, date, input.memberId),
    route.memberId === null ? null : personOn(change, date, route.memberId),
  ]);
  const name = incoming.member.displayName;
  const absence = absenceOf(incoming);
  if (absence) throw new Refusal(`dispatch:errors.${absence}`, {name});
  const partner = swapPartner(route, 'memberId', {...incoming, name}, input);
  const trading = partner && outgoing && !absenceOf(outgoing) ? outgoing : null;
  if (partner) giveRoute(change, partner, trading?.id ?? null);
  change.audit(actor, 'dispatch:audit.assigned', {name, code, date});
  await tellDriver(call, incoming.id, 'dispatch:notices.routeGiven', {code, date});

  // Taking a called-out driver's last route covers the call-out.
  if (outgoing?.shift?.status === 'called_out' && outgoing.routes.length === 1) {
    return coverShift(call, {shift: outgoing.shift, routes: [route]}, incoming);
  }
  await saveShifts(call, [
    ...shiftChangesFor(incoming, route, partner),
    ...(partner && trading ? shiftChangesFor(trading, partner, route) : []),
  ]);
  await (partner && trading
    ? tellDriver(call, trading.id, 'dispatch:notices.routeGiven', {code: partner.code, date})
    : tellDriver(call, route.memberId, 'dispatch:notices.routeTaken', {code, date}));
});
