import {getWeatherSource} from '../../../domain/weather/alerts';
import type {ServerArea} from '../core/area';
import {handleInSteps} from '../core/handlers';
import {checkEveryCompany} from './checkWeather';
import {safetyAlertHandlers} from './safetyAlerts';

export const weatherArea: ServerArea = {
  handlers: [
    ...safetyAlertHandlers,
    handleInSteps(getWeatherSource, async ({server}) => ({name: server.weather?.name ?? null})),
  ],
  // Every time zone's 05:00 falls on a quarter hour, and each later run retries what failed.
  jobs: [{name: 'morningWeather', schedule: '*/15 * * * *', run: checkEveryCompany}],
};
