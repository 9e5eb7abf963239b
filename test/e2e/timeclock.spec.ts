import {readFile} from 'node:fs/promises';
import {addDays, instantOf, weekStartOf} from '../../domain/core/time';
import {inspections, newInspection} from '../../domain/fleet/inspections';
import {shiftIdOf, shifts} from '../../domain/schedule/shifts';
import {getPoster} from '../../domain/timeclock/callables';
import {punches} from '../../domain/timeclock/punches';
import {punchDay} from '../support/punching';
import {expect, test} from './support/fixtures';
import {sheetsPrinted} from './support/sheetsPrinted';

const work = async ({company, owner}, person, date, times) =>
  punchDay(company, person, {date, code: (await company.call(owner, getPoster, {})).value}, times);

test('@timeclock from an offline scan to the export', async ({team, openPhone, openPanel}) => {
  const {company} = team;
  const driver = await team.hire('=Nina Cruz', 'driver', {payrollId: 'P-77'});
  await team.addRoute('CX4', {memberId: driver.id});
  const shift = () => company.read.require(shifts, shiftIdOf(driver.id, company.today));
  const phone = await openPhone(driver, {settings: {codeInView: 'wrongCode'}});
  await expect(phone.button(/^Not clocked in/)).toBeVisible();

  await phone.setLink('airplane');
  await phone.openTab('Time clock');
  await phone.button('Clock in').click();
  await expect(phone.text("That isn't this station's code")).toBeVisible();
  await phone.configure({codeInView: 'stationPoster'});
  await expect(phone.text('Clock-in recorded at')).toBeVisible();
  await expect(phone.text('Not sent yet')).toBeVisible();

  await phone.button('Clock in instead').click();
  await expect(phone.getByRole('dialog')).toBeVisible();
  await expect(phone.getByRole('dialog')).toBeHidden();
  await phone.reload();
  await expect(phone.button(/^On the clock/)).toBeVisible();

  await phone.setLink('good');
  await expect.poll(async () => (await shift()).clockedInAt).not.toBeNull();
  expect(await company.read.list({collection: punches})).toHaveLength(1);

  await phone.openTab('Time clock');
  await phone.button('Start meal break').click();
  await phone.button('End meal break').click();
  await phone.button('Clock out').click();
  await expect(phone.getByRole('alert')).toHaveText(/Clock-out recorded.*on your timecard/);
  await expect.poll(async () => (await shift()).status).toBe('completed');

  const panel = await openPanel(team.owner, '/timecards');
  await expect(panel.button('=Nina Cruz')).toBeVisible();
  await panel.button('Export CSV').click();
  await panel.getByRole('menuitem', {name: 'By punch'}).click();
  const download = panel.waitForEvent('download');
  await panel.answer('Export anyway');
  const [, ...lines] = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  expect(lines.map(line => line.split(',').slice(0, 4).join())).toEqual(
    ['Clock-in', 'Meal start', 'Meal end', 'Clock-out'].map(
      type => `P-77,"'=Nina Cruz",${company.today},${type}`,
    ),
  );
});

test('@timeclock a forgotten clock-out doesn’t block the next shift', async ({team, openPhone}) => {
  const {company, driver} = team;
  const date = addDays(company.today, -2);
  await work(team, driver, date, {in: '09:25', mealStart: '14:00', mealEnd: '14:30'});
  const fields = newInspection({
    vehicleId: (await team.addVan('V1')).id,
    date,
    phase: 'post',
    submittedAt: instantOf(date, '19:12', company.timezone),
  });
  await company.arrive(driver, {collection: inspections, fields});

  const phone = await openPhone(driver, {settings: {denied: ['camera']}});
  await phone.button(/^Missed clock-out/).click();
  await phone.button('Clock in').click();
  await phone.button('Open settings').click();
  await expect.poll(phone.openedLink).toBe('app-settings:');
  await phone.answer('Close');

  await phone.configure({denied: []});
  await phone.button('Clock in').click();
  await phone.button('The station poster').click();
  await expect(phone.getByRole('alert')).toContainText('Already clocked in');
  await phone.button('I forgot to clock out').click();
  await expect(phone.button('Time you left: 7:12 PM')).toBeVisible();
  await phone.pickDate('Time you left', '12:00');
  await phone.button('Send to manager').click();
  await expect(phone.text('Choose a time between')).toBeVisible();
  await phone.pickDate('Time you left', '19:20');
  await phone.button('Send to manager').click();
  await expect(phone.text('Clock-in recorded at')).toBeVisible();

  await phone.button(/^My hours/).click();
  if (date < weekStartOf(company.today, 0)) await phone.button('Previous week').click();
  await expect(phone.text('Correction requested')).toBeVisible();
  await expect(phone.getByRole('group', {name: 'Stated clock-out, 7:20 PM'})).toBeVisible();
});

test('@timeclock a manager settles and locks a week, and a late punch is held', async ({
  team,
  openPanel,
  openPhone,
}) => {
  const {company, driver} = team;
  const monday = addDays(weekStartOf(company.today, 0), -6);
  await work(team, team.colleague, monday, {in: '09:00', out: '13:00'});
  await work(team, driver, monday, {in: '17:00'});

  const panel = await openPanel(team.owner, '/timecards');
  await panel.button(/^Week of/).click();
  await expect(panel.getByRole('row').nth(1)).toContainText('Rita RuizMissing clock-out');
  await panel.button('Rita Ruiz').click();
  await panel.button('Add it').click();
  await panel.getByLabel('Date', {exact: true}).fill(addDays(monday, 1));
  await panel.getByLabel('Time', {exact: true}).fill('00:40');
  await panel.button('Save').click();
  await expect(panel.text('This is required.')).toBeVisible();
  await panel.getByLabel('Reason').fill('Keys returned at 12:40');
  await panel.button('Save').click();
  await panel.button('Mark reviewed').click();
  await panel
    .getByRole('dialog', {name: 'Mark reviewed'})
    .getByRole('button', {name: 'Mark reviewed'})
    .click();
  await panel.button('Approve week').click();
  await panel.button('Approve').click();
  await expect(panel.text('Approved by Olga Owens')).toBeVisible();
  await expect(panel.button('Change punch')).toHaveCount(0);

  await work(team, driver, addDays(monday, 2), {in: '09:00', out: '11:00'});
  const row = panel.locator('tr', {hasText: 'Rita Ruiz'});
  await expect(row).toHaveText(/Arrived after approval.*7:40$/);
  await panel.button('Reopen week').click();
  await panel.getByLabel('Reason').fill('Her phone was offline');
  await panel
    .getByRole('dialog', {name: 'Reopen week'})
    .getByRole('button', {name: 'Reopen week'})
    .click();
  await expect(row).toHaveText(/Ready to approve.*9:40$/);

  const phone = await openPhone(driver);
  await phone.openTab('Work');
  await phone.button('My hours').click();
  await phone.button('Previous week').click();
  await expect(phone.text('Added by Olga Owens: Keys returned at 12:40')).toBeVisible();
});

test('@timeclock a poster replaced while the phone was offline', async ({
  team,
  openPanel,
  openPhone,
}) => {
  const phone = await openPhone(team.driver);
  await phone.button(/^Not clocked in/).click();
  const panel = await openPanel(team.dispatcher, '/poster');
  await expect(panel.text('Code 1 ·')).toBeVisible();
  await phone.setLink('airplane');
  await panel.button('Replace the code').click();
  await panel.answer('Replace the code');
  await expect(panel.text('Code 2 ·')).toBeVisible();
  for (const landscape of [false, true]) expect(await sheetsPrinted(panel, {landscape})).toBe(1);

  await phone.button('Clock in').click();
  await phone.button('The station poster').click();
  await expect(phone.text('Saved on this phone')).toBeVisible();
  await phone.setLink('good');
  await expect(phone.text("It's on your timecard.")).toBeVisible();

  await phone.button('Clock out').click();
  await phone.button('A replaced poster').click();
  await expect(phone.text('That poster has been replaced')).toBeVisible();
});
