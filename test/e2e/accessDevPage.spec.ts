import {randomUUID} from 'node:crypto';
import {originOf} from '../../dev/stack/ports';
import {addPeople} from '../../functions/src/access/addPeople';
import {expect, test} from './support/fixtures';

test('the dev page signs in as anyone, without a password or with two-factor', async ({
  team,
  openBrowser,
}) => {
  const tag = randomUUID().slice(0, 6);
  await team.hire(`Mo ${tag}`, 'manager');
  await addPeople(team.company.server, team.company.orgId, [
    {displayName: `Ida ${tag}`, email: `ida-${tag}@test.example`, role: 'driver'},
  ]);
  const page = await openBrowser({viewport: {width: 1400, height: 900}});
  await page.goto(originOf('phone'));
  const choose = async name => {
    await page.getByRole('combobox', {name: 'Sign in as'}).fill(name);
    await page.getByRole('option', {name}).click();
  };

  await choose(`Ida ${tag}`);
  await expect(page.getByText('has no password yet')).toBeVisible();
  await page.getByRole('link', {name: 'On the phone'}).click();
  const phone = page.frameLocator('iframe');
  await phone.getByRole('button', {name: 'Not now'}).click();
  await expect(phone.getByRole('heading', {name: /, Ida$/})).toBeVisible();

  await choose(`Mo ${tag}`);
  await expect(page.getByText(/Two-factor code: \d{6}/)).toBeVisible();
  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', {name: 'In the panel'}).click();
  await expect((await opened).getByRole('heading', {name: 'Overview'})).toBeVisible();
});
