import {v4 as newUuid} from 'uuid';
import {DAY} from '../../../domain/core/time';
import type {FileRef} from '../../../domain/files/records';
import type {FileStore} from '../../device/ports/fileStore';
import type {Scope} from '../data/liveQuery';

const PHOTO_COPY_LIFE = 14 * DAY;

// An original is the only one there is until its upload is confirmed. A copy can be fetched again.
const originalName = ({id, type}: FileRef): string => `original.${id}.${type}`;
const copyName = ({uid, orgId}: Scope, {id, type}: FileRef): string =>
  `copy.${uid}.${orgId}.${encodeURIComponent(id)}.${type}`;

/** The photos, signatures and PDFs on this phone. */
export class LocalFiles {
  constructor(private readonly store: FileStore) {}

  async keepPhoto(temporaryUri: string): Promise<FileRef> {
    const file: FileRef = {id: newUuid(), type: 'jpg'};
    await this.store.keep(temporaryUri, originalName(file));
    return file;
  }

  async keepDrawing(svg: string): Promise<FileRef> {
    const file: FileRef = {id: newUuid(), type: 'svg'};
    await this.store.writeText(originalName(file), svg);
    return file;
  }

  keepCopy(scope: Scope, file: FileRef, temporaryUri: string): Promise<void> {
    return this.store.keep(temporaryUri, copyName(scope, file));
  }

  async uri(scope: Scope, file: FileRef): Promise<string | null> {
    return (await this.store.uri(originalName(file))) ?? this.store.uri(copyName(scope, file));
  }

  async markUploaded(scope: Scope, file: FileRef): Promise<void> {
    if (await this.store.uri(originalName(file)))
      await this.store.rename(originalName(file), copyName(scope, file));
  }

  /** For an original that its owner retook or threw away. */
  async discard(file: FileRef): Promise<void> {
    if (await this.store.uri(originalName(file))) await this.store.remove(originalName(file));
  }

  /** Removes old photo copies, and copies fetched for anyone else or for a company not listed. */
  async tidy(uid: string | null, orgIds?: readonly string[]): Promise<void> {
    for (const {name, modifiedAt} of await this.store.list()) {
      const [kind, owner, orgId = ''] = name.split('.');
      const old = name.endsWith('.jpg') && modifiedAt < Date.now() - PHOTO_COPY_LIFE;
      if (kind === 'copy' && (owner !== uid || orgIds?.includes(orgId) === false || old))
        await this.store.remove(name);
    }
  }
}
