import {encodeGrants, ROLES, type Role} from '../../../domain/access/permissions';
import {permissionIdOf, permissions} from '../../../domain/access/records';
import type {Reader} from '../core/reader';

export async function grantsByRole(read: Reader): Promise<Record<Role, string>> {
  const ids = ROLES.map(role => permissionIdOf(read.orgId, role));
  const grid = await read.getAll(permissions, ids);
  return Object.fromEntries(
    grid.map(({role, levels}) => [role, encodeGrants(role, levels)]),
  ) as Record<Role, string>;
}
