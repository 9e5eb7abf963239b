import type {z} from 'zod';
import type {KeyValueStore} from '../../device/ports/keyValueStore';

/** Null if the entry is missing or unreadable. */
export async function readJson<T>(
  storage: KeyValueStore,
  key: string,
  schema: z.ZodType<T>,
): Promise<T | null> {
  const text = await storage.getItem(key);
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export const keysUnder = async (storage: KeyValueStore, prefix: string): Promise<string[]> =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
