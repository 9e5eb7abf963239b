import {
  getWeatherSource,
  postSafetyAlert,
  weatherAlerts,
  withdrawSafetyAlert,
} from '../../../../domain/weather/alerts';
import {weatherChecks} from '../../../../functions/src/weather/weatherChecks';
import {aboutDriver, MEMBERS, STAFF, type AccessRows} from '../table';

export const weatherRows: AccessRows = {
  collections: [
    {collection: weatherAlerts, example: aboutDriver, readers: MEMBERS},
    {collection: weatherChecks, example: aboutDriver, readers: []},
  ],
  callables: [getWeatherSource, postSafetyAlert, withdrawSafetyAlert].map(callable => ({
    callable,
    callers: STAFF,
  })),
};
