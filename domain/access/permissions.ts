export const ROLES = ['driver', 'dispatcher', 'manager', 'owner'] as const;
export type Role = (typeof ROLES)[number];

/** Grants and the security rules address resources by position, so only ever append. */
export const RESOURCES = [
  'chat',
  'availability',
  'timeOff',
  'timeClock',
  'inspections',
  'incidents',
  'schedule',
  'dispatch',
  'fleet',
  'broadcast',
  'timecards',
  'documents',
  'fuel',
  'members',
  'scores',
  'coaching',
  'announcements',
  'permissions',
  'company',
] as const;
export type Resource = (typeof RESOURCES)[number];

export const LEVELS = ['none', 'readOwn', 'own', 'read', 'all'] as const;
export type Level = (typeof LEVELS)[number];
export type Levels = Record<Resource, Level>;

export type Action = 'readOwn' | 'writeOwn' | 'readAll' | 'writeAll';
export type Need = readonly [Action, Resource];

const LEVELS_ALLOWING: Record<Action, readonly Level[]> = {
  readOwn: ['readOwn', 'own', 'read', 'all'],
  writeOwn: ['own', 'all'],
  readAll: ['read', 'all'],
  writeAll: ['all'],
};

const row = (driver: Level, dispatcher: Level, manager: Level): Record<Role, Level> => ({
  driver,
  dispatcher,
  manager,
  owner: 'all',
});
const ownWork = row('own', 'all', 'all');
const operations = row('readOwn', 'all', 'all');
const office = row('readOwn', 'read', 'all');
const leadership = row('readOwn', 'readOwn', 'read');
const ownersOnly = row('none', 'none', 'none');

const DEFAULTS: Record<Resource, Record<Role, Level>> = {
  chat: ownWork,
  availability: ownWork,
  timeOff: ownWork,
  timeClock: ownWork,
  inspections: ownWork,
  incidents: ownWork,
  schedule: operations,
  dispatch: operations,
  fleet: operations,
  broadcast: operations,
  timecards: office,
  documents: office,
  fuel: office,
  members: office,
  scores: leadership,
  coaching: leadership,
  announcements: leadership,
  permissions: ownersOnly,
  company: ownersOnly,
};

export const defaultLevels = (role: Role): Levels =>
  Object.fromEntries(RESOURCES.map(resource => [resource, DEFAULTS[resource][role]])) as Levels;

/** A digit for the role, then one per resource: short enough for 20 companies to fit in a token. */
export const encodeGrants = (role: Role, levels: Levels): string =>
  [ROLES.indexOf(role), ...RESOURCES.map(resource => LEVELS.indexOf(levels[resource]))].join('');

export function allows(grants: string | undefined, [action, resource]: Need): boolean {
  const level = LEVELS[Number(grants?.[RESOURCES.indexOf(resource) + 1])];
  return level !== undefined && LEVELS_ALLOWING[action].includes(level);
}

export const needsSecondFactor = (role: Role): boolean => role === 'manager' || role === 'owner';

export const STAFF_ROLES: readonly Role[] = ['dispatcher', 'manager', 'owner'];
