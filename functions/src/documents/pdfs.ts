import {randomUUID} from 'node:crypto';
import type {Member} from '../../../domain/access/records';
import {Refusal} from '../../../domain/core/refusal';
import {reserveDocumentFile, type UploadedPdf} from '../../../domain/documents/callables';
import {documents} from '../../../domain/documents/records';
import {files} from '../../../domain/files/records';
import type {Change} from '../core/change';
import {handle} from '../core/handlers';

/** A parent that the rules don't know, so that only its owner reads the file. */
const UNPUBLISHED = 'unpublished';

export const reserveDocumentFileHandler = handle(reserveDocumentFile, async ({change, actor}) => {
  const fileId = randomUUID();
  // A change writes an id without the company's prefix only after finding it free.
  await change.get(files, fileId);
  change.set(files, {
    id: fileId,
    ownerUid: actor.userId,
    memberId: actor.id,
    type: 'pdf',
    parentType: UNPUBLISHED,
    parentId: fileId,
    remotePath: null,
  });
  return {fileId};
});

/** Opens the publisher's upload to everyone who reads the documents. */
export async function attachPdf(
  change: Change,
  publisher: Member,
  documentId: string,
  {fileId, remotePath}: UploadedPdf,
): Promise<void> {
  const file = await change.require(files, fileId);
  if (file.memberId !== publisher.id || file.parentType !== UNPUBLISHED) {
    throw new Refusal('common:errors.invalid');
  }
  change.update(files, fileId, {parentType: documents.name, parentId: documentId, remotePath});
}
