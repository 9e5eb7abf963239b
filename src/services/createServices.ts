import type {CrashReporter} from '../device/ports/crashReporter';
import type {KeyValueStore} from '../device/ports/keyValueStore';
import type {CreateMediaStore, MediaStore} from '../device/ports/mediaStore';
import type {Network} from '../device/ports/network';
import {liveUid, Session} from './account/session';
import {createFirestoreSource} from './data/firestoreSource';
import {LiveData} from './data/liveData';
import {SavedCache} from './data/savedCache';
import {createCall, type Call} from './firebase/calls';
import {FirebaseClient, type Backend} from './firebase/client';
import {Connection} from './firebase/connection';

/** Housekeeping waits until the first screens have had the disk. */
const TIDY_AFTER = 20_000;
/** When signal returns, unsent work has a thin link to itself before the listeners start again. */
const SENDING_HEAD_START = 600;

/** What both the phone and the panel's browser provide. */
export interface Platform {
  backend: Backend;
  storage: KeyValueStore;
  network: Network;
  crashes: CrashReporter;
  createMediaStore?: CreateMediaStore;
}

export interface Services {
  backend: Backend;
  firebase: FirebaseClient;
  session: Session;
  connection: Connection;
  data: LiveData;
  call: Call;
  media: MediaStore | undefined;
  report(error: unknown): void;
  /** Returns a function that stops everything again. */
  start(): () => void;
}

export function createServices(
  {backend, storage, network, crashes, createMediaStore}: Platform,
  hasUnsent: () => boolean = () => false,
): Services {
  const report = (error: unknown): void => crashes.report(error);
  const firebase = new FirebaseClient(backend);
  const session = new Session(firebase.auth, storage, report);
  const connection = new Connection(() => firebase.probe());
  const saved = new SavedCache(storage, report);
  const data = new LiveData(createFirestoreSource(firebase, report), saved, report);

  let cachedFor: string | null | undefined;
  function followSession(): void {
    const state = session.state.get();
    const uid = state.phase === 'signedIn' ? state.uid : null;
    if (uid !== cachedFor) {
      void data.forget(key => !key.startsWith(`${uid}/`));
      if (cachedFor) firebase.forgetListened().catch(report);
      cachedFor = uid;
    }
    data.listenAs(liveUid(state));
  }

  let restarting: ReturnType<typeof setTimeout> | undefined;
  function followConnection(worthTrying: boolean): void {
    if (!worthTrying) return;
    clearTimeout(restarting);
    restarting = setTimeout(
      () => firebase.restartStreams().catch(report),
      hasUnsent() ? SENDING_HEAD_START : 0,
    );
    data.catchUp();
  }

  return {
    backend,
    firebase,
    session,
    connection,
    data,
    report,
    call: createCall(firebase, connection),
    media: createMediaStore?.({idToken: () => session.user.getIdToken()}),
    start() {
      const tidy = setTimeout(
        () => connection.online.get() && void saved.removeStale(),
        TIDY_AFTER,
      );
      const stops = [
        session.state.subscribe(followSession),
        connection.worthTrying.subscribe(followConnection),
        session.start(),
        connection.start(network),
      ];
      return () => {
        clearTimeout(tidy);
        clearTimeout(restarting);
        for (const stop of stops) stop();
        data.release(() => true);
      };
    },
  };
}
