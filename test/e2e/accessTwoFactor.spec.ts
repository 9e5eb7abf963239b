import {expect, test} from './support/fixtures';
import {
  enrolAuthenticator,
  enterCode,
  openSettings,
  saveRecoveryCodes,
  signIn,
  signOut,
} from './support/signIn';

test('check 8: an owner without two-factor must enrol before reaching Home @access', async ({
  team,
  openPhone,
}) => {
  const owner = await team.hire('Nora Ellis', 'owner', {enrolled: false});
  const phone = await openPhone(owner);
  await expect(phone.getByRole('heading', {name: 'Set up two-factor'})).toBeVisible();
  await phone.reload();
  await expect(phone.getByRole('img', {name: 'QR code'})).toBeVisible();
  await expect(phone.getByRole('tab')).toHaveCount(0);

  await phone.button('Open in authenticator').click();
  expect(await phone.openedLink()).toMatch(/^otpauth:\/\/totp\/Vanward:owner-\w+(%40|@)test/);
  await enterCode(phone, '000000');
  await expect(phone.text("That code isn't right")).toBeVisible();
  const authenticator = await enrolAuthenticator(phone);
  expect(new Set(await saveRecoveryCodes(phone)).size).toBe(10);

  await openSettings(phone);
  await signOut(phone);
  await signIn(phone, owner);
  await enterCode(phone, authenticator.generate());
  await expect(phone.getByRole('tab', {name: 'Work'})).toBeVisible();
});

test('check 9: after an owner regenerates recovery codes, an old one is refused @access', async ({
  team,
  openPhone,
  openPanel,
}) => {
  const panel = await openPanel(team.owner);
  await panel.button('Account of Olga Owens').click();
  await panel.getByRole('menuitem', {name: 'New recovery codes'}).click();
  await panel.answer('Generate');
  const [oldCode] = await saveRecoveryCodes(panel);
  await panel.close();

  const phone = await openPhone(team.owner);
  await openSettings(phone);
  await phone.button(/New recovery codes/).click();
  await phone.answer('Generate');
  const [newCode] = await saveRecoveryCodes(phone);
  await signOut(phone);

  await signIn(phone, {email: team.owner.email});
  await phone.button('Use a recovery code').click();
  await phone.getByLabel('Recovery code').fill(oldCode);
  await phone.button('Use this code').click();
  await expect(phone.text('the code no longer works')).toBeVisible();
  await expect(phone.getByRole('tab')).toHaveCount(0);

  await phone.getByLabel('Recovery code').fill(newCode.toLowerCase());
  await phone.button('Use this code').click();
  await enrolAuthenticator(phone);
  await saveRecoveryCodes(phone);
  await expect(phone.getByRole('tab', {name: 'Work'})).toBeVisible();
});
