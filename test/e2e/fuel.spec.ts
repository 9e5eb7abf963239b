import {SAMPLE_STATION} from '../../dev/project';
import {saveFuelStation} from '../../domain/fuel/stations';
import {version} from '../../package.json';
import {expect, test} from './support/fixtures';

const north = degrees => ({lat: SAMPLE_STATION.lat + degrees, lng: SAMPLE_STATION.lng});
const listed = phone => phone.getByRole('button', {name: /^Directions to/});

/** A virtualised list places its rows by position, whatever their order in the page. */
const expectOrder = (phone, names) =>
  expect
    .poll(() =>
      listed(phone).evaluateAll(rows =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map(row => row.ariaLabel.replace('Directions to ', '')),
      ),
    )
    .toEqual(names);

test.beforeEach(async ({team: {company, owner}}) => {
  const distances = {'Apex Gas': 0.1, 'Zenith Fuel': 0.01, 'Midtown Diesel': -0.05, Closed: 0};
  for (const [name, degrees] of Object.entries(distances)) {
    const approved = name !== 'Closed';
    await company.call(owner, saveFuelStation, {
      name,
      address: '',
      note: '',
      approved,
      ...north(degrees),
    });
  }
});

test('check 11: fuel stations are listed nearest first, and a tap opens the maps app', async ({
  team,
  openPhone,
}) => {
  const phone = await openPhone(team.driver);
  await phone.openTab('Work');
  await phone.button('Fuel stations').click();
  await expectOrder(phone, ['Zenith Fuel, 0.7 mi', 'Midtown Diesel, 3.5 mi', 'Apex Gas, 6.9 mi']);
  await phone.button(/Midtown Diesel/).click();
  await expect
    .poll(phone.openedLink)
    .toBe('geo:41.783900,-87.720400?q=41.783900,-87.720400(Midtown%20Diesel)');

  await test.step('without a fix, the last known position is used', async () => {
    await phone.button('Back').click();
    await phone.configure({position: null});
    await phone.button('Fuel stations').click();
    await expect(phone.text('Finding you…')).toBeVisible();
    await expect(phone.text('Using your last known position')).toBeVisible();
    await expect(phone.button('Directions to Zenith Fuel, 0.7 mi')).toBeVisible();
  });
});

test('Help leads to dispatch, and to fuel with neither signal nor location @fleet', async ({
  team,
  openPhone,
}) => {
  const phone = await openPhone(team.driver, {settings: {os: 'ios', denied: ['location']}});
  const onDisk = async () => JSON.stringify(await phone.context().storageState({indexedDB: true}));
  await expect.poll(onDisk).toContain('Zenith Fuel');
  await phone.setLink('airplane');
  await phone.reload();

  await phone.openTab('Work');
  await phone.button('Help & Support').click();
  await expect(phone.text(`Vanward version ${version}`)).toBeVisible();
  await phone.getByRole('searchbox').fill('vacation');
  await expect(phone.button('I forgot to clock out')).toBeHidden();
  await phone.button('How do I get a day off?').click();
  await expect(phone.text('Open Schedule and tap Request time off')).toBeVisible();
  await phone.button('Call dispatch').click();
  await expect.poll(phone.openedLink).toBe('tel:+13125550199');

  await phone.button(/^Fuel stations Approved/).click();
  await expect(phone.text('Location is off')).toBeVisible();
  await expectOrder(phone, ['Apex Gas', 'Midtown Diesel', 'Zenith Fuel']);
  await phone.button(/Apex Gas/).click();
  await expect.poll(phone.openedLink).toContain('maps.apple.com/?daddr=41.933900,-87.720400');

  await phone.setLink('good');
  await phone.button('Back').click();
  await phone.button('Message dispatch').click();
  await expect(phone.getByRole('heading', {name: 'Dispatch', exact: true})).toBeVisible();
});

test('stations edited in the panel reach a driver’s list @fleet', async ({
  team,
  openPhone,
  openPanel,
}) => {
  const [phone, panel] = await Promise.all([
    openPhone(team.driver),
    openPanel(team.owner, '/fuel'),
  ]);
  await phone.button('Fuel stations').click();

  await panel.button('Add fuel station').click();
  await panel.getByLabel('Name').fill('Yard Pump');
  await panel.getByLabel('Latitude').fill('141');
  await panel.answer('Cancel');
  await panel.button('Keep editing').click();
  await expect(panel.getByRole('dialog')).toHaveCount(1);
  await panel.answer('Save');
  await expect(panel.text('Enter 90 or less.')).toBeVisible();
  await expect(panel.text('This is required.')).toBeVisible();
  await panel.evaluate(() => navigator.clipboard.writeText('41.8339, -87.7204'));
  await panel.getByLabel('Latitude').press('ControlOrMeta+v');
  await expect(panel.getByLabel('Longitude')).toHaveValue('-87.7204');
  await panel.answer('Save');

  await panel.button('Edit Apex Gas').click();
  await panel.getByRole('checkbox', {name: 'Approved'}).uncheck();
  await panel.answer('Save');
  await panel.button('Remove Zenith Fuel').click();
  await panel.answer('Remove');
  await expectOrder(phone, ['Yard Pump, 0.0 mi', 'Midtown Diesel, 3.5 mi']);
});
