import {members, phones} from '../../domain/access/records';
import {addDays} from '../../domain/core/time';
import {callOut} from '../../domain/dispatch/callables';
import {routes} from '../../domain/dispatch/routes';
import {vehicles} from '../../domain/fleet/vehicles';
import {newShift, shiftIdOf, shifts} from '../../domain/schedule/shifts';
import {expect, test} from './support/fixtures';
import {expectPush, untilRegistered} from './support/push';

const card = (page, name) => page.getByRole('group', {name, exact: true});
const choose = (page, name) => page.getByRole('dialog').getByRole('radio', {name}).click();

test('check 6: a replacement takes over a called-out driver’s route @dispatch', async ({
  team,
  openPhone,
}) => {
  const {company, driver, colleague} = team;
  const van = await team.addVan('V-7');
  await team.hire('Abe Adams');
  await team.addRoute('CX12', {memberId: driver.id, vehicleId: van.id});
  await company.change(change =>
    change.set(
      shifts,
      newShift({memberId: colleague.id, date: company.today, start: '09:00', kind: 'standby'}),
    ),
  );
  const [board, cover] = await Promise.all([openPhone(team.dispatcher), openPhone(colleague)]);
  await expect(cover.text("You're on standby")).toBeVisible();
  await untilRegistered(company, colleague);

  await board.button(/^CX12/).click();
  await board.button('Mark as called out').click();
  await choose(board, 'Sick');
  await board.button('Log call-out').click();
  await expect(board.button(/this week/)).toHaveText([/Carl Chen10 h.*Standby/, /Abe Adams/]);
  await board.button(/^Carl Chen/).click();
  await board.answer('Assign');

  await expect(card(cover, 'Route: CX12')).toBeVisible();
  await expectPush(cover, "You're covering CX12");
  await expect(board.button('Van: V-7')).toBeVisible();
  await board.button('Back').click();
  await expect(card(board, 'Call-out: Rita Ruiz')).toContainText(/Replaced.*Covered by Carl Chen/);
  await expect(card(board, 'CX12').getByLabel('Seen by the driver')).toBeVisible();

  await board.button('Undo').click();
  await board.answer('Undo');
  await expect(card(board, 'CX12')).toContainText('Rita Ruiz');
  await expect(cover.text("You're on standby")).toBeVisible();
});

test('a driver calls out: refused offline, then sent and undone @dispatch', async ({
  team,
  openPhone,
}) => {
  await team.addRoute('CX3', {memberId: team.driver.id});
  const [board, phone] = await Promise.all([openPhone(team.dispatcher), openPhone(team.driver)]);
  await phone.button("Can't make your shift?").click();
  await choose(phone, 'No ride');
  await phone.getByLabel('Note (optional)').fill('Flat tire');
  await phone.answer('Close');
  await phone.answer('Keep editing');

  await phone.setLink('airplane');
  await expect(phone.button('Call dispatch')).toBeVisible();
  await phone.button('Send call-out').click();
  await expect(phone.text('The call-out was not sent')).toBeVisible();
  await phone.button('Call dispatch').click();
  expect(await phone.openedLink()).toBe('tel:+13125550199');

  await phone.setLink('good');
  await phone.button('Send call-out').click();
  await expect(phone.text("You're called out today")).toBeVisible();
  await expect(card(board, 'Call-out: Rita Ruiz')).toContainText(/CX3.*No ride.*Flat tire/);

  await phone.button('I can work after all').click();
  await phone.answer('Undo');
  await expect(card(phone, 'Route: CX3')).toBeVisible();
  await expect(card(board, 'Call-out: Rita Ruiz')).toBeHidden();
});

test('the roster calls drivers, and the slower of two dispatchers is told who covers @dispatch', async ({
  team,
  openPhone,
}) => {
  const {company, driver, colleague} = team;
  await team.hire('Zoë Zamora', 'driver', {phone: '+13125550142'});
  await team.addRoute('CX3', {memberId: driver.id});
  await company.change(change => {
    change.update(members, colleague.id, {phoneHidden: true});
    change.update(phones, colleague.id, {number: '+13125550143', hidden: true});
  });
  await company.call(driver, callOut, {
    memberId: driver.id,
    date: company.today,
    reason: 'sick',
    note: '',
  });
  const [slow, quick] = await Promise.all([
    openPhone(team.dispatcher),
    openPhone(await team.hire('Dot Quinn', 'dispatcher')),
  ]);

  await slow.button('Roster').click();
  await slow.button('Call Zoë Zamora').click();
  expect(await slow.openedLink()).toBe('tel:+13125550142');
  await expect(card(slow, 'Carl Chen')).toContainText('Number hidden');
  await expect(slow.button('Call Carl Chen')).toBeHidden();
  await expect(slow.button('Message Carl Chen')).toBeVisible();
  await slow.getByRole('searchbox').fill('zoe');
  await expect(card(slow, 'Carl Chen')).toBeHidden();
  await expect(card(slow, 'Zoë Zamora')).toBeVisible();
  await slow.button('Find replacement').click();
  await slow.button(/^Zoë Zamora/).click();

  await quick.button('Find replacement').click();
  await quick.button(/^Carl Chen/).click();
  await quick.answer('Assign');
  await expect(card(quick, 'CX3')).toContainText('Carl Chen');

  await slow.answer('Assign');
  await expect(slow.text('Carl Chen is already covering this shift.')).toBeVisible();
});

test('a dispatcher swaps a grounded van, trades drivers and adds an extra @dispatch', async ({
  team,
  openPhone,
}) => {
  const {company, driver, colleague} = team;
  const van = await team.addVan('V-1', {type: 'Step Van'});
  await team.addVan('V-2', {type: 'Large Van'});
  const spare = await team.addVan('V-3', {type: 'Step Van'});
  await team.addRoute('CX1', {memberId: driver.id, seenById: driver.id, vehicleId: van.id});
  await team.addRoute('CX2', {memberId: colleague.id});
  const board = await openPhone(team.dispatcher);

  await company.change(change => change.update(vehicles, van.id, {status: 'grounded'}));
  await expect(card(board, 'CX1')).toContainText('Van is out');
  await board.button('Swap to V-3').click();
  await company.change(change => {
    change.update(vehicles, spare.id, {lastPreRoute: {date: company.today, memberId: driver.id}});
    change.update(shifts, shiftIdOf(driver.id, company.today), {clockedInAt: Date.now()});
  });
  await expect(board.text('1 of 2 ready')).toBeVisible();

  await board.button(/^CX2/).click();
  await board.button('Driver: Carl Chen').click();
  await choose(board, 'Rita Ruiz');
  await board.answer('Swap');
  await expect(board.button('Driver: Rita Ruiz')).toBeVisible();
  await board.button('Edit route').click();
  await board.getByLabel('Staging').fill('STG.B2');
  await board.button('Save').click();
  await expect(board.button('Edit route')).toBeVisible();
  await board.button('Back').click();
  await expect(card(board, 'CX1')).toContainText('Carl Chen');
  await expect(card(board, 'CX2')).toContainText('STG.B2');

  await board.button('Next day').click();
  await expect(board.text('No routes on this day')).toBeVisible();
  await board.button('Add a route').first().click();
  await board.getByLabel('Route code').fill('rx9');
  await board.getByRole('switch', {name: 'Extra route'}).click();
  await board.pickDate('Departure', '12:30');
  await board.button('Save').click();
  await expect(board.text('Unassigned extras')).toBeVisible();
  await board.button(/^RX9/).click();
  await board.button('Remove this route').click();
  await board.answer('Remove');
  await expect(board.text('No routes on this day')).toBeVisible();
});

test('at 23:30 the board keeps the company’s day on a phone that is in tomorrow @dispatch', async ({
  team,
  openPhone,
}) => {
  await team.addRoute('CX5', {date: '2026-03-07', standUpTime: '23:50', memberId: team.driver.id});
  await team.addRoute('CX6', {date: '2026-03-08', standUpTime: '04:00', memberId: team.driver.id});
  const board = await openPhone(team.dispatcher, {timezoneId: 'Asia/Tokyo'});
  await expect(board.text('No routes on this day')).toBeVisible();

  await board.clock.setFixedTime('2026-03-07T23:30-06:00');
  await expect(board.button('Day: Today · Sat, Mar 7')).toBeVisible();
  await expect(board.text('Stand-up in 20 min')).toBeVisible();

  // The clocks go forward at 02:00.
  await board.clock.setFixedTime('2026-03-08T01:00-06:00');
  await expect(card(board, 'CX6')).toBeVisible();
  await expect(board.text('Stand-up in 2 h')).toBeVisible();
});

test('an owner staffs and edits a day’s routes in the panel @dispatch', async ({
  team,
  openPanel,
}) => {
  const date = addDays(team.company.today, 1);
  const van = await team.addVan('V-1', {type: 'Step Van'});
  await team.addVan('V-2', {type: 'Large Van'});
  const route = await team.addRoute('CX1', {date});
  await team.addRoute('CX2', {date, serviceType: 'Large Van'});
  const panel = await openPanel(team.owner, `/routes?date=${date}`);
  const seat = name => panel.getByRole('combobox', {name});

  for (const [name, option] of [
    ['Driver for CX1', 'Rita Ruiz'],
    ['Van for CX1', 'V-1'],
  ]) {
    await seat(name).click();
    await panel.getByRole('option', {name: option}).click();
    await expect(panel.text(`${option} is on CX1`)).toBeVisible();
  }
  await panel.button('Give 1 route a free van').click();
  await expect(seat('Van for CX2')).toHaveValue('V-2');

  await seat('Van for CX2').click();
  await panel.getByRole('option', {name: 'V-1'}).click();
  await panel.answer('Cancel');
  await expect(seat('Van for CX2')).toHaveValue('V-2');

  await panel.button('Edit CX1').click();
  await panel.getByLabel('Packages').fill('many');
  await panel.button('Save').click();
  await expect(panel.text('Enter a whole number')).toBeVisible();
  await panel.getByLabel('Packages').fill('312');
  await panel.button('Save').click();
  await expect(panel.text('312 packages')).toBeVisible();
  const stored = await team.company.read.require(routes, route.id);
  expect(stored).toMatchObject({memberId: team.driver.id, vehicleId: van.id});
  expect(stored.sources).toEqual({memberId: 'hand', vehicleId: 'hand', packageCount: 'hand'});
});
