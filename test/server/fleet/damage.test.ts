import {addDays, instantOf} from '../../../domain/core/time';
import {repairDamage, traceDamage} from '../../../domain/fleet/callables';
import {damages} from '../../../domain/fleet/damage';
import {vehicles} from '../../../domain/fleet/vehicles';
import {inspect, markOn, photosFrom} from '../../support/inspections';
import {createTeam} from '../../support/team';

let team, company, van;

beforeEach(async () => {
  team = await createTeam();
  company = team.company;
  van = await team.addVan('V-1');
});

const daysAgo = days => addDays(company.today, -days);
const inspectOn = (days, phase, person, more = {}) =>
  inspect(company, person, van, {
    phase,
    date: daysAgo(days),
    submittedAt: instantOf(daysAgo(days), phase === 'pre' ? '09:00' : '19:00', company.timezone),
    ...more,
  });
const knownDamage = async () => (await company.read.require(vehicles, van.id)).knownDamage;

test('damage is traced to its side’s last photo, even one that arrives afterwards', async () => {
  const {driver, colleague, dispatcher} = team;
  await team.addRoute('CX1', {date: daysAgo(5), memberId: driver.id, vehicleId: van.id});
  await team.addRoute('CX2', {date: daysAgo(4), memberId: colleague.id, vehicleId: van.id});
  await team.addRoute('CX3', {date: daysAgo(4), memberId: driver.id});
  await inspectOn(4, 'pre', colleague, {photos: photosFrom('front')});
  await inspectOn(4, 'post', colleague);
  await inspectOn(2, 'pre', dispatcher);
  const [clean, damaged] = [photosFrom('left'), photosFrom('left')];
  await inspectOn(1, 'pre', driver, {photos: damaged, damageMarks: [markOn('left')]});
  await inspectOn(1, 'post', driver, {photos: photosFrom('left')});
  const [{id: damageId}] = await knownDamage();
  const trace = () => company.call(dispatcher, traceDamage, {damageId});
  expect((await trace()).before).toBeNull();

  await inspectOn(5, 'post', driver, {photos: clean});
  await inspectOn(5, 'pre', driver, {photos: photosFrom('left')});
  expect(await trace()).toMatchObject({
    before: {photoId: clean.left, phase: 'post', name: 'Rita Ruiz'},
    found: {photoId: damaged.left, phase: 'pre', name: 'Rita Ruiz'},
    custody: [
      {date: daysAgo(4), name: 'Carl Chen', routeCode: 'CX2'},
      {date: daysAgo(2), name: 'Dev Patel', routeCode: null},
    ],
  });
});

test('repaired damage leaves the diagram and stays in the history', async () => {
  await inspectOn(1, 'post', team.driver, {
    damageMarks: [markOn('left', 'Dent'), markOn('rear', 'Crack')],
  });
  const [dent, crack] = await knownDamage();
  expect(JSON.stringify(dent)).not.toMatch(/Rita|photoId/);

  const repair = {findingId: dent.id, note: 'Pulled and painted'};
  const other = await createTeam();
  await expect(other.company.call(other.owner, repairDamage, repair)).rejects.toThrow('notFound');
  await company.call(team.dispatcher, repairDamage, repair);
  expect(await knownDamage()).toEqual([crack]);
  expect(await company.read.require(damages, dent.id)).toMatchObject({
    reporterName: 'Rita Ruiz',
    repair: {name: 'Dev Patel', note: 'Pulled and painted'},
  });
});
