import type {RequestHandler} from 'express';
import {originOf} from '../stack/ports';

const GRACE = 8000;

/** The emulator goes on serving a closed page's listeners, and slows with each, until told to stop. */
export function closeAbandonedChannels(): RequestHandler {
  const channels = new Map<string, {requests: number; timer?: ReturnType<typeof setTimeout>}>();

  function close(path: string, id: string): void {
    channels.delete(id);
    const query = new URLSearchParams({VER: '8', SID: id, RID: '1', TYPE: 'terminate'});
    // If the emulator has stopped, there is nothing left to close.
    fetch(`${originOf('firestore')}${path}?${query}`, {method: 'POST'}).catch(() => undefined);
  }

  return ({path, query: {SID: id}}, response, next) => {
    if (typeof id !== 'string') return next();
    const channel = channels.get(id) ?? {requests: 0};
    channels.set(id, channel);
    clearTimeout(channel.timer);
    channel.requests += 1;
    response.on('close', () => {
      channel.requests -= 1;
      if (channel.requests === 0) channel.timer = setTimeout(() => close(path, id), GRACE);
    });
    next();
  };
}
