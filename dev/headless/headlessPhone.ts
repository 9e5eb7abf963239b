import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {deleteApp} from 'firebase/app';
import {inMemoryPersistence} from 'firebase/auth';
import {setLogLevel} from 'firebase/firestore/lite';
import {liveUid} from '../../src/services/account/session';
import {answerChallenge, signInWithPassword} from '../../src/services/account/signIn';
import {createPhoneServices, type PhoneServices} from '../../src/services/createPhoneServices';
import {createMemoryStore} from '../../src/services/data/memoryStore';
import {totpFor} from '../accounts/totp';
import {localBackend} from '../localBackend';
import {localMediaStore} from '../media/localMediaStore';
import {PASSWORD} from '../project';
import type {Person} from '../sample/localCompany';
import {originOf} from '../stack/ports';
import {createMemoryFiles} from './memoryFiles';

export type Hardware = Parameters<typeof createPhoneServices>[0];

export interface HeadlessPhone extends PhoneServices {
  signIn(person: Person): Promise<void>;
  quit(): Promise<void>;
}

export async function until(condition: () => unknown, seconds: number = 40): Promise<void> {
  const deadline = performance.now() + seconds * 1000;
  while (!(await condition())) {
    if (performance.now() > deadline) throw new Error(`Waited in vain for ${condition.toString()}`);
    await sleep(20);
  }
}

/** The phone app's real services, running in Node without screens. */
export function startHeadlessPhone(
  hardware: Partial<Hardware> = {},
  origin: string = originOf('phone'),
): HeadlessPhone {
  // Refusals and cut links are provoked on purpose here, and the SDK would log each in full.
  setLogLevel('silent');
  const services = createPhoneServices({
    backend: {
      ...localBackend(origin, originOf('panel')),
      persistence: inMemoryPersistence,
      appName: randomUUID(),
    },
    storage: createMemoryStore(),
    files: createMemoryFiles(),
    uptime: () => performance.now(),
    network: {onChange: () => () => undefined},
    crashes: {report: error => console.error(error)},
    createMediaStore: localMediaStore(origin),
    ...hardware,
  });
  const {session} = services;
  const stop = services.start();
  return {
    ...services,
    async signIn({uid, email, factor}) {
      await signInWithPassword(session, email, PASSWORD);
      if (factor) await answerChallenge(session, totpFor(factor.number).generate());
      await until(() => liveUid(session.state.get()) === uid);
    },
    async quit() {
      stop();
      await deleteApp(services.firebase.app);
    },
  };
}
