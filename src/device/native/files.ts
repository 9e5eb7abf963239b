import {
  DocumentDirectoryPath,
  exists,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type {FileStore} from '../ports/fileStore';

const pathOf = (name: string): string => `${DocumentDirectoryPath}/${name}`;

export const toPath = (uri: string): string => decodeURI(uri.replace('file://', ''));
export const toUri = (path: string): string => `file://${encodeURI(path)}`;

export const files: FileStore = {
  keep: (temporaryUri, name) => moveFile(toPath(temporaryUri), pathOf(name)),
  writeText: (name, text) => writeFile(pathOf(name), text, 'utf8'),
  readText: uri => readFile(toPath(uri), 'utf8'),
  uri: async name => ((await exists(pathOf(name))) ? toUri(pathOf(name)) : null),
  rename: (name, newName) => moveFile(pathOf(name), pathOf(newName)),
  remove: name => unlink(pathOf(name)),
  list: async () =>
    (await readDir(DocumentDirectoryPath)).map(({name, mtime}) => ({
      name,
      modifiedAt: mtime?.getTime() ?? 0,
    })),
};
