import type {Network} from '../../device/ports/network';
import {Observable} from '../../lib/observable';

const PROBE_WHILE_ONLINE = 15_000;
const PROBE_WHILE_OFFLINE = 2000;

/** "Offline" means that our server doesn't answer: a phone shows bars on a link that is dead. */
export class Connection {
  readonly online = new Observable(true);
  /** True a round trip sooner than `online`: from when the phone hints that signal is back. */
  readonly worthTrying = new Observable(true);
  private timer: ReturnType<typeof setTimeout> | undefined;
  private running = false;
  private asked = 0;
  /** Probes before this one have been overtaken by an answer or a hint. */
  private current = 0;

  constructor(private readonly probe: () => Promise<boolean>) {}

  start(network: Network): () => void {
    this.running = true;
    const unsubscribe = network.onChange(() => {
      void this.check();
      this.current = this.asked;
      this.worthTrying.set(true);
    });
    void this.check();
    return () => {
      this.running = false;
      clearTimeout(this.timer);
      unsubscribe();
    };
  }

  async check(): Promise<boolean> {
    // Probes overlap, so that one hanging on a dead link doesn't delay the next.
    this.scheduleNext();
    const turn = (this.asked += 1);
    const reached = await this.probe();
    const changed = reached !== this.online.get();
    if (!reached && turn < this.current) return this.online.get();
    // What a hint started before the link was really back is hanging, and must start again.
    if (changed && turn > this.current) this.worthTrying.set(false);
    if (reached) this.current = this.asked + 1;
    this.online.set(reached);
    this.worthTrying.set(reached);
    if (changed) this.scheduleNext();
    return reached;
  }

  private scheduleNext(): void {
    clearTimeout(this.timer);
    if (!this.running) return;
    this.timer = setTimeout(
      () => void this.check(),
      this.online.get() ? PROBE_WHILE_ONLINE : PROBE_WHILE_OFFLINE,
    );
  }
}
