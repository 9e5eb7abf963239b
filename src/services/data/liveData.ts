/*
 * Keeps React Query filled from Firestore. A query shows its saved result at once, then follows the
 * server through one listener however many screens ask. Only an answer that the server confirmed
 * replaces saved data, so a dead link never reads as "nothing there". A query whose pulse says
 * that nothing has changed rests, with no listener, until it beats.
 */
import {QueryClient} from '@tanstack/react-query';
import {pulses} from '../../../domain/core/pulses';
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
import {audienceOf, beatOf, mayRest, pulsesQuery} from './resting';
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
  /** Undefined until the disk has been read. React Query drops its copy when no screen shows it. */
  entry?: Entry;
  stop?: () => void;
  /** Whether an urgent query has been read directly since it opened or signal returned. */
  fetched?: boolean;
  /** Counts answers and restarts, so that a direct read which one has overtaken is dropped. */
  turn: number;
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
    const watch = this.watches.get(key) ?? this.open(key, {scope, query, watchers: 0, turn: 0});
    watch.watchers += 1;
    clearTimeout(watch.linger);
    if (describeQuery(watch.query) !== describeQuery(query)) {
      watch.query = query;
      this.stopListening(watch);
    }
    this.listen(key, watch);
    const unwatchPulses = audienceOf(scope, query)
      ? this.watch(scope, pulsesQuery(scope))
      : undefined;
    return () => {
      unwatchPulses?.();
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

  /** For when this phone writes to a collection, which its pulse only reports a while later. */
  wake(collection: string): void {
    for (const [key, watch] of this.watches) {
      if (watch.query.collection.name === collection) this.listen(key, watch, {woken: true});
    }
  }

  /** For when signal returns. */
  catchUp(): void {
    for (const watch of this.watches.values()) watch.fetched = false;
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
    return this.watches.get(key)?.entry ?? this.queryClient.getQueryData([key]);
  }

  private publish(key: string, watch: Watch, entry: Entry): void {
    watch.entry = entry;
    this.queryClient.setQueryData([key], entry);
    if (watch.query.collection !== pulses) return;
    for (const [otherKey, other] of this.watches) {
      if (audienceOf(other.scope, other.query) && !other.entry?.failure)
        this.listen(otherKey, other);
    }
  }

  private open(key: string, watch: Watch): Watch {
    this.watches.set(key, watch);
    void Promise.resolve(this.entry(key)?.result ?? this.saved.read(key)).then(result => {
      if (this.watches.get(key) !== watch) return;
      this.publish(key, watch, {result});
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
    watch.stop = undefined;
    watch.fetched = false;
    watch.turn += 1;
  }

  private listen(key: string, watch: Watch, {woken = false} = {}): void {
    const {scope, query, entry} = watch;
    const heard = this.entry(cacheKeyOf(scope, pulsesQuery(scope)));
    const awaitsPulses = audienceOf(scope, query) && !heard && !woken;
    if (!entry || awaitsPulses || scope.uid !== this.uid) return;

    const held = entry.result;
    if (held && query.until?.isMet(held.records)) return;
    const beat = beatOf(scope, query, heard?.failure ? undefined : heard?.result);
    const base = held?.mark?.query === describeQuery(query) ? held : {records: []};
    const asked = query.byChange ? changesSince(base, query) : query;
    const accept = (snapshot: Snapshot): void => {
      watch.turn += 1;
      const found = query.byChange
        ? applyChanges(base, query, snapshot)
        : {records: snapshot.records};
      const result = {...found, beat};
      if (query.until?.isMet(result.records)) this.stopListening(watch);
      this.publish(key, watch, {result});
      this.saved.write(key, result);
    };

    if (!watch.stop && (woken || entry.failure || !mayRest(held?.beat, beat))) {
      watch.stop = this.source.listen(scope.orgId, asked, accept, error =>
        this.fail(key, watch, error),
      );
    }
    if (query.urgent && !watch.fetched) {
      const {turn} = watch;
      watch.fetched = true;
      this.source.fetch(scope.orgId, asked).then(
        snapshot => watch.turn === turn && accept(snapshot),
        // The listener, or the pulses', meets the same failure and deals with it.
        () => undefined,
      );
    }
  }

  private fail(key: string, watch: Watch, error: unknown): void {
    this.stopListening(watch);
    if (isDenial(error)) {
      this.publish(key, watch, {failure: 'denied'});
      void this.saved.remove(saved => saved === key);
    } else {
      this.publish(key, watch, {result: this.entry(key)?.result, failure: 'error'});
      this.report(error);
    }
  }
}
