import * as logger from 'firebase-functions/logger';
import {orgs, type Org} from '../../../domain/access/records';
import {parseStored} from '../../../domain/core/collection';
import {chunksOf} from '../../../domain/core/lists';
import {clockTimeAt, dayAt} from '../../../domain/core/time';
import type {Notice} from '../../../domain/notifications/records';
import {forecastIdOf, rankOf, weatherAlerts, type Outlook} from '../../../domain/weather/alerts';
import {
  hazardsOf,
  MORNING_CHECK,
  outlookOf,
  severityOf,
  usFigureOf,
} from '../../../domain/weather/outlook';
import {Reader} from '../core/reader';
import type {Server} from '../core/server';
import {transact} from '../core/transact';
import {shiftsAhead} from './shiftsAhead';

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

/** From the morning on, gets one whole forecast for a company's day. It may run any number of times. */
export async function checkCompany(
  server: Server,
  {id: orgId, timezone, station}: Org,
): Promise<void> {
  const {weather} = server;
  const now = server.now();
  if (!weather || !station || clockTimeAt(now, timezone) < MORNING_CHECK) return;

  const date = dayAt(now, timezone);
  const id = forecastIdOf(orgId, date);
  const read = new Reader(server.db, orgId);
  if ((await read.get(weatherAlerts, id))?.outlook?.problem === null) return;
  const coming = (await shiftsAhead(read, date, timezone, now)).filter(shift => shift.to > now);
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
    const earlier = await change.get(weatherAlerts, id);
    if (earlier?.outlook?.problem === null) return;
    const outlook = outlookOf({forecast, advisories}, coming, now, earlier?.outlook);
    const severity = severityOf(outlook);
    change.set(weatherAlerts, {id, date, severity, outlook, source: weather.name, summary: ''});
    if (rankOf(severity) > rankOf(earlier?.severity ?? 'info')) {
      change.notify({
        ...headlineOf(outlook),
        to: coming.map(shift => shift.memberId),
        topic: 'weather',
        target: {screen: 'Today'},
      });
    }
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
