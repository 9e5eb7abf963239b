import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {id, instant, ownedRecord} from '../core/fields';
import type {Channel} from './channels';
import type {Message} from './messages';

/** One person's place in one channel. */
const cursorSchema = ownedRecord.extend({
  channelId: id,
  readerName: z.string(),
  /** The `sentAt` of the newest message that they have had on screen. */
  readUpTo: instant,
});
export type Cursor = z.infer<typeof cursorSchema>;
export const cursors = defineCollection({name: 'cursors', schema: cursorSchema, replaceable: true});

export const cursorIdOf = (memberId: string, channelId: string): string =>
  `${memberId}_${channelId}`;

export type Place = Pick<Cursor, 'channelId' | 'readUpTo'>;

/** A place from one person's cursors, stored and unsent. */
export function placeIn(channelId: string, own: readonly Place[]): Place {
  const versions = own.filter(cursor => cursor.channelId === channelId);
  return {
    channelId,
    readUpTo: Math.max(0, ...versions.map(cursor => cursor.readUpTo)),
  };
}

export const unreadAmong = (arrivals: Channel['recent'], readerId: string, place: Place): number =>
  arrivals.filter(({memberId, sentAt}) => memberId !== readerId && sentAt > place.readUpTo).length;

export const readersOf = (
  message: Pick<Message, 'memberId' | 'sentAt'>,
  all: readonly Cursor[],
): Cursor[] =>
  all.filter(cursor => cursor.memberId !== message.memberId && cursor.readUpTo >= message.sentAt);
