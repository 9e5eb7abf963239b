import type {FileStore} from '../../src/device/ports/fileStore';

export const temporaryFile = (content: BlobPart): string =>
  URL.createObjectURL(new Blob([content]));

export function createMemoryFiles(): FileStore {
  const uris = new Map<string, string>();
  return {
    keep: async (temporaryUri, name) => void uris.set(name, temporaryUri),
    writeText: async (name, text) => void uris.set(name, temporaryFile(text)),
    readText: async uri => (await fetch(uri)).text(),
    uri: async name => uris.get(name) ?? null,
    async rename(name, newName) {
      const uri = uris.get(name);
      if (uri && uris.delete(name)) uris.set(newName, uri);
    },
    remove: async name => void uris.delete(name),
    list: async () => [...uris.keys()].map(name => ({name, modifiedAt: Date.now()})),
  };
}
