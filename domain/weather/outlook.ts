import {HOUR} from '../core/time';
import {
  HAZARDS,
  type Advisory,
  type Extremes,
  type Hazard,
  type Outlook,
  type Severity,
} from './alerts';

/** Company time. */
export const MORNING_CHECK = '05:00';
const STALE_AFTER = 24 * HOUR;
const RAIN_HOURS = 3;

export interface Span {
  from: number;
  to: number;
}

/** Values by the instant at which their hour begins. An hour with no value is left out. */
export type Hourly = ReadonlyMap<number, number>;

export interface Forecast {
  issuedAt: number;
  celsius: Hourly;
  windMetersPerSecond: Hourly;
  rainMillimeters: Hourly;
}

const IS_HAZARD: Record<Hazard, (extreme: number) => boolean> = {
  heat: celsius => celsius >= 35,
  cold: celsius => celsius <= -10,
  wind: metersPerSecond => metersPerSecond > 12,
  rain: millimeters => millimeters > 5,
};

const UNKNOWN: Extremes = {heat: null, cold: null, wind: null, rain: null};

export const hazardsOf = (extremes: Extremes): Hazard[] =>
  HAZARDS.filter(hazard => extremes[hazard] !== null && IS_HAZARD[hazard](extremes[hazard]));

export function severityOf({extremes, advisories}: Outlook): Severity {
  if (advisories.some(advisory => advisory.dangerous)) return 'danger';
  return advisories.length > 0 || hazardsOf(extremes).length > 0 ? 'caution' : 'info';
}

/** Every hour that the span touches. */
export function hoursOf({from, to}: Span): number[] {
  const first = Math.floor(from / HOUR);
  return Array.from({length: Math.ceil(to / HOUR) - first}, (_, index) => (first + index) * HOUR);
}

// Converting 43.2 km/h, or adding thirds of 5 mm, leaves a trace that must not cross a threshold.
const extreme = (pick: typeof Math.max, values: number[]): number | null =>
  values.length > 0 ? Number(pick(...values).toFixed(6)) : null;

function extremesOf(forecast: Forecast, hours: Set<number>): Extremes {
  const during = (series: Hourly, among: Iterable<number> = hours): number[] =>
    [...among].flatMap(hour => (hours.has(hour) ? (series.get(hour) ?? []) : []));
  const rainFrom = (from: number): number =>
    during(forecast.rainMillimeters, hoursOf({from, to: from + RAIN_HOURS * HOUR})).reduce(
      (total, millimeters) => total + millimeters,
      0,
    );
  return {
    heat: extreme(Math.max, during(forecast.celsius)),
    cold: extreme(Math.min, during(forecast.celsius)),
    wind: extreme(Math.max, during(forecast.windMetersPerSecond)),
    rain: extreme(Math.max, [...hours].map(rainFrom)),
  };
}

/** What the provider gave. A part is null where its request failed. */
export interface Replies {
  forecast: Forecast | null;
  advisories: (Advisory & Span)[] | null;
}

function problemWith(
  forecast: Forecast | null,
  hours: Set<number>,
  now: number,
): Outlook['problem'] {
  if (!forecast) return 'unreachable';
  if (now - forecast.issuedAt > STALE_AFTER) return 'stale';
  const series = [forecast.celsius, forecast.windMetersPerSecond, forecast.rainMillimeters];
  return series.every(values => [...hours].every(hour => values.has(hour))) ? null : 'incomplete';
}

/**
 * The weather of the shift hours that are still to come. A hazard found in one part is reported
 * while the other is missing, and a part that fails keeps what an earlier try found.
 */
export function outlookOf(
  {forecast, advisories}: Replies,
  shifts: readonly Span[],
  now: number,
  earlier?: Outlook | null,
): Outlook {
  const coming = shifts.map(({from, to}) => ({from: Math.max(from, now), to}));
  const hours = new Set(coming.flatMap(hoursOf));
  const problem = problemWith(forecast, hours, now);
  const inForce = advisories
    ?.filter(({from, to}) => coming.some(shift => from < shift.to && shift.from < to))
    .sort((a, b) => Number(b.dangerous) - Number(a.dangerous))
    .filter(({event}, index, all) => all.findIndex(other => other.event === event) === index)
    .map(({event, dangerous}) => ({event, dangerous}));
  return {
    extremes:
      forecast && problem !== 'stale'
        ? extremesOf(forecast, hours)
        : (earlier?.extremes ?? UNKNOWN),
    advisories: inForce ?? earlier?.advisories ?? [],
    problem: problem ?? (advisories ? null : 'unreachable'),
  };
}

const fahrenheit = (celsius: number): number => Math.round((celsius * 9) / 5 + 32);

const TO_US_UNITS: Record<Hazard, (metric: number) => number> = {
  heat: fahrenheit,
  cold: fahrenheit,
  wind: metersPerSecond => Math.round(metersPerSecond / 0.44704),
  rain: millimeters => Number((millimeters / 25.4).toFixed(2)),
};

/** In °F, mph or inches. */
export const usFigureOf = (extremes: Extremes, hazard: Hazard): number =>
  TO_US_UNITS[hazard](extremes[hazard] ?? 0);
