import {z} from 'zod';
import {optionalText, requiredText} from '../core/fields';
import {errorKey, Refusal} from '../core/refusal';
import {ROLES, type Role} from './permissions';
import {email} from './signIn';

/** Owners manage everyone, each other included. Anyone else manages only the roles below theirs. */
export const mayManage = (actor: Role, role: Role): boolean =>
  actor === 'owner' || ROLES.indexOf(role) < ROLES.indexOf(actor);

export function requireRank(actor: Role, role: Role): void {
  if (!mayManage(actor, role)) throw new Refusal('company:errors.outranked');
}

/** Stored in international form. A number without a country code is taken as a US one. */
export const phoneNumber = optionalText(30)
  .nullable()
  .transform(text => text?.replace(/[\s().-]/g, '').replace(/^1?(\d{10})$/, '+1$1') || null)
  .refine(
    number => number === null || /^\+[1-9]\d{7,14}$/.test(number),
    errorKey('company:errors.badPhone'),
  );

const reference = optionalText(40)
  .nullable()
  .transform(text => text || null);

export const personSchema = z.object({
  displayName: requiredText(100),
  email,
  role: z.enum(ROLES),
  phone: phoneNumber,
  transporterId: reference.transform(text => text?.toUpperCase() ?? null),
  payrollId: reference,
  qualifications: z.array(requiredText(100)).max(40),
});
export type PersonDetails = z.output<typeof personSchema>;
