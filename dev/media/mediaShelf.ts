import {randomUUID} from 'node:crypto';
import {mkdir, readdir, rename, writeFile} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {ports} from '../stack/ports';

const FOLDER = resolve(`build/media-${ports.phone}`);

export const shelfPath = (id: string): string => join(FOLDER, encodeURIComponent(id));

/** A file appears under its name whole or not at all. */
export async function shelve(id: string, bytes: Uint8Array | string): Promise<void> {
  const partial = shelfPath(`partial-${randomUUID()}`);
  await mkdir(FOLDER, {recursive: true});
  await writeFile(partial, bytes);
  await rename(partial, shelfPath(id));
}

export const shelvedNames = (): Promise<string[]> => readdir(FOLDER);
