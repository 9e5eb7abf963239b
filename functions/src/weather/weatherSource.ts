export interface WeatherSource {
  /** Shown to drivers beside the alert. */
  name: string;
}
