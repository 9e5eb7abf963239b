import type {ServerPorts} from '../../functions/src/core/server';
import {localPushSender} from '../push/localPushSender';
import {localWeatherSource} from '../weather/localWeatherSource';

export const localServerPorts: ServerPorts = {push: localPushSender, weather: localWeatherSource};
