import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {emulatorsAreRunning, startEmulators} from '../dev/stack/emulators';
import {runCommand} from '../dev/stack/lifecycle';
import {findChromium} from '../dev/stack/prerequisites';
import {builtPages, startWeb} from '../dev/stack/web';

const [part = 'all', ...passedOn] = process.argv.slice(2);

const SOAK = ['tsx', 'test/soak/main.ts'];
const E2E = ['playwright', 'test', '--project=e2e'];
const INDEXES = ['tsx', 'test/checkIndexes.ts'];

/** Each stage gets emulators of its own, because they slow as they fill. */
const STAGES: Record<string, string[][][]> = {
  all: [
    [['jest'], INDEXES],
    [[...SOAK, '--seed=1', '--actions=120']],
    [[...E2E, '--grep-invert=@a11y'], INDEXES],
    [[...E2E, '--grep=@a11y'], INDEXES],
  ],
  server: [[['jest', '--selectProjects=server', '--runInBand', ...passedOn]]],
  e2e: [[[...E2E, ...passedOn]]],
  soak: [[[...SOAK, ...passedOn]]],
  screenshots: [[['playwright', 'test', '--project=screenshots', ...passedOn]]],
};

runCommand(async onExit => {
  const inBrowser = STAGES[part].flat(2).includes('playwright');
  if (inBrowser) findChromium();
  const stops = [];
  async function endStage() {
    while (stops.length > 0) await stops.pop()();
  }
  onExit(endStage);
  const web = startWeb(onExit, inBrowser ? builtPages() : undefined);
  const borrowed = await emulatorsAreRunning();

  for (const stage of STAGES[part]) {
    await Promise.all([web, borrowed || startEmulators(stop => stops.push(stop))]);
    for (const [program, ...args] of stage) {
      // Building the pages sets NODE_ENV for this process.
      const runner = spawn(program, args, {
        stdio: 'inherit',
        env: {...process.env, NODE_ENV: 'test'},
      });
      stops.push(() => runner.kill());
      const [code] = await once(runner, 'exit');
      if (code !== 0) return 1;
    }
    await endStage();
  }
  return 0;
});
