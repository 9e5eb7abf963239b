import {randomUUID} from 'node:crypto';
import {doc, getDoc} from 'firebase/firestore';
import {
  addPerson,
  deactivatePerson,
  hideMyPhone,
  invitePeople,
  joinCompany,
  rehirePerson,
  savePerson,
} from '../../../domain/access/callables';
import {members, phones, profiles} from '../../../domain/access/records';
import {auditEntries} from '../../../domain/audit/records';
import {addDays, HOUR} from '../../../domain/core/time';
import {routes} from '../../../domain/dispatch/routes';
import {shifts} from '../../../domain/schedule/shifts';
import {serveCall} from '../../../functions/src/serve';
import {mailTo} from '../../support/mail';
import {createTeam} from '../../support/team';
import {firestoreAs, isAllowed} from '../support/rules';

let team, company, owner, driver;

beforeEach(async () => {
  team = await createTeam();
  ({company, owner, driver} = team);
});

const details = (more = {}) => ({
  displayName: 'Pat Lee',
  email: `${randomUUID()}@test.example`,
  role: 'driver',
  phone: null,
  transporterId: null,
  payrollId: null,
  qualifications: [],
  ...more,
});
const save = (actor, {id, name, role}, more) =>
  company.call(actor, savePerson, details({memberId: id, displayName: name, role, ...more}));
const deactivate = (actor, {id}) => company.call(actor, deactivatePerson, {memberId: id});
const reads = (db, path) => isAllowed(getDoc(doc(db, path)));

test('a person is added once, tidied, and invited by mail that the office never sees', async () => {
  const person = details({phone: '312-555-0142', transporterId: ' a1-b2 '});
  const {memberId} = await company.call(owner, addPerson, person);
  expect(await company.read.get(profiles, memberId)).toMatchObject({transporterId: 'A1-B2'});
  expect(await company.read.get(phones, memberId)).toMatchObject({number: '+13125550142'});
  await expect(company.call(owner, addPerson, person)).rejects.toThrow('emailTaken');
  await expect(save(owner, driver, {transporterId: 'a1-b2'})).rejects.toThrow('transporterIdTaken');

  const now = Date.now();
  const invite = at =>
    company.with({now: () => at}).call(owner, invitePeople, {memberIds: [memberId]});
  expect(await invite(now)).toBeUndefined();
  await invite(now + 1000);
  expect(await mailTo(person.email)).toHaveLength(1);
  await invite(now + HOUR);
  expect(await mailTo(person.email)).toHaveLength(2);
});

test('someone has joined only the companies that they opened', async () => {
  const other = await createTeam();
  const added = await other.company.call(other.owner, addPerson, details({email: driver.email}));
  const joinedThere = async () => (await other.company.read.get(members, added.memberId)).joined;
  await company.call(driver, joinCompany, {});
  expect(await joinedThere()).toBe(false);

  await other.company.call(driver, joinCompany, {});
  expect(await joinedThere()).toBe(true);
  const account = await company.server.db.doc(`accounts/${driver.uid}`).get();
  expect(account.get('memberships')).toMatchObject([{joined: true}, {joined: true}]);
});

test('a manager manages only the roles below their own', async () => {
  const [manager, peer] = await Promise.all([
    team.hire('Mia', 'manager'),
    team.hire('Max', 'manager'),
  ]);
  for (const attempt of [
    () => company.call(manager, addPerson, details({role: 'manager'})),
    () => company.call(manager, invitePeople, {memberIds: [driver.id, owner.id]}),
    () => save(manager, driver, {role: 'manager'}),
    () => save(manager, manager, {role: 'owner'}),
    () => save(manager, peer, {role: 'driver'}),
    () => deactivate(manager, owner),
  ]) {
    await expect(attempt()).rejects.toThrow('outranked');
  }
  await save(manager, driver, {role: 'dispatcher', displayName: 'Rita Ríos'});
  expect(await company.read.get(members, driver.id)).toMatchObject({
    role: 'dispatcher',
    searchName: 'rita rios',
    formerNames: ['Rita Ruiz'],
  });
});

test('the last owner stays, even when two remove each other at once', async () => {
  await expect(save(owner, owner, {role: 'manager'})).rejects.toThrow('lastOwner');
  await expect(deactivate(owner, owner)).rejects.toThrow('lastOwner');

  const partner = await team.hire('Paz', 'owner');
  await Promise.allSettled([deactivate(owner, partner), save(partner, owner, {role: 'driver'})]);
  const owners = await company.read.list({collection: members, where: [['role', '==', 'owner']]});
  expect(owners.filter(each => each.active)).toHaveLength(1);
});

test('a demotion holds from the next request on the old token', async () => {
  const caller = await company.callerOf(team.dispatcher);
  const db = await firestoreAs(company, team.dispatcher);
  const call = {name: 'getPoster', orgId: company.orgId, requestId: randomUUID(), input: {}};
  expect(await reads(db, `profiles/${driver.id}`)).toBe(true);

  await save(owner, team.dispatcher, {role: 'driver'});
  expect(await reads(db, `profiles/${driver.id}`)).toBe(false);
  await expect(serveCall(company.server, call, caller)).rejects.toThrow('denied');
});

test('deactivation holds in that company alone, reopens coming shifts and keeps the rest', async () => {
  const other = await createTeam();
  await other.company.call(other.owner, addPerson, details({email: driver.email}));
  for (const offset of [-2, 2]) {
    await team.addRoute('CX1', {memberId: driver.id, date: addDays(company.today, offset)});
  }
  const db = await firestoreAs(company, driver);

  await expect(
    other.company.call(other.owner, deactivatePerson, {memberId: driver.id}),
  ).rejects.toThrow('notFound');
  await deactivate(owner, driver);
  expect(await reads(db, `orgs/${company.orgId}`)).toBe(false);
  expect(await reads(db, `orgs/${other.company.orgId}`)).toBe(true);
  expect(Object.keys((await company.callerOf(driver)).token.orgs)).toEqual([other.company.orgId]);
  expect(await company.read.list({collection: shifts})).toMatchObject([
    {status: 'scheduled'},
    {status: 'unassigned'},
  ]);
  expect(await company.read.list({collection: routes})).toMatchObject([
    {memberId: driver.id},
    {memberId: null},
  ]);

  await company.call(owner, rehirePerson, {memberId: driver.id});
  expect(await reads(await firestoreAs(company, driver), `orgs/${company.orgId}`)).toBe(true);
});

test('a hidden number is hidden by the rules, and survives an edit that can’t see it', async () => {
  await save(owner, driver, {phone: '+13125550142'});
  await company.call(driver, hideMyPhone, {hidden: true});
  expect(await reads(await firestoreAs(company, owner), `phones/${driver.id}`)).toBe(false);
  expect(await reads(await firestoreAs(company, driver), `phones/${driver.id}`)).toBe(true);

  await save(owner, driver, {phone: undefined, payrollId: 'P-7'});
  expect(await company.read.get(phones, driver.id)).toMatchObject({
    number: '+13125550142',
    hidden: true,
  });
  expect(JSON.stringify(await company.read.list({collection: auditEntries}))).not.toContain(
    '5550142',
  );
});
