import {randomUUID} from 'node:crypto';
import {files} from '../../../../domain/files/records';
import {receiptIdOf, receipts} from '../../../../domain/receipts/records';
import {SELF_AND_STAFF, type AccessRows} from '../table';

export const coreRows: AccessRows = {
  collections: [
    {collection: {name: 'completions'}, example: () => ({id: randomUUID()}), readers: []},
    {
      collection: files,
      about: 'of an inspection',
      example: () => ({
        id: randomUUID(),
        type: 'jpg',
        parentType: 'inspections',
        parentId: randomUUID(),
        remotePath: null,
      }),
      readers: SELF_AND_STAFF,
      owned: true,
    },
    {
      collection: receipts,
      about: 'of a route',
      async example({driver, addRoute}) {
        const {id} = await addRoute('RC1');
        const subject = {subjectType: 'route', subjectId: id, version: 1};
        return {
          id: receiptIdOf('route', id, 1, driver.uid),
          ...subject,
          contentHash: null,
          signatureId: null,
          acknowledgedAt: Date.now(),
        };
      },
      readers: ['self'],
      owned: true,
    },
  ],
};
