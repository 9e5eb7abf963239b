import type {i18n as I18n} from 'i18next';
import {allows} from '../../../domain/access/permissions';
import {chunksOf, groupBy} from '../../../domain/core/lists';
import {toPushData} from '../../../domain/notifications/pushData';
import type {Notice} from '../../../domain/notifications/records';
import {createI18n, word} from '../../../src/i18n/createI18n';
import type {Server} from '../core/server';
import {audienceOf, type Audience} from './audience';
import {relistToken} from './pushDirectory';
import {MAX_PUSHES_PER_SEND, type Push} from './pushSender';

// Both platforms drop a push of over 4 KB.
const MAX_TITLE = 100;
const MAX_BODY = 400;

function clip(text: string, max: number): string {
  const characters = [...text];
  return characters.length > max ? `${characters.slice(0, max - 1).join('')}…` : text;
}

function pushesFor(
  {to, needs, kind, params, target}: Notice,
  orgId: string,
  audience: Audience,
  i18n: I18n,
): Push[] {
  const phones = to
    .flatMap(memberId => audience.get(memberId)?.map(phone => ({...phone, memberId})) ?? [])
    .filter(phone => !needs || allows(phone.grants, needs));
  return [...groupBy(phones, phone => phone.language)].flatMap(([language, readers]) => {
    const title = clip(word(i18n, `${kind}.title`, params, language), MAX_TITLE);
    const body = clip(word(i18n, `${kind}.body`, params, language), MAX_BODY);
    return readers.map(({token, memberId}) => ({
      token,
      message: {title, body, data: toPushData({orgId, memberId, target})},
    }));
  });
}

/** Runs after the transaction that wrote the inbox has committed. */
export async function pushNotices(
  server: Server,
  orgId: string,
  notices: readonly Notice[],
): Promise<void> {
  const sender = server.push;
  if (!sender) return;
  const i18n = createI18n('en');
  const byTopic = await Promise.all(
    [...groupBy(notices, notice => notice.topic)].map(async ([topic, alike]) => {
      const recipients = alike.flatMap(notice => notice.to);
      const audience = await audienceOf(server, orgId, topic, recipients);
      return alike.flatMap(notice => pushesFor(notice, orgId, audience, i18n));
    }),
  );
  const outcomes = await Promise.all(
    chunksOf(byTopic.flat(), MAX_PUSHES_PER_SEND).map(pushes => sender.send(pushes)),
  );
  for (const token of new Set(outcomes.flatMap(outcome => outcome.deadTokens))) {
    await relistToken(server, token);
  }
}
