import {isDeepStrictEqual} from 'node:util';
import {indexById} from '../../../domain/core/lists';
import {WHERE_AND_WHEN} from '../../../domain/dispatch/routeDetails';
import {routes} from '../../../domain/dispatch/routes';
import {shiftChangesFor} from '../../../domain/dispatch/routeShift';
import {importedValues} from '../../../domain/imports/importedValues';
import {differIn, isWritten, tallyOf} from '../../../domain/imports/plan';
import {importRoutes, planRoutes, type RouteEntry} from '../../../domain/imports/routes/routesPlan';
import {shifts, type NewShift} from '../../../domain/schedule/shifts';
import {standingTimeOffQuery} from '../../../domain/schedule/timeOff';
import {handle} from '../core/handlers';
import {tellDriver, type DispatchCall} from '../dispatch/tell';
import {saveShifts} from '../schedule/saveShifts';
import {findPeople} from './people';
import {rememberImported} from './remember';

function shiftChangesOf(entries: readonly RouteEntry[]): NewShift[] {
  const planned = indexById(entries.map(entry => entry.after));
  return entries.flatMap(({before, after, driver}) => {
    if (!driver) return [];
    const givenUp = driver.routes.find(
      route => (planned.get(route.id) ?? route).memberId !== driver.id,
    );
    return shiftChangesFor(
      driver,
      after,
      before?.memberId === driver.id ? before : (givenUp ?? before),
    );
  });
}

async function saveRoute(call: DispatchCall, {before, after}: RouteEntry): Promise<void> {
  const {code, date, memberId} = after;
  const earlierDriver = before?.memberId ?? null;
  const isHandedOver = memberId !== earlierDriver;
  const hasMoved = before !== null && differIn(before, after, WHERE_AND_WHEN);
  call.change.set(routes, isHandedOver || hasMoved ? {...after, seenById: null} : after);
  // A file of an earlier day only completes the records.
  if (date < call.today) return;
  if (isHandedOver) {
    await tellDriver(call, earlierDriver, 'dispatch:notices.routeTaken', {code, date});
    await tellDriver(call, memberId, 'dispatch:notices.routeGiven', {code, date});
  } else if (hasMoved) {
    await tellDriver(call, memberId, 'dispatch:notices.routeChanged', {code, date});
  }
}

// One transaction, so that the board never shows half a day and a call-out is never overwritten.
export const importRoutesHandler = handle(importRoutes, async call => {
  const {change, org, actor, input} = call;
  const {date} = input;
  const transporterIds = input.rows.flatMap(row => row.transporterIds);
  const onDate = ['date', '==', date] as const;
  const [people, dayRoutes, dayShifts, leave, imported] = await Promise.all([
    findPeople(change, transporterIds),
    change.list({collection: routes, where: [onDate]}),
    change.list({collection: shifts, where: [onDate]}),
    change.list(standingTimeOffQuery({start: date, end: date})),
    change.list({collection: importedValues, where: [['kind', '==', 'routes'], onDate]}),
  ]);
  const records = {org, people, routes: dayRoutes, shifts: dayShifts, leave, imported};
  const entries = planRoutes(input, records);

  const standing = entries.filter(({outcome}) => outcome !== 'skipped');
  for (const entry of standing) {
    if (!isDeepStrictEqual(entry.before, entry.after)) await saveRoute(call, entry);
  }
  await saveShifts(call, shiftChangesOf(standing.filter(isWritten)));
  const said = standing.map(({id}) => ({id, date, values: {}}));
  rememberImported(change, 'routes', imported, said);
  const tally = tallyOf(entries);
  if (entries.some(isWritten))
    change.audit(actor, 'imports:audit.routesImported', {...tally, date});
  return tally;
});
