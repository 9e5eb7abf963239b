import {randomUUID} from 'node:crypto';
import {doc, getDoc} from 'firebase/firestore';
import {saveCompany, savePermissions, syncMyClaims} from '../../../domain/access/callables';
import {detailsOf} from '../../../domain/access/company';
import {members, orgs, staleAccounts} from '../../../domain/access/records';
import {auditQuery} from '../../../domain/audit/query';
import {addDays} from '../../../domain/core/time';
import {addPeople} from '../../../functions/src/access/addPeople';
import {findUsers} from '../../../functions/src/access/authUsers';
import {syncStaleAccounts} from '../../../functions/src/access/syncAccount';
import {serveCall} from '../../../functions/src/serve';
import {createI18n, word} from '../../../src/i18n/createI18n';
import {createTeam} from '../../support/team';
import {firestoreWith, isAllowed} from '../support/rules';

let team, company, owner, driver;

beforeEach(async () => {
  team = await createTeam();
  ({company, owner, driver} = team);
});

const setLevel = (role, resource, level, on = company) =>
  on.call(owner, savePermissions, {cells: [{role, resource, level}]});

/** Whether the rules, and then a callable, let this token read all of dispatch. */
async function readsDispatch(caller) {
  const route = await team.addRoute('CX1', {memberId: team.colleague.id});
  const call = {name: 'getWeatherSource', orgId: company.orgId, requestId: randomUUID(), input: {}};
  return [
    await isAllowed(getDoc(doc(firestoreWith(caller), `routes/${route.id}`))),
    await serveCall(company.server, call, caller).then(
      () => true,
      error => error.key !== 'common:errors.denied' && Promise.reject(error),
    ),
  ];
}

async function lagging() {
  const everyone = await company.read.list({collection: members});
  const users = await findUsers(
    company.server,
    everyone.map(({userId}) => ({uid: userId})),
  );
  const claimed = new Map(users.map(user => [user.uid, user.customClaims.orgs[company.orgId]]));
  return everyone.filter(({userId, grants}) => claimed.get(userId) !== grants).length;
}

test('rules and callables follow the grid from the next request', async () => {
  const oldToken = await company.callerOf(team.dispatcher);
  expect(await readsDispatch(oldToken)).toEqual([true, true]);
  await setLevel('dispatcher', 'dispatch', 'readOwn');
  expect(await readsDispatch(oldToken)).toEqual([false, false]);

  expect(await readsDispatch(await company.callerOf(driver))).toEqual([false, false]);
  await setLevel('driver', 'dispatch', 'read');
  expect(await readsDispatch(await company.callerOf(driver))).toEqual([true, true]);
  expect(await readsDispatch(await company.callerOf(await team.hire('Newt')))).toEqual([
    true,
    true,
  ]);
});

test('owners can’t lose access or hand over the grid', async () => {
  await expect(setLevel('owner', 'chat', 'none')).rejects.toThrow('levelNotOffered');
  await expect(setLevel('manager', 'permissions', 'all')).rejects.toThrow('levelNotOffered');
});

test('when Auth fails halfway, an open app and then the job bring claims in line', async () => {
  const auth = Object.assign(Object.create(company.server.auth), {
    setCustomUserClaims: () => Promise.reject(new Error('Quota exceeded, on purpose')),
  });
  await setLevel('driver', 'members', 'read', company.with({auth}));
  expect(await lagging()).toBe(2);

  await company.call(driver, syncMyClaims, {});
  expect(await lagging()).toBe(1);
  await syncStaleAccounts.run(company.server);
  expect(await lagging()).toBe(0);
  expect(await company.read.list({collection: staleAccounts})).toEqual([]);
});

test('in a large company every member changes at once, and the job finishes the claims', async () => {
  const crowd = Array.from({length: 58}, () => ({
    displayName: 'Pat',
    role: 'driver',
    email: `${randomUUID()}@test.example`,
  }));
  await addPeople(company.server, company.orgId, crowd);
  await setLevel('driver', 'chat', 'none');
  expect(await lagging()).toBe(10);

  await syncStaleAccounts.run(company.server);
  expect(await lagging()).toBe(0);
});

test('company details reach every account, and the audit log filters by who, area and day', async () => {
  const before = detailsOf(await company.read.require(orgs, company.orgId));
  await company.call(owner, saveCompany, {
    ...before,
    name: 'Renamed',
    weekStart: 1,
    dispatchPhone: '',
  });
  const account = await company.server.db.doc(`accounts/${driver.uid}`).get();
  expect(account.get('memberships')).toMatchObject([{orgName: 'Renamed'}]);

  const log = filter => company.read.list(auditQuery(filter, company.timezone));
  const worded = (await log({})).map(({action, params}) => word(createI18n('en'), action, params));
  expect(worded.sort()).toEqual([
    'Changed the first day of the week to Monday',
    'Changed “Company name” to Renamed',
    'Cleared “Dispatch phone”',
  ]);
  const [from, to] = [addDays(company.today, -2), addDays(company.today, 2)];
  expect(await log({area: 'company', actorId: owner.id, from, to})).toHaveLength(3);
  for (const filter of [{area: 'fleet'}, {actorId: driver.id}, {from: to}, {to: from}]) {
    expect(await log(filter)).toEqual([]);
  }
});
