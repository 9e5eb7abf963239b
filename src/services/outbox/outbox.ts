/*
 * Unsent work. An item is on disk before `add` resolves, and leaves the disk only when the server has
 * confirmed its record and every file, or its owner discards it. Each is one storage entry, so the
 * app can be killed between any two writes: at worst something is sent again, which changes nothing.
 */
import {v4 as newUuid} from 'uuid';
import {memberIdOf} from '../../../domain/access/records';
import {collectionPath, serverTimeFields, type Collection} from '../../../domain/core/collection';
import type {OwnedRecord} from '../../../domain/core/fields';
import {Refusal} from '../../../domain/core/refusal';
import {MINUTE} from '../../../domain/core/time';
import type {FileRef} from '../../../domain/files/records';
import type {KeyValueStore} from '../../device/ports/keyValueStore';
import {Observable} from '../../lib/observable';
import type {Scope} from '../data/liveQuery';
import {keysUnder, readJson} from '../data/storedJson';
import type {LocalFiles} from '../files/localFiles';
import {isSynced, itemSchema, OUTBOX_FORMAT, type Item} from './item';

const PREFIX = 'outbox/';
/** A confirmed item stays in view until listeners have had time to deliver the server's copy. */
const SYNCED_LINGER = MINUTE;

export interface Outgoing<T extends OwnedRecord> {
  collection: Collection<T>;
  parentId?: string;
  /** A new UUID unless given. */
  id?: string;
  /** The owner, the company and the server times are filled in. */
  fields: NoInfer<Omit<T, keyof OwnedRecord | 'sentAt'>>;
  files?: readonly FileRef[];
}

export class Outbox {
  /** Every user's, oldest first. */
  readonly items = new Observable<Item[]>([]);
  /** Entries that can't be read. They stay on disk. */
  readonly unreadable = new Observable(0);
  private writing: Promise<unknown> = Promise.resolve();
  private readonly run = newUuid();
  private revisions = 0;
  private loading: Promise<void> | undefined;
  private readonly lingering = new Set<ReturnType<typeof setTimeout>>();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly localFiles: LocalFiles,
    private readonly report: (error: unknown) => void,
    private readonly uptime: () => number,
  ) {}

  load(): Promise<void> {
    return (this.loading ??= this.inTurn(async () => {
      const keys = await keysUnder(this.storage, PREFIX);
      const read = await Promise.all(
        keys.map(key => readJson(this.storage, key, itemSchema).catch(this.report)),
      );
      const items = read
        .flatMap(item => (item ? {...item, sending: 0} : []))
        .sort((a, b) => a.position - b.position);
      this.unreadable.set(keys.length - items.length);
      this.items.set(await this.withoutSuperseded(items));
    }));
  }

  close(): void {
    this.lingering.forEach(timer => clearTimeout(timer));
  }

  /** Resolves to the record's id once it is safe on the phone. */
  async add<T extends OwnedRecord>({uid, orgId}: Scope, outgoing: Outgoing<T>): Promise<string> {
    const {collection, parentId, id = newUuid(), files = []} = outgoing;
    const path = `${collectionPath(collection, parentId)}/${id}`;
    const replaceable = collection.replaceable ?? false;
    await this.load();
    await this.inTurn(async () => {
      const onItsWay = this.items.get().some(item => item.path === path && !item.refusal);
      if (onItsWay && !replaceable) return;
      const item: Item = {
        format: OUTBOX_FORMAT,
        id: newUuid(),
        uid,
        orgId,
        position: (this.items.get().at(-1)?.position ?? 0) + 1,
        savedAt: Date.now(),
        savedAtUptime: this.uptime(),
        collection: collection.name,
        path,
        fields: {
          ...outgoing.fields,
          orgId,
          ownerUid: uid,
          memberId: memberIdOf(orgId, uid),
          // Lets the rules turn away an older version that a dead link delivers late.
          ...(replaceable && {revision: {run: this.run, count: (this.revisions += 1)}}),
        },
        serverTimes: serverTimeFields(collection),
        replaceable,
        recordSent: false,
        files: files.map(file => ({id: file.id, type: file.type, sent: false})),
        tries: 0,
        refusal: null,
        sending: 0,
      };
      await this.store(item).catch(error => {
        this.report(error);
        throw new Refusal('common:errors.notSaved');
      });
      const kept = new Set(
        (await this.withoutSuperseded([...this.items.get(), item])).map(each => each.id),
      );
      this.items.set([...this.items.get().filter(each => kept.has(each.id)), item]);
    });
    return id;
  }

  find(id: string): Item | undefined {
    return this.items.get().find(item => item.id === id);
  }

  /** In memory only. */
  countRequests(id: string, change: 1 | -1): void {
    this.patch(id, item => ({sending: item.sending + change}));
  }

  /** If the disk refuses, memory still moves on; a restart then repeats a harmless step. */
  record(id: string, progress: (item: Item) => Partial<Item>): Promise<void> {
    this.patch(id, progress);
    return this.inTurn(async () => {
      const item = this.find(id);
      if (!item) return;
      if (!isSynced(item)) return this.store(item);
      await this.storage.removeItem(PREFIX + id);
      const timer = setTimeout(() => {
        this.lingering.delete(timer);
        this.drop(id);
      }, SYNCED_LINGER);
      this.lingering.add(timer);
    }).catch(this.report);
  }

  retry(id: string): Promise<void> {
    return this.record(id, () => ({tries: 0, refusal: null}));
  }

  discard(id: string): Promise<void> {
    return this.inTurn(async () => {
      const files = this.find(id)?.files ?? [];
      await this.storage.removeItem(PREFIX + id);
      this.drop(id);
      for (const file of files) await this.localFiles.discard(file);
    });
  }

  /** Of several versions of one replaceable record, only the last is worth sending. */
  private async withoutSuperseded(items: Item[]): Promise<Item[]> {
    const latest = new Map(items.map(item => [item.path, item]));
    for (const item of items) {
      if (latest.get(item.path) !== item)
        await this.storage.removeItem(PREFIX + item.id).catch(this.report);
    }
    return items.filter(item => latest.get(item.path) === item);
  }

  private patch(id: string, change: (item: Item) => Partial<Item>): void {
    this.items.set(
      this.items.get().map(item => (item.id === id ? {...item, ...change(item)} : item)),
    );
  }

  private drop(id: string): void {
    this.items.set(this.items.get().filter(item => item.id !== id));
  }

  private store({sending, ...item}: Item): Promise<void> {
    return this.storage.setItem(PREFIX + item.id, JSON.stringify(item));
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const turn = this.writing.then(work);
    this.writing = Promise.allSettled([turn]);
    return turn;
  }
}
