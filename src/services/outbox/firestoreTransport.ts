import {doc, serverTimestamp, updateDoc, writeBatch, type Firestore} from 'firebase/firestore/lite';
import {files} from '../../../domain/files/records';
import {withDeadline} from '../../lib/deadline';
import {codeOf, isDenial} from '../firebase/errors';
import type {Item} from './item';

const DEADLINE = 20_000;

export interface Transport {
  /** Stores the records, and their files' records, all or none. */
  commit(items: readonly Item[]): Promise<void>;
  hasLanded(item: Item): Promise<boolean>;
  confirmFile(fileId: string, remotePath: string): Promise<void>;
}

/** The time now by the phone's clock as it stood when the item was saved, however it was set since. */
const clockOf = ({savedAt, savedAtUptime}: Item, uptime: number): number =>
  Math.max(0, Math.round(savedAt + uptime - savedAtUptime));

export const createFirestoreTransport = (db: Firestore, uptime: () => number): Transport => ({
  async commit(items) {
    const batch = writeBatch(db);
    for (const item of items) {
      const stamps = Object.fromEntries(item.serverTimes.map(field => [field, serverTimestamp()]));
      // A record asks for the phone's time by having this field, so that its clock can be checked.
      const clock = 'phoneSentAt' in item.fields && {phoneSentAt: clockOf(item, uptime())};
      batch.set(doc(db, item.path), {...item.fields, ...clock, ...stamps});
      const {orgId, ownerUid, memberId} = item.fields;
      const [parentType, parentId] = item.path.split('/');
      for (const {id, type} of item.files) {
        batch.set(doc(db, files.name, id), {
          orgId,
          ownerUid,
          memberId,
          type,
          parentType,
          parentId,
          remotePath: null,
          updatedAt: serverTimestamp(),
        });
      }
    }
    await withDeadline(batch.commit(), DEADLINE);
  },

  // A write that changes nothing, because someone just deactivated may write but not read.
  async hasLanded({path, uid}) {
    try {
      await withDeadline(updateDoc(doc(db, path), {ownerUid: uid}), DEADLINE);
      return true;
    } catch (error) {
      if (isDenial(error) || codeOf(error) === 'not-found') return false;
      throw error;
    }
  },

  confirmFile: (fileId, remotePath) =>
    withDeadline(
      updateDoc(doc(db, files.name, fileId), {remotePath, updatedAt: serverTimestamp()}),
      DEADLINE,
    ),
});
