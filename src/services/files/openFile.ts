import {Refusal} from '../../../domain/core/refusal';
import {files, type FileRef} from '../../../domain/files/records';
import type {PhoneServices} from '../createPhoneServices';
import type {Services} from '../createServices';
import type {Scope} from '../data/liveQuery';

/** Resolves to a temporary local URI. */
export async function downloadFile(
  {data, media, connection}: Services,
  orgId: string,
  fileId: string,
): Promise<string> {
  if (!media) throw new Refusal('common:errors.noMediaStore');
  if (!connection.online.get()) throw new Refusal('common:errors.fileOffline');
  const [stored] = await data.fetch(orgId, {collection: files, id: fileId});
  if (!stored?.remotePath) throw new Refusal('common:errors.fileOnItsWay');
  return media.get(stored.remotePath);
}

/** The file's URI on this phone. It is fetched the first time, and opens offline from then on. */
export async function openFile(
  services: PhoneServices,
  scope: Scope,
  file: FileRef,
): Promise<string> {
  const {localFiles} = services;
  const held = await localFiles.uri(scope, file);
  if (held) return held;
  await localFiles.keepCopy(scope, file, await downloadFile(services, scope.orgId, file.id));
  const kept = await localFiles.uri(scope, file);
  if (!kept) throw new Refusal('common:errors.notSaved');
  return kept;
}
