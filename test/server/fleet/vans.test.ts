import {addDays} from '../../../domain/core/time';
import {changeVanStatus, saveChecklist, saveVan} from '../../../domain/fleet/callables';
import {statusChanges, vehicles} from '../../../domain/fleet/vehicles';
import {notifications} from '../../../domain/notifications/records';
import {readKit} from '../../../functions/src/fleet/inspectionKit';
import {setVehicleStatus} from '../../../functions/src/fleet/vehicleStatus';
import {failing, inspect} from '../../support/inspections';
import {createTeam} from '../../support/team';

const VIN = '1FTBR1C82MKA00001';
let team, company;

beforeEach(async () => {
  team = await createTeam();
  company = team.company;
});

const save = async details => {
  const input = {vehicleId: null, plate: '', vin: '', type: '', ...details};
  return (await company.call(team.dispatcher, saveVan, input)).vehicleId;
};
const setStatus = (vehicleId, status, note = 'Because') =>
  company.call(team.dispatcher, changeVanStatus, {vehicleId, status, note});

test('editing a van keeps its status and defects', async () => {
  const id = await save({label: ' V-1 ', plate: 'abc 1', vin: VIN.toLowerCase()});
  await inspect(company, team.driver, {id}, {items: failing('horn')});
  await setStatus(id, 'in_repair');
  await save({vehicleId: id, label: 'V-1', plate: 'xyz 9', vin: VIN, type: 'Step Van'});
  expect(await company.read.list({collection: vehicles})).toMatchObject([
    {label: 'V-1', plate: 'XYZ 9', vin: VIN, status: 'in_repair', openDefects: [{key: 'horn'}]},
  ]);
});

test('no two vans share a label or a VIN, but a retired van’s label is free', async () => {
  const first = await save({label: 'V-1', vin: VIN});
  await expect(save({label: 'v-1'})).rejects.toThrow('labelTaken');
  await expect(save({label: 'V-2', vin: VIN})).rejects.toThrow('vinTaken');
  await expect(save({label: 'V-2', vin: '123'})).rejects.toThrow('vinShape');
  await setStatus(first, 'retired');
  const second = await save({label: 'V-1'});
  await expect(setStatus(first, 'active')).rejects.toThrow('labelTaken');
  await save({vehicleId: first, label: 'V-1', plate: 'SOLD'});
  expect((await readKit(company.read)).vans).toMatchObject([{id: second}]);
});

test('the drivers’ kit follows the checklist and the vans without one undoing the other', async () => {
  const items = [{key: 'dolly', label: 'Dolly', critical: false}];
  const tenth = await save({label: 'V-10'});
  await company.call(team.owner, saveChecklist, {items});
  await save({label: 'V-2'});
  await setStatus(tenth, 'grounded');
  expect(await readKit(company.read)).toMatchObject({
    checklist: items,
    vans: [
      {label: 'V-2', status: 'active'},
      {label: 'V-10', status: 'grounded'},
    ],
  });
});

test('a checklist that is empty, repeats an item or leaves one unnamed is refused', async () => {
  const saving = (...items) => company.call(team.owner, saveChecklist, {items});
  const horn = {key: 'horn', label: '', critical: false};
  await expect(saving()).rejects.toThrow('invalid');
  await expect(saving(horn, horn)).rejects.toThrow('invalid');
  await expect(saving({...horn, key: 'mine', label: ' '})).rejects.toThrow('itemUnnamed');
});

test('grounding needs a note, is kept in the history, and warns about coming routes only', async () => {
  const {id: vehicleId} = await team.addVan('V-1');
  const yesterday = addDays(company.today, -1);
  await team.addRoute('OLD', {vehicleId, memberId: team.colleague.id, date: yesterday});
  await team.addRoute('CX1', {vehicleId, memberId: team.driver.id});
  await expect(setStatus(vehicleId, 'grounded', ' ')).rejects.toThrow('invalid');
  await setStatus(vehicleId, 'grounded', 'Flat tire');
  await setStatus(vehicleId, 'in_repair', 'At the shop');

  expect(
    await company.read.list({
      collection: statusChanges,
      where: [['vehicleId', '==', vehicleId]],
      orderBy: [['updatedAt', 'desc']],
    }),
  ).toMatchObject([
    {status: 'in_repair', note: 'At the shop'},
    {status: 'grounded', note: 'Flat tire', actorName: 'Dev Patel', setBy: 'person'},
  ]);
  const notices = await company.read.list({collection: notifications});
  expect(notices.map(({kind, memberId, params}) => [kind, memberId, params.code]).sort()).toEqual([
    ['fleet:notices.routeNeedsVan', team.owner.id, 'CX1'],
    ['fleet:notices.yourVanIsOut', team.driver.id, 'CX1'],
  ]);
});

test('an import returns to service only the vans that an import took out', async () => {
  const vans = await Promise.all(
    ['person', 'import'].map(by => team.addVan(by, {status: 'grounded', statusSetBy: by})),
  );
  const actor = {id: team.owner.id, displayName: team.owner.name};
  await company.change(change =>
    setVehicleStatus(
      change,
      {actor, today: company.today, statusSetBy: 'import'},
      vans.map(vehicle => ({vehicle, status: 'active', note: ''})),
    ),
  );
  expect(
    await company.read.getAll(
      vehicles,
      vans.map(van => van.id),
    ),
  ).toMatchObject([{status: 'grounded'}, {status: 'active'}]);
});
