import {randomUUID} from 'node:crypto';
import {startHeadlessPhone, until} from '../../dev/headless/headlessPhone';
import {createMemoryFiles} from '../../dev/headless/memoryFiles';
import {createMemoryStore} from '../../src/services/data/memoryStore';
import {startFaultyLink} from './faultyLink';

const WRITES = ['setItem', 'removeItem', 'keep', 'writeText', 'rename', 'remove'];
const NEED_SPACE = ['setItem', 'keep', 'writeText'];

/** Ways to break the outbox on purpose, which the soak must catch. */
const SABOTAGE = {
  forgetful: storage => ({
    ...storage,
    setItem: async (key, text) => key.startsWith('outbox/') || storage.setItem(key, text),
  }),
  renaming: storage => ({
    ...storage,
    getItem: async key =>
      (await storage.getItem(key))
        ?.replace(/(?<="path":"[^"]*\/)[-0-9a-f]{36}(?=")/, randomUUID())
        .replace('"recordSent":true', '"recordSent":false') ?? null,
    removeItem: async key => key.startsWith('outbox/') || storage.removeItem(key),
  }),
};

/** One phone whose disk outlives its app, which can be killed between any two writes. */
export class FaultyPhone {
  diskFull = false;
  writesBeforeKill = Infinity;
  hint = () => undefined;

  static async start(user, dice, note, sabotage) {
    const phone = new FaultyPhone();
    const storage = createMemoryStore();
    phone.user = user;
    phone.storage = sabotage ? SABOTAGE[sabotage](storage) : storage;
    phone.files = createMemoryFiles();
    phone.link = await startFaultyLink(dice, note);
    await phone.launch();
    return phone;
  }

  async launch() {
    const life = {over: false};
    life.ended = new Promise(resolve => {
      life.end = () => {
        life.over = true;
        resolve(null);
      };
    });
    const guard =
      (name, operation) =>
      async (...args) => {
        if (!life.over && WRITES.includes(name) && (this.writesBeforeKill -= 1) < 0) life.end();
        // A killed app's code never runs again.
        if (life.over) return new Promise(() => undefined);
        if (this.diskFull && NEED_SPACE.includes(name)) throw new Error('No space left on device');
        return operation(...args);
      };
    const guarded = store =>
      Object.fromEntries(
        Object.entries(store).map(([name, operation]) => [name, guard(name, operation)]),
      );

    this.life = life;
    this.writesBeforeKill = Infinity;
    this.app = startHeadlessPhone(
      {
        storage: guarded(this.storage),
        files: guarded(this.files),
        network: {onChange: listener => (this.hint = listener) && (() => undefined)},
        crashes: {report: error => /No space left/.test(error.message) || console.error(error)},
      },
      this.link.origin,
    );
    await until(() => this.app.session.state.get().phase !== 'starting');
    await this.signIn();
  }

  /** Signing in needs signal, so the phone has it for that long. */
  async signIn() {
    const mode = this.link.setMode('up');
    await this.whileAlive(() => this.app.signIn(this.user));
    this.setLink(mode);
  }

  /** Resolves to null if the app is killed first. */
  whileAlive(work) {
    return Promise.race([this.life.ended, work()]);
  }

  async relaunchIfKilled() {
    if (!this.life.over) return;
    await this.app.quit();
    await this.launch();
  }

  setLink(mode) {
    this.link.setMode(mode);
    if (mode !== 'dead') this.hint();
  }
}
