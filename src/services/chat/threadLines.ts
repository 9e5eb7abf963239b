import {readersOf, type Cursor} from '../../../domain/chat/cursors';
import type {Message} from '../../../domain/chat/messages';
import {dayAt} from '../../../domain/core/time';
import {withPending, type Pending} from '../outbox/pending';

export type Delivery = 'sending' | 'notSent' | 'failed' | 'sent' | 'read';

export interface ThreadLine extends Message {
  /** The day that begins with this message. */
  newDay: string | null;
  /** The first of a run by one sender. */
  opensRun: boolean;
  /** Null for someone else's message. */
  delivery: Delivery | null;
  outboxItemId: string | undefined;
}

interface Thread {
  /** Newest first. */
  stored: readonly Message[];
  unsent: readonly Pending<Message>[];
  cursors: readonly Cursor[];
  viewerId: string;
  timezone: string;
  online: boolean;
}

/** A thread as it is drawn: oldest first, with what is still on its way at the end. */
export function threadLines({
  stored,
  unsent,
  cursors,
  viewerId,
  timezone,
  online,
}: Thread): ThreadLine[] {
  const queued = new Map(unsent.map(message => [message.id, message]));

  function deliveryOf(message: Message | Pending<Message>): Delivery {
    if (queued.get(message.id)?.syncState === 'failed') return 'failed';
    // Only the server's time is held against cursors: the phone's would make a late message look read.
    if (!('syncState' in message)) return readersOf(message, cursors).length > 0 ? 'read' : 'sent';
    if (message.recordSent) return 'sent';
    return online ? 'sending' : 'notSent';
  }

  // A confirmed message lingers in the outbox, and may have left the window by then.
  const latestOwn = stored.find(message => message.memberId === viewerId)?.sequence ?? 0;
  const coming = unsent.filter(message => !message.recordSent || message.sequence > latestOwn);

  let shownDay = '';
  return withPending([...stored].reverse(), coming).map((message, index, all) => {
    const day = dayAt(message.sentAt, timezone);
    const newDay = day > shownDay ? day : null;
    shownDay = newDay ?? shownDay;
    return {
      ...message,
      newDay,
      opensRun: newDay !== null || all[index - 1]?.memberId !== message.memberId,
      delivery: message.memberId === viewerId ? deliveryOf(message) : null,
      outboxItemId: queued.get(message.id)?.itemId,
    };
  });
}
