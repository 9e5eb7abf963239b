/*
 * Keeps the server's idea of who gets pushes on this phone in line with who is signed in. The token is
 * noted on disk before the server hears of it, and forgotten only once the server has dropped it, so
 * a sign-out made offline or cut short is finished at the next chance.
 */
import {z} from 'zod';
import {DAY} from '../../../domain/core/time';
import {registerPush, unregisterPush} from '../../../domain/notifications/callables';
import type {KeyValueStore} from '../../device/ports/keyValueStore';
import type {PushGateway} from '../../device/ports/pushGateway';
import {readJson} from '../data/storedJson';
import type {Call} from '../firebase/calls';

const KEY = 'pushRegistration';
const RENEW_AFTER = 7 * DAY;

const notedSchema = z.object({
  uid: z.string(),
  token: z.string(),
  /** Null while it isn't known what the server holds. */
  confirmed: z.object({terms: z.string(), at: z.number()}).nullable(),
});
type Noted = z.infer<typeof notedSchema>;

export interface Recipient {
  uid: string;
  language: string;
  /** Changes with whatever else the server notes on registering: the companies and the sign-in. */
  standing: string;
}

export class PushRegistration {
  private turn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly gateway: PushGateway,
    private readonly storage: KeyValueStore,
    private readonly call: Call,
  ) {}

  /** Calls the server only when something has changed, or a week has passed. */
  start({uid, language, standing}: Recipient): Promise<void> {
    return this.withNoted(async noted => {
      const token = await this.gateway.register();
      const terms = JSON.stringify([uid, token, language, standing]);
      if (noted?.confirmed?.terms === terms && Date.now() < noted.confirmed.at + RENEW_AFTER) return;
      if (noted && noted.token !== token) await this.unregister(noted);
      await this.note({uid, token, confirmed: null});
      await this.call(registerPush, {token, language});
      await this.note({uid, token, confirmed: {terms, at: Date.now()}});
    });
  }

  /** Stops this phone's pushes, unless they are this user's. */
  stopUnless(uid: string | null): Promise<void> {
    return this.withNoted(async noted => {
      if (noted && noted.uid !== uid) await this.unregister(noted);
    });
  }

  private async unregister(noted: Noted): Promise<void> {
    await this.note({...noted, confirmed: null});
    await this.call(unregisterPush, {token: noted.token});
    await this.storage.removeItem(KEY);
  }

  private note(noted: Noted): Promise<void> {
    return this.storage.setItem(KEY, JSON.stringify(noted));
  }

  private withNoted(work: (noted: Noted | null) => Promise<void>): Promise<void> {
    const done = this.turn.then(() => readJson(this.storage, KEY, notedSchema)).then(work);
    this.turn = Promise.allSettled([done]);
    return done;
  }
}
