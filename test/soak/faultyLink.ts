import {once} from 'node:events';
import {createServer, request} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {HOST} from '../../dev/project';
import {ports} from '../../dev/stack/ports';
import type {Dice} from './dice';

const WRITE_FAULTS = ['cut before commit', 'cut after commit', 'server error', 'expired token'];
const UPLOAD_FAULTS = ['upload cut', 'cut after commit', 'server error'];
const FAULT_ODDS = 0.12;

/** Stands between one phone and the backend, and spoils its writes and uploads at random. */
export async function startFaultyLink(dice: Dice, note: (fault: string) => void) {
  const link = {mode: 'up'};
  let held = [];

  const server = createServer(async (incoming, response) => {
    const body = await buffer(incoming).catch(() => null);
    if (!body) return;
    const {method, headers, url: path} = incoming;
    const open = onAnswer =>
      request({host: HOST, port: ports.phone, method, path, headers, agent: false}, onAnswer).on(
        'error',
        () => response.destroy(),
      );
    const pass = () =>
      open(answer => answer.pipe(response.writeHead(answer.statusCode, answer.headers))).end(body);
    const refuse = (code, status) =>
      response.writeHead(code).end(JSON.stringify({error: {code, status}}));

    if (link.mode === 'down') return response.destroy();
    if (link.mode === 'dead') return held.push({pass, response});
    const faults = method === 'PUT' ? UPLOAD_FAULTS : path.includes(':commit') && WRITE_FAULTS;
    if (!faults || !dice.chance(FAULT_ODDS)) return pass();

    const fault = dice.pick(faults);
    note(fault);
    if (fault === 'cut before commit') response.destroy();
    if (fault === 'cut after commit')
      open(answer => answer.destroy() && response.destroy()).end(body);
    if (fault === 'server error') refuse(500, 'INTERNAL');
    if (fault === 'expired token') refuse(401, 'UNAUTHENTICATED');
    if (fault === 'upload cut') {
      const upload = open(undefined);
      upload.write(body.subarray(0, dice.below(body.length)), () => upload.destroy());
    }
  });
  await once(server.listen(0, HOST), 'listening');

  return {
    origin: `http://${HOST}:${server.address().port}`,
    setMode(mode: 'up' | 'down' | 'dead') {
      const before = link.mode;
      link.mode = mode;
      if (mode === 'dead') return before;
      // Half of what a dead link swallowed still arrives, behind requests that were made after it.
      for (const {pass, response} of held)
        setTimeout(dice.chance(0.5) ? pass : () => response.destroy(), dice.below(1500));
      held = [];
      return before;
    },

    close: () => server.close().closeAllConnections(),
  };
}
