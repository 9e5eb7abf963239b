import {addDays, weekStartOf} from '../../domain/core/time';
import {callOut} from '../../domain/dispatch/callables';
import {requestTimeOff} from '../../domain/schedule/callables';
import {formatDay} from '../../src/i18n/format';
import {expect, test} from './support/fixtures';

/** Next week, as Rita's phone and the dispatcher's panel show it. Day 0 is its Sunday. */
async function openNextWeek({team, openPhone, openPanel}) {
  const sunday = addDays(weekStartOf(team.company.today, 0), 7);
  const on = day => addDays(sunday, day);
  const [phone, panel] = await Promise.all([
    openPhone(team.driver),
    openPanel(team.dispatcher, `/schedule?week=${on(3)}`),
  ]);
  await phone.openTab('Schedule');
  await phone.button('Next week').click();
  return {
    phone,
    panel,
    on,
    named: day => ({name: formatDay(on(day), 'en', 'long')}),
    cell: day => panel.getByRole('button', {name: `Rita Ruiz, ${formatDay(on(day), 'en')}:`}),
  };
}

test('a week is drafted, published, changed and copied @dispatch', async ({
  team,
  openPhone,
  openPanel,
}) => {
  const {phone, panel, on, named, cell} = await openNextWeek({team, openPhone, openPanel});
  const publish = async () => {
    await panel.button('Publish').click();
    await panel.answer('Publish');
  };

  await cell(0).focus();
  await panel.keyboard.press('ArrowRight');
  await panel.keyboard.press('Enter');
  for (const name of ['Tue', 'Wed', 'Thu', 'Fri'])
    await panel.getByRole('checkbox', {name}).check();
  await panel.answer('Save to draft');
  await expect(cell(1)).toBeFocused();
  await panel.reload();
  await expect(cell(5)).toHaveAccessibleName(/Route, 9:30 AM · 10 h, not published/);
  await expect(panel.getByRole('row', {name: 'Rita Ruiz'})).toContainText('50 hOvertime');
  await expect(panel.getByRole('columnheader', {name: '1 working'})).toHaveCount(5);
  await expect(phone.text('No shifts this week')).toBeVisible();

  await publish();
  await expect(phone.text('5 shifts · 50 h')).toBeVisible();

  for (const day of [1, 5]) {
    await cell(day).click();
    await panel.answer('Remove shift');
    await expect(cell(day)).toContainText('Removed');
  }
  await team.company.call(team.driver, callOut, {
    memberId: team.driver.id,
    date: on(1),
    reason: 'sick',
    note: '',
  });
  await expect(cell(1)).toContainText('Outdated');
  await publish();
  await expect(panel.getByRole('alert', {name: '1 change was left out'})).toContainText(
    'They called out',
  );
  await expect(phone.getByRole('group', named(1))).toContainText('Called out');
  await expect(phone.text('3 shifts · 30 h')).toBeVisible();
  await phone.getByRole('checkbox', named(5)).click();
  await expect(phone.getByRole('group', named(5))).toContainText('No shift');

  await panel.button('Next week').click();
  await expect(panel).toHaveURL(`/schedule?week=${on(7)}`);
  await panel.button('Copy last week').click();
  await expect(panel.text('4 unpublished changes.')).toBeVisible();
  await panel.button('Discard draft').click();
  await panel.answer('Discard draft');
  await expect(panel.text('No unpublished changes.')).toBeVisible();
});

test('availability set offline, and leave, reach the planner @dispatch', async ({
  team,
  openPhone,
  openPanel,
}) => {
  const {phone, panel, on, named, cell} = await openNextWeek({team, openPhone, openPanel});
  const choice = (day, name) =>
    phone.getByRole('radiogroup', named(day)).getByRole('radio', {name, exact: true});
  for (const day of [2, 4]) await team.addRoute('CX1', {memberId: team.driver.id, date: on(day)});

  await phone.openTab('Availability');
  await expect(choice(2, 'Available')).toBeChecked();
  await phone.setLink('airplane');
  await choice(2, 'Unavailable').click();
  await choice(6, 'Preferred').click();
  await phone.button('Repeat weekly').click();
  await phone.button('Next week').click();
  await expect(choice(9, 'Unavailable')).toBeChecked();
  await expect(phone.text('Saved on this phone')).toBeVisible();
  await phone.setLink('good');
  await expect(cell(2)).toContainText(/Route.*Unavailable/);
  await expect(cell(6)).toContainText('Preferred');

  await team.company.call(team.driver, requestTimeOff, {start: on(4), end: on(4), reason: ''});
  await expect(cell(4)).toContainText('Asked off');
  await panel.getByRole('link', {name: 'Approvals'}).click();
  await panel.button('Deny').click();
  await panel.answer('Cancel');
  await panel.button('Approve').click();
  await expect(panel.text('Nothing to decide')).toBeVisible();
  await panel.goBack();
  await expect(cell(4)).toHaveAccessibleName(/Time off, Shift opened/);

  await panel.goForward();
  await panel.text('Approved (1)').click();
  await panel.button('Cancel time off').click();
  await panel.answer('Cancel time off');
  await phone.openTab('Time off');
  await expect(phone.text(/^Canceled$/)).toBeVisible();
});
