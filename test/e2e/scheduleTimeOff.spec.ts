import {orgs} from '../../domain/access/records';
import {addDays, instantOf, weekdayOf} from '../../domain/core/time';
import {decideTimeOff, requestTimeOff} from '../../domain/schedule/callables';
import {newShift, shifts} from '../../domain/schedule/shifts';
import {timeOffRequests} from '../../domain/schedule/timeOff';
import {formatDay} from '../../src/i18n/format';
import {expect, test} from './support/fixtures';
import {expectPush, tapPush, untilRegistered} from './support/push';

async function sendRequest(phone, start, end, reason) {
  await phone.button('Request time off').click();
  await phone.pickDate('Start date', start);
  await phone.pickDate('End date', end);
  await phone.getByLabel('Reason').fill(reason);
  await phone.button('Send request').click();
}

const cardWith = (page, text) => page.getByRole('group').filter({hasText: text});

test('check 4: a request that overlaps a pending one is rejected', async ({
  team,
  openPhone,
  openPanel,
}) => {
  const nextMonth = addDays(`${team.company.today.slice(0, 7)}-01`, 31).slice(0, 7);
  const [phone, panel] = await Promise.all([
    openPhone(team.driver, {timezoneId: 'Pacific/Honolulu'}),
    openPanel(team.dispatcher, '/approvals', {timezoneId: 'Asia/Tokyo'}),
  ]);
  await phone.openTab('Schedule');
  await sendRequest(phone, `${nextMonth}-10`, `${nextMonth}-12`, 'Wedding');
  await expect(cardWith(phone, 'Wedding')).toContainText('Pending');
  for (const page of [phone, panel])
    await expect(cardWith(page, 'Wedding')).toHaveAccessibleName(/ 10\b.* – .* 12\b/);

  await sendRequest(phone, `${nextMonth}-11`, `${nextMonth}-13`, 'Honeymoon');
  await expect(phone.text('These dates overlap your pending request')).toBeVisible();
  await expect(phone.getByLabel('Reason')).toHaveValue('Honeymoon');
  expect(await team.company.read.list({collection: timeOffRequests})).toHaveLength(1);

  await phone.button('Back').click();
  await phone.answer('Discard');
  await phone.button('Withdraw').click();
  await phone.answer('Withdraw');
  await expect(cardWith(phone, 'Wedding')).toContainText('Withdrawn');
  await expect(panel.text('Nothing to decide')).toBeVisible();
});

test('check 5: a manager approves, and the driver gets a push and sees it approved', async ({
  team,
  openPhone,
}) => {
  const {company, driver, colleague} = team;
  const date = addDays(company.today, 3);
  await team.addRoute('CX7', {memberId: driver.id, date});
  await company.call(driver, requestTimeOff, {start: date, end: date, reason: 'Dentist'});
  await company.call(colleague, requestTimeOff, {start: date, end: date, reason: 'Exam'});
  const [phone, manager] = await Promise.all([
    openPhone(driver),
    openPhone(await team.hire('Mia Moss', 'manager')),
  ]);
  await untilRegistered(company, driver);

  await manager.openTab('Work');
  await manager.button('Approvals').click();
  const request = cardWith(manager, 'Dentist');
  await expect(request).toContainText(`Opens 1 shift${formatDay(date, 'en')}`);
  await expect(request).toContainText(/Carl Chen \(.*pending\)/);
  await request.getByLabel('Note').fill('Feel better');
  await request.getByRole('button', {name: 'Approve'}).click();
  await expect(request).toBeHidden();

  expect((await expectPush(phone, 'Time off approved')).body).toContain(formatDay(date, 'en'));
  await tapPush(phone, 'Time off approved');
  await expect(cardWith(phone, 'Dentist')).toContainText(/Approved.*Feel better/);
});

test('at 23:30 the week follows the company’s date, not the phone’s @dispatch', async ({
  team,
  openPhone,
}) => {
  const {company, driver, dispatcher} = team;
  // Last night, so that the session's token hasn't expired by the phone's clock.
  const tonight = addDays(company.today, -1);
  const dayOff = addDays(tonight, 3);
  await company.change(change => {
    change.update(orgs, company.orgId, {weekStart: weekdayOf(tonight)});
    change.set(shifts, newShift({memberId: driver.id, date: tonight, start: '23:45'}));
  });
  const {id} = await company.call(driver, requestTimeOff, {start: dayOff, end: dayOff, reason: ''});
  await company.call(dispatcher, decideTimeOff, {id, decision: 'approved', note: ''});

  const phone = await openPhone(driver, {timezoneId: 'Asia/Tokyo'});
  await phone.openTab('Schedule');
  await phone.clock.setSystemTime(instantOf(tonight, '23:30', company.timezone));
  const cardOf = date => phone.getByRole('group', {name: formatDay(date, 'en', 'long')});
  await expect(cardOf(tonight)).toContainText(
    /Today.*Starts in 1\d min.*11:45 PM – 9:45 AM.*Ends next day/,
  );
  await expect(cardOf(dayOff)).toContainText('Time off');
  await expect(cardOf(addDays(dayOff, -1))).toBeHidden();
});
