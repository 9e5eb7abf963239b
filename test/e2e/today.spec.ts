import {routes} from '../../domain/dispatch/routes';
import {vehicles} from '../../domain/fleet/vehicles';
import {expect, test} from './support/fixtures';

test('check 1: a driver with a route today sees it on opening the app', async ({
  team,
  openPhone,
}) => {
  const route = await team.addRoute('CX12', {
    memberId: team.driver.id,
    stagingLocation: 'STG.G10',
    packageCount: 267,
  });
  const phone = await openPhone(team.driver);

  for (const fact of ['Route: CX12', 'Staging: STG.G10', 'Packages: 267', 'Stand-up: 9:30 AM']) {
    await expect(phone.getByRole('group', {name: fact})).toBeVisible();
  }
  await team.company.change(change => change.update(routes, route.id, {packageCount: 301}));
  await expect(phone.getByRole('group', {name: 'Packages: 301'})).toBeVisible();
});

test('a reopened app hears that its van is grounded, and that its route is taken', async ({
  team,
  openPhone,
}) => {
  const van = await team.addVan('V-7');
  const route = await team.addRoute('CX12', {
    memberId: team.driver.id,
    vehicleId: van.id,
    seenById: team.driver.id,
  });
  const phone = await openPhone(team.driver);
  // By the third opening, both rest on the pulse with no listener of their own.
  async function reopenTwice() {
    for (let opening = 0; opening < 2; opening += 1) {
      await expect(phone.text('V-7').first()).toBeVisible();
      await Promise.all([phone.waitForResponse(/:runQuery/), phone.reload()]);
      await phone.waitForTimeout(1000);
    }
  }

  await reopenTwice();
  await team.company.change(change => change.update(vehicles, van.id, {status: 'grounded'}));
  await expect(phone.text('It is out of service')).toBeVisible();

  await reopenTwice();
  await team.company.change(change =>
    change.update(routes, route.id, {memberId: team.colleague.id}),
  );
  await expect(phone.getByRole('group', {name: 'Route: CX12'})).toBeHidden();
});

test('a driver with no shift is told so', async ({team, openPhone}) => {
  await team.addRoute('CX12', {memberId: team.colleague.id});
  const phone = await openPhone(team.driver);
  await expect(phone.text('No shift today')).toBeVisible();
});

for (const link of ['airplane', 'dead'] as const) {
  test(`Today reopens from the phone and catches up afterwards: ${link}`, async ({
    team,
    openPhone,
  }) => {
    const route = await team.addRoute('CX12', {memberId: team.driver.id});
    const phone = await openPhone(team.driver);
    await expect(phone.getByRole('group', {name: 'Route: CX12'})).toBeVisible();

    await phone.setLink(link);
    await phone.reload();
    await expect(phone.getByRole('group', {name: 'Route: CX12'})).toBeVisible();
    await expect(phone.text(/^Offline$/)).toBeVisible();

    await team.company.change(change =>
      change.update(routes, route.id, {stagingLocation: 'STG.Z9'}),
    );
    await phone.setLink('good');
    await expect(phone.getByRole('group', {name: 'Staging: STG.Z9'})).toBeVisible();
    await expect(phone.text(/^Offline$/)).toBeHidden();
  });
}
