/*
 * Keeps React Query filled from Firestore. A query shows its saved result at once, then follows the
 * server through one listener however many screens ask. Only an answer that the server confirmed
 * replaces saved data, so a dead link never reads as "nothing there".
 */
import {QueryClient} from '@tanstack/react-query';
import {MINUTE} from '../../../domain/core/time';
import {isDenial} from '../firebase/errors';
import {applyChanges, changesSince, type Result, type Snapshot} from './changes';
import type {Source} from './firestoreSource';
import {
  cacheKeyOf,
  describeQuery,
  type AnyQuery,
  type LiveQuery,
  type Scope,
  type StoredRecord,
} from './liveQuery';
import type {SavedCache} from './savedCache';

/** Going back to a screen within this time costs no reads. */
const LINGER = MINUTE;

/** Empty once the disk has been read and held nothing. */
export interface Entry {
  result?: Result;
  failure?: 'denied' | 'error';
}

interface Watch {
  scope: Scope;
  query: AnyQuery;
  watchers: number;
  restored: boolean;
  stop?: () => void;
  fetchAhead?: () => void;
  linger?: ReturnType<typeof setTimeout>;
}

export class LiveData {
  readonly queryClient = new QueryClient({
    defaultOptions: {queries: {networkMode: 'always', retry: false}},
  });
  private readonly watches = new Map<string, Watch>();
  private uid: string | null = null;

  constructor(
    private readonly source: Source,
    private readonly saved: SavedCache,
    private readonly report: (error: unknown) => void,
  ) {}

  watch(scope: Scope, query: AnyQuery): () => void {
    const key = cacheKeyOf(scope, query);
    const watch =
      this.watches.get(key) ?? this.open(key, {scope, query, watchers: 0, restored: false});
    watch.watchers += 1;
    clearTimeout(watch.linger);
    if (describeQuery(watch.query) !== describeQuery(query)) {
      watch.query = query;
      this.stopListening(watch);
    }
    this.listen(key, watch);
    return () => {
      watch.watchers -= 1;
      if (watch.watchers === 0 && this.watches.get(key) === watch) {
        watch.linger = setTimeout(() => this.close(key, watch), LINGER);
      }
    };
  }

  /** One read from the server, outside the cache. */
  async fetch<T extends StoredRecord>(orgId: string, query: LiveQuery<T>): Promise<T[]> {
    return (await this.source.fetch(orgId, query)).records as T[];
  }

  /** Listens as this user, and tries failed queries again, since a new token may allow them. */
  listenAs(uid: string | null): void {
    this.uid = uid;
    for (const watch of this.watches.values())
      if (watch.scope.uid !== uid) this.stopListening(watch);
    this.retryFailed();
  }

  retryFailed(): void {
    for (const [key, watch] of this.watches) this.listen(key, watch);
  }

  /** For when signal returns. */
  catchUp(): void {
    for (const watch of this.watches.values()) watch.fetchAhead?.();
    this.retryFailed();
  }

  /** Ends these queries and drops their results from memory. What is on disk stays. */
  release(unwanted: (key: string) => boolean): void {
    for (const [key, watch] of this.watches) if (unwanted(key)) this.close(key, watch);
    this.queryClient.removeQueries({predicate: ({queryKey}) => unwanted(String(queryKey[0]))});
  }

  forget(unwanted: (key: string) => boolean): Promise<void> {
    this.release(unwanted);
    return this.saved.remove(unwanted);
  }

  /** Spares what open screens are showing: the rules will answer for those. */
  forgetUnwatched(unwanted: (key: string) => boolean): Promise<void> {
    return this.forget(key => unwanted(key) && !this.watches.get(key)?.watchers);
  }

  private entry(key: string): Entry | undefined {
    return this.queryClient.getQueryData([key]);
  }

  private publish(key: string, entry: Entry): void {
    this.queryClient.setQueryData([key], entry);
  }

  private open(key: string, watch: Watch): Watch {
    this.watches.set(key, watch);
    void Promise.resolve(this.entry(key)?.result ?? this.saved.read(key)).then(result => {
      if (this.watches.get(key) !== watch) return;
      this.publish(key, {result});
      watch.restored = true;
      this.listen(key, watch);
    });
    return watch;
  }

  private close(key: string, watch: Watch): void {
    clearTimeout(watch.linger);
    this.stopListening(watch);
    this.watches.delete(key);
  }

  private stopListening(watch: Watch): void {
    watch.stop?.();
    watch.stop = watch.fetchAhead = undefined;
  }

  private listen(key: string, watch: Watch): void {
    const {scope, query} = watch;
    if (watch.stop || !watch.restored || scope.uid !== this.uid) return;

    const held = this.entry(key)?.result;
    const base = held?.mark?.query === describeQuery(query) ? held : {records: []};

    const asked = query.byChange ? changesSince(base, query) : query;
    let answers = 0;
    const accept = (snapshot: Snapshot): void => {
      answers += 1;
      const result = query.byChange
        ? applyChanges(base, query, snapshot)
        : {records: snapshot.records};
      this.publish(key, {result});
      this.saved.write(key, result);
    };
    const stop = this.source.listen(scope.orgId, asked, accept, error =>
      this.fail(key, watch, error),
    );
    watch.stop = stop;
    if (!query.urgent) return;

    watch.fetchAhead = () => {
      const answersBefore = answers;
      this.source.fetch(scope.orgId, asked).then(
        snapshot => answers === answersBefore && watch.stop === stop && accept(snapshot),
        // The listener meets the same failure, and deals with it.
        () => undefined,
      );
    };
    watch.fetchAhead();
  }

  private fail(key: string, watch: Watch, error: unknown): void {
    this.stopListening(watch);
    if (isDenial(error)) {
      this.publish(key, {failure: 'denied'});
      void this.saved.remove(saved => saved === key);
    } else {
      this.publish(key, {result: this.entry(key)?.result, failure: 'error'});
      this.report(error);
    }
  }
}
