import {Timestamp} from 'firebase-admin/firestore';
import {addDays, DAY} from '../../domain/core/time';
import {callOut} from '../../domain/dispatch/callables';
import {notifications, pushPreferences} from '../../domain/notifications/records';
import {createTeam} from '../support/team';
import {expect, test} from './support/fixtures';
import {expectPush, pushesOn, tapPush, untilRegistered} from './support/push';
import {openSettings, signOut} from './support/signIn';

const notify = ({company, driver}, code, topic = 'dispatch') =>
  company.change(change =>
    change.notify({
      to: [driver.id],
      topic,
      kind: 'dispatch:notices.routeGiven',
      params: {code, date: company.today},
      target: {screen: 'Unsent'},
    }),
  );

test('a tapped push opens its screen in its own company, also from a closed app @dispatch', async ({
  team,
  openPhone,
}) => {
  const other = await createTeam({name: 'Other Freight'});
  const there = await other.hire(team.driver.name, 'dispatcher', {email: team.driver.email});
  const date = addDays(other.company.today, 1);
  await other.addRoute('CX8', {date, memberId: other.colleague.id});
  const phone = await openPhone(team.driver);
  await phone.button(/Test Parcel/).click();
  await untilRegistered(other.company, there);

  await other.company.call(other.colleague, callOut, {
    memberId: other.colleague.id,
    date,
    reason: 'sick',
    note: '',
  });
  await expect(phone.getByRole('status').filter({hasText: 'Carl Chen called out'})).toBeVisible();
  await tapPush(phone, 'Carl Chen called out');
  await expect(phone.getByRole('group', {name: 'Call-out: Carl Chen'})).toContainText('CX8');

  await phone.goto('about:blank');
  await notify(team, 'CX1');
  await tapPush(phone, 'CX1');
  await phone.goto('/app');
  await expect(phone.getByRole('heading', {name: 'Unsent'})).toBeVisible();
  await phone.button('Back').click();
  await expect(phone.text('Test Parcel')).toBeVisible();
});

test('a muted topic and a sign-out made offline stop pushes @dispatch', async ({
  team,
  openPhone,
}) => {
  const {company, driver} = team;
  const phone = await openPhone(driver);
  await untilRegistered(company, driver);
  await phone.button('Inbox').click();
  await phone.button('Notification settings').click();
  await phone.getByRole('switch', {name: 'Dispatch'}).click();
  await expect
    .poll(() => company.read.get(pushPreferences, driver.id))
    .toMatchObject({muted: ['dispatch']});
  await notify(team, 'CX1');
  await notify(team, 'CX2', 'schedule');
  await expectPush(phone, 'CX2');
  expect(await pushesOn(phone)).toHaveLength(1);

  await phone.setLink('airplane');
  await phone.reload();
  await openSettings(phone);
  await signOut(phone);
  await phone.reload();
  await untilRegistered(company, driver);
  await phone.setLink('good');
  await untilRegistered(company, driver, 0);
});

test('with permission denied there is the badge and the inbox only @dispatch', async ({
  team,
  openPhone,
}) => {
  const {company} = team;
  await notify(team, 'CX0');
  const [old] = await company.read.list({collection: notifications});
  await company.server.db
    .doc(`notifications/${old.id}`)
    .update({updatedAt: Timestamp.fromMillis(Date.now() - 30 * DAY)});
  const phone = await openPhone(team.driver, {settings: {denied: ['notifications']}});
  await expect(phone.button('Inbox')).toBeVisible();

  await notify(team, 'CX1');
  await phone.button('Inbox, 1 new').click();
  await phone.button('Show earlier').click();
  await expect(phone.button(/route CX0/)).toBeVisible();
  await phone.button(/route CX1/).click();
  await expect(phone.getByRole('heading', {name: 'Unsent'})).toBeVisible();

  await phone.reload();
  await notify(team, 'CX2');
  await notify(team, 'CX3');
  await expect(phone.button('Inbox, 2 new')).toBeVisible();
  expect(await pushesOn(phone)).toEqual([]);
});
