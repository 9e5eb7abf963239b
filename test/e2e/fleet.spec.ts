import {members} from '../../domain/access/records';
import {addDays, HOUR} from '../../domain/core/time';
import {inspect, markOn, photosFrom} from '../support/inspections';
import {expect, test} from './support/fixtures';
import {answerFor, loseSignal, openVan, routeWithVan, vanCard} from './support/fleet';
import {tapPush, untilRegistered} from './support/push';

test('failed brakes stop the driver, reach dispatch, and end in a swapped van @fleet', async ({
  team,
  openPhone,
}) => {
  await routeWithVan(team, 'V-1');
  await team.addVan('V-2', {type: 'Step Van'});
  await team.addVan('V-3', {type: 'Cargo Van', status: 'in_repair'});
  await team.addVan('V-4', {type: 'Cargo Van'});
  const office = await openPhone(team.dispatcher);
  const phone = await openPhone(team.driver);
  await untilRegistered(team.company, team.dispatcher);
  await expect(vanCard(phone)).toContainText('V-1');
  await loseSignal(phone);

  await phone.button('Start inspection').click();
  await answerFor(phone, 'Brakes', 'Fail').click();
  await expect(phone.getByRole('alert').filter({hasText: "Don't drive this van"})).toBeVisible();
  await phone.getByLabel("Brakes: What's wrong?").fill('Pedal sinks');
  await phone.button('Submit inspection').click();
  await expect(phone.getByRole('heading', {name: "Don't drive this van"})).toBeVisible();
  await phone.button('Call dispatch').click();
  await expect.poll(() => phone.openedLink()).toBe('tel:+13125550199');
  await phone.button('Done').click();
  await expect(vanCard(phone)).toContainText("Don't drive this van");
  await phone.setLink('good');

  await tapPush(office, "Van V-1 isn't safe to drive");
  await expect(office.getByRole('group', {name: 'Brakes'})).toContainText('Pedal sinks');
  await office.button('Ground this van').click();
  await expect(office.getByLabel('Reason')).toHaveValue('Failed inspection: Brakes');
  await office.getByLabel('Reason').clear();
  await office.answer('Save');
  await expect(office.text('This is required.')).toBeVisible();
  await office.getByLabel('Reason').fill('Tow truck called');
  await office.answer('Save');
  await expect(vanCard(phone)).toContainText('It is out of service');

  await expect(office.text('Route CX7 needs another van')).toBeVisible();
  await office.button('Swap to V-4').click();
  await expect(vanCard(phone)).toContainText('V-4');
  await expect(vanCard(phone)).not.toContainText("Don't drive");
  await expect(phone.button('Start inspection')).toBeVisible();
  await expect(office.text('Route CX7 needs another van')).toBeHidden();

  await office.button('Close defect').click();
  await office.getByLabel('What was done?').fill('New master cylinder');
  await office.answer('Close defect');
  await office.getByRole('radio', {name: 'Defects'}).click();
  await expect(office.getByRole('group', {name: 'Brakes'})).toHaveText([
    /Closed by Dev Patel.*New master cylinder/,
  ]);
  await office.getByRole('radio', {name: 'Status'}).click();
  await expect(office.text('Set by Dev Patel')).toBeVisible();
});

test('a van and a checklist made in the panel reach a driver @fleet', async ({
  team,
  openPanel,
  openPhone,
}) => {
  const panel = await openPanel(team.dispatcher, '/vans');
  await expect(panel.text('No vans yet')).toBeVisible();
  await panel.button('Add van').click();
  await panel.getByLabel('Label').fill('Blue 7');
  await panel.getByLabel('VIN').fill('123');
  await panel.answer('Save');
  await expect(panel.text('A VIN has 17 letters and digits.')).toBeVisible();
  await panel.getByLabel('VIN').fill('1ftbr1c82mka00001');
  await panel.answer('Save');
  await panel.button('Edit Blue 7').click();
  await panel.getByLabel('Plate', {exact: true}).fill('abc 123');
  await panel.getByRole('combobox', {name: 'Type'}).fill('Cargo Van');
  await panel.answer('Save');
  await expect(
    panel.getByRole('row', {name: 'Blue 7 Cargo Van ABC 123 1FTBR1C82MKA00001'}),
  ).toBeVisible();

  await panel.getByRole('link', {name: 'Inspection checklist'}).click();
  await panel.getByRole('group', {name: 'Horn'}).getByLabel('Remove').click();
  await panel.button('Add item').click();
  await panel.button('Save').click();
  await expect(panel.text('Say what the driver should check.')).toBeVisible();
  await panel.getByLabel('What to check').fill('Seat belt');
  const added = panel.getByRole('group', {name: 'Seat belt'});
  await added.getByLabel('Critical').check();
  await added.getByLabel('Move up').click();
  await panel.button('Save').click();
  await expect(panel.text('Not saved yet')).toBeHidden();

  const phone = await openPhone(team.driver);
  await loseSignal(phone);
  await phone.button('Start inspection').click();
  await phone.button('Choose a van').click();
  await phone.getByRole('radio', {name: 'Blue 7'}).click();
  await expect(phone.getByRole('radiogroup').nth(8)).toHaveAccessibleName('Seat belt');
  await expect(answerFor(phone, 'Horn', 'Pass')).toBeHidden();
  await answerFor(phone, 'Seat belt', 'Fail').click();
  await expect(phone.text("Don't drive this van")).toBeVisible();
});

test('damage is traced, printed for a claim, and leaves the diagram once repaired @fleet', async ({
  team,
  openPanel,
  openPhone,
}) => {
  const {company, driver, colleague, dispatcher} = team;
  const van = await team.addVan('V-1');
  const [before, between] = [addDays(company.today, -2), addDays(company.today, -1)];
  await team.addRoute('CX3', {date: between, memberId: colleague.id, vehicleId: van.id});
  await inspect(company, driver, van, {
    phase: 'post',
    date: before,
    submittedAt: Date.now() - 48 * HOUR,
    photos: photosFrom('left'),
  });
  await inspect(company, driver, van, {
    photos: photosFrom('left'),
    damageMarks: [markOn('left', 'Deep scrape')],
  });

  const panel = await openPanel(dispatcher, '/damage');
  await panel.getByRole('link', {name: 'Deep scrape'}).click();
  await expect(panel.button('Print')).toBeEnabled();
  await panel.emulateMedia({media: 'print'});
  await expect(panel.getByRole('img', {name: /Last photo before|When it was found/})).toHaveCount(
    2,
  );
  await expect(panel.getByRole('row', {name: 'Carl Chen Route CX3'})).toBeVisible();
  await expect(panel.getByRole('button')).toHaveCount(0);

  const office = await openPhone(dispatcher);
  await openVan(office, 'V-1');
  await office.button(/Deep scrape/).click();
  await expect(office.text('Carl Chen')).toBeVisible();
  await office.button('Mark as repaired').click();
  await office.getByLabel('What was done?').fill('Panel repainted');
  await office.answer('Mark as repaired');
  await expect(office.text('Closed by Dev Patel')).toBeVisible();
  await office.button('Back').click();
  await office.getByRole('radio', {name: 'Damage'}).click();
  await expect(office.button(/Deep scrape/)).toHaveText([/Panel repainted/]);
  await expect(office.text('Known damage')).toBeHidden();
});

test('an inspection that arrives after a deactivation waits for review @fleet', async ({
  team,
  openPhone,
}) => {
  const {company, driver} = team;
  await company.change(change =>
    change.update(members, driver.id, {active: false, deactivatedAt: Date.now()}),
  );
  await inspect(company, driver, await team.addVan('V-1'), {submittedAt: Date.now() - HOUR});

  const office = await openPhone(team.dispatcher);
  await openVan(office, 'V-1');
  await office.button(/Rita Ruiz.*Needs review/).click();
  await office.button('Mark as reviewed').click();
  await expect(office.text('Reviewed by Dev Patel')).toBeVisible();
  await office.button('Back').click();
  await expect(office.button(/Rita Ruiz/)).not.toContainText('Needs review');
});
