import {
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query as StoredQuery,
  type Transaction,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {
  collectionPath,
  parseStored,
  storedBounds,
  type Collection,
  type Query,
} from '../../../domain/core/collection';
import type {CompanyRecord} from '../../../domain/core/fields';
import {Refusal} from '../../../domain/core/refusal';

/** Reads within one company. Another company's record reads as missing, whoever supplied its id. */
export class Reader {
  /** What stood at each path that was seen to be this company's, or free. */
  protected readonly seen = new Map<string, object | undefined>();

  constructor(
    protected readonly db: Firestore,
    readonly orgId: string,
    private readonly transaction?: Transaction,
  ) {}

  async get<T extends CompanyRecord>(
    collection: Collection<T>,
    id: string,
    parentId?: string,
  ): Promise<T | null> {
    const [record] = await this.getAll(collection, [id], parentId);
    return record ?? null;
  }

  async require<T extends CompanyRecord>(collection: Collection<T>, id: string): Promise<T> {
    const record = await this.get(collection, id);
    if (!record) throw new Refusal('common:errors.notFound');
    return record;
  }

  /** Leaves out the missing ones. */
  async getAll<T extends CompanyRecord>(
    collection: Collection<T>,
    ids: readonly string[],
    parentId?: string,
  ): Promise<T[]> {
    if (ids.length === 0) return [];
    const refs = [...new Set(ids)].map(id => this.ref(collection, id, parentId));
    const found = await (this.transaction
      ? this.transaction.getAll(...refs)
      : this.db.getAll(...refs));
    return this.parse(collection, found);
  }

  async list<T extends CompanyRecord>(query: Query<T>): Promise<T[]> {
    const {filters, cursor} = storedBounds(query, this.orgId, Timestamp.fromMillis);
    let stored: StoredQuery = this.db.collection(collectionPath(query.collection, query.parentId));
    for (const filter of filters) stored = stored.where(...filter);
    for (const order of query.orderBy ?? []) stored = stored.orderBy(...order);
    if (cursor) stored = stored.startAfter(...cursor);
    if (query.limit) stored = stored.limit(query.limit);
    const {docs} = await (this.transaction ? this.transaction.get(stored) : stored.get());
    return this.parse(query.collection, docs);
  }

  protected ref(collection: Collection<unknown>, id: string, parentId?: string): DocumentReference {
    return this.db.collection(collectionPath(collection, parentId)).doc(id);
  }

  private parse<T>(collection: Collection<T>, snapshots: DocumentSnapshot[]): T[] {
    return snapshots.flatMap(snapshot => {
      const stored = snapshot.data();
      if (stored && stored.orgId !== this.orgId) return [];
      this.seen.set(snapshot.ref.path, stored);
      try {
        return parseStored(collection, snapshot.id, stored) ?? [];
      } catch (error) {
        // The rules can't check every part of what a phone sends, and one bad record mustn't block the rest.
        if (!stored?.ownerUid) throw error;
        logger.error('Malformed record', snapshot.ref.path);
        return [];
      }
    });
  }
}
