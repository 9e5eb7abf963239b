import {parseStored, type Collection} from '../../../domain/core/collection';
import type {OwnedRecord} from '../../../domain/core/fields';
import type {Change} from './change';
import type {Handler} from './handlers';
import type {Server} from './server';
import {transactOnce} from './transact';

export interface Reaction {
  collection: Collection<unknown>;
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

/** Does the work in one transaction when an owned record arrives, once however often it is told. */
export const onArrival = <T extends OwnedRecord>(reaction: {
  /** Unique among the collection's reactions. */
  name: string;
  collection: Collection<T>;
  when?: (record: T) => boolean;
  work: (arrival: {server: Server; change: Change; record: T}) => Promise<void>;
}): Reaction => ({
  collection: reaction.collection,
  async run(server, snapshot) {
    const record = parseStored(reaction.collection, snapshot.id, snapshot.data());
    if (!record || reaction.when?.(record) === false) return;
    await transactOnce(server, record.orgId, `${reaction.name}/${snapshot.ref.path}`, change =>
      reaction.work({server, change, record}),
    );
  },
});
