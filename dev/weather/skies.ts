export interface Sky {
  label: string;
  celsius?: number;
  kilometersPerHour?: number;
  millimetersInSixHours?: number;
  alerts?: ({event: string} & Record<string, string | null>)[];
  hoursOld?: number;
  down?: boolean;
}

/** The weather that the stand-in service can be told to report. */
export const SKIES = {
  wind: {label: 'Strong wind', kilometersPerHour: 50},
  fair: {label: 'Fair'},
  rain: {
    label: 'Heavy rain, with a flood watch',
    millimetersInSixHours: 24,
    alerts: [{event: 'Flood Watch'}],
  },
  heat: {label: 'Extreme heat', celsius: 38},
  cold: {label: 'Extreme cold', celsius: -17},
  storm: {
    label: 'A thunderstorm warning',
    kilometersPerHour: 72,
    alerts: [{event: 'Severe Thunderstorm Warning'}],
  },
  stale: {label: 'A forecast that is days old', hoursOld: 88},
  down: {label: 'The service is down', down: true},
} satisfies Record<string, Sky>;

export type SkyName = keyof typeof SKIES;

export const FIRST_SKY: SkyName = 'wind';
export const WEATHER_PATH = '/weather';
export const MORNING_FETCH_PATH = '/controls/weather';
