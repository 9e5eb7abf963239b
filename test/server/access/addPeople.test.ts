import {randomUUID} from 'node:crypto';
import {LocalCompany} from '../../../dev/sample/localCompany';
import {MAX_COMPANIES_PER_USER, members, staleAccounts} from '../../../domain/access/records';
import {addPeople} from '../../../functions/src/access/addPeople';
import {createTeam} from '../../support/team';

const newCompany = () => LocalCompany.create({name: 'Parcel', timezone: 'America/Denver'});
const newDriver = () => ({
  displayName: 'Pat Lee',
  role: 'driver',
  email: `${randomUUID()}@test.example`,
});
const claimsOf = async (company, uid) => (await company.server.auth.getUser(uid)).customClaims;

test('a large roster takes a few requests to Auth, and a second run adds nobody', async () => {
  const company = await newCompany();
  const people = Array.from({length: 130}, newDriver);
  const requests = [];
  const auth = new Proxy(company.server.auth, {
    get: (target, method) => {
      requests.push(method);
      return target[method].bind(target);
    },
  });

  const uids = await addPeople({...company.server, auth}, company.orgId, people);
  expect(requests.filter(method => method !== 'getUsers')).toEqual(['importUsers']);
  expect(requests.length).toBeLessThan(10);
  expect(Object.keys((await claimsOf(company, uids.at(-1))).orgs)).toEqual([company.orgId]);
  expect(await company.read.list({collection: staleAccounts})).toEqual([]);

  expect(await addPeople(company.server, company.orgId, people)).toEqual(uids);
  expect(await company.read.list({collection: members})).toHaveLength(130);
});

test('two companies that add one email at once share one account', async () => {
  const companies = await Promise.all([newCompany(), newCompany()]);
  const person = newDriver();
  const shouted = {...person, email: person.email.toUpperCase()};
  const uids = await Promise.all(
    companies.map(({server, orgId}) => addPeople(server, orgId, [person, shouted])),
  );

  expect(new Set(uids.flat()).size).toBe(1);
  expect(Object.keys((await claimsOf(companies[0], uids[0][0])).orgs)).toHaveLength(2);
});

test('an existing account keeps its pinned factor in a new company', async () => {
  const [{owner}, second] = await Promise.all([createTeam(), newCompany()]);
  await addPeople(second.server, second.orgId, [
    {displayName: 'Olga', role: 'manager', email: owner.email},
  ]);
  expect(await second.read.list({collection: members})).toMatchObject([
    {userId: owner.uid, role: 'manager', factorId: owner.factor.id},
  ]);
});

test('twenty companies fit in the claims, and the next is refused', async () => {
  const person = newDriver();
  const [extra, ...companies] = await Promise.all(
    Array.from({length: MAX_COMPANIES_PER_USER + 1}, newCompany),
  );
  let uid;
  for (const {server, orgId} of companies) [uid] = await addPeople(server, orgId, [person]);

  const claims = await claimsOf(extra, uid);
  expect(Object.keys(claims.orgs)).toHaveLength(20);
  expect(Buffer.byteLength(JSON.stringify(claims))).toBeLessThan(1000);
  await expect(addPeople(extra.server, extra.orgId, [newDriver(), person])).rejects.toThrow(
    'tooManyCompanies',
  );
  expect(await extra.read.list({collection: members})).toEqual([]);
});
