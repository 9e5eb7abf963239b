import {createWeatherService} from '../../functions/src/weather/weatherService';
import type {WeatherSource} from '../../functions/src/weather/weatherSource';
import {originOf} from '../stack/ports';
import {WEATHER_PATH} from './skies';

/** The real adapter, pointed at the gateway's stand-in. */
export const localWeatherSource: WeatherSource = createWeatherService(
  originOf('phone') + WEATHER_PATH,
  'dev@vanward.example',
);
