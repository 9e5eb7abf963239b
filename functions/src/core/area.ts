import {parseStored, type Collection} from '../../../domain/core/collection';
import type {CompanyRecord} from '../../../domain/core/fields';
import type {Change} from './change';
import type {Handler} from './handlers';
import type {Server} from './server';
import {transactOnce} from './transact';

export interface Reaction {
  collection: Collection<unknown>;
  /** The same for all of a collection's reactions. */
  on: 'created' | 'updated' | 'written';
  run(server: Server, snapshot: FirebaseFirestore.DocumentSnapshot): Promise<void>;
}

export interface Job {
  name: string;
  /** A cron expression, in UTC. */
  schedule: string;
  run(server: Server): Promise<void>;
}

/** What one part of the product does on the server. */
export interface ServerArea {
  handlers?: Handler[];
  reactions?: Reaction[];
  jobs?: Job[];
  /** Writes what every new company starts with. */
  setUp?(change: Change, server: Server): void;
}

/** Does the work in one transaction when a record arrives, once however often it is told. */
export const onArrival = <T extends CompanyRecord>(reaction: {
  /** Unique among the collection's reactions. */
  name: string;
  collection: Collection<T>;
  /** For a record that the server writes, whose edits are what arrives. */
  on?: 'updated';
  when?: (record: T) => boolean;
  work: (arrival: {server: Server; change: Change; record: T}) => Promise<void>;
}): Reaction => ({
  collection: reaction.collection,
  on: reaction.on ?? (reaction.collection.replaceable ? 'written' : 'created'),
  async run(server, snapshot) {
    const record = parseStored(reaction.collection, snapshot.id, snapshot.data());
    if (!record || reaction.when?.(record) === false) return;
    const version = this.on === 'created' ? '' : record.updatedAt;
    const key = `${reaction.name}/${snapshot.ref.path}/${version}`;
    await transactOnce(server, record.orgId, key, change =>
      reaction.work({server, change, record}),
    );
  },
});
