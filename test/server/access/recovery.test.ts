import {randomUUID} from 'node:crypto';
import {newFactorNumber} from '../../../dev/accounts/totp';
import {PASSWORD} from '../../../dev/project';
import {pinFactor, redeemRecoveryCode, renewRecoveryCodes} from '../../../domain/access/callables';
import {members} from '../../../domain/access/records';
import {RECOVERY} from '../../../domain/access/signIn';
import {auditEntries} from '../../../domain/audit/records';
import {MINUTE} from '../../../domain/core/time';
import {serveCall} from '../../../functions/src/serve';
import {runOperatorCommand} from '../../support/operator';
import {createTeam} from '../../support/team';

let team, company, owner, codes, now;

beforeEach(async () => {
  team = await createTeam();
  now = Date.now();
  company = team.company.with({now: () => now});
  owner = team.owner;
  codes = await company.call(owner, renewRecoveryCodes, {});
});

const callAs = (caller, {name}, input) =>
  serveCall(company.server, {name, orgId: null, requestId: randomUUID(), input}, caller);
const redeem = (recoveryCode, more = {}) =>
  callAs(undefined, redeemRecoveryCode, {
    email: owner.email,
    password: PASSWORD,
    recoveryCode,
    ...more,
  });
const pinned = async () => (await company.read.require(members, owner.id)).factorId;

/** What anyone who has the password can do while the account has no factor. */
async function enrolAnew() {
  const factor = {id: randomUUID(), number: newFactorNumber()};
  const enrolledFactors = [{uid: factor.id, factorId: 'phone', phoneNumber: factor.number}];
  await company.server.auth.updateUser(owner.uid, {multiFactor: {enrolledFactors}});
  return {...owner, factor};
}

test('ten codes are stored only as hashes, and renewing voids them all', async () => {
  const stored = (await company.server.db.doc(`userSecurity/${owner.uid}`).get()).data();
  expect(new Set(codes).size).toBe(10);
  expect(stored).toEqual({
    codeHashes: codes.map(() => expect.stringMatching(/^[0-9a-f]{64}$/)),
    ticket: null,
  });

  const [fresh] = await company.call(owner, renewRecoveryCodes, {});
  await expect(redeem(codes[9])).rejects.toThrow('wrongRecovery');
  await expect(redeem(fresh)).resolves.toHaveProperty('ticket');
});

test('new codes need a recent sign-in, by either callable', async () => {
  const caller = await company.callerOf(owner);
  now += 6 * MINUTE;
  await expect(callAs(caller, renewRecoveryCodes, {})).rejects.toThrow('signInNotRecent');
  await expect(callAs(caller, pinFactor, {})).rejects.toThrow('signInNotRecent');
  await expect(redeem(codes[0])).resolves.toHaveProperty('ticket');
});

test('four simultaneous uses of one recovery code let in one', async () => {
  const outcomes = await Promise.allSettled([1, 2, 3, 4].map(() => redeem(codes[0])));
  expect(outcomes.map(outcome => outcome.reason?.key ?? 'in').sort()).toEqual([
    ...Array(3).fill('access:errors.wrongRecovery'),
    'in',
  ]);
  const {ticket} = outcomes.find(outcome => outcome.value).value;
  expect(await company.call(await enrolAnew(), pinFactor, {ticket})).toHaveLength(10);
});

test('without the password, tries use up nothing and read alike for any address', async () => {
  for (const wrong of [{password: 'a guess'}, {email: `${randomUUID()}@test.example`}]) {
    for (let tries = 0; tries <= RECOVERY.tries; tries++) {
      await expect(redeem(codes[0], wrong)).rejects.toThrow('wrongRecovery');
    }
  }
  await expect(redeem(codes[0])).resolves.toHaveProperty('ticket');
});

test('with the password, guesses at a code are limited', async () => {
  for (let tries = 0; tries < RECOVERY.tries; tries++) {
    await expect(redeem('22222-22222')).rejects.toThrow('wrongRecovery');
  }
  await expect(redeem(codes[0])).rejects.toThrow('tooManyTries');
  expect(await pinned()).toBe(owner.factor.id);

  now += RECOVERY.triesWindow;
  await expect(redeem(codes[0])).resolves.toHaveProperty('ticket');
});

test('while recovering, only the latest ticket pins a factor, and only in time', async () => {
  const first = await redeem(codes[0]);
  expect(await pinned()).toBeNull();
  await expect(company.call(owner, pinFactor, first)).rejects.toThrow('secondFactorNeeded');

  const withoutTicket = await enrolAnew();
  await expect(company.call(withoutTicket, pinFactor, {})).rejects.toThrow('ticketExpired');
  await expect(company.call(withoutTicket, renewRecoveryCodes, {})).rejects.toThrow('secondFactor');
  now += 16 * MINUTE;
  await expect(company.call(withoutTicket, pinFactor, first)).rejects.toThrow('ticketExpired');

  const [second, third] = [await redeem(codes[1]), await redeem(codes[2])];
  const recovered = await enrolAnew();
  await expect(company.call(recovered, pinFactor, second)).rejects.toThrow('ticketExpired');
  await company.call(recovered, pinFactor, third);
  expect(await pinned()).toBe(recovered.factor.id);
  await expect(company.call(await enrolAnew(), pinFactor, third)).rejects.toThrow('secondFactor');
  expect(await company.read.list({collection: auditEntries})).toContainEqual(
    expect.objectContaining({actorId: owner.id, action: 'access:audit.recoveryUsed'}),
  );
});

test('the operator resets a factor: the lost phone and old codes stay out, a new factor pins', async () => {
  expect(await runOperatorCommand('resetSecondFactor', {email: owner.email})).toMatchObject({
    code: 0,
  });
  expect(await pinned()).toBeNull();
  await expect(company.call(owner, pinFactor, {})).rejects.toThrow('secondFactorNeeded');
  await expect(redeem(codes[0])).rejects.toThrow('wrongRecovery');

  const again = await enrolAnew();
  await company.call(again, pinFactor, {});
  expect(await pinned()).toBe(again.factor.id);
});
