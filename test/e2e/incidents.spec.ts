import {incidents} from '../../domain/incidents/records';
import {expect, test} from './support/fixtures';

test('a driver reports offline, and dispatch acknowledges and closes it @comms', async ({
  team,
  openPhone,
}) => {
  const van = await team.addVan('V-7');
  await team.addRoute('CX1', {memberId: team.driver.id, vehicleId: van.id});
  const [phone, desk] = await Promise.all([openPhone(team.driver), openPhone(team.dispatcher)]);
  const startReport = async () => {
    await phone.button('Incidents').click();
    await phone.button('Report an incident').click();
  };
  await startReport();
  await expect(phone.button('Vehicle: V-7')).toBeVisible();

  await phone.setLink('airplane');
  await phone.getByLabel('What happened').fill('A dog caught my sleeve.');
  await phone.button('Add a photo').click();
  await phone.button('Take photo').click();
  await phone.button('Submit report').click();
  await expect(phone.text('This is required.')).toBeVisible();
  await phone.reload();
  await startReport();
  await expect(phone.getByLabel('What happened')).toHaveValue('A dog caught my sleeve.');
  await phone.getByRole('radio', {name: 'Dog'}).click();
  await phone.button('Submit report').click();
  await expect(phone.button(/^Dog/)).toContainText('Waiting');
  await phone.setLink('good');
  await expect(phone.button(/^Dog/)).toContainText('Open');

  await desk.openTab('Work');
  await desk.button('Incidents').click();
  await desk.button(/^Dog.*Rita Ruiz · V-7/).click();
  await expect(desk.button('Photo 1').locator('img')).toBeAttached();
  await desk.button('Acknowledge').click();
  await phone.button(/^Dog/).click();
  await expect(phone.getByRole('group', {name: 'Dev Patel'})).toContainText('Acknowledged');
  await expect(phone.getByRole('group', {name: 'Olga Owens'})).toContainText('Not yet');

  await desk.button('Close incident').click();
  await desk.getByLabel('Note (optional)').fill('Address flagged.');
  await desk.button('Save').click();
  await expect(phone.text('Address flagged.')).toBeVisible();
  await phone.button('Back').click();
  await expect(phone.text('No open incidents')).toBeVisible();
  await phone.getByRole('tab', {name: 'Closed'}).click();
  await expect(phone.button(/^Dog/)).toBeVisible();
  await phone.getByRole('radio', {name: 'Injury'}).click();
  await expect(phone.text('No incidents found')).toBeVisible();
  expect(await team.company.read.list({collection: incidents})).toHaveLength(1);
});

test('dispatch files a report, and the driver named answers it from Today @comms', async ({
  team,
  openPhone,
}) => {
  const [phone, desk] = await Promise.all([openPhone(team.driver), openPhone(team.dispatcher)]);
  await desk.openTab('Work');
  for (const name of ['Incidents', 'Report an incident', /^Driver:/])
    await desk.button(name).click();
  for (const name of ['Rita Ruiz', 'Collision']) await desk.getByRole('radio', {name}).click();
  await desk.getByLabel('What happened').fill('Clipped a mirror.');
  await desk.button('Submit report').click();

  for (const name of ['Incidents to acknowledge: 1', /^Collision/, 'Add a note'])
    await phone.button(name).click();
  await phone.getByRole('textbox', {name: 'Note'}).fill('The other car was moving.');
  await phone.button('Save').click();
  await phone.button('Acknowledge').click();
  await expect(phone.button('Close incident')).toHaveCount(0);

  await desk.button(/^Collision/).click();
  await expect(desk.text('The other car was moving.')).toBeVisible();
  await expect(desk.getByRole('group', {name: 'Rita Ruiz'})).toContainText('Acknowledged');
});
