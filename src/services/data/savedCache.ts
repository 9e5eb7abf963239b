import {z} from 'zod';
import {DAY} from '../../../domain/core/time';
import type {KeyValueStore} from '../../device/ports/keyValueStore';
import type {Result} from './changes';
import {keysUnder, readJson} from './storedJson';

/** Raise it when a record's shape changes: older entries are then fetched afresh. */
const FORMAT = 1;
const PREFIX = 'cache/';
const KEPT_FOR = 30 * DAY;
/** Android can write a row of over 2 MB and then fail to read it. */
const MAX_CHARACTERS = 900_000;

const entrySchema = z.object({
  format: z.literal(FORMAT),
  savedAt: z.number(),
  result: z.custom<Result>(),
});

/** Query results on disk, one entry each, so that a screen reads only its own at start-up. */
export class SavedCache {
  private readonly waiting = new Map<string, Result>();
  private writing: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly report: (error: unknown) => void,
  ) {}

  async read(key: string): Promise<Result | undefined> {
    return (await readJson(this.storage, PREFIX + key, entrySchema).catch(this.report))?.result;
  }

  /** Results that arrive while the disk is busy are written once, as the latest. */
  write(key: string, result: Result): void {
    this.waiting.set(key, result);
    void this.inTurn(async () => {
      const latest = this.waiting.get(key);
      if (!this.waiting.delete(key)) return;
      const text = JSON.stringify({format: FORMAT, savedAt: Date.now(), result: latest});
      await (text.length > MAX_CHARACTERS
        ? this.storage.removeItem(PREFIX + key)
        : this.storage.setItem(PREFIX + key, text));
    });
  }

  remove(unwanted: (key: string) => boolean | Promise<boolean>): Promise<void> {
    return this.inTurn(async () => {
      for (const stored of await keysUnder(this.storage, PREFIX)) {
        if (await unwanted(stored.slice(PREFIX.length))) await this.storage.removeItem(stored);
      }
    });
  }

  removeStale(): Promise<void> {
    return this.remove(async key => {
      const entry = await readJson(this.storage, PREFIX + key, entrySchema);
      return !entry || entry.savedAt < Date.now() - KEPT_FOR;
    });
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    return (this.writing = this.writing.then(work).catch(this.report));
  }
}
