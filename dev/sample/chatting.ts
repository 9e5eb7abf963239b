import {randomUUID} from 'node:crypto';
import {Timestamp} from 'firebase-admin/firestore';
import {cursorIdOf, cursors, type Place} from '../../domain/chat/cursors';
import {messages} from '../../domain/chat/messages';
import {collectionPath} from '../../domain/core/collection';
import {chunksOf} from '../../domain/core/lists';
import type {LocalCompany, Person} from './localCompany';

export const say = (
  company: LocalCompany,
  sender: Person,
  channelId: string,
  text: string,
): Promise<string> =>
  company.arrive(sender, {
    collection: messages,
    parentId: channelId,
    fields: {
      channelId,
      senderName: sender.name,
      text,
      imageId: null,
      sequence: Date.now(),
    },
  });

export const readUpTo = (company: LocalCompany, reader: Person, place: Place): Promise<string> =>
  company.arrive(reader, {
    collection: cursors,
    id: cursorIdOf(reader.id, place.channelId),
    fields: {...place, readerName: reader.name},
    arrivedAt: place.readUpTo,
  });

type Line = [sentAt: number, sender: Person, text: string];

/** Stores a past conversation at once. The channel's summary follows when the triggers have run. */
export async function storeHistory(
  {server: {db}, orgId}: LocalCompany,
  channelId: string,
  lines: Line[],
): Promise<void> {
  const thread = db.collection(collectionPath(messages, channelId));
  for (const chunk of chunksOf(lines, 500)) {
    const batch = db.batch();
    for (const [sequence, sender, text] of chunk) {
      const at = Timestamp.fromMillis(sequence);
      const owner = {orgId, ownerUid: sender.uid, memberId: sender.id, senderName: sender.name};
      batch.set(thread.doc(randomUUID()), {
        ...owner,
        channelId,
        text,
        imageId: null,
        sequence,
        sentAt: at,
        updatedAt: at,
      });
    }
    await batch.commit();
  }
}
