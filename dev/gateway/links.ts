import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {json, Router, type Request, type Response} from 'express';
import {LINK_PATH, type LinkState} from './linkState';

export const OVER_THE_AIR =
  /^\/(generate_204|google\.|v1\/|demo-|\w+\.googleapis\.com|media\/|push\/)/;
const WEAK_ROUND_TRIP = 400;
const WEAK_BYTES_PER_MILLI = 50;
const CUT_MILLIS = 3000;

interface Link extends LinkState {
  cutUntil: number;
  open: Set<Response>;
}

/** Each browser is one phone, known by a cookie, whose link to the backend can be made bad. */
export function createLinks(): Router {
  const links = new Map<string, Link>();

  function linkOf(request: Request, response: Response): Link {
    const known = /\bphone=([\w-]+)/.exec(request.headers.cookie ?? '')?.[1];
    const id = known ?? randomUUID();
    const link = links.get(id) ?? {
      mode: 'good',
      cutNextUpload: false,
      cutUntil: 0,
      open: new Set(),
    };
    if (!known) response.cookie('phone', id);
    if (known || request.path === LINK_PATH) links.set(id, link);
    return link;
  }

  function change(link: Link, next: Partial<LinkState>): void {
    const wasDead = link.mode === 'dead';
    Object.assign(link, next);
    for (const response of link.open) {
      // A dead link holds its connections open in silence. None outlives it.
      if (link.mode === 'dead') response.socket?.cork();
      else if (link.mode === 'airplane' || wasDead) response.destroy();
    }
  }

  return Router()
    .all(LINK_PATH, json(), (request, response) => {
      const link = linkOf(request, response);
      if (request.method === 'POST') change(link, request.body);
      response.json({mode: link.mode, cutNextUpload: link.cutNextUpload} satisfies LinkState);
    })
    .use(async (request, response, next) => {
      const link = linkOf(request, response);
      if (!OVER_THE_AIR.test(request.path)) return next();
      if (link.mode === 'airplane' || Date.now() < link.cutUntil) return void response.destroy();
      link.open.add(response);
      response.on('close', () => link.open.delete(response));
      if (link.mode === 'dead') return;

      const isUpload = request.method === 'PUT';
      if (link.mode === 'failing' && (isUpload || request.path.endsWith(':commit'))) {
        return void response.status(500).json({error: {status: 'INTERNAL'}});
      }
      if (link.mode === 'weak')
        await sleep(
          WEAK_ROUND_TRIP + Number(request.headers['content-length'] ?? 0) / WEAK_BYTES_PER_MILLI,
        );
      if (isUpload && link.cutNextUpload) {
        link.cutNextUpload = false;
        response.locals.cutHalfway = (): void => {
          link.cutUntil = Date.now() + CUT_MILLIS;
          link.open.forEach(open => open.destroy());
        };
      }
      next();
    });
}
