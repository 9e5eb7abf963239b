import {changeVanStatus, saveVan} from '../../../domain/fleet/callables';
import {statusChanges, vehicles} from '../../../domain/fleet/vehicles';
import {importVehicles} from '../../../domain/imports/vehicles/vehiclesPlan';
import {readKit} from '../../../functions/src/fleet/inspectionKit';
import {csvOf, readContent} from '../../support/importFiles';
import {VEHICLES, withCell} from '../../support/stationTables';
import {createTeam} from '../../support/team';

let team;

beforeEach(async () => {
  team = await createTeam();
});

const dispatch = (callable, input) => team.company.call(team.dispatcher, callable, input);
const send = async (table, more) =>
  dispatch(importVehicles, {rows: (await readContent(csvOf(table))).rows, ...more});
const fleet = async () =>
  (await team.company.read.list({collection: vehicles})).sort((a, b) => a.vin.localeCompare(b.vin));
const setStatus = ({id}, status) =>
  dispatch(changeVanStatus, {vehicleId: id, status, note: 'Checked it'});

test('adds vans once, and lists them for drivers to pick', async () => {
  expect(await send(VEHICLES)).toMatchObject({new: 4});
  expect(await send(VEHICLES)).toMatchObject({new: 0, unchanged: 4});
  expect(await fleet()).toMatchObject([
    {label: '52', plate: '0041207', status: 'active'},
    {status: 'grounded', statusNote: 'Recall'},
    {status: 'in_repair'},
    {status: 'retired'},
  ]);
  expect((await readKit(team.company.read)).vans).toHaveLength(3);
});

test('returns to service a van that a file grounded, but never one that a person did', async () => {
  await send(VEHICLES);
  await setStatus((await fleet())[0], 'grounded');
  await send(withCell(VEHICLES, 3, 'operationalStatus', 'OPERATIONAL'), {replaceEdits: true});
  expect((await fleet()).slice(0, 2)).toMatchObject([
    {status: 'grounded', statusNote: 'Checked it'},
    {status: 'active', statusNote: ''},
  ]);
  expect(await team.company.read.list({collection: statusChanges})).toContainEqual(
    expect.objectContaining({status: 'active', setBy: 'import'}),
  );
});

test('the same file keeps a rename and a return to service, and news of a fault still grounds', async () => {
  await send(VEHICLES);
  const van = (await fleet())[1];
  await dispatch(saveVan, {...van, vehicleId: van.id, label: 'Sparky'});
  await setStatus(van, 'active');
  expect(await send(VEHICLES)).toMatchObject({unchanged: 4});
  await send(withCell(VEHICLES, 3, 'operationalStatus', 'NOT_OPERATIONAL'));
  expect((await fleet())[1]).toMatchObject({label: 'Sparky', status: 'in_repair'});
});

test('a van added without a VIN is found by its plate', async () => {
  const {id} = await team.addVan('Old Blue', {plate: 'AB-123'});
  expect(await send(VEHICLES)).toMatchObject({new: 3, changed: 1});
  expect((await fleet())[1]).toMatchObject({
    id,
    label: 'Old Blue',
    type: 'Electric',
    status: 'grounded',
  });
});

test('two vans of one name are told apart', async () => {
  const table = withCell(VEHICLES, 3, 'vehicleName', '52');
  await send(table);
  expect((await fleet()).slice(0, 2).map(van => van.label)).toEqual(['52', '52 (000002)']);
  expect(await send(table)).toMatchObject({unchanged: 4});
});
