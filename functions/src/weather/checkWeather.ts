import * as logger from 'firebase-functions/logger';
import {orgs, type Org} from '../../../domain/access/records';
import {parseStored} from '../../../domain/core/collection';
import {chunksOf} from '../../../domain/core/lists';
import {clockTimeAt, dayAt} from '../../../domain/core/time';
import type {Notice} from '../../../domain/notifications/records';
import type {Shift} from '../../../domain/schedule/shifts';
import {
  forecastIdOf,
  rankOf,
  weatherAlerts,
  type Outlook,
  type Severity,
} from '../../../domain/weather/alerts';
import {
  hazardsOf,
  hoursOf,
  MORNING_CHECK,
  outlookOf,
  severityOf,
  usFigureOf,
} from '../../../domain/weather/outlook';
import {Reader} from '../core/reader';
import type {Server} from '../core/server';
import {transact} from '../core/transact';
import {shiftsAhead} from './shiftsAhead';
import {weatherChecks, type WeatherCheck} from './weatherChecks';

const COMPANIES_AT_ONCE = 25;

function headlineOf({advisories, extremes}: Outlook): Pick<Notice, 'kind' | 'params'> {
  const [advisory] = advisories;
  const [hazard] = hazardsOf(extremes);
  if (hazard && !advisory?.dangerous) {
    return {kind: `weather:notices.${hazard}`, params: {figure: usFigureOf(extremes, hazard)}};
  }
  return {
    kind: advisory?.dangerous ? 'weather:notices.warning' : 'weather:notices.advisory',
    params: {event: advisory?.event ?? ''},
  };
}

const isNewsTo = (memberId: string, severity: Severity, told: WeatherCheck['told']): boolean =>
  rankOf(severity) > rankOf(told[memberId] ?? 'info');

const lastChangeOf = (shifts: readonly Shift[]): number =>
  Math.max(...shifts.map(shift => shift.updatedAt));

/** Whether a whole forecast covers the date's hours and people. It reads only the changed shifts. */
async function isCovered(
  server: Server,
  {id: orgId, timezone}: Org,
  date: string,
): Promise<boolean> {
  const id = forecastIdOf(orgId, date);
  const read = new Reader(server.db, orgId);
  const [alert, check] = await Promise.all([
    read.get(weatherAlerts, id),
    read.get(weatherChecks, id),
  ]);
  if (!check || alert?.outlook?.problem !== null) return false;

  const now = server.now();
  const changed = await shiftsAhead(read, date, timezone, now, check.shiftsUpTo);
  const hasGrown = changed.some(
    ({memberId, from, to}) =>
      to > now &&
      (isNewsTo(memberId, alert.severity, check.told) ||
        hoursOf({from: Math.max(from, now), to}).some(hour => !check.hours.includes(hour))),
  );
  if (!hasGrown && changed.length > 0) {
    await transact(server, orgId, change =>
      change.update(weatherChecks, id, {shiftsUpTo: lastChangeOf(changed)}),
    );
  }
  return !hasGrown;
}

/** From the morning on, gets a whole forecast for a company's shifts. It may run any number of times. */
export async function checkCompany(server: Server, org: Org): Promise<void> {
  const {id: orgId, timezone, station} = org;
  const {weather} = server;
  const now = server.now();
  if (!weather || !station || clockTimeAt(now, timezone) < MORNING_CHECK) return;

  const date = dayAt(now, timezone);
  const id = forecastIdOf(orgId, date);
  const read = new Reader(server.db, orgId);
  if (await isCovered(server, org, date)) return;
  const scheduled = await shiftsAhead(read, date, timezone, now);
  const coming = scheduled.filter(shift => shift.to > now);
  if (coming.length === 0) return;

  const failed = (error: unknown): null => {
    logger.warn('A weather request failed', {orgId, reason: String(error)});
    return null;
  };
  const [forecast, advisories] = await Promise.all([
    weather.forecast(station).catch(failed),
    weather.advisories(station).catch(failed),
  ]);

  await transact(server, orgId, async change => {
    const [earlier, check] = await Promise.all([
      change.get(weatherAlerts, id),
      change.get(weatherChecks, id),
    ]);
    const outlook = outlookOf({forecast, advisories}, coming, now, earlier?.outlook);
    const severity = severityOf(outlook);
    change.set(weatherAlerts, {id, date, severity, outlook, source: weather.name, summary: ''});
    const told = {...check?.told};
    const to = coming.map(shift => shift.memberId).filter(each => isNewsTo(each, severity, told));
    for (const memberId of to) told[memberId] = severity;
    const hours = [...new Set(coming.flatMap(hoursOf))];
    change.set(weatherChecks, {id, hours, told, shiftsUpTo: lastChangeOf(scheduled)});
    change.notify({...headlineOf(outlook), to, topic: 'weather', target: {screen: 'Today'}});
  });
}

export async function checkEveryCompany(server: Server): Promise<void> {
  if (!server.weather) return;
  const {docs} = await server.db.collection(orgs.name).get();
  for (const chunk of chunksOf(docs, COMPANIES_AT_ONCE)) {
    await Promise.all(
      chunk.map(async stored => {
        try {
          const org = parseStored(orgs, stored.id, stored.data());
          if (org) await checkCompany(server, org);
        } catch (error) {
          logger.error(`The weather check failed for company ${stored.id}`, error);
        }
      }),
    );
  }
}
