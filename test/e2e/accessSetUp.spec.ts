import {randomUUID} from 'node:crypto';
import {mailTo} from '../support/mail';
import {runOperatorCommand} from '../support/operator';
import {expect, test} from './support/fixtures';
import {
  enrolAuthenticator,
  enterEmail,
  enterPassword,
  openAppLink,
  saveRecoveryCodes,
} from './support/signIn';

const newAddress = name => `${name}-${randomUUID().slice(0, 8)}@test.example`;

test('from an empty project to a driver’s first sign-in @access', async ({
  openPanel,
  openPhone,
}) => {
  const [owner, driver] = [newAddress('owner'), newAddress('driver')];
  const created = await runOperatorCommand('createCompany', {
    name: 'First Light Delivery',
    timezone: 'America/Denver',
    owner: 'Nia Brooks',
    email: owner,
  });
  expect(created).toMatchObject({code: 0});

  const panel = await openPanel();
  await panel.goto((await mailTo(owner))[0].panelLink);
  await expect(panel.text('Confirm your email')).toBeVisible();
  expect(panel.url()).not.toContain('oobCode');
  await enterEmail(panel, owner);
  await enrolAuthenticator(panel);
  expect(await saveRecoveryCodes(panel)).toHaveLength(10);
  await expect(panel.text('0 of 5 done')).toBeVisible();

  await panel.getByRole('link', {name: 'Add details'}).click();
  await panel.getByLabel('Dispatch phone').fill('(303) 555-0100');
  await panel.getByLabel('Station coordinates').fill('Denver');
  await panel.button('Save').click();
  await expect(panel.text('Enter latitude and longitude')).toBeVisible();
  await panel.getByLabel('Station coordinates').fill('39.7392, -104.9903');
  await panel.button('Save').click();
  await expect(panel.text(/^Saved$/)).toBeVisible();

  await panel.getByRole('link', {name: 'People'}).click();
  await panel.button('Add person').click();
  await panel.getByLabel('Full name').fill('Ben Ortiz');
  await panel.getByLabel('Work email').fill(driver);
  await panel.answer('Add');
  await expect(panel.getByRole('row', {name: 'Ben Ortiz'})).toContainText('Invited');
  await panel.getByRole('link', {name: 'Overview'}).click();
  await expect(panel.text('3 of 5 done')).toBeVisible();

  const phone = await openPhone();
  const [{appLink}] = await mailTo(driver);
  await openAppLink(phone, appLink);
  await expect(phone.text('Confirm your email')).toBeVisible();
  await enterEmail(phone, owner);
  await expect(phone.text('sent to a different address')).toBeVisible();
  await enterEmail(phone, driver);
  await expect(phone.text('No shift today')).toBeVisible();
});

test('mail gets someone in without a password, and tells a stranger nothing @access', async ({
  team,
  openPhone,
}) => {
  const phone = await openPhone();
  const stranger = newAddress('stranger');
  for (const email of [stranger, team.driver.email]) {
    await enterEmail(phone, email);
    await enterPassword(phone, 'not-the-password');
    await expect(phone.text("That email and password don't match.")).toBeVisible();
    await phone.button('Forgot or never set a password?').click();
    await expect(phone.text(`If ${email} has an account`)).toBeVisible();
    await phone.button('Back').click();
  }

  await openAppLink(phone, (await mailTo(team.driver.email))[0].appLink);
  await phone.getByLabel('New password').fill('a brand new password');
  await phone.button('Save and sign in').click();
  await expect(phone.getByRole('heading', {name: /, Rita$/})).toBeVisible();

  const second = await openPhone();
  await enterEmail(second, team.colleague.email);
  await second.button('Email me a sign-in link').click();
  await expect(second.text('Check your email')).toBeVisible();
  await openAppLink(second, (await mailTo(team.colleague.email))[0].appLink);
  await expect(second.getByRole('heading', {name: /, Carl$/})).toBeVisible();
});
