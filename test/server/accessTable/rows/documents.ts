import {randomUUID} from 'node:crypto';
import {publishAs, uploadAs} from '../../../../dev/sample/publishing';
import {
  archiveDocument,
  publishDocument,
  reserveDocumentFile,
} from '../../../../domain/documents/callables';
import {documents, editions} from '../../../../domain/documents/records';
import {files} from '../../../../domain/files/records';
import {receipts} from '../../../../domain/receipts/records';
import {receiptBy} from '../../../support/comms';
import {aboutDriver, ADMINS, MEMBERS, SELF_AND_STAFF, type AccessRows} from '../table';

export const documentsRows: AccessRows = {
  collections: [
    {collection: documents, example: aboutDriver, readers: MEMBERS},
    {collection: editions, example: aboutDriver, readers: MEMBERS},
    {
      collection: receipts,
      about: 'of a document',
      example: async ({company, owner, driver}) =>
        receiptBy(driver, await publishAs(company, owner, {title: 'Rules', body: 'Be kind.'})),
      readers: SELF_AND_STAFF,
      owned: true,
    },
    {
      collection: files,
      about: 'of a signature',
      example: () => ({
        id: randomUUID(),
        type: 'svg',
        parentType: 'receipts',
        parentId: 'any',
        remotePath: null,
      }),
      readers: SELF_AND_STAFF,
      owned: true,
    },
    {
      collection: files,
      about: 'of a PDF not yet published',
      example: async ({company, owner}) => ({id: (await uploadAs(company, owner, '%PDF-')).fileId}),
      readers: ['owner'],
    },
    {
      collection: files,
      about: 'of a PDF',
      async example({company, owner}) {
        const pdf = await uploadAs(company, owner, '%PDF-');
        return {id: (await publishAs(company, owner, {title: 'Guide', pdf})).fileId};
      },
      readers: MEMBERS,
    },
  ],
  callables: [reserveDocumentFile, publishDocument, archiveDocument].map(callable => ({
    callable,
    callers: ADMINS,
  })),
};
