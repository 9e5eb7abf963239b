import {Router} from 'express';
import {stationCodes} from '../../domain/timeclock/stationCode';
import {Reader} from '../../functions/src/core/reader';
import {localServer} from '../stack/localServer';
import {PROPS_PATH, type PropValues} from './props';

export const posterRoutes = (): Router =>
  Router().get(`${PROPS_PATH}/:orgId`, async (request, response) => {
    const read = new Reader(localServer().db, request.params.orgId);
    const codes = await read.list({collection: stationCodes});
    response.json({
      stationPoster: codes.find(code => code.replacedAt === null)?.value ?? null,
      replacedPoster: codes.find(code => code.replacedAt !== null)?.value ?? null,
      wrongCode: 'TOTE-4471-GREEN',
    } satisfies PropValues);
  });
