import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {companyRecord, id, instant} from '../core/fields';
import {LEVELS, RESOURCES, ROLES, type Role} from './permissions';

export const MAX_COMPANIES_PER_USER = 20;

const orgSchema = companyRecord.extend({
  name: z.string(),
  timezone: z.string(),
  /** 0 is Sunday. */
  weekStart: z.number(),
  standUpLeadMinutes: z.number(),
  dispatchPhone: z.string().nullable(),
  station: z.object({lat: z.number(), lng: z.number()}).nullable(),
});
export type Org = z.infer<typeof orgSchema>;
export const orgs = defineCollection({name: 'orgs', pulseBy: 'orgId', schema: orgSchema});

export const memberIdOf = (orgId: string, uid: string): string => `${orgId}_${uid}`;

/** What every colleague may know of a person, and what the rules check on each request. */
const memberSchema = companyRecord.extend({
  userId: id,
  role: z.enum(ROLES),
  grants: z.string(),
  factorId: z.string().nullable(),
  displayName: z.string(),
  /** Work that was queued under an earlier name is still taken. */
  formerNames: z.array(z.string()).optional(),
  searchName: z.string(),
  phoneHidden: z.boolean(),
  active: z.boolean(),
  /** They have opened this company. Whether their account is in use elsewhere isn't its business. */
  joined: z.boolean().default(false),
  deactivatedAt: instant.nullable(),
});
export type Member = z.infer<typeof memberSchema>;
export const members = defineCollection({name: 'members', schema: memberSchema});

/** What only the person and the office may know. Its id is the member's. */
const profileSchema = companyRecord.extend({
  memberId: id,
  email: z.string(),
  transporterId: z.string().nullable(),
  payrollId: z.string().nullable(),
  qualifications: z.array(z.string()),
  invitedAt: instant.optional(),
});
export type Profile = z.infer<typeof profileSchema>;
export const profiles = defineCollection({name: 'profiles', schema: profileSchema});

/** Apart from the profile so that the rules can hide it. Its id is the member's. */
const phoneSchema = companyRecord.extend({
  memberId: id,
  number: z.string().nullable(),
  hidden: z.boolean(),
});
export type Phone = z.infer<typeof phoneSchema>;
export const phones = defineCollection({name: 'phones', pulseBy: 'orgId', schema: phoneSchema});

const permissionSchema = companyRecord.extend({
  role: z.enum(ROLES),
  levels: z.record(z.enum(RESOURCES), z.enum(LEVELS)),
});
export type Permission = z.infer<typeof permissionSchema>;
export const permissions = defineCollection({name: 'permissions', schema: permissionSchema});

export const permissionIdOf = (orgId: string, role: Role): string => `${orgId}_${role}`;

const membershipSchema = memberSchema
  .pick({orgId: true, role: true, grants: true, displayName: true, joined: true})
  .extend({orgName: z.string()});
export type Membership = z.infer<typeof membershipSchema>;

/** One per user, across companies: where they work and which second factor is pinned. */
const accountSchema = z.object({
  id,
  updatedAt: instant,
  memberships: z.array(membershipSchema),
  /** Every company that they have a member document in, active or not. It only grows. */
  orgIds: z.array(id).default([]),
  factorId: z.string().nullable().default(null),
  /** A recovery code was used, and only its ticket can pin the next factor. */
  recovering: z.boolean().optional(),
  recoveryCodesLeft: z.number().optional(),
});
export type Account = z.infer<typeof accountSchema>;
export const accounts = defineCollection({name: 'accounts', schema: accountSchema});

/** Marks a member whose account and claims have yet to follow a change. Its id is the member's. */
export const staleAccounts = defineCollection({
  name: 'staleAccounts',
  schema: companyRecord.extend({userId: id}),
});

/** The claims that Vanward reads from an ID token. */
export interface Claims {
  /** Grants by company id. */
  orgs?: Record<string, string>;
  firebase?: {second_factor_identifier?: string};
}
