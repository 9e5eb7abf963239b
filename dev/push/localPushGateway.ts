import type {PushGateway, PushMessage} from '../../src/device/ports/pushGateway';
import {EVENTS_PATH, LAUNCH_PATH, type PushEvent} from './protocol';

const POLL_MILLIS = 1000;

type Listener = (message: PushMessage) => void;

const pause = (): Promise<void> => new Promise(resolve => setTimeout(resolve, POLL_MILLIS));

/** The local push service's client, for a browser, a real phone or Node. It polls while listened to. */
export function createLocalPushGateway(origin: string): PushGateway {
  const listeners = {message: new Set<Listener>(), open: new Set<Listener>()};
  const unheardTaps: PushMessage[] = [];
  let token: Promise<string> | undefined;
  let polling = false;

  /** Null while the link is down. */
  const ask = <Answer>(path: string): Promise<Answer | null> =>
    fetch(origin + path, {method: 'POST'})
      .then(response => response.json() as Promise<Answer>)
      .catch(() => null);

  const launch = async (): Promise<string> =>
    (await ask<string>(LAUNCH_PATH)) ?? pause().then(launch);
  const register = (): Promise<string> => (token ??= launch());

  async function poll(): Promise<void> {
    polling = true;
    while (listeners.message.size + listeners.open.size > 0) {
      const events = await ask<PushEvent[]>(`${EVENTS_PATH}?token=${await register()}`);
      for (const {type, message} of events ?? []) {
        if (type === 'open' && listeners.open.size === 0) unheardTaps.push(message);
        listeners[type].forEach(listener => listener(message));
      }
      await pause();
    }
    polling = false;
  }

  function listen(type: PushEvent['type'], listener: Listener): () => void {
    listeners[type].add(listener);
    if (!polling) void poll();
    return () => void listeners[type].delete(listener);
  }

  return {
    register,
    onMessage: listener => listen('message', listener),
    onOpen(listener) {
      for (const message of unheardTaps.splice(0)) listener(message);
      return listen('open', listener);
    },
  };
}
