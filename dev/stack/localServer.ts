import {randomUUID} from 'node:crypto';
import {initializeApp} from 'firebase-admin/app';
import {createServer, type Server} from '../../functions/src/core/server';
import {localServerPorts} from '../functions/localServerPorts';
import {HOST, PROJECT_ID} from '../project';
import {ports} from './ports';

let connected: Server | undefined;

/** The server's own code, run in this process against the emulators. */
export function localServer(): Server {
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
    GCLOUD_PROJECT: PROJECT_ID,
  });
  return (connected ??= createServer(
    initializeApp({projectId: PROJECT_ID}, randomUUID()),
    localServerPorts,
  ));
}
