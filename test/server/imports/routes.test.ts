import {addDays} from '../../../domain/core/time';
import {
  assignVan,
  callOut,
  editRoute,
  removeRoute,
  replaceDriver,
} from '../../../domain/dispatch/callables';
import {routeIdOf, routes} from '../../../domain/dispatch/routes';
import {MAX_ROUTES_A_DAY} from '../../../domain/imports/limits';
import {importRoutes} from '../../../domain/imports/routes/routesPlan';
import {notifications} from '../../../domain/notifications/records';
import {newShift, shiftIdOf, shifts} from '../../../domain/schedule/shifts';
import {csvOf, readContent} from '../../support/importFiles';
import {WAVE_SHEET, withCell} from '../../support/stationTables';
import {createTeam} from '../../support/team';
import {commitBytesOf, MAX_COMMIT_BYTES} from '../support/commitSize';

let team, company, date, ines, bo;

beforeEach(async () => {
  team = await createTeam({standUpLeadMinutes: 25});
  ({company} = team);
  date = addDays(company.today, 1);
  ines = await team.hire('Inés Muñoz', 'driver', {transporterId: 'A1INES'});
  bo = await team.hire('Bo Park', 'driver', {transporterId: 'A2BO'});
});

const dispatch = (callable, input) => company.call(team.dispatcher, callable, input);
const idOf = code => routeIdOf(company.orgId, date, code);
const shiftOf = ({id}) => company.read.get(shifts, shiftIdOf(id, date));
const noticesOf = async ({id}) =>
  (await company.read.list({collection: notifications, where: [['memberId', '==', id]]}))
    .map(notice => notice.kind)
    .sort();

async function send(table, more) {
  const {rows, details} = await readContent(csvOf(table));
  return dispatch(importRoutes, {rows, source: details.source, date, ...more});
}

test('a wave sheet makes routes and missing shifts, and tells each driver once', async () => {
  await company.change(change =>
    change.set(shifts, newShift({memberId: bo.id, date, start: '08:00', kind: 'standby'})),
  );
  const tallies = await Promise.all([send(WAVE_SHEET), send(WAVE_SHEET)]);
  expect(tallies.map(tally => [tally.new, tally.unchanged]).sort()).toEqual([
    [0, 3],
    [3, 0],
  ]);
  expect(await company.read.list({collection: routes})).toMatchObject([
    {
      code: 'CX1',
      memberId: ines.id,
      stagingLocation: 'STG.A1',
      packageCount: 267,
      standUpTime: '09:25',
    },
    {code: 'CX2', memberId: bo.id},
    {code: 'CX3', memberId: null, standUpTime: null},
  ]);
  expect(await shiftOf(ines)).toMatchObject({start: '09:25', status: 'scheduled'});
  expect(await shiftOf(bo)).toMatchObject({start: '08:00', kind: 'route'});
  expect(await noticesOf(ines)).toEqual(['dispatch:notices.routeGiven']);
});

test('the longest wave sheet fits one commit, with its index entries', async () => {
  await send(WAVE_SHEET);
  let bytesARoute = 0;
  for (const name of ['routes', 'importedValues', 'shifts', 'notifications', 'pulses']) {
    const {docs} = await company.server.db
      .collection(name)
      .where('orgId', '==', company.orgId)
      .get();
    bytesARoute += Math.max(0, ...docs.map(commitBytesOf));
  }
  expect(bytesARoute * MAX_ROUTES_A_DAY).toBeLessThan(MAX_COMMIT_BYTES);
});

test('a revised sheet moves the wave, its shift, and asks the driver to look again', async () => {
  await send(WAVE_SHEET);
  await company.change(change => change.update(routes, idOf('CX1'), {seenById: ines.id}));
  expect(await send(withCell(WAVE_SHEET, 2, 'Dispatch Time', '11:00'))).toMatchObject({
    changed: 1,
    unchanged: 2,
  });
  expect(await company.read.get(routes, idOf('CX1'))).toMatchObject({
    standUpTime: '10:35',
    seenById: null,
  });
  expect(await shiftOf(ines)).toMatchObject({start: '10:35'});
  expect(await noticesOf(ines)).toContain('dispatch:notices.routeChanged');
});

test('importing again undoes nothing that dispatch did', async () => {
  await send(WAVE_SHEET);
  const van = await team.addVan('V1');
  await dispatch(assignVan, {routeId: idOf('CX1'), vehicleId: van.id});
  await dispatch(editRoute, {
    routeId: idOf('CX2'),
    changes: {stagingLocation: 'Door 4', departureTime: '12:00'},
  });
  await dispatch(removeRoute, {routeId: idOf('CX3')});
  await dispatch(callOut, {memberId: ines.id, date, reason: 'sick', note: ''});
  await dispatch(replaceDriver, {memberId: ines.id, date, replacementId: team.driver.id});
  const day = () =>
    Promise.all([routes, shifts].map(collection => company.read.list({collection})));
  const before = await day();

  expect(await send(WAVE_SHEET)).toEqual({new: 0, changed: 0, unchanged: 2, skipped: 1});
  expect(await day()).toEqual(before);

  await send(WAVE_SHEET, {replaceEdits: true});
  expect((await day())[0]).toMatchObject([
    {memberId: team.driver.id, vehicleId: van.id},
    {stagingLocation: 'STG.A2'},
    {code: 'CX3'},
  ]);
});

test('an earlier day’s sheet tells nobody', async () => {
  expect(await send(WAVE_SHEET, {date: addDays(company.today, -1)})).toMatchObject({new: 3});
  expect(await noticesOf(ines)).toEqual([]);
});

test('another company’s driver with the same id is not matched', async () => {
  await (await createTeam()).hire('Far Away', 'driver', {transporterId: 'A5FAR'});
  await send(withCell(WAVE_SHEET, 2, 'DA ID', 'A5FAR'));
  expect((await company.read.get(routes, idOf('CX1'))).memberId).toBeNull();
});
