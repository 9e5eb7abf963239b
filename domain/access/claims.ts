import type {Claims, Membership} from './records';

type Granted = readonly Pick<Membership, 'orgId' | 'grants'>[];

export const claimsFor = (memberships: Granted): Claims => ({
  orgs: Object.fromEntries(memberships.map(({orgId, grants}) => [orgId, grants])),
});

export const claimsMatch = (claimed: Claims['orgs'] = {}, memberships: Granted): boolean =>
  Object.keys(claimed).length === memberships.length &&
  memberships.every(({orgId, grants}) => claimed[orgId] === grants);
