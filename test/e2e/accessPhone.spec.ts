import {LocalCompany} from '../../dev/sample/localCompany';
import {phones} from '../../domain/access/records';
import {availability} from '../../domain/schedule/availability';
import {addPeople} from '../../functions/src/access/addPeople';
import {expect, test} from './support/fixtures';
import {enterPassword, openSettings, signIn, signOut, turnOnBiometrics} from './support/signIn';

const greeting = (phone, name) => phone.getByRole('heading', {name: new RegExp(`, ${name}$`)});
const setDisabled = ({company, driver}, disabled) =>
  company.server.auth.updateUser(driver.uid, {disabled});

async function leave(phone) {
  await openSettings(phone);
  await signOut(phone);
}

test('biometric unlock outlives a sign-out, and nothing else that should end it @access', async ({
  team,
  openPhone,
}) => {
  const phone = await openPhone(team.driver, {settings: {sensor: 'accepts'}});
  const unlock = phone.button('Unlock with fingerprint');
  const keychain = () => phone.evaluate(() => Object.keys(localStorage).join());
  await turnOnBiometrics(phone);
  await leave(phone);
  await phone.reload();

  await phone.configure({sensor: 'rejects'});
  await unlock.click();
  await expect(phone.text("didn't confirm")).toBeVisible();
  expect(await keychain()).not.toContain('authUser');
  await phone.configure({sensor: 'accepts'});
  await unlock.click();
  await expect(phone.text('No shift today')).toBeVisible();
  await leave(phone);

  const endings = {
    async 'changed fingerprints'() {
      await phone.configure({sensor: 'changed'});
      await unlock.click();
      await expect(phone.text('no longer works')).toBeVisible();
      await phone.configure({sensor: 'accepts'});
    },
    async 'an expired session'() {
      await setDisabled(team, true);
      await unlock.click();
      await expect(unlock).toBeHidden();
      await setDisabled(team, false);
    },
    async 'forgetting the device'() {
      await phone.button('Forget this device').click();
      await phone.answer('Forget');
    },
    async 'another user'() {
      await signIn(phone, team.colleague);
      await phone.button('Not now').click();
      await leave(phone);
    },
  };
  for (const [name, end] of Object.entries(endings)) {
    await end();
    await expect(unlock, name).toBeHidden();
    expect(await keychain(), name).not.toContain('biometricItem');
    await signIn(phone, team.driver);
    await turnOnBiometrics(phone);
    await leave(phone);
  }
});

test('on a shared phone, unsent work waits for its own user @access', async ({team, openPhone}) => {
  await team.addRoute('CX12', {memberId: team.driver.id});
  const sent = () => team.company.read.list({collection: availability});
  const phone = await openPhone(team.driver);
  await expect(phone.text('CX12')).toBeVisible();
  await phone.openTab('Schedule');
  await phone.openTab('Availability');
  const unavailable = phone.getByRole('radio', {name: /Unavailable/, disabled: false}).last();
  await unavailable.waitFor();
  await phone.setLink('airplane');
  await unavailable.click();

  await openSettings(phone);
  await phone.button('Sign out').click();
  await expect(phone.getByRole('dialog')).toContainText(/been sent/);
  await phone.answer('Sign out');
  await expect(phone.getByLabel('Work email')).toBeVisible();
  await phone.setLink('good');

  await signIn(phone, team.colleague);
  await expect(phone.text('No shift today')).toBeVisible();
  await phone.openTab('Work');
  await phone.button('Unsent').click();
  await expect(phone.text('Everything is sent')).toBeVisible();
  await phone.button('Back').click();
  await leave(phone);
  expect(await sent()).toEqual([]);

  await signIn(phone, team.driver);
  await expect.poll(sent).toMatchObject([{ownerUid: team.driver.uid}]);
});

test('an expired session stays readable until its user signs in again @access', async ({
  team,
  openPhone,
}) => {
  await team.addRoute('CX12', {memberId: team.driver.id});
  const phone = await openPhone(team.driver);
  await expect(phone.text('CX12')).toBeVisible();
  await setDisabled(team, true);
  await phone.reload();

  await phone.button('Sign in again').click();
  await enterPassword(phone);
  await expect(phone.text("don't match")).toBeVisible();
  await phone.button('Back').click();
  await expect(phone.text('CX12')).toBeVisible();

  await setDisabled(team, false);
  await phone.button('Sign in again').click();
  await enterPassword(phone);
  await expect(greeting(phone, 'Rita')).toBeVisible();
  await expect(phone.text('Your session has ended')).toBeHidden();
});

test('an open app follows permissions, a second company and a deactivation @access', async ({
  team,
  openPhone,
  openPanel,
}) => {
  const {driver, company} = team;
  await team.addRoute('CX12', {memberId: driver.id});
  const phone = await openPhone(driver);
  await expect(phone.text('CX12')).toBeVisible();
  const routeIsSaved = async () =>
    JSON.stringify(await phone.context().storageState({indexedDB: true})).includes('STG.A1');

  const panel = await openPanel(team.owner, '/permissions');
  for (const [level, visible] of [
    ['No access', false],
    ['View own', true],
  ]) {
    await panel.getByLabel('Dispatch: Driver').selectOption({label: level});
    await panel.button('Save').click();
    await expect(panel.button('Save')).toBeHidden();
    await expect(phone.text('CX12')).toBeVisible({visible});
    await expect.poll(routeIsSaved).toBe(visible);
  }

  const second = await LocalCompany.create({name: 'Mesa Last Mile', timezone: 'America/Phoenix'});
  await addPeople(second.server, second.orgId, [
    {displayName: 'Rita Ruiz', email: driver.email, role: 'dispatcher'},
  ]);
  await openSettings(phone);
  await phone.getByRole('switch', {name: 'Hide my phone number'}).click();
  await expect.poll(() => company.read.get(phones, driver.id)).toMatchObject({hidden: true});
  await phone.button(/Switch company/).click();
  await phone.getByRole('radio', {name: 'Mesa Last Mile'}).click();
  await openSettings(phone);
  await expect(phone.getByText('CX12')).toHaveCount(0);
  await phone.button(/Switch company/).click();
  await phone.getByRole('radio', {name: 'Test Parcel'}).click();
  await expect(phone.text('CX12')).toBeVisible();

  await panel.getByRole('link', {name: 'People'}).click();
  await panel.getByLabel('Search').fill('rita');
  await panel.button('More for Rita Ruiz').click();
  await panel.getByRole('menuitem', {name: 'Deactivate'}).click();
  await panel.answer('Deactivate');
  await expect(phone.text('You no longer have access to Test Parcel')).toBeVisible();
  await phone.openTab('Work');
  await expect(phone.text('Mesa Last Mile').last()).toBeVisible();
  await expect(phone.getByText('CX12')).toHaveCount(0);
  await expect.poll(routeIsSaved).toBe(false);

  await panel.text('Deactivated (1)').click();
  await panel.button('More for Rita Ruiz').click();
  await panel.getByRole('menuitem', {name: 'Rehire'}).click();
  await panel.answer('Rehire');
  await expect(panel.text('Rita Ruiz was rehired')).toBeVisible();
  await leave(phone);
  await signIn(phone, driver);
  await phone.button(/Test Parcel\s*Driver/).click();
  await expect(phone.text('No shift today')).toBeVisible();

  await panel.getByRole('link', {name: 'Audit log'}).click();
  await panel.getByRole('combobox', {name: 'Who'}).fill('olga');
  await panel.keyboard.press('Enter');
  await expect(panel.getByRole('row', {name: 'Deactivated Rita Ruiz'})).toBeVisible();
  await expect(panel.text('Set Dispatch to “No access” for the Driver role')).toBeVisible();
});
