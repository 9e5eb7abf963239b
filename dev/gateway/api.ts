import {request as httpRequest} from 'node:http';
import {pipeline} from 'node:stream';
import {Router, type RequestHandler} from 'express';
import {accountRoutes} from '../accounts/accountRoutes';
import {totpFront} from '../accounts/totpFront';
import {mediaRoutes} from '../media/mediaRoutes';
import {HOST} from '../project';
import {pushRoutes} from '../push/pushRoutes';
import {ports} from '../stack/ports';
import {posterRoutes} from '../timeclock/posterRoutes';
import {weatherRoutes} from '../weather/weatherRoutes';
import {listenChannels} from './listenChannels';

const forwardTo =
  (port: number): RequestHandler =>
  (request, response) => {
    const {method, headers, originalUrl: path} = request;
    const upstream = httpRequest(
      {host: HOST, port, path, method, headers, agent: false},
      answer => {
        response.writeHead(answer.statusCode ?? 502, answer.headers).flushHeaders();
        pipeline(answer, response, () => upstream.destroy());
      },
    );
    upstream.on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
    request.pipe(upstream);
  };

/** Everything that the phone and the panel ask of a server. */
export const createApi = (): Router =>
  Router()
    .head('/generate_204', (_request, response) => void response.sendStatus(204))
    .all('/google.firestore.v1.Firestore/Listen/channel', listenChannels())
    .all(/^\/(google\.firestore\.v1\.Firestore|v1\/projects)\//, forwardTo(ports.firestore))
    .all(/^\/demo-[\w-]+\//, forwardTo(ports.functions))
    .all(/^\/(securetoken\.googleapis\.com|emulator\/action)/, forwardTo(ports.auth))
    .use(
      totpFront(),
      accountRoutes(),
      mediaRoutes(),
      pushRoutes(),
      posterRoutes(),
      weatherRoutes(),
    );
