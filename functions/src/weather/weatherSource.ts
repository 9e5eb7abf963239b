import type {Org} from '../../../domain/access/records';
import type {Advisory} from '../../../domain/weather/alerts';
import type {Forecast, Span} from '../../../domain/weather/outlook';

export type Station = NonNullable<Org['station']>;

/** Each request rejects unless it got a reply that it understands. */
export interface WeatherSource {
  /** Shown to drivers beside the alert. */
  name: string;
  forecast(station: Station): Promise<Forecast>;
  advisories(station: Station): Promise<(Advisory & Span)[]>;
}
