import {randomUUID} from 'node:crypto';
import {members, phones, profiles} from '../../../domain/access/records';
import {routes} from '../../../domain/dispatch/routes';
import {importedValues} from '../../../domain/imports/importedValues';
import {linkTransporterId} from '../../../domain/imports/people';
import {importRoster} from '../../../domain/imports/roster/rosterPlan';
import {findPeople} from '../../../functions/src/imports/people';
import {csvOf, readContent} from '../../support/importFiles';
import {rosterAt} from '../../support/stationTables';
import {createTeam} from '../../support/team';

let team, company, rows;

beforeEach(async () => {
  team = await createTeam();
  ({company} = team);
  ({rows} = await readContent(csvOf(rosterAt(randomUUID()))));
});

const send = (input, by = team.owner) => company.call(by, importRoster, input);
const personWith = async id => (await findPeople(company.read, [id]))[0];
const rowOf = ({name, email}, transporterId, more) => ({
  name,
  email,
  transporterId,
  active: true,
  phone: null,
  qualifications: null,
  ...more,
});

test('creates accounts for the active people, once', async () => {
  expect(await send({rows})).toEqual({new: 2, changed: 0, unchanged: 0, skipped: 1});
  expect(await send({rows})).toEqual({new: 0, changed: 0, unchanged: 2, skipped: 1});
  const ines = await personWith('A1INES');
  expect(ines).toMatchObject({
    displayName: 'Inés Muñoz',
    role: 'driver',
    qualifications: ['Standard Parcel', 'EDV'],
  });
  const {customClaims} = await company.server.auth.getUserByEmail(rows[0].email);
  expect(customClaims.orgs).toEqual({[company.orgId]: ines.grants});
  expect(await personWith('A3LEE')).toBeUndefined();
});

test('two imports at once add each person once', async () => {
  await Promise.all([send({rows}), send({rows})]);
  expect(await company.read.list({collection: members})).toHaveLength(6);
});

test('follows the file, except over an edit made by hand', async () => {
  await send({rows});
  const {id} = await personWith('A1INES');
  await company.change(change => change.update(members, id, {displayName: 'Ine Muñoz'}));
  const next = [{...rows[0], qualifications: ['Step Van']}];
  await send({rows: next});
  expect(await personWith('A1INES')).toMatchObject({
    displayName: 'Ine Muñoz',
    qualifications: ['Step Van'],
  });
  await send({rows: next, replaceEdits: true});
  expect((await personWith('A1INES')).displayName).toBe('Inés Muñoz');
});

test('finds someone added by hand by their email, and never changes their role', async () => {
  expect(await send({rows: [rowOf(team.dispatcher, 'A9DEV')]})).toMatchObject({new: 0, changed: 1});
  expect(await personWith('A9DEV')).toMatchObject({id: team.dispatcher.id, role: 'dispatcher'});
  expect(await send({rows: [rowOf(team.dispatcher, 'A9OTHER')]})).toMatchObject({skipped: 1});
});

test('deactivates and rehires only on confirmation', async () => {
  await send({rows});
  const route = await team.addRoute('CX1', {memberId: (await personWith('A1INES')).id});
  const activeOnes = async () =>
    (await Promise.all(['A1INES', 'A2BO'].map(personWith))).map(person => person.active);
  const gone = rows.map(row => ({...row, active: false}));

  await send({rows: gone, confirmed: ['A1INES']});
  expect(await activeOnes()).toEqual([false, true]);
  expect((await company.read.get(routes, route.id)).memberId).toBeNull();
  await send({rows});
  expect(await activeOnes()).toEqual([false, true]);
  await send({rows, confirmed: ['A1INES']});
  expect(await activeOnes()).toEqual([true, true]);
});

test('a manager’s file deactivates neither an owner nor the manager', async () => {
  const manager = await team.hire('Mia Moss', 'manager', {transporterId: 'A8MIA'});
  const boss = await team.hire('Otto Boss', 'owner', {transporterId: 'A8OTTO'});
  const gone = [rowOf(manager, 'A8MIA', {active: false}), rowOf(boss, 'A8OTTO', {active: false})];
  expect(await send({rows: [...gone, rows[0]], confirmed: ['A8MIA', 'A8OTTO']}, manager)).toEqual({
    new: 1,
    changed: 0,
    unchanged: 1,
    skipped: 1,
  });
  expect(await company.read.getAll(members, [manager.id, boss.id])).toMatchObject([
    {active: true},
    {active: true},
  ]);
});

test('a hidden phone number is neither copied, compared nor replaced', async () => {
  await send({rows});
  const {id} = await personWith('A1INES');
  await company.change(change => change.update(phones, id, {hidden: true}));
  expect(
    await send({rows: [{...rows[0], phone: '+13125550999'}], replaceEdits: true}),
  ).toMatchObject({unchanged: 1});
  await send({rows: [{...rows[0], name: 'Inés Muñoz Ortega'}]});
  expect((await company.read.get(phones, id)).number).toBe('+13125550111');
  expect(JSON.stringify(await company.read.list({collection: importedValues}))).not.toContain(
    '312555',
  );
});

test('an id is linked to one person only, and within the company', async () => {
  const link = ({id}, transporterId) =>
    company.call(team.owner, linkTransporterId, {memberId: id, transporterId});
  await link(team.driver, 'a7rita');
  expect((await company.read.get(profiles, team.driver.id)).transporterId).toBe('A7RITA');
  await expect(link(team.colleague, 'A7RITA')).rejects.toMatchObject({params: {name: 'Rita Ruiz'}});
  await expect(link((await createTeam()).driver, 'A7AWAY')).rejects.toMatchObject({
    key: 'common:errors.notFound',
  });
});

test('rows that repeat an id are refused whole', async () => {
  await expect(
    send({rows: [rows[0], {...rows[1], transporterId: 'A1INES'}]}),
  ).rejects.toMatchObject({key: 'common:errors.invalid'});
  expect(await personWith('A1INES')).toBeUndefined();
});
