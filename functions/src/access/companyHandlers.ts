import {saveCompany, savePermissions} from '../../../domain/access/callables';
import {companySchema, detailsOf, parseCoordinates} from '../../../domain/access/company';
import {encodeGrants} from '../../../domain/access/permissions';
import {members, orgs, permissionIdOf, permissions} from '../../../domain/access/records';
import {groupBy} from '../../../domain/core/lists';
import type {Handler} from '../core/handlers';
import {activeMembers} from '../core/people';
import {handleThenSync} from './handleThenSync';
import {markStale} from './syncAccount';

export const companyHandlers: Handler[] = [
  handleThenSync(saveCompany, async (change, {actor, input}) => {
    const before = detailsOf(await change.require(orgs, change.orgId));
    const {coordinates, ...details} = input;
    change.update(orgs, change.orgId, {...details, station: parseCoordinates(coordinates)});
    for (const name of companySchema.keyof().options) {
      if (input[name] === before[name]) continue;
      const [field, value] = [`company:details.${name}`, input[name] ?? ''];
      if (name === 'weekStart') {
        change.audit(actor, 'company:audit.weekStartSet', {day: `company:weekdays.${value}`});
      } else if (value === '') change.audit(actor, 'company:audit.detailCleared', {field});
      else change.audit(actor, 'company:audit.detailSet', {field, value});
    }
    // Each account lists its companies by name.
    const affected = input.name === before.name ? [] : await activeMembers(change);
    for (const member of affected) markStale(change, member);
    return affected.map(member => member.id);
  }),

  handleThenSync(savePermissions, async (change, {actor, input}) => {
    const affected: string[] = [];
    for (const [role, cells] of groupBy(input.cells, cell => cell.role)) {
      const {id, levels} = await change.require(permissions, permissionIdOf(change.orgId, role));
      for (const {resource, level} of cells.filter(cell => cell.level !== levels[cell.resource])) {
        levels[resource] = level;
        change.audit(actor, 'company:audit.permissionSet', {
          role: `common:roles.${role}`,
          resource: `company:resources.${resource}.name`,
          level: `company:levels.${level}.name`,
        });
      }
      change.update(permissions, id, {levels});

      const grants = encodeGrants(role, levels);
      const holders = await change.list({
        collection: members,
        where: [
          ['active', '==', true],
          ['role', '==', role],
        ],
      });
      for (const member of holders.filter(each => each.grants !== grants)) {
        change.update(members, member.id, {grants});
        markStale(change, member);
        affected.push(member.id);
      }
    }
    return affected;
  }),
];
