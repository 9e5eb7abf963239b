import {acknowledgeAs} from '../../dev/sample/acknowledging';
import {members} from '../../domain/access/records';
import {announcements} from '../../domain/announcements/records';
import {expect, test} from './support/fixtures';

test('check 12: the owner sees 2/5 when two of five drivers acknowledge a policy', async ({
  team,
  openPhone,
}) => {
  const {company} = team;
  const [leaver] = await Promise.all(
    ['Ana Alba', 'Bo Berg', 'Cy Cole'].map(name => team.hire(name)),
  );
  const [owner, first, second] = await Promise.all(
    [team.owner, team.driver, team.colleague].map(person => openPhone(person)),
  );

  await owner.openTab('Work');
  await owner.button('Announcements').click();
  await owner.button('New announcement').click();
  await owner.getByLabel('Title').fill('No backing');
  await owner.getByLabel('Message').fill('Park on the street.');
  await owner.getByRole('switch', {name: 'Policy update'}).click();
  await owner.button('Send to the team').click();
  await expect(owner.button(/^No backing/)).toContainText('0/5 drivers acknowledged');

  async function acknowledge(phone, link) {
    await phone.button('Policies to acknowledge: 1').waitFor();
    await phone.setLink(link);
    await phone.button('Policies to acknowledge: 1').click();
    await phone.button(/^No backing/).click();
    await phone.button('Acknowledge').click();
    await expect(phone.text(/^You acknowledged this/)).toBeVisible();
    await phone.button('Back').click();
    await expect(phone.button(/^No backing/)).toContainText('Acknowledged');
    await phone.button('Back').click();
    await expect(phone.text('No shift today')).toBeVisible();
    await expect(phone.button(/^Policies to acknowledge/)).toHaveCount(0);
  }
  await acknowledge(first, 'good');
  await acknowledge(second, 'airplane');
  await expect(owner.button(/^No backing/)).toContainText('1/5');
  await second.setLink('good');
  await expect(owner.button(/^No backing/)).toContainText('2/5 drivers acknowledged');

  const [{id}] = await company.read.list({collection: announcements});
  await acknowledgeAs(company, team.dispatcher, {type: 'announcement', id});
  await owner.button(/^No backing/).click();
  await expect(owner.text('Staff: 1/1')).toBeVisible();
  await expect(owner.getByRole('group', {name: 'Bo Berg'})).toContainText('Not yet');
  await expect(owner.getByRole('group', {name: 'Rita Ruiz'})).toContainText('Acknowledged');
  await owner.button('Remind the 3 still missing').click();
  await expect(owner.text('Reminded 3 people')).toBeVisible();

  await company.change(change => change.update(members, leaver.id, {active: false}));
  await expect(owner.text('2/4 drivers acknowledged')).toBeVisible();
});
