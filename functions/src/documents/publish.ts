import {hashOf} from '../../../domain/core/text';
import {archiveDocument, publishDocument} from '../../../domain/documents/callables';
import {
  documents,
  editionIdOf,
  editions,
  isAskedToSign,
  type Edition,
} from '../../../domain/documents/records';
import {handle} from '../core/handlers';
import {activeMembers} from '../core/people';
import {attachPdf} from './pdfs';

export const publishDocumentHandler = handle(publishDocument, async call => {
  const {server, change, actor} = call;
  const {documentId, title, requiresSignature, body, pdf} = call.input;
  const earlier = documentId ? await change.require(documents, documentId) : null;
  const id = documentId ?? change.newId();
  if (pdf) await attachPdf(change, actor, id, pdf);

  const version = (earlier?.version ?? 0) + 1;
  const terms = {requiresSignature, contentHash: pdf?.contentHash ?? hashOf(body)};
  const edition: Edition = {
    ...terms,
    title,
    version,
    body: pdf ? null : body,
    fileId: pdf?.fileId ?? null,
    publishedAt: server.now(),
  };
  change.set(editions, {...edition, id: editionIdOf(id, version)});
  change.set(documents, {
    ...edition,
    id,
    terms: [...(earlier?.terms ?? []), terms],
    archived: false,
  });

  const asked = (await activeMembers(change)).filter(({grants}) => isAskedToSign(grants));
  change.notify({
    to: asked.map(member => member.id),
    topic: 'documents',
    kind: requiresSignature ? 'documents:notices.toSign' : 'documents:notices.toAcknowledge',
    params: {title, version},
    target: {screen: 'Document', params: {documentId: id}},
  });
  change.audit(actor, 'documents:audit.published', {title, version});
  return {documentId: id};
});

export const archiveDocumentHandler = handle(archiveDocument, async ({change, actor, input}) => {
  const {documentId, archived} = input;
  const {title} = await change.require(documents, documentId);
  change.update(documents, documentId, {archived});
  change.audit(actor, archived ? 'documents:audit.archived' : 'documents:audit.restored', {title});
});
