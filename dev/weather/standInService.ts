import {Router} from 'express';
import {DAY, HOUR} from '../../domain/core/time';
import type {Sky} from './skies';

const PERIOD = 6 * HOUR;
const PERIODS = 16;

const iso = (at: number): string => new Date(at).toISOString();

/** Answers in the National Weather Service's format, with the same weather at every point. */
export function standInService(sky: () => Partial<Sky>, now: () => number = Date.now): Router {
  const series = (unit: string, value: number, dip: number = 0): object => {
    const first = Math.floor((now() - DAY) / PERIOD) * PERIOD;
    return {
      uom: `wmoUnit:${unit}`,
      values: Array.from({length: PERIODS}, (_, index) => ({
        validTime: `${iso(first + index * PERIOD)}/PT6H`,
        value: value - (index % 2) * dip,
      })),
    };
  };

  return Router()
    .use(['/points', '/gridpoints', '/alerts'], (_request, response, next) =>
      sky().down ? void response.sendStatus(503) : next(),
    )
    .get('/points/:point', ({protocol, host, baseUrl}, response) => {
      const forecastGridData = `${protocol}://${host}${baseUrl}/gridpoints/LOC/12,34`;
      response.json({properties: {forecastGridData}});
    })
    .get('/gridpoints/:office/:cell', (_request, response) => {
      const {celsius = 14, kilometersPerHour = 13, millimetersInSixHours = 0, hoursOld = 1} = sky();
      response.json({
        properties: {
          updateTime: iso(now() - hoursOld * HOUR),
          temperature: series('degC', celsius, 5),
          windSpeed: series('km_h-1', kilometersPerHour),
          quantitativePrecipitation: series('mm', millimetersInSixHours),
        },
      });
    })
    .get('/alerts/active', (_request, response) => {
      const usual = {
        status: 'Actual',
        messageType: 'Alert',
        severity: 'Severe',
        effective: iso(now() - DAY),
        expires: iso(now() + HOUR),
        ends: iso(now() + DAY),
      };
      response.json({
        features: (sky().alerts ?? []).map(alert => ({properties: {...usual, ...alert}})),
      });
    });
}
