import type {Org} from '../../domain/access/records';
import {dayAt, instantOf} from '../../domain/core/time';
import {forecastIdOf, weatherAlerts} from '../../domain/weather/alerts';
import {MORNING_CHECK} from '../../domain/weather/outlook';
import type {Server} from '../../functions/src/core/server';
import {transact} from '../../functions/src/core/transact';
import {checkCompany} from '../../functions/src/weather/checkWeather';
import {weatherChecks} from '../../functions/src/weather/weatherChecks';

/** Schedules don't fire in the emulator, so this lives through today's 05:00 again. */
export async function repeatMorningFetch(server: Server, org: Org): Promise<void> {
  const today = dayAt(server.now(), org.timezone);
  await transact(server, org.id, change => {
    for (const collection of [weatherAlerts, weatherChecks])
      change.remove(collection, forecastIdOf(org.id, today));
  });
  await checkCompany({...server, now: () => instantOf(today, MORNING_CHECK, org.timezone)}, org);
}
