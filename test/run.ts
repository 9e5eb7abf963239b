import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {emulatorsAreRunning, withEmulators} from '../dev/stack/emulators';
import {runCommand} from '../dev/stack/lifecycle';
import {findChromium} from '../dev/stack/prerequisites';
import {builtPages, startWeb} from '../dev/stack/web';

const [part = 'all', ...passedOn] = process.argv.slice(2);

const SOAK = ['tsx', 'test/soak/main.ts'];
const E2E = ['playwright', 'test', '--project=e2e'];
const INDEXES = ['tsx', 'test/checkIndexes.ts'];
/** The emulator runs triggers one at a time, so these would keep other browser tests waiting. */
const FILLING = '@a11y|@backlog';

/** Each stage is the commands that share one set of emulators. */
const STAGES: Record<string, string[][][]> = {
  all: [
    [['jest'], INDEXES],
    [[...SOAK, '--seed=1', '--actions=120']],
    [[...E2E, `--grep-invert=${FILLING}`], INDEXES],
    [[...E2E, `--grep=${FILLING}`], INDEXES],
  ],
  server: [[['jest', '--selectProjects=server', '--runInBand', ...passedOn]]],
  e2e: [[[...E2E, ...passedOn]]],
  soak: [[[...SOAK, ...passedOn]]],
  screenshots: [[['playwright', 'test', '--project=screenshots', ...passedOn]]],
};

runCommand(async onExit => {
  const inBrowser = STAGES[part].flat(2).includes('playwright');
  if (inBrowser) findChromium();
  const web = startWeb(onExit, inBrowser ? builtPages() : undefined);
  const borrowed = await emulatorsAreRunning();

  async function passes(stage) {
    await web;
    for (const [program, ...args] of stage) {
      // Building the pages sets NODE_ENV for this process.
      const runner = spawn(program, args, {
        stdio: 'inherit',
        env: {...process.env, NODE_ENV: 'test'},
      });
      onExit(() => runner.kill());
      const [code] = await once(runner, 'exit');
      if (code !== 0) return false;
    }
    return true;
  }

  for (const stage of STAGES[part]) {
    if (!(await (borrowed ? passes(stage) : withEmulators(onExit, () => passes(stage))))) return 1;
  }
  return 0;
});
