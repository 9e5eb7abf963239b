import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createWriteStream, mkdirSync, writeFileSync} from 'node:fs';
import {resolve as absolute} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {context} from 'esbuild';
import config from '../../firebase.dev.json';
import {functionsBundle} from '../../scripts/functionsBundle';
import {PROJECT_ID} from '../project';
import type {OnExit, Stop} from './lifecycle';
import {emulatorPorts, originOf, ports, portShift} from './ports';
import {requireEmulatorTools, requireFreePorts, SetupProblem} from './prerequisites';

const SCRATCH = `build/emulators-${ports.phone}`;
export const EMULATOR_LOG = `${SCRATCH}/emulators.log`;

function configFile(): string {
  if (portShift === 0) return 'firebase.dev.json';
  const file = `.firebase.dev.${ports.phone}.json`;
  writeFileSync(
    file,
    JSON.stringify(config, (key, value) => (/port$/i.test(key) ? value + portShift : value)),
  );
  return file;
}

export const emulatorsAreRunning = (): Promise<boolean> =>
  fetch(`${originOf('hub')}/emulators`).then(
    response => response.ok,
    () => false,
  );

export async function startEmulators(onExit: OnExit): Promise<void> {
  requireEmulatorTools();
  await requireFreePorts(emulatorPorts);
  mkdirSync(SCRATCH, {recursive: true});

  const bundler = await context(
    functionsBundle('dev/functions/index.ts', 'dev/functions/lib/index.js'),
  );
  onExit(() => bundler.dispose());
  await bundler.rebuild();
  await bundler.watch();

  // The inspector flag runs all functions in one process, which starts once rather than per function.
  const flags = [
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
    '--config',
    configFile(),
    '--inspect-functions',
    String(ports.inspector),
  ];
  const cli = spawn('firebase', ['emulators:start', ...flags], {
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    // These keep the CLI from calling out, and from mistaking another checkout's hub for its own.
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      npm_config_offline: 'true',
      CI: 'true',
      TMPDIR: absolute(SCRATCH),
    },
  });
  const ended = once(cli, 'exit');
  onExit(async () => {
    cli.kill('SIGINT');
    await Promise.race([ended, sleep(20_000)]);
  });
  const log = createWriteStream(EMULATOR_LOG);
  cli.stdout.pipe(log, {end: false});
  cli.stderr.pipe(log, {end: false});

  await new Promise<void>((resolve, reject) => {
    const fail = (): void =>
      reject(new SetupProblem(`The Firebase emulators didn't start. See ${EMULATOR_LOG}.`));
    cli.stdout.on('data', chunk => {
      if (String(chunk).includes('Failed to load function definition')) fail();
      if (String(chunk).includes('All emulators ready')) resolve();
    });
    void ended.then(fail);
  });
}

/** Gives the work emulators of its own, because they slow as they fill. */
export async function withEmulators<Result>(
  onExit: OnExit,
  work: () => Promise<Result>,
): Promise<Result> {
  const stops: Stop[] = [];
  async function stopAll(): Promise<void> {
    while (stops.length > 0) await stops.pop()?.();
  }
  onExit(stopAll);
  await startEmulators(stop => stops.push(stop));
  return work().finally(stopAll);
}
