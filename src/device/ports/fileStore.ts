/** The app's own folder. Files go by name, because iOS moves the folder when the app updates. */
export interface FileStore {
  /** Moves a temporary file in. */
  keep(temporaryUri: string, name: string): Promise<void>;
  writeText(name: string, text: string): Promise<void>;
  readText(uri: string): Promise<string>;
  /** Null if there is no such file. */
  uri(name: string): Promise<string | null>;
  rename(name: string, newName: string): Promise<void>;
  remove(name: string): Promise<void>;
  list(): Promise<{name: string; modifiedAt: number}[]>;
}
