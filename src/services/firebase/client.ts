import {initializeApp, type FirebaseApp, type FirebaseOptions} from 'firebase/app';
import {initializeAuth, type Auth, type Persistence} from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  terminate,
  type Firestore,
} from 'firebase/firestore';
import {
  initializeFirestore as initializeLite,
  type Firestore as LiteFirestore,
} from 'firebase/firestore/lite';
import {getFunctions, type Functions} from 'firebase/functions';
import {REGION} from '../../../domain/core/callable';

const PROBE_DEADLINE = 6000;

/** Which Firebase project to talk to, and how. */
export interface Backend {
  options: FirebaseOptions;
  persistence: Persistence;
  /** The panel's address, which links in sign-in mail lead back to. */
  panelUrl: string;
  /** Lets several clients share one process. */
  appName?: string;
  /** One origin that serves Firestore and Functions in place of Google's hosts. */
  origin?: string;
  prepareAuth?(auth: Auth): void;
}

export class FirebaseClient {
  readonly app: FirebaseApp;
  readonly auth: Auth;
  /** For writes and single reads: plain requests that fail when the link does, and never linger. */
  readonly lite: LiteFirestore;
  readonly functions: Functions;
  readonly origin: string;
  /** The server's clock at its last answer to a probe. A browser hides it from another origin. */
  serverTime = 0;
  private listening: Firestore | undefined;

  constructor({options, persistence, appName, origin, prepareAuth}: Backend) {
    this.app = initializeApp(options, appName);
    this.auth = initializeAuth(this.app, {persistence});
    prepareAuth?.(this.auth);
    this.origin = origin ?? 'https://firestore.googleapis.com';
    this.lite = initializeLite(this.app, this.settings());
    this.functions = getFunctions(
      this.app,
      origin ? `${origin}/${options.projectId}/${REGION}` : REGION,
    );
  }

  /** The full SDK, for listeners only. */
  get listener(): Firestore {
    return (this.listening ??= initializeFirestore(this.app, this.settings()));
  }

  /** Any answer from the origin will do, and costs no read. */
  async probe(): Promise<boolean> {
    const request = new AbortController();
    const timer = setTimeout(() => request.abort(), PROBE_DEADLINE);
    try {
      const {headers} = await fetch(`${this.origin}/generate_204`, {
        method: 'HEAD',
        mode: 'no-cors',
        signal: request.signal,
      });
      this.serverTime = Date.parse(headers.get('date') ?? '') || 0;
      return true;
    } catch {
      return false;
    } finally {
      clearTimeout(timer);
    }
  }

  /** Left alone, listeners take half a minute to notice that the link is back. */
  async restartStreams(): Promise<void> {
    const db = this.listening;
    if (db) await Promise.all([disableNetwork(db), enableNetwork(db)]);
  }

  /** The SDK's memory cache would otherwise stay readable to the next user. */
  async forgetListened(): Promise<void> {
    const db = this.listening;
    this.listening = undefined;
    if (db) await terminate(db);
  }

  private settings(): {host: string; ssl: boolean} {
    const [scheme, host = ''] = this.origin.split('://');
    return {host, ssl: scheme === 'https'};
  }
}
