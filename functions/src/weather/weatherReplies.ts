/* The National Weather Service's open format, read into Vanward's own terms. */
import {z} from 'zod';
import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {hoursOf, type Forecast, type Hourly} from '../../../domain/weather/outlook';

const time = z.iso.datetime({offset: true}).transform(Date.parse);

const INTERVAL = /^(.+)\/P(?:(\d{1,2})D)?(?:T(?:(\d{1,3})H)?(?:(\d{1,2})M)?)?$/;

/** A start and a duration, as in `2027-01-08T12:00:00+00:00/P1DT6H`. */
const interval = z
  .string()
  .regex(INTERVAL)
  .transform(text => {
    const [, start = '', days = 0, hours = 0, minutes = 0] = INTERVAL.exec(text) ?? [];
    const from = Date.parse(start);
    return {from, to: from + Number(days) * DAY + Number(hours) * HOUR + Number(minutes) * MINUTE};
  });

/** Another unit fails the reply, since its numbers would be misread. */
const series = (
  unit: string,
  perHour: (value: number, hours: number) => number,
): z.ZodType<Hourly> =>
  z
    .object({
      uom: z.literal(`wmoUnit:${unit}`),
      values: z.array(z.object({validTime: interval, value: z.number().nullable()})),
    })
    .transform(({values}) => {
      const hourly = new Map<number, number>();
      for (const {validTime, value} of values) {
        if (value === null) continue;
        const hours = hoursOf(validTime);
        for (const hour of hours) hourly.set(hour, perHour(value, hours.length));
      }
      return hourly;
    });

const GRID_PATH = /gridpoints\/\w+\/\d+,\d+$/;

/** Only the grid's path is taken, so that no reply can send a request to another host. */
export const pointReply = z
  .object({properties: z.object({forecastGridData: z.string().regex(GRID_PATH)})})
  .transform(({properties: {forecastGridData: url}}) => url.slice(url.search(GRID_PATH)));

export const gridReply = z
  .object({
    properties: z.object({
      updateTime: time,
      temperature: series('degC', celsius => celsius),
      windSpeed: series('km_h-1', kilometersPerHour => kilometersPerHour / 3.6),
      quantitativePrecipitation: series('mm', (total, hours) => total / hours),
    }),
  })
  .transform(({properties}): Forecast => ({
    issuedAt: properties.updateTime,
    celsius: properties.temperature,
    windMetersPerSecond: properties.windSpeed,
    rainMillimeters: properties.quantitativePrecipitation,
  }));

const alert = z.object({
  event: z.string(),
  status: z.string(),
  messageType: z.string(),
  severity: z.string(),
  effective: time,
  onset: time.nullish(),
  expires: time,
  ends: time.nullish(),
});

export const alertsReply = z
  .object({features: z.array(z.object({properties: alert}))})
  .transform(({features}) =>
    features
      .map(feature => feature.properties)
      .filter(({status, messageType}) => status === 'Actual' && messageType !== 'Cancel')
      .map(({event, severity, effective, onset, expires, ends}) => ({
        event,
        // A mere watch may be rated Severe.
        dangerous: /\bwarning$/i.test(event) || severity === 'Extreme',
        from: onset ?? effective,
        // `expires` is when the message is due to be renewed, which can be before the event ends.
        to: ends ?? expires,
      })),
  );
