import {existsSync} from 'node:fs';
import {createServer} from 'node:net';
import {delimiter, join} from 'node:path';
import {HOST} from '../project';

/** Something that the person must put right, told in one line. */
export class SetupProblem extends Error {}

function onPath(...programs: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return programs.flatMap(program => folders.map(folder => join(folder, program))).find(existsSync);
}

export function requireEmulatorTools(): void {
  if (!onPath('firebase'))
    throw new SetupProblem(
      'The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools',
    );
  if (!onPath('java'))
    throw new SetupProblem(
      'Java is not on PATH. The Firestore emulator needs Java 21 (17 with Firebase CLI 14).',
    );
}

export function findChromium(): string {
  const found =
    process.env.CHROMIUM_PATH ??
    onPath('chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome');
  if (!found) throw new SetupProblem('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

const isFree = (port: number): Promise<boolean> =>
  new Promise(resolve => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, HOST, () => server.close(() => resolve(true)));
  });

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    if (!(await isFree(port))) {
      throw new SetupProblem(
        `Port ${port} is in use. Stop what holds it, or set VANWARD_PORT to the first of 11 free ports.`,
      );
    }
  }
}
