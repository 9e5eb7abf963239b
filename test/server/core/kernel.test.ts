import {randomUUID} from 'node:crypto';
import {pulses} from '../../../domain/core/pulses';
import {shiftIdOf, shifts} from '../../../domain/schedule/shifts';
import {routes} from '../../../domain/dispatch/routes';
import {notifications} from '../../../domain/notifications/records';
import {transactOnce} from '../../../functions/src/core/transact';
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
