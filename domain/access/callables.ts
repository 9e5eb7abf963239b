import {z} from 'zod';
import {defineCallable, done} from '../core/callable';
import {id} from '../core/fields';
import {companySchema} from './company';
import {cellSchema} from './grid';
import {personSchema, phoneNumber} from './people';
import {RESOURCES, ROLES, type Need} from './permissions';
import {email, password, recoveryCode} from './signIn';

const MANAGES_PEOPLE: Need = ['writeAll', 'members'];
const oneMember = z.object({memberId: id});
const recoveryCodes = z.array(z.string());

/** Pins the factor that the caller signed in with, and answers with new recovery codes. */
export const pinFactor = defineCallable({
  name: 'pinFactor',
  needs: 'account',
  input: z.object({ticket: z.string().max(100).optional()}),
  output: recoveryCodes,
});

export const renewRecoveryCodes = defineCallable({
  name: 'renewRecoveryCodes',
  needs: 'account',
  input: z.object({}),
  output: recoveryCodes,
});

export const redeemRecoveryCode = defineCallable({
  name: 'redeemRecoveryCode',
  needs: 'nothing',
  input: z.object({email, password, recoveryCode}),
  output: z.object({ticket: z.string()}),
});

export const syncMyClaims = defineCallable({
  name: 'syncMyClaims',
  needs: 'account',
  input: z.object({}),
  output: done,
});

export const joinCompany = defineCallable({
  name: 'joinCompany',
  needs: 'member',
  input: z.object({}),
  output: done,
});

export const hideMyPhone = defineCallable({
  name: 'hideMyPhone',
  needs: 'member',
  input: z.object({hidden: z.boolean()}),
  output: done,
});

export const addPerson = defineCallable({
  name: 'addPerson',
  needs: MANAGES_PEOPLE,
  input: personSchema,
  output: oneMember,
});

/** Without `phone`, the number stays: the office can't read one that is hidden. */
export const savePerson = defineCallable({
  name: 'savePerson',
  needs: MANAGES_PEOPLE,
  input: personSchema.omit({email: true}).extend({memberId: id, phone: phoneNumber.optional()}),
  output: done,
});

export const deactivatePerson = defineCallable({
  name: 'deactivatePerson',
  needs: MANAGES_PEOPLE,
  input: oneMember,
  output: done,
});

export const rehirePerson = defineCallable({
  name: 'rehirePerson',
  needs: MANAGES_PEOPLE,
  input: oneMember,
  output: done,
});

export const INVITATIONS_IN_A_CALL = 25;

export const invitePeople = defineCallable({
  name: 'invitePeople',
  needs: MANAGES_PEOPLE,
  input: z.object({memberIds: z.array(id).min(1).max(INVITATIONS_IN_A_CALL)}),
  output: done,
  slow: true,
});

export const saveCompany = defineCallable({
  name: 'saveCompany',
  needs: ['writeAll', 'company'],
  input: companySchema,
  output: done,
  slow: true,
});

/** Only the cells that changed, so that two owners editing at once don't undo each other. */
export const savePermissions = defineCallable({
  name: 'savePermissions',
  needs: ['writeAll', 'permissions'],
  input: z.object({cells: z.array(cellSchema).max(ROLES.length * RESOURCES.length)}),
  output: done,
  slow: true,
});
