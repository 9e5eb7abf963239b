import {randomUUID} from 'node:crypto';
import {json, Router, type Request} from 'express';
import type {Push} from '../../functions/src/notifications/pushSender';
import {
  EVENTS_PATH,
  LAUNCH_PATH,
  SEND_PATH,
  TRAY_PATH,
  type PushEvent,
  type TrayEntry,
} from './protocol';

const KEPT = 50;

interface Mailbox {
  /** Newest first. */
  tray: TrayEntry[];
  /** What the running app has yet to collect. */
  events: PushEvent[];
}

/** A browser's token is the cookie that the gateway knows its phone by, so the controls share it. */
const tokenOf = ({query, headers}: Request): string =>
  String(query.token ?? /\bphone=([\w-]+)/.exec(headers.cookie ?? '')?.[1] ?? randomUUID());

/** A push service in memory. Phones poll it, since a held connection would be one of a browser's six. */
export function pushRoutes(): Router {
  const mailboxes = new Map<string, Mailbox>();
  return Router()
    .post(LAUNCH_PATH, (request, response) => {
      const token = tokenOf(request);
      const {tray = [], events = []} = mailboxes.get(token) ?? {};
      // What came while the app was closed is in the tray only.
      mailboxes.set(token, {tray, events: events.filter(event => event.type === 'open')});
      response.json(token);
    })
    .post(EVENTS_PATH, (request, response) => {
      response.json(mailboxes.get(tokenOf(request))?.events.splice(0) ?? []);
    })
    .post(SEND_PATH, json({limit: '2mb'}), (request, response) => {
      const pushes: Push[] = request.body;
      for (const {token, message} of pushes) {
        const mailbox = mailboxes.get(token);
        if (!mailbox) continue;
        mailbox.tray = [{...message, id: randomUUID()}, ...mailbox.tray].slice(0, KEPT);
        mailbox.events = [...mailbox.events.slice(-KEPT), {type: 'message', message}];
      }
      const deadTokens = pushes.map(push => push.token).filter(token => !mailboxes.has(token));
      response.json({deadTokens});
    })
    .get(TRAY_PATH, (request, response) => {
      response.json(mailboxes.get(tokenOf(request))?.tray ?? []);
    })
    .post(TRAY_PATH, json(), (request, response) => {
      const mailbox = mailboxes.get(tokenOf(request));
      const tapped = mailbox?.tray.find(entry => entry.id === request.body.tap);
      if (!mailbox || !tapped) return void response.sendStatus(404);
      const {id, ...message} = tapped;
      mailbox.tray = mailbox.tray.filter(entry => entry.id !== id);
      mailbox.events.push({type: 'open', message});
      response.json(mailbox.tray);
    });
}
