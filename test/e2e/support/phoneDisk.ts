import type {Page} from '@playwright/test';

/** The entries of the phone's storage whose keys hold `part`, after writing `restored` into it. */
export const onDisk = (phone: Page, part: string, restored: string[][] = []) =>
  phone.evaluate(
    async given => {
      const opening = indexedDB.open('vanward');
      await new Promise(resolve => (opening.onsuccess = resolve));
      const [table] = opening.result.objectStoreNames;
      const store = opening.result.transaction(table, 'readwrite').objectStore(table);
      for (const [key, value] of given.restored) store.put(value, key);
      const [keys, values] = [store.getAllKeys(), store.getAll()];
      await new Promise(resolve => (store.transaction.oncomplete = resolve));
      opening.result.close();
      return keys.result
        .map((key, index) => [key, values.result[index]])
        .filter(([key]) => key.includes(given.part));
    },
    {part, restored},
  );
