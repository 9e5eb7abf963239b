import {randomUUID} from 'node:crypto';
import {createUserWithEmailAndPassword, signInWithEmailAndPassword} from 'firebase/auth';
import {startHeadlessPhone, until} from '../../../dev/headless/headlessPhone';
import {PASSWORD} from '../../../dev/project';
import {localServer} from '../../../dev/stack/localServer';
import {openMailLink, sendMail} from '../../../src/services/account/mail';
import {liveUid, Session} from '../../../src/services/account/session';
import {createMemoryStore} from '../../../src/services/data/memoryStore';
import {mailTo} from '../../support/mail';
import {runOperatorCommand} from '../../support/operator';
import {createTeam} from '../../support/team';

let phone;
beforeEach(() => void (phone = startHeadlessPhone()));
afterEach(() => phone.quit());

async function mailedLink(email) {
  await sendMail(phone, {kind: 'link', email, language: 'en', opens: 'phone'});
  return (await mailTo(email))[0].appLink;
}

test('nobody signs themselves up, by password or by link', async () => {
  const email = `${randomUUID()}@test.example`;
  await expect(createUserWithEmailAndPassword(phone.session.auth, email, PASSWORD)).rejects.toThrow(
    'issued by your company',
  );
  await expect(openMailLink(phone.session, await mailedLink(email))).rejects.toThrow('noAccount');
  expect((await localServer().auth.getUsers([{email}])).users).toEqual([]);
});

test('a link works once, and doesn’t stand in for the second factor', async () => {
  const {driver, owner} = await createTeam();
  await openMailLink(phone.session, await mailedLink(owner.email));
  expect(phone.session.prompt.get().step).toBe('code');
  expect(liveUid(phone.session.state.get())).toBeNull();

  const link = await mailedLink(driver.email);
  await openMailLink(phone.session, link);
  expect(liveUid(phone.session.state.get())).toBe(driver.uid);
  await phone.session.signOut();
  await mailedLink(driver.email);
  await expect(openMailLink(phone.session, link)).rejects.toThrow('linkExpired');
});

test('a sign-out that Auth never finished holds at the next start', async () => {
  const {driver} = await createTeam();
  const {auth} = phone.session;
  await signInWithEmailAndPassword(auth, driver.email, PASSWORD);
  const storage = createMemoryStore();
  await storage.setItem('who', '"leaving"');

  const restarted = new Session(auth, storage, console.error);
  const phases = [];
  restarted.state.subscribe(({phase}) => phases.push(phase));
  const stop = restarted.start();
  await until(async () => (await storage.getItem('who')) === null);
  stop();
  expect(phases).toEqual(['signedOut']);
  expect(auth.currentUser).toBeNull();
});

test('the operator is told what is wrong with a command', async () => {
  const {code, output} = await runOperatorCommand('createCompany', {
    name: 'Parcel',
    timezone: 'Central',
    email: 'nobody',
  });
  expect(code).toBe(1);
  expect(output).toContain('--timezone: Choose a time zone');
  expect(output).toContain('--owner: This is required.');
  expect(output).toContain('--email: Enter an email address');
});
