import {del, entries, get, set} from 'idb-keyval';
import type {FileStore} from '../../src/device/ports/fileStore';

const save = (name: string, content: Blob): Promise<void> =>
  set(name, new File([content], name, {type: content.type}));

/** The app's folder, kept in IndexedDB. */
export const browserFiles: FileStore = {
  async keep(temporaryUri, name) {
    await save(name, await (await fetch(temporaryUri)).blob());
    URL.revokeObjectURL(temporaryUri);
  },
  writeText: (name, text) => save(name, new Blob([text], {type: 'image/svg+xml'})),
  readText: async uri => (await fetch(uri)).text(),
  async uri(name) {
    const file = await get<File>(name);
    return file ? URL.createObjectURL(file) : null;
  },
  async rename(name, newName) {
    await set(newName, await get<File>(name));
    await del(name);
  },
  remove: name => del(name),
  list: async () =>
    (await entries<string, File>()).map(([name, file]) => ({name, modifiedAt: file.lastModified})),
};
