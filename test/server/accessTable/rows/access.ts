import * as callables from '../../../../domain/access/callables';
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
import {ADMINS, MEMBERS, PERSONAS, SELF_AND_STAFF, SIGNED_IN, type AccessRows} from '../table';

/** A factor belongs to the account, whatever its standing in this company. */
const WITH_PINNED_FACTOR = [...ADMINS, 'deactivated', 'otherOwner'] as const;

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
    ...[staleAccounts.name, 'reservedEmails', 'userSecurity', 'recoveryTries'].map(name => ({
      collection: {name},
      example: ({driver}) => ({id: driver.uid, userId: 'nobody'}),
      readers: [],
    })),
  ],
  callables: [
    {callable: callables.pinFactor, input: () => ({}), callers: WITH_PINNED_FACTOR},
    {callable: callables.renewRecoveryCodes, input: () => ({}), callers: WITH_PINNED_FACTOR},
    {callable: callables.redeemRecoveryCode, callers: PERSONAS},
    {callable: callables.syncMyClaims, callers: SIGNED_IN},
    {callable: callables.joinCompany, callers: MEMBERS},
    {callable: callables.hideMyPhone, callers: MEMBERS},
    {callable: callables.addPerson, callers: ADMINS},
    {callable: callables.savePerson, callers: ADMINS},
    {callable: callables.deactivatePerson, callers: ADMINS},
    {callable: callables.rehirePerson, callers: ADMINS},
    {callable: callables.invitePeople, callers: ADMINS},
    {callable: callables.saveCompany, callers: ['owner']},
    {callable: callables.savePermissions, callers: ['owner']},
  ],
};
