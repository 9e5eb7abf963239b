import {execFile} from 'node:child_process';
import {HOST} from '../../dev/project';
import {originOf, ports} from '../../dev/stack/ports';

/** Runs one of the operator's scripts as npm would, against this run's emulators. */
export function runOperatorCommand(script: string, options: Record<string, string>) {
  const flags = Object.entries({settings: 'dev/accounts/emulators.env', ...options}).flatMap(
    ([name, value]) => [`--${name}`, value],
  );
  const env = {
    PATH: process.env.PATH,
    PANEL_URL: originOf('panel'),
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  };
  const args = ['--import', 'tsx', `scripts/${script}.ts`, ...flags];
  return new Promise<{code: unknown; output: string}>(resolve =>
    execFile(process.execPath, args, {env}, (error, stdout, stderr) =>
      resolve({code: error?.code ?? 0, output: stdout + stderr}),
    ),
  );
}
