import type {App} from 'firebase-admin/app';
import {getAuth, type Auth} from 'firebase-admin/auth';
import {getFirestore, type Firestore} from 'firebase-admin/firestore';
import type {IdentitySettings} from '../access/identityToolkit';
import type {PushSender} from '../notifications/pushSender';
import type {WeatherSource} from '../weather/weatherSource';

/** What an entry point hands in. Without one, the rest still works. */
export interface ServerPorts {
  identity?: IdentitySettings;
  push?: PushSender;
  weather?: WeatherSource;
}

export interface Server extends ServerPorts {
  db: Firestore;
  auth: Auth;
  now(): number;
}

export function createServer(app: App, ports: ServerPorts = {}): Server {
  const db = getFirestore(app);
  db.settings({ignoreUndefinedProperties: true});
  return {...ports, db, auth: getAuth(app), now: Date.now};
}
