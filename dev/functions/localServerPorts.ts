import type {ServerPorts} from '../../functions/src/core/server';
import {localIdentity} from '../accounts/localIdentity';
import {localPushSender} from '../push/localPushSender';
import {localWeatherSource} from '../weather/localWeatherSource';

export const localServerPorts: ServerPorts = {
  identity: localIdentity,
  push: localPushSender,
  weather: localWeatherSource,
};
