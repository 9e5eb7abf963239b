import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {emulatorsAreRunning, startEmulators} from '../dev/stack/emulators';
import {runCommand} from '../dev/stack/lifecycle';
import {findChromium} from '../dev/stack/prerequisites';
import {builtPages, startWeb} from '../dev/stack/web';

const [part = 'all', ...passedOn] = process.argv.slice(2);

const SOAK = ['tsx', 'test/soak/main.ts'];
const SUITES: Record<string, string[][]> = {
  all: [
    ['jest'],
    ['playwright', 'test', '--project=e2e'],
    ['tsx', 'test/checkIndexes.ts'],
    [...SOAK, '--seed=1', '--actions=120'],
  ],
  server: [['jest', '--selectProjects=server', '--runInBand', ...passedOn]],
  e2e: [['playwright', 'test', '--project=e2e', ...passedOn]],
  soak: [[...SOAK, ...passedOn]],
  screenshots: [['playwright', 'test', '--project=screenshots', ...passedOn]],
};

runCommand(async onExit => {
  const inBrowser = SUITES[part].some(([program]) => program === 'playwright');
  if (inBrowser) findChromium();
  await Promise.all([
    emulatorsAreRunning().then(running => running || startEmulators(onExit)),
    startWeb(onExit, inBrowser ? builtPages() : undefined),
  ]);
  for (const [program, ...args] of SUITES[part]) {
    // Building the pages sets NODE_ENV for this process.
    const runner = spawn(program, args, {
      stdio: 'inherit',
      env: {...process.env, NODE_ENV: 'test'},
    });
    onExit(() => runner.kill());
    const [code] = await once(runner, 'exit');
    if (code !== 0) return 1;
  }
  return 0;
});
