import {memberIdOf} from '../../../domain/access/records';
import {cursorIdOf, cursors, unreadAmong, type Place} from '../../../domain/chat/cursors';
import {MAX_MESSAGE_LENGTH, messages, type Message} from '../../../domain/chat/messages';
import {Refusal} from '../../../domain/core/refusal';
import type {FileRef} from '../../../domain/files/records';
import type {Scope} from '../data/liveQuery';
import type {Outbox} from '../outbox/outbox';
import {pendingRecords} from '../outbox/pending';

export interface Participant {
  outbox: Outbox;
  scope: Scope;
  name: string;
}

let lastSequence = 0;

/** Rises past every unsent message, even if the phone's clock is set back. */
function nextSequence(unsent: readonly Message[]): number {
  lastSequence = Math.max(Date.now(), lastSequence, ...unsent.map(({sequence}) => sequence)) + 1;
  return lastSequence;
}

/** Resolves to the message's id once it is safe on the phone. */
export async function sendMessage(
  {outbox, scope, name}: Participant,
  channelId: string,
  {text: typed, image}: {text: string; image?: FileRef | null},
): Promise<string> {
  const text = typed.trim();
  if (text.length > MAX_MESSAGE_LENGTH) {
    throw new Refusal('chat:errors.tooLong', {over: text.length - MAX_MESSAGE_LENGTH});
  }
  await outbox.load();
  const sequence = nextSequence(pendingRecords(outbox.items.get(), messages, channelId));
  return outbox.add(scope, {
    collection: messages,
    parentId: channelId,
    fields: {channelId, senderName: name, text, imageId: image?.id ?? null, sequence},
    files: image ? [image] : [],
  });
}

/** One write for all that is on screen, and none if nothing there is new. */
export async function markRead(
  {outbox, scope, name}: Participant,
  place: Place,
  shown: Message[],
): Promise<void> {
  const {channelId} = place;
  const readerId = memberIdOf(scope.orgId, scope.uid);
  if (unreadAmong(shown, readerId, place) === 0) return;
  await outbox.add(scope, {
    collection: cursors,
    id: cursorIdOf(readerId, channelId),
    fields: {channelId, readerName: name, readUpTo: Math.max(...shown.map(({sentAt}) => sentAt))},
  });
}
