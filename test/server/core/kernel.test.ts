import {randomUUID} from 'node:crypto';
import {pulses} from '../../../domain/core/pulses';
import {shiftIdOf, shifts} from '../../../domain/schedule/shifts';
import {routes} from '../../../domain/dispatch/routes';
import {vehicles} from '../../../domain/fleet/vehicles';
import {notifications} from '../../../domain/notifications/records';
import {transactOnce} from '../../../functions/src/core/transact';
import {serveArrival} from '../../../functions/src/serve';
import {createTeam} from '../../support/team';

test('another company’s record reads as missing and cannot be written', async () => {
  const [ours, theirs] = await Promise.all([createTeam(), createTeam()]);
  const {id} = await theirs.addRoute('CX1');

  expect(await ours.company.read.get(routes, id)).toBeNull();
  const overwrite = ours.company.change(async change => {
    await change.get(routes, id);
    change.update(routes, id, {packageCount: 0});
  });
  await expect(overwrite).rejects.toThrow("another company's");
  expect(await theirs.company.read.get(routes, id)).toMatchObject({packageCount: 280});
});

test('work that is asked for three times, two of them at once, happens once', async () => {
  const {company, driver} = await createTeam();
  const key = randomUUID();
  const run = () =>
    transactOnce(company.server, company.orgId, key, change => {
      change.notify({
        to: [driver.id],
        topic: 'schedule',
        kind: 'schedule:notices.published',
        params: {},
        target: {screen: 'Schedule'},
      });
      return change.newId();
    });

  const results = [...(await Promise.all([run(), run()])), await run()];
  expect(new Set(results).size).toBe(1);
  expect(await company.read.list({collection: notifications})).toHaveLength(1);
});

test('every kind of write beats the pulse of the member it is about, and no other', async () => {
  const {company, driver, colleague, addRoute} = await createTeam();
  const id = shiftIdOf(driver.id, company.today);
  await addRoute('CX1', {memberId: driver.id});
  await company.change(change => change.update(shifts, id, {start: '08:00'}));
  await company.change(change => change.remove(shifts, id));
  expect(await company.read.getAll(pulses, [driver.id, colleague.id])).toMatchObject([
    {audience: driver.id, beats: {shifts: 3}},
  ]);
});

test('a route beats for the driver who loses it and the one who gains it, and so does its van', async () => {
  const {company, driver, colleague, addRoute, addVan} = await createTeam();
  const van = await addVan('V-1');
  const {id} = await addRoute('CX1', {memberId: driver.id, vehicleId: van.id});
  const beats = async () =>
    (await company.read.getAll(pulses, [driver.id, colleague.id])).map(pulse => pulse.beats.routes);

  await company.change(change => change.update(routes, id, {memberId: colleague.id}));
  expect(await beats()).toEqual([2, 1]);
  await company.change(change => change.update(vehicles, van.id, {status: 'grounded'}));
  await serveArrival(company.server, await company.server.db.doc(`vehicles/${van.id}`).get());
  expect(await beats()).toEqual([2, 2]);
  await company.change(async change =>
    change.set(routes, {...(await change.require(routes, id)), memberId: driver.id}),
  );
  expect(await beats()).toEqual([3, 3]);
});
