/** The part of AsyncStorage that Vanward uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export type SecretStore = Omit<KeyValueStore, 'getAllKeys'>;
