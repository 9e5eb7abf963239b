import {randomUUID} from 'node:crypto';
import {pulses} from '../../../../domain/core/pulses';
import {files} from '../../../../domain/files/records';
import {receiptIdOf, receipts} from '../../../../domain/receipts/records';
import {MEMBERS, SELF_AND_STAFF, type AccessRows} from '../table';

export const coreRows: AccessRows = {
  collections: [
    {
      collection: pulses,
      about: 'of a member',
      example: ({driver}) => ({id: driver.id, audience: driver.id}),
      readers: ['self'],
    },
    {
      collection: pulses,
      about: 'of the company',
      example: ({company}) => ({id: company.orgId}),
      readers: MEMBERS,
    },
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
