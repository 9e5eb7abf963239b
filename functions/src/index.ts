import {initializeApp} from 'firebase-admin/app';
import {defineString} from 'firebase-functions/params';
import {onInit} from 'firebase-functions/v2/core';
import {serverPorts} from '../../deployment/server';
import {createServer} from './core/server';
import {createFunctions} from './createFunctions';
import {createWeatherService} from './weather/weatherService';

// The Firebase CLI reads these from functions/.env.
const webApiKey = defineString('WEB_API_KEY', {description: "The Firebase project's web API key"});
const panelUrl = defineString('PANEL_URL', {description: "The panel's address"});

const server = createServer(initializeApp(), serverPorts);

onInit(() => {
  const {WEATHER_URL, WEATHER_CONTACT} = process.env;
  server.identity = {apiKey: webApiKey.value(), panelUrl: panelUrl.value()};
  if (WEATHER_URL)
    server.weather = createWeatherService(WEATHER_URL, WEATHER_CONTACT || panelUrl.value());
});

module.exports = createFunctions(server);
