/*
 * Empties the outbox for the signed-in user: records first, in order and many to a commit, then
 * files two at a time. A failure counts as a try only if the server was there to fail it.
 */
import {MINUTE} from '../../../domain/core/time';
import type {FileRef} from '../../../domain/files/records';
import type {MediaStore} from '../../device/ports/mediaStore';
import {withDeadline} from '../../lib/deadline';
import type {LocalFiles} from '../files/localFiles';
import type {Connection} from '../firebase/connection';
import {codeOf, isDenial} from '../firebase/errors';
import type {Transport} from './firestoreTransport';
import {backoffAfter, isFailed, type Item, type RefusalReason} from './item';
import {nextBatch} from './nextBatch';
import type {Outbox} from './outbox';

const UPLOADS_AT_ONCE = 2;
const UPLOAD_DEADLINE = 3 * MINUTE;

export interface SenderParts {
  outbox: Outbox;
  transport: Transport;
  media: MediaStore | undefined;
  localFiles: LocalFiles;
  connection: Pick<Connection, 'worthTrying' | 'check'>;
  report(error: unknown): void;
}

/** The requests made since the link or the user last changed. Older ones may hang, so aren't awaited. */
interface Stint {
  committing: boolean;
  uploads: number;
  filesUnderWay: Set<string>;
}

const newStint = (): Stint => ({committing: false, uploads: 0, filesUnderWay: new Set()});

const refusalFor = (error: unknown): RefusalReason | undefined =>
  isDenial(error) ? 'denied' : codeOf(error) === 'invalid-argument' ? 'malformed' : undefined;

export class Sender {
  private uid: string | null = null;
  private stint = newStint();
  private readonly resting = new Map<string, ReturnType<typeof setTimeout>>();
  /** Members of a refused batch, each to be sent alone to find the one at fault. */
  private readonly suspects = new Set<string>();

  constructor(private readonly parts: SenderParts) {}

  start(): () => void {
    const {outbox, connection, report} = this.parts;
    const stops = [
      outbox.items.subscribe(() => void Promise.resolve().then(() => this.pump())),
      connection.worthTrying.subscribe(() => this.startAfresh()),
    ];
    outbox.load().catch(report);
    return () => {
      for (const stop of stops) stop();
      this.sendAs(null);
      outbox.close();
    };
  }

  sendAs(uid: string | null): void {
    if (uid === this.uid) return;
    this.uid = uid;
    this.startAfresh();
  }

  private startAfresh(): void {
    this.stint = newStint();
    this.resting.forEach(timer => clearTimeout(timer));
    this.resting.clear();
    this.pump();
  }

  private pump(): void {
    const {outbox, connection, media} = this.parts;
    const {stint} = this;
    if (!connection.worthTrying.get() || stint.committing) return;
    const own = outbox.items.get().filter(item => item.uid === this.uid);
    const resting = (item: Item): boolean => this.resting.has(item.id);
    const batch = nextBatch(own, {resting, suspect: item => this.suspects.has(item.id)});
    if (batch.length > 0) return void this.sendRecords(stint, batch);
    if (!media) return;
    for (const item of own.filter(each => each.recordSent && !isFailed(each) && !resting(each))) {
      for (const file of item.files) {
        if (!file.sent && !stint.filesUnderWay.has(file.id) && stint.uploads < UPLOADS_AT_ONCE) {
          void this.sendFile(stint, media, item, file);
        }
      }
    }
  }

  private async sendRecords(stint: Stint, batch: Item[]): Promise<void> {
    const {outbox, transport} = this.parts;
    stint.committing = true;
    await this.attempt(stint, batch, async () => {
      await transport.commit(batch).catch(async error => {
        // Evidence can't be written twice, so the retry of a write that landed is denied.
        const [only] = batch;
        const mayBeReplay = batch.length === 1 && only && !only.replaceable && isDenial(error);
        if (!mayBeReplay || !(await transport.hasLanded(only))) throw error;
      });
      for (const {id} of batch) {
        this.suspects.delete(id);
        void outbox.record(id, () => ({recordSent: true, tries: 0, refusal: null}));
      }
    });
    stint.committing = false;
    this.pump();
  }

  private async sendFile(
    stint: Stint,
    media: MediaStore,
    item: Item,
    file: FileRef,
  ): Promise<void> {
    const {outbox, transport, localFiles} = this.parts;
    const upload = async (): Promise<string | null> => {
      const uri = await localFiles.uri(item, file);
      return uri && withDeadline(media.put(file.id, uri), UPLOAD_DEADLINE);
    };
    stint.filesUnderWay.add(file.id);
    stint.uploads += 1;
    let missing = false;
    await this.attempt(stint, [item], async () => {
      const remotePath = await upload().finally(() => (stint.uploads -= 1));
      missing = remotePath === null;
      if (remotePath === null) return;
      // The next upload starts while this one is being confirmed, to keep a thin link full.
      this.pump();
      await transport.confirmFile(file.id, remotePath);
      await localFiles.markUploaded(item, file);
      await outbox.record(item.id, ({files}) => ({
        tries: 0,
        files: files.map(each => (each.id === file.id ? {...each, sent: true} : each)),
      }));
    });
    // A missing file stays "under way", so that the item's other files go before it is reported.
    if (!missing) stint.filesUnderWay.delete(file.id);
    await this.reportIfOnlyMissingFilesRemain(item.id).catch(this.parts.report);
    this.pump();
  }

  private async reportIfOnlyMissingFilesRemain(id: string): Promise<void> {
    const {outbox, localFiles} = this.parts;
    const item = outbox.find(id);
    const unsent = item?.files.filter(file => !file.sent) ?? [];
    if (!item || unsent.length === 0) return;
    const uris = await Promise.all(unsent.map(file => localFiles.uri(item, file)));
    if (uris.some(Boolean)) return;
    for (const file of unsent) this.stint.filesUnderWay.delete(file.id);
    await outbox.record(id, () => ({refusal: 'fileMissing'}));
  }

  private async attempt(stint: Stint, items: Item[], send: () => Promise<void>): Promise<void> {
    const {outbox, connection} = this.parts;
    for (const {id} of items) outbox.countRequests(id, 1);
    try {
      await send();
    } catch (error) {
      const refusal = refusalFor(error);
      if (!refusal && stint === this.stint) await connection.check();
      // The link dropped or the user changed, which says nothing about the items.
      if (stint !== this.stint) return;
      for (const {id} of items) {
        if (!refusal) this.rest(id);
        else if (items.length > 1) this.suspects.add(id);
        else void outbox.record(id, () => ({refusal}));
      }
    } finally {
      for (const {id} of items) outbox.countRequests(id, -1);
    }
  }

  private rest(id: string): void {
    const {outbox} = this.parts;
    // Two files of one item that fail together are one try.
    if (this.resting.has(id)) return;
    void outbox.record(id, ({tries}) => ({tries: tries + 1}));
    const item = outbox.find(id);
    if (!item || isFailed(item)) return;
    const wake = (): void => {
      this.resting.delete(id);
      // Items that rested together wake together, and share a commit again.
      setTimeout(() => this.pump(), 0);
    };
    this.resting.set(id, setTimeout(wake, backoffAfter(item.tries)));
  }
}
