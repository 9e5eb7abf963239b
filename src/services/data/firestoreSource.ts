import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import {collectionPath, parseStored, storedBounds} from '../../../domain/core/collection';
import {withDeadline} from '../../lib/deadline';
import type {FirebaseClient} from '../firebase/client';
import type {Snapshot} from './changes';
import type {AnyQuery, StoredRecord} from './liveQuery';

const FETCH_DEADLINE = 20_000;

export interface Source {
  /** Reports only what the server confirmed: offline, the SDK would report an empty result. */
  listen(
    orgId: string,
    query: AnyQuery,
    onSnapshot: (snapshot: Snapshot) => void,
    onError: (error: unknown) => void,
  ): () => void;
  fetch(orgId: string, query: AnyQuery): Promise<Snapshot>;
}

type Document = Pick<lite.DocumentSnapshot, 'id' | 'data'>;
type Parsed = {record: StoredRecord | null; stamp: StoredRecord};

// The two SDKs build queries with the same functions, which differ only in their private types.
function build(sdk: typeof lite, db: lite.Firestore, orgId: string, query: AnyQuery): lite.Query {
  const {filters, cursor} = storedBounds(query, orgId, sdk.Timestamp.fromMillis);
  return sdk.query(
    sdk.collection(db, collectionPath(query.collection, query.parentId)),
    ...filters.map(filter => sdk.where(...filter)),
    ...(query.orderBy ?? []).map(order => sdk.orderBy(...order)),
    ...(cursor ? [sdk.startAfter(...cursor)] : []),
    ...(query.limit ? [sdk.limit(query.limit)] : []),
  );
}

const snapshotOf = (askedAt: number, parsed: Parsed[]): Snapshot => ({
  askedAt,
  records: parsed.flatMap(({record}) => record ?? []),
  stamps: parsed.map(({stamp}) => stamp),
});

export function createFirestoreSource(
  client: FirebaseClient,
  report: (error: unknown) => void,
): Source {
  function parse({collection}: AnyQuery, document: Document): Parsed {
    const stored = document.data();
    const stamp = {
      id: document.id,
      updatedAt: (stored?.updatedAt as lite.Timestamp | undefined)?.toMillis() ?? 0,
    };
    try {
      return {record: parseStored(collection, document.id, stored), stamp};
    } catch (error) {
      // One malformed document mustn't blank a whole list.
      report(error);
      return {record: null, stamp};
    }
  }

  return {
    listen(orgId, query, onSnapshot, onError) {
      const {listener: db, serverTime: askedAt} = client;
      const options = {includeMetadataChanges: true};
      if (query.id) {
        const ref = full.doc(db, collectionPath(query.collection, query.parentId), query.id);
        return full.onSnapshot(
          ref,
          options,
          document => {
            if (!document.metadata.fromCache)
              onSnapshot(snapshotOf(askedAt, [parse(query, document)]));
          },
          onError,
        );
      }
      const parsed = new Map<string, Parsed>();
      return full.onSnapshot(
        build(full as never, db, orgId, query) as never as full.Query,
        options,
        answer => {
          for (const {type, doc} of answer.docChanges()) {
            if (type === 'removed') parsed.delete(doc.id);
            else parsed.set(doc.id, parse(query, doc));
          }
          if (!answer.metadata.fromCache)
            onSnapshot(
              snapshotOf(
                askedAt,
                answer.docs.flatMap(doc => parsed.get(doc.id) ?? []),
              ),
            );
        },
        onError,
      );
    },

    async fetch(orgId, query) {
      const askedAt = client.serverTime;
      const documents: Promise<Document[]> = query.id
        ? lite
            .getDoc(
              lite.doc(client.lite, collectionPath(query.collection, query.parentId), query.id),
            )
            .then(document => [document])
        : lite.getDocs(build(lite, client.lite, orgId, query)).then(answer => answer.docs);
      return snapshotOf(
        askedAt,
        (await withDeadline(documents, FETCH_DEADLINE)).map(document => parse(query, document)),
      );
    },
  };
}
