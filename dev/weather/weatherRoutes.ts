import {json, Router} from 'express';
import {orgs} from '../../domain/access/records';
import {parseStored} from '../../domain/core/collection';
import {localServer} from '../stack/localServer';
import {repeatMorningFetch} from './morningFetch';
import {FIRST_SKY, MORNING_FETCH_PATH, SKIES, WEATHER_PATH, type SkyName} from './skies';
import {standInService} from './standInService';

export function weatherRoutes(): Router {
  let sky = FIRST_SKY;
  return Router()
    .use(
      WEATHER_PATH,
      standInService(() => SKIES[sky]),
    )
    .post(MORNING_FETCH_PATH, json(), async (request, response) => {
      if (!Object.hasOwn(SKIES, request.body.sky)) return void response.sendStatus(400);
      sky = request.body.sky as SkyName;
      const server = localServer();
      for (const stored of (await server.db.collection(orgs.name).get()).docs) {
        const org = parseStored(orgs, stored.id, stored.data());
        if (org) await repeatMorningFetch(server, org);
      }
      response.json({sky});
    });
}
