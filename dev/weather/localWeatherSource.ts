import type {WeatherSource} from '../../functions/src/weather/weatherSource';

export const localWeatherSource: WeatherSource | undefined = undefined;
