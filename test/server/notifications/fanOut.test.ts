import {randomUUID} from 'node:crypto';
import {members} from '../../../domain/access/records';
import {registerPush, unregisterPush} from '../../../domain/notifications/callables';
import {fromPushData} from '../../../domain/notifications/pushData';
import {notifications, pushPreferences} from '../../../domain/notifications/records';
import {syncAccount} from '../../../functions/src/access/syncAccount';
import {transactOnce} from '../../../functions/src/core/transact';
import {createTeam} from '../../support/team';

let team, company, driver, colleague, sent, deadTokens;

const push = {
  async send(pushes) {
    sent.push(...pushes);
    return {deadTokens};
  },
};

beforeEach(async () => {
  [sent, deadTokens] = [[], []];
  team = await createTeam();
  ({driver, colleague} = team);
  company = team.company.with({push});
});

async function register(person, {token = randomUUID(), language = 'en', at = company} = {}) {
  await at.call(person, registerPush, {token, language});
  return token;
}

const noticeTo = (people, more) => ({
  to: people.map(person => person.id),
  topic: 'dispatch',
  kind: 'dispatch:notices.routeGiven',
  params: {code: 'CX1', date: '2031-01-10'},
  target: {screen: 'Roster', params: {date: '2031-01-10'}},
  ...more,
});

async function tokensReached(people, more, from = company) {
  sent = [];
  await from.change(change => change.notify(noticeTo(people, more)));
  return sent.map(each => each.token);
}

const inboxes = () => company.read.list({collection: notifications});

describe('a notice @dispatch', () => {
  test('reaches each phone in its own language, with where it leads', async () => {
    await register(driver);
    await register(driver, {language: 'es-MX'});
    await register(colleague);
    await tokensReached([driver]);
    expect(sent.map(({message}) => message.body)).toEqual([
      'Dispatch assigned it to you for Fri, Jan 10.',
      'Despacho te la asignó para el vie 10 ene.',
    ]);
    expect(fromPushData(sent[0].message.data)).toEqual({
      orgId: company.orgId,
      memberId: driver.id,
      target: noticeTo([]).target,
    });
  });

  test('goes out once when its trigger fires twice, and not at all if its change fails', async () => {
    await register(driver);
    const notify = change => change.notify(noticeTo([driver]));
    await transactOnce(company.server, company.orgId, 'trigger', notify);
    await transactOnce(company.server, company.orgId, 'trigger', notify);
    const failing = company.change(change => {
      notify(change);
      throw new Error('Refused');
    });
    await expect(failing).rejects.toThrow('Refused');
    expect([sent.length, (await inboxes()).length]).toEqual([1, 1]);
  });

  test('of a muted topic fills the inbox without a push', async () => {
    const tokens = [await register(driver), await register(colleague)];
    await company.arrive(driver, {
      collection: pushPreferences,
      id: driver.id,
      fields: {muted: ['dispatch']},
    });
    expect(await tokensReached([driver, colleague])).toEqual([tokens[1]]);
    expect(await tokensReached([driver, colleague], {topic: 'chat', pushOnly: true})).toEqual(
      tokens,
    );
    expect(await inboxes()).toHaveLength(2);
  });

  test('is cut to what a push can carry', async () => {
    await register(driver);
    await tokensReached([driver], {params: {code: '🚚'.repeat(2000), date: '2031-01-10'}});
    expect(sent[0].message.title).toBe(`You're on route ${'🚚'.repeat(83)}…`);
  });
});

describe('a phone gets no pushes @dispatch', () => {
  test('of either company once it has unregistered', async () => {
    const other = await createTeam();
    const second = other.company.with({push});
    const there = await other.hire(driver.name, 'driver', {email: driver.email});
    const token = await register(driver);
    const reached = async () => [
      ...(await tokensReached([driver])),
      ...(await tokensReached([there], {}, second)),
    ];
    expect(await reached()).toEqual([token, token]);
    await company.call(driver, unregisterPush, {token});
    expect(await reached()).toEqual([]);
  });

  test('of the person who had it before', async () => {
    const token = await register(driver);
    await register(colleague, {token});
    expect(await tokensReached([driver])).toEqual([]);
    expect(await tokensReached([colleague])).toEqual([token]);
  });

  test('after its user was deactivated', async () => {
    await register(driver);
    await company.change(change => change.update(members, driver.id, {active: false}));
    await syncAccount(company.server, driver.uid);
    expect(await tokensReached([driver])).toEqual([]);
  });

  test('if it signed in before the password last changed', async () => {
    await register(driver, {at: company.with({now: () => Date.now() - 3_600_000})});
    expect(await tokensReached([driver])).toEqual([]);
  });

  test('of an owner unless it signed in with their second factor, and that still stands', async () => {
    const {owner} = team;
    await register({...owner, factor: undefined});
    const token = await register(owner);
    expect(await tokensReached([owner])).toEqual([token]);
    await company.server.auth.updateUser(owner.uid, {multiFactor: {enrolledFactors: null}});
    expect(await tokensReached([owner])).toEqual([]);
  });

  test('once the push service calls its token dead, or three newer phones have registered', async () => {
    const tokens = [];
    for (let count = 0; count < 4; count += 1) tokens.push(await register(driver));
    deadTokens = [tokens[1]];
    expect(await tokensReached([driver])).toEqual(tokens.slice(1));
    expect(await tokensReached([driver])).toEqual(tokens.slice(2));
  });
});
