import {announcements} from '../../domain/announcements/records';
import {expect, test} from './support/fixtures';

test('an action whose reply was lost happens once when it is sent again', async ({
  team,
  openPhone,
}) => {
  const phone = await openPhone(team.owner);
  let cut = false;
  await phone.route('**/api', async route => {
    if (cut || !route.request().postData().includes('sendAnnouncement')) return route.continue();
    cut = true;
    await route.fetch();
    await route.abort();
  });
  await phone.openTab('Work');
  await phone.button('Announcements').click();
  await phone.button('New announcement').first().click();
  await phone.getByLabel('Title').fill('Ice');
  await phone.getByLabel('Message').fill('Slow down.');

  await phone.button(/^Send/).click();
  await expect(phone.text(/safe to try again/)).toBeVisible();
  await phone.button(/^Send/).click();
  await expect(phone.getByLabel('Message')).toBeHidden();
  expect(await team.company.read.list({collection: announcements})).toHaveLength(1);
});
