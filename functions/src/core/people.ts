import {allows, STAFF_ROLES, type Need} from '../../../domain/access/permissions';
import {members, type Member} from '../../../domain/access/records';
import type {Reader} from './reader';

export const activeMembers = (read: Reader): Promise<Member[]> =>
  read.list({collection: members, where: [['active', '==', true]]});

/** The ids of the dispatchers, managers and owners who may see what a notice is about. */
export async function staffWho(read: Reader, need: Need): Promise<string[]> {
  const staff = await read.list({
    collection: members,
    where: [
      ['active', '==', true],
      ['role', 'in', STAFF_ROLES],
    ],
  });
  return staff.filter(member => allows(member.grants, need)).map(member => member.id);
}
