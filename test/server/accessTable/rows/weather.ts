import {
  getWeatherSource,
  postSafetyAlert,
  weatherAlerts,
  withdrawSafetyAlert,
} from '../../../../domain/weather/alerts';
import {aboutDriver, MEMBERS, STAFF, type AccessRows} from '../table';

export const weatherRows: AccessRows = {
  collections: [{collection: weatherAlerts, example: aboutDriver, readers: MEMBERS}],
  callables: [getWeatherSource, postSafetyAlert, withdrawSafetyAlert].map(callable => ({
    callable,
    callers: STAFF,
  })),
};
