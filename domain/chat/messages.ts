import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {id, instant, ownedRecord} from '../core/fields';
import type {Channel} from './channels';

export const MAX_MESSAGE_LENGTH = 2000;
/** Past this, an unread count reads "20+". */
export const MAX_UNREAD_COUNTED = 20;
const PREVIEW_LENGTH = 120;

const messageSchema = ownedRecord.extend({
  channelId: id,
  senderName: z.string(),
  text: z.string(),
  imageId: id.nullable(),
  /** When it reached the server, so that a late message never lands behind a read cursor. */
  sentAt: instant,
  /** Orders the messages of one commit, which share a `sentAt`. */
  sequence: z.number(),
});
export type Message = z.infer<typeof messageSchema>;
export const messages = defineCollection({
  name: 'messages',
  parent: 'channels',
  serverTimes: ['sentAt'],
  schema: messageSchema,
});

export function previewOf(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.length > PREVIEW_LENGTH
    ? `${characters.slice(0, PREVIEW_LENGTH).join('')}…`
    : characters.join('');
}

type Summary = Pick<Channel, 'last' | 'recent'>;

/** What the chat list shows of a channel, whatever order its messages are reported in. */
export function summaryWith({last, recent}: Summary, message: Message): Summary {
  const {memberId, sentAt, sequence, senderName, text} = message;
  const isLatest = !last || (sentAt - last.sentAt || sequence - last.sequence) > 0;
  return {
    last: isLatest ? {memberId, sentAt, sequence, senderName, text: previewOf(text)} : last,
    recent: [{memberId, sentAt}, ...recent]
      .sort((a, b) => b.sentAt - a.sentAt)
      .slice(0, MAX_UNREAD_COUNTED + 1),
  };
}
