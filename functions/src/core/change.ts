import {randomUUID} from 'node:crypto';
import {FieldValue, type DocumentReference, type Transaction} from 'firebase-admin/firestore';
import type {Member} from '../../../domain/access/records';
import {auditEntries, type AuditEntry} from '../../../domain/audit/records';
import type {Collection} from '../../../domain/core/collection';
import type {CompanyRecord} from '../../../domain/core/fields';
import {groupBy} from '../../../domain/core/lists';
import {pulses} from '../../../domain/core/pulses';
import type {WordingParams} from '../../../domain/core/refusal';
import {notifications, type Notice} from '../../../domain/notifications/records';
import {Reader} from './reader';

export type Unstamped<T> = Omit<T, 'orgId' | 'updatedAt'>;

/**
 * One transaction within one company. Writes are held until it ends, so reads and writes may come
 * in any order, and a read never sees this change's own writes.
 */
export class Change extends Reader {
  readonly notices: Notice[] = [];
  readonly writes: ((transaction: Transaction) => void)[] = [];

  private readonly beats = new Map<string, Record<string, FieldValue>>();
  private readonly edited: {collection: Collection<CompanyRecord>; id: string}[] = [];

  newId(): string {
    return `${this.orgId}_${randomUUID()}`;
  }

  set<T extends CompanyRecord>(
    collection: Collection<T>,
    record: NoInfer<Unstamped<T>> & {id: string},
  ): void {
    const {id, ...fields} = record;
    const ref = this.writable(collection, id);
    const expiry = collection.lifespan && {expiresAt: new Date(Date.now() + collection.lifespan)};
    this.writes.push(transaction => transaction.set(ref, this.stamped({...fields, ...expiry})));
    this.beat(collection, fields);
    if (this.seen.get(ref.path)) this.edited.push({collection, id});
  }

  update<T extends CompanyRecord>(
    collection: Collection<T>,
    id: string,
    fields: NoInfer<Partial<Unstamped<T>>>,
  ): void {
    const ref = this.writable(collection, id);
    this.edited.push({collection, id});
    this.writes.push(transaction => transaction.update(ref, this.stamped(fields)));
    this.beat(collection, fields);
  }

  remove(collection: Collection<CompanyRecord>, id: string): void {
    const ref = this.writable(collection, id);
    this.edited.push({collection, id});
    this.writes.push(transaction =>
      collection.tombstones
        ? transaction.update(ref, this.stamped({removed: true}))
        : transaction.delete(ref),
    );
  }

  audit(
    actor: Pick<Member, 'id' | 'displayName'>,
    action: AuditEntry['action'],
    params: WordingParams = {},
  ): void {
    this.set(auditEntries, {
      id: this.newId(),
      actorId: actor.id,
      actorName: actor.displayName,
      area: action.slice(0, action.indexOf(':')),
      action,
      params,
    });
  }

  /** Writes each member's inbox with this change, and pushes once it has committed. */
  notify(notice: Notice): void {
    const {to, pushOnly, ...content} = notice;
    const recipients = [...new Set(to)];
    if (recipients.length === 0) return;
    this.notices.push({...notice, to: recipients});
    if (pushOnly) return;
    for (const memberId of recipients)
      this.set(notifications, {...content, id: this.newId(), memberId});
  }

  /** Tells the phones that follow this record's pulse. Every write does so by itself. */
  beat({name, pulseBy}: Collection<unknown>, record: object | undefined): void {
    const audience = pulseBy && Reflect.get({...record, orgId: this.orgId}, pulseBy);
    if (audience?.startsWith(this.orgId))
      this.beats.set(audience, {...this.beats.get(audience), [name]: FieldValue.increment(1)});
  }

  async applyTo(transaction: Transaction): Promise<void> {
    for (const [collection, edits] of groupBy(this.edited, edit => edit.collection)) {
      if (!collection.pulseBy) continue;
      const pathOf = ({id}: {id: string}): string => this.ref(collection, id).path;
      await this.getAll(
        collection,
        edits.filter(edit => !this.seen.has(pathOf(edit))).map(({id}) => id),
      );
      for (const edit of edits) this.beat(collection, this.seen.get(pathOf(edit)));
    }
    for (const write of this.writes) write(transaction);
    for (const [audience, beats] of this.beats) {
      transaction.set(this.writable(pulses, audience), this.stamped({audience, beats}), {
        merge: true,
      });
    }
  }

  private stamped(fields: object): FirebaseFirestore.DocumentData {
    return {...fields, orgId: this.orgId, updatedAt: FieldValue.serverTimestamp()};
  }

  private writable(collection: Collection<unknown>, id: string): DocumentReference {
    const ref = this.ref(collection, id);
    if (id !== this.orgId && !id.startsWith(`${this.orgId}_`) && !this.seen.has(ref.path)) {
      throw new Error(`${ref.path} may be another company's: read it first, or use newId().`);
    }
    return ref;
  }
}
