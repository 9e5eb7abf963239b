/*
 * The emulator goes on serving the listeners of a channel that has closed, and slows with each. This
 * passes on what a page posts to its channel, and removes the page's listeners when it has gone.
 */
import {text} from 'node:stream/consumers';
import type {RequestHandler} from 'express';
import {originOf} from '../stack/ports';

const GRACE = 5000;

interface Channel {
  targets: Set<number>;
  messagesSent: number;
  lastRequestId: number;
  openRequests: number;
  timer?: ReturnType<typeof setTimeout>;
}

const post = (address: URL, body: string): Promise<Response> =>
  fetch(address, {
    method: 'POST',
    headers: {'content-type': 'application/x-www-form-urlencoded', connection: 'close'},
    body,
  });

function follow(channel: Channel, address: URL, posted: URLSearchParams): void {
  channel.lastRequestId = Math.max(channel.lastRequestId, Number(address.searchParams.get('RID')));
  channel.messagesSent = Math.max(
    channel.messagesSent,
    Number(posted.get('ofs')) + Number(posted.get('count')),
  );
  for (const [name, message] of posted) {
    const {addTarget, removeTarget} = name.endsWith('__data__') ? JSON.parse(message) : {};
    if (addTarget) channel.targets.add(addTarget.targetId);
    channel.targets.delete(removeTarget);
  }
}

async function close({targets, messagesSent, lastRequestId}: Channel, address: URL): Promise<void> {
  const database = address.searchParams.get('database');
  const removals = [...targets].map((removeTarget, index) => [
    `req${index}___data__`,
    JSON.stringify({database, removeTarget}),
  ]);
  address.searchParams.delete('TYPE');
  address.searchParams.set('RID', String(lastRequestId + 1));
  await post(address, `count=${targets.size}&ofs=${messagesSent}&${new URLSearchParams(removals)}`);
  address.searchParams.set('TYPE', 'terminate');
  await post(address, '');
}

export function listenChannels(): RequestHandler {
  const channels = new Map<string, Channel>();

  function closeWhenIdle(id: string, channel: Channel, address: URL): void {
    if (channel.openRequests > 0) return;
    channel.timer = setTimeout(() => {
      channels.delete(id);
      address.searchParams.set('SID', id);
      // If the emulator has stopped, there is nothing left to close.
      close(channel, address).catch(() => undefined);
    }, GRACE);
  }

  return async (request, response, next) => {
    const address = new URL(request.originalUrl, originOf('firestore'));
    let id = address.searchParams.get('SID') ?? '';
    const channel = channels.get(id) ?? {
      targets: new Set(),
      messagesSent: 0,
      lastRequestId: 0,
      openRequests: 0,
    };
    const closed = new Promise(resolve => response.on('close', resolve));
    clearTimeout(channel.timer);
    channel.openRequests += 1;
    try {
      if (address.searchParams.get('TYPE') === 'terminate') return void response.end();
      if (request.method !== 'POST') return next();
      const posted = await text(request);
      follow(channel, address, new URLSearchParams(posted));
      const answer = await post(address, posted);
      const body = await answer.text();
      if (!id) channels.set((id = /"c","([^"]+)"/.exec(body)?.[1] ?? 'refused'), channel);
      response.status(answer.status).type('text').send(body);
    } catch {
      response.destroy();
    } finally {
      await closed;
      channel.openRequests -= 1;
      closeWhenIdle(id, channel, address);
    }
  };
}
