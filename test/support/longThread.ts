import {randomUUID} from 'node:crypto';
import {Timestamp} from 'firebase-admin/firestore';
import {chunksOf} from '../../domain/core/lists';
import {MINUTE} from '../../domain/core/time';

/** Stores "Message 1" to "Message n", a minute apart and ending a minute ago. */
export async function fillThread(company, sender, channelId, length) {
  const {db} = company.server;
  const start = Date.now() - (length + 1) * MINUTE;
  for (const numbers of chunksOf(
    Array.from({length}, (_, index) => index + 1),
    500,
  )) {
    const batch = db.batch();
    for (const sequence of numbers) {
      const at = Timestamp.fromMillis(start + sequence * MINUTE);
      batch.set(db.doc(`channels/${channelId}/messages/${randomUUID()}`), {
        orgId: company.orgId,
        ownerUid: sender.uid,
        memberId: sender.id,
        channelId,
        senderName: sender.name,
        text: `Message ${sequence}`,
        imageId: null,
        sequence,
        sentAt: at,
        updatedAt: at,
      });
    }
    await batch.commit();
  }
}
