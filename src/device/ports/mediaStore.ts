/**
 * Where photos, signatures and PDFs live. It acts as the signed-in user: only the owner of
 * `files/{uuid}` puts that file, only those who may read that document get it, and a cut upload
 * leaves nothing readable.
 */
export interface MediaStore {
  /** The UUID names the object, so a retry overwrites. Resolves to its path, `folder/uuid`. */
  put(uuid: string, localUri: string): Promise<string>;
  /** Downloads the file, and resolves to the URI of a temporary local copy. */
  get(path: string): Promise<string>;
}

/** What a store throws when this user may not. Any other failure is tried again. */
export class MediaRefused extends Error {
  readonly code = 'permission-denied';
}

export type CreateMediaStore = (user: {idToken(): Promise<string>}) => MediaStore;
