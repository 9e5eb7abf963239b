import {readFile} from 'node:fs/promises';
import {LINK_PATH} from '../../dev/gateway/linkState';
import {shelfPath, shelvedNames} from '../../dev/media/mediaShelf';
import {addDays, instantOf} from '../../domain/core/time';
import {files} from '../../domain/files/records';
import {inspections} from '../../domain/fleet/inspections';
import {inspect, markOn} from '../support/inspections';
import {expect, test} from './support/fixtures';
import {
  answerFor,
  loseSignal,
  openVan,
  photosShown,
  routeWithVan,
  shoot,
  vanCard,
} from './support/fleet';
import {onDisk} from './support/phoneDisk';

const PASS_THE_REST = 'I checked the rest: all pass';

test('check 2: an inspection made in airplane mode arrives once, with its 3 photos', async ({
  team,
  openPhone,
}) => {
  await routeWithVan(team, 'V-12');
  const phone = await openPhone(team.driver);
  await expect(vanCard(phone)).toContainText('V-12');
  await loseSignal(phone);

  await phone.button('Start inspection').click();
  await answerFor(phone, 'Wipers', 'Fail').click();
  await phone.getByLabel("Wipers: What's wrong?").fill('Blade is split');
  await phone.getByRole('tab', {name: 'Passenger side'}).click();
  const diagram = phone.getByRole('img', {name: 'Van diagram: Passenger side'});
  const {width, height} = await diagram.boundingBox();
  await diagram.click({position: {x: width * 0.25, y: height * 0.6}});
  await phone.getByLabel('What do you see?').fill('Dent behind the door');
  await phone.button('Add a photo').click();
  await shoot(phone, 'Close-up');
  await phone.answer('Done');
  await phone.button('Start walkaround').click();
  await shoot(phone, 'Front', 'Driver side');

  await test.step('the half-finished inspection survives a restart', async () => {
    await phone.reload();
    await expect(phone.text(/^Offline$/)).toBeVisible();
    await phone.button('Continue inspection').click();
    await expect(phone.getByLabel("Wipers: What's wrong?")).toHaveValue('Blade is split');
    await expect(phone.text('Dent behind the door')).toBeVisible();
    await expect.poll(() => photosShown(phone)).toBe(2);
  });

  await phone.button('Take photo: Rear').scrollIntoViewIfNeeded();
  await phone.button('Submit inspection').click();
  await expect(phone.text('9 checklist items still need an answer.')).toBeVisible();
  await expect(answerFor(phone, 'Brakes', 'Pass')).toBeInViewport();
  await phone.button(PASS_THE_REST).click();
  await phone.button('Submit inspection').click();
  await phone.answer('Submit anyway');
  await expect(phone.text('Safe on this phone')).toBeVisible();

  await phone.reload();
  await expect(vanCard(phone)).toContainText('Pre-route done');
  await phone.button('View unsent').click();
  const unsent = phone.getByRole('group', {name: 'Inspection'});
  await expect(unsent).toContainText('0 of 3 files sent');
  expect(await team.company.read.list({collection: inspections})).toEqual([]);
  await phone.setLink('good');
  await expect(unsent).toContainText('3 of 3 files sent');

  const office = await openPhone(team.dispatcher);
  await openVan(office, 'V-12');
  const entries = office.button(/^Pre-route inspection/);
  await expect(entries).toHaveText([/Rita Ruiz.*3 photos/]);
  await entries.click();
  await expect.poll(() => photosShown(office)).toBe(3);
  await office.button('Close-up').click();
  await expect(office.button('Zoom in')).toBeVisible();
  expect(await team.company.read.list({collection: inspections})).toMatchObject([
    {damageMarks: [{side: 'right', x: expect.closeTo(0.25, 1), y: expect.closeTo(0.6, 1)}]},
  ]);
});

test('check 3: an upload cut off at 50% leaves exactly one whole copy on the server', async ({
  team,
  openPhone,
}) => {
  await routeWithVan(team, 'V-12');
  const office = await openPhone(team.dispatcher);
  await openVan(office, 'V-12');
  const phone = await openPhone(team.driver);
  await phone.button('Start inspection').click();
  await phone.button(PASS_THE_REST).click();
  await phone.button('Take photo: Rear').click();
  await shoot(phone, 'Rear');
  await phone.answer('Close');
  const size = await phone
    .button('Photo: Rear')
    .locator('img')
    .evaluate(async image => (await (await fetch(image.src)).blob()).size);

  await phone.setLink('good', {cutNextUpload: true});
  const cut = phone.waitForEvent('requestfailed', request => request.method() === 'PUT');
  await phone.button('Submit inspection').click();
  await phone.answer('Submit anyway');
  await cut;
  await phone.setLink('airplane');
  expect(await (await phone.request.get(LINK_PATH)).json()).toMatchObject({cutNextUpload: false});

  const stored = () => team.company.read.list({collection: files});
  const [{id}] = await stored();
  const copies = async () =>
    (await shelvedNames().catch(() => [])).filter(name => name.includes(id));
  expect(await copies()).toEqual([]);
  await office.button(/^Pre-route inspection/).click();
  await expect(office.text('0 of 1 photo arrived')).toBeVisible();

  await phone.setLink('good');
  await expect(phone.text('Dispatch has all of it.')).toBeVisible();
  await expect.poll(() => photosShown(office)).toBe(1);
  await expect(office.text('photo arrived')).toBeHidden();
  expect(await stored()).toMatchObject([{id, remotePath: expect.any(String)}]);
  expect(await copies()).toEqual([id]);
  expect(await readFile(shelfPath(id))).toHaveLength(size);
});

test('with no shift, signal or camera, a driver picks a van and hands it back @fleet', async ({
  team,
  openPhone,
}) => {
  await team.addVan('V-1');
  const van = await team.addVan('V-2');
  const phone = await openPhone(team.driver, {settings: {denied: ['camera']}});
  await expect(vanCard(phone)).toContainText('No van assigned');
  await loseSignal(phone);
  await phone.reload();

  const openPostRoute = async () => {
    await phone.openTab('Work');
    await phone.button('Inspections').click();
    await phone.button('Post-route inspection').click();
  };
  await openPostRoute();
  await phone.button('Choose a van').click();
  await phone.getByRole('radio', {name: 'V-2'}).click();
  await expect(phone.text('No pre-route inspection for this van today')).toBeVisible();
  await expect(phone.button('Take photo: Front')).toBeDisabled();
  await expect(phone.button('Open settings')).toBeVisible();
  await phone.button(PASS_THE_REST).click();
  const drafts = await onDisk(phone, 'inspection/post');
  expect(drafts).toHaveLength(1);
  await phone.button('Submit inspection').click();
  await expect(phone.text('Inspection saved')).toBeVisible();

  await test.step('a kill between queueing it and clearing its draft doubles nothing', async () => {
    await expect.poll(() => onDisk(phone, 'inspection/post')).toEqual([]);
    await onDisk(phone, 'inspection/post', drafts);
    await phone.reload();
    await openPostRoute();
    await expect(phone.text('0 of 10 checked')).toBeVisible();
  });

  await phone.setLink('good');
  await expect
    .poll(() => team.company.read.list({collection: inspections}))
    .toMatchObject([{phase: 'post', vehicleId: van.id, vehicleLabel: 'V-2'}]);
});

test('tomorrow’s van and its damage are on the phone, and an old draft isn’t taken for today’s @fleet', async ({
  team,
  openPhone,
}) => {
  const {company, driver, colleague} = team;
  await routeWithVan(team, 'V-1');
  const next = await team.addVan('V-2');
  await inspect(company, colleague, next, {damageMarks: [markOn('rear', 'Cracked step')]});
  const date = addDays(company.today, 1);
  await team.addRoute('CX8', {date, memberId: driver.id, vehicleId: next.id});
  const phone = await openPhone(driver);
  await expect(vanCard(phone)).toContainText('V-1');
  await loseSignal(phone);
  await phone.button('Start inspection').click();
  await answerFor(phone, 'Horn', 'Pass').click();

  await phone.clock.setSystemTime(instantOf(date, '08:00', company.timezone));
  await phone.reload();
  await expect(vanCard(phone)).toContainText('V-2');
  await phone.button('Start inspection').click();
  await expect(phone.text('Unfinished from another day')).toBeVisible();
  await phone.button('Start a new one').click();
  await phone.answer('Discard');
  await expect(phone.text('0 of 10 checked')).toBeVisible();
  await expect(phone.text('Cracked step')).toBeVisible();
});
