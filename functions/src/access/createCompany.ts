import {randomBytes} from 'node:crypto';
import {defaultLevels, ROLES} from '../../../domain/access/permissions';
import {orgs, permissionIdOf, permissions, type Org} from '../../../domain/access/records';
import {areas} from '../areas';
import type {Server} from '../core/server';
import {transact} from '../core/transact';

/** Creates a company with the default permissions and nobody in it, and returns its id. */
export async function createCompany(
  server: Server,
  details: Pick<Org, 'name' | 'timezone'> & Partial<Org>,
): Promise<string> {
  // Short, because every membership's id goes into the token.
  const orgId = details.id ?? randomBytes(6).toString('hex');
  await transact(server, orgId, change => {
    change.set(orgs, {
      id: orgId,
      weekStart: 0,
      standUpLeadMinutes: 20,
      dispatchPhone: null,
      station: null,
      ...details,
    });
    for (const role of ROLES) {
      change.set(permissions, {id: permissionIdOf(orgId, role), role, levels: defaultLevels(role)});
    }
    for (const area of areas) area.setUp?.(change, server);
  });
  return orgId;
}
