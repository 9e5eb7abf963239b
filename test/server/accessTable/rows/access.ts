import {pinFactor} from '../../../../domain/access/callables';
import {
  accounts,
  members,
  orgs,
  permissions,
  phones,
  profiles,
  staleAccounts,
} from '../../../../domain/access/records';
import {auditEntries} from '../../../../domain/audit/records';
import {MEMBERS, SELF_AND_STAFF, SIGNED_IN, type AccessRows} from '../table';

export const accessRows: AccessRows = {
  collections: [
    {collection: accounts, example: ({driver}) => ({id: driver.uid}), readers: ['self']},
    {collection: orgs, example: ({company}) => ({id: company.orgId}), readers: MEMBERS},
    {collection: members, example: ({driver}) => ({id: driver.id}), readers: MEMBERS},
    {collection: profiles, example: ({driver}) => ({id: driver.id}), readers: SELF_AND_STAFF},
    {collection: phones, example: ({driver}) => ({id: driver.id}), readers: SELF_AND_STAFF},
    {
      collection: permissions,
      example: ({company}) => ({id: `${company.orgId}_driver`}),
      readers: ['owner'],
    },
    {
      collection: auditEntries,
      example: ({company}) => ({id: `${company.orgId}_entry`}),
      readers: ['owner'],
    },
    ...[staleAccounts.name, 'reservedEmails'].map(name => ({
      collection: {name},
      example: ({driver}) => ({id: driver.uid, userId: driver.uid}),
      readers: [],
    })),
  ],
  callables: [{callable: pinFactor, callers: SIGNED_IN}],
};
