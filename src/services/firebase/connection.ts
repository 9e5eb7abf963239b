import type {Network} from '../../device/ports/network';
import {Observable} from '../../lib/observable';

const PROBE_DEADLINE = 6000;
const PROBE_WHILE_ONLINE = 15_000;
const PROBE_WHILE_OFFLINE = 2000;

/** Any answer from the origin will do, and costs no read. */
export async function answers(origin: string): Promise<boolean> {
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), PROBE_DEADLINE);
  try {
    await fetch(`${origin}/generate_204`, {
      method: 'HEAD',
      mode: 'no-cors',
      signal: request.signal,
    });
    return true;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

/** "Offline" means that our server doesn't answer: a phone shows bars on a link that is dead. */
export class Connection {
  readonly online = new Observable(true);
  private timer: ReturnType<typeof setTimeout> | undefined;
  private running = false;
  private answered = 0;

  constructor(private readonly probe: () => Promise<boolean>) {}

  start(network: Network): () => void {
    this.running = true;
    const unsubscribe = network.onChange(() => void this.check());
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
    const answeredBefore = this.answered;
    const reached = await this.probe();
    if (reached) this.answered += 1;
    const online = this.answered > answeredBefore;
    if (online !== this.online.get() && (reached || !online)) {
      this.online.set(online);
      this.scheduleNext();
    }
    return online;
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
