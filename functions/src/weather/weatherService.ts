import type {z} from 'zod';
import {alertsReply, gridReply, pointReply} from './weatherReplies';
import type {Station, WeatherSource} from './weatherSource';

const DEADLINE = 10_000;

/** The service redirects a point with more than four decimals. */
const pointOf = ({lat, lng}: Station): string =>
  [lat, lng].map(degrees => Number(degrees.toFixed(4))).join(',');

/**
 * Speaks the National Weather Service's open format to the server at `address`. `contact` is an
 * email address or site by which the service can reach whoever runs this deployment.
 */
export function createWeatherService(address: string, contact: string): WeatherSource {
  const base = new URL(address.endsWith('/') ? address : `${address}/`);

  async function get<Reply>(path: string, reply: z.ZodType<Reply>): Promise<Reply> {
    const response = await fetch(new URL(path, base), {
      headers: {'user-agent': `Vanward (${contact})`, accept: 'application/geo+json'},
      signal: AbortSignal.timeout(DEADLINE),
    });
    if (!response.ok)
      throw new Error(`The weather service answered ${response.status} to ${path}.`);
    return reply.parse(await response.json());
  }

  return {
    name: 'National Weather Service',
    // Grids move without notice, so the point is looked up each time.
    forecast: async station => get(await get(`points/${pointOf(station)}`, pointReply), gridReply),
    advisories: station => get(`alerts/active?point=${pointOf(station)}`, alertsReply),
  };
}
