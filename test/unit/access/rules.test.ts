import {claimsFor, claimsMatch} from '../../../domain/access/claims';
import {companySchema, parseCoordinates} from '../../../domain/access/company';
import {levelsOffered} from '../../../domain/access/grid';
import {mayManage, phoneNumber} from '../../../domain/access/people';
import {
  allows,
  defaultLevels,
  encodeGrants,
  RESOURCES,
  ROLES,
} from '../../../domain/access/permissions';
import {recoveryCode} from '../../../domain/access/signIn';
import {auditQuery} from '../../../domain/audit/query';
import {resources} from '../../../src/i18n/resources';

test.each([
  ['driver', []],
  ['dispatcher', ['driver']],
  ['manager', ['driver', 'dispatcher']],
  ['owner', ROLES],
])('whom a %s may manage', (actor, managed) => {
  expect(ROLES.filter(role => mayManage(actor, role))).toEqual(managed);
});

test('every default can be chosen in the grid', () => {
  for (const role of ROLES) {
    for (const resource of RESOURCES) {
      expect(levelsOffered(role, resource)).toContain(defaultLevels(role)[resource]);
    }
  }
});

test.each([
  ['none', []],
  ['readOwn', ['readOwn']],
  ['own', ['readOwn', 'writeOwn']],
  ['read', ['readOwn', 'readAll']],
  ['all', ['readOwn', 'writeOwn', 'readAll', 'writeAll']],
])('what the level %s allows', (level, actions) => {
  const grants = encodeGrants('driver', {...defaultLevels('driver'), fleet: level});
  const everyAction = ['readOwn', 'writeOwn', 'readAll', 'writeAll'];
  expect(everyAction.filter(action => allows(grants, [action, 'fleet']))).toEqual(actions);
});

test('claims match only the same companies with the same grants', () => {
  const memberships = [{orgId: 'a', grants: '01'}];
  expect(claimsMatch(claimsFor(memberships).orgs, memberships)).toBe(true);
  expect(claimsMatch(undefined, [])).toBe(true);
  for (const claimed of [undefined, {a: '02'}, {a: '01', b: '01'}]) {
    expect(claimsMatch(claimed, memberships)).toBe(false);
  }
});

test.each([
  ['(312) 555-0142', '+13125550142'],
  ['1 312.555.0142', '+13125550142'],
  ['+52 55 1234 5678', '+525512345678'],
  ['  ', null],
  ['555-0142', undefined],
  ['3125550142;ext=9', undefined],
])('the phone number %j is %j', (typed, stored) => {
  expect(phoneNumber.safeParse(typed).data).toBe(stored);
});

test.each([
  ['41.8339, -87.7204', {lat: 41.8339, lng: -87.7204}],
  [' (0 0) ', {lat: 0, lng: 0}],
  ['-104.99, 39.73', null],
  ['41,83 -87,72', null],
  ['', null],
])('the coordinates %j are %j', (typed, place) => {
  expect(parseCoordinates(typed)).toEqual(place);
});

test('a time zone is a named one', () => {
  const accepts = zone => companySchema.shape.timezone.safeParse(zone).success;
  expect(['America/Phoenix', 'Central', '+05:00', ''].filter(accepts)).toEqual(['America/Phoenix']);
});

test('a recovery code is read however it was copied down', () => {
  expect(recoveryCode.parse(' abcde fghjk\n')).toBe(recoveryCode.parse('ABCDE-FGHJK'));
  expect(recoveryCode.safeParse('123456').success).toBe(false);
});

test('the audit log’s days are the company’s, and a half-typed one is ignored', () => {
  expect(auditQuery({from: '2027-03-14', to: '2027-03-14'}, 'America/Chicago').where).toEqual([
    ['updatedAt', '>=', Date.parse('2027-03-14T06:00Z')],
    ['updatedAt', '<', Date.parse('2027-03-15T05:00Z')],
  ]);
  expect(auditQuery({from: '0002-03-14', to: '20270-03-14'}, 'UTC').where).toEqual([]);
});

test('every area that audits has a name in the log', () => {
  const auditing = Object.keys(resources.en).filter(area => 'audit' in resources.en[area]);
  expect(Object.keys(resources.en.company.log.areas)).toEqual(expect.arrayContaining(auditing));
});
