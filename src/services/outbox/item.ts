import {z} from 'zod';
import {fileRefSchema} from '../../../domain/files/records';

export const OUTBOX_FORMAT = 1;
export const MAX_TRIES = 10;

/** One record and its files, as stored on the phone. It holds all that sending it takes. */
export const itemSchema = z.object({
  format: z.literal(OUTBOX_FORMAT),
  id: z.string(),
  uid: z.string(),
  orgId: z.string(),
  /** Orders the queue, whatever the phone's clock does. */
  position: z.number(),
  savedAt: z.number(),
  savedAtUptime: z.number(),
  collection: z.string(),
  path: z.string(),
  fields: z.record(z.string(), z.unknown()),
  serverTimes: z.array(z.string()),
  replaceable: z.boolean(),
  recordSent: z.boolean(),
  files: z.array(fileRefSchema.extend({sent: z.boolean()})),
  tries: z.number(),
  refusal: z.enum(['denied', 'malformed', 'fileMissing']).nullable(),
});

export type StoredItem = z.infer<typeof itemSchema>;
export type RefusalReason = NonNullable<StoredItem['refusal']>;

export interface Item extends StoredItem {
  /** How many of its requests are under way. */
  sending: number;
}

export type SyncState = 'queued' | 'uploading' | 'synced' | 'failed';

export const isSynced = (item: StoredItem): boolean =>
  item.recordSent && item.files.every(file => file.sent);

export const isFailed = (item: StoredItem): boolean =>
  item.refusal !== null || item.tries >= MAX_TRIES;

export function syncStateOf(item: Item): SyncState {
  if (isSynced(item)) return 'synced';
  if (item.sending > 0) return 'uploading';
  return isFailed(item) ? 'failed' : 'queued';
}

/** 5 s, doubling to 5 min. */
export const backoffAfter = (tries: number): number => Math.min(5000 * 2 ** (tries - 1), 300_000);
