import {addDays, instantOf} from '../../../domain/core/time';
import {
  assignDriver,
  callOut,
  editRoute,
  replaceDriver,
  undoCallOut,
} from '../../../domain/dispatch/callables';
import {importRoutes} from '../../../domain/imports/routes/routesPlan';
import {publishWeek} from '../../../domain/schedule/callables';
import {shiftDrafts} from '../../../domain/schedule/drafts';
import {shiftIdOf, shifts} from '../../../domain/schedule/shifts';
import {getPoster} from '../../../domain/timeclock/callables';
import {releaseShifts} from '../../../functions/src/schedule/releaseShifts';
import {punchDay} from '../../support/punching';
import {createStation} from './support';

let station, company, dispatch, shiftOf, driver, colleague, date, route;

beforeEach(async () => {
  station = await createStation();
  ({company, dispatch, shiftOf, driver, colleague} = station);
  date = company.today;
  route = await station.addRoute('CX1', {memberId: driver.id});
});

const markOut = ({id}) => dispatch(callOut, {memberId: id, date, reason: 'noShow', note: ''});
const coverWith = ({id}) => dispatch(replaceDriver, {memberId: driver.id, date, replacementId: id});
const assign = ({id}, more) => dispatch(assignDriver, {routeId: route.id, memberId: id, ...more});

async function scan(person, time, later = {}) {
  const {value: code} = await dispatch(getPoster, {});
  await punchDay(company, person, {date, code}, {in: time, ...later});
  return instantOf(date, time, company.timezone);
}

describe('an earlier scan @dispatch', () => {
  const transporterId = 'A1B2C3D4E5F6G7';
  const ways = {
    assignment: assign,
    replacement: person => markOut(driver).then(() => coverWith(person)),
    import() {
      const blank = {stagingLocation: null, packageCount: null, serviceType: null};
      const row = {...blank, code: 'CX2', transporterIds: [transporterId], departureTime: '10:00'};
      return dispatch(importRoutes, {
        date,
        source: 'routesExport',
        rows: [row],
        replaceEdits: false,
      });
    },
    async publishing({id: memberId}) {
      const plan = {kind: 'standby', start: '09:00', end: '17:00'};
      await company.change(change =>
        change.set(shiftDrafts, {id: shiftIdOf(memberId, date), memberId, date, plan}),
      );
      await dispatch(publishWeek, {weekStart: date});
    },
  };

  test.each(Object.keys(ways))('reaches a shift made by %s', async way => {
    const person = await station.hire('Eve Early', 'driver', {transporterId});
    const at = await scan(person, '09:05');
    await ways[way](person);
    expect(await shiftOf(person)).toMatchObject({status: 'scheduled', clockedInAt: at});
  });

  test.each(Object.keys(ways))('with its clock-out completes a shift made by %s', async way => {
    const person = await station.hire('Dan Done', 'driver', {transporterId});
    const clockedInAt = await scan(person, '09:05', {out: '14:00'});
    await ways[way](person);
    expect(await shiftOf(person)).toMatchObject({status: 'completed', clockedInAt});
  });

  test('keeps a finished shift complete through a cover and its undoing', async () => {
    await ways.publishing(colleague);
    await scan(colleague, '09:05', {out: '14:00'});
    await ways.replacement(colleague);
    expect(await shiftOf(colleague)).toMatchObject({status: 'completed', kind: 'route'});
    await dispatch(undoCallOut, {memberId: driver.id, date, replacedById: colleague.id});
    expect(await shiftOf(colleague)).toMatchObject({status: 'completed', kind: 'standby'});
  });

  test('reaches a shift whose call-out is undone', async () => {
    await markOut(driver);
    const clockedInAt = await scan(driver, '09:45');
    await dispatch(undoCallOut, {memberId: driver.id, date});
    expect(await shiftOf(driver)).toMatchObject({status: 'scheduled', clockedInAt});
  });

  test('stays with the night shift that it was for', async () => {
    await station.addRoute('CX9', {
      date: addDays(date, -1),
      memberId: colleague.id,
      standUpTime: '23:30',
    });
    await scan(colleague, '00:10');
    await assign(colleague);
    expect((await shiftOf(colleague)).clockedInAt).toBeNull();
  });
});

describe('a shift’s hours @dispatch', () => {
  test('follow an edited stand-up, unless someone planned others', async () => {
    const moveTo = standUpTime => dispatch(editRoute, {routeId: route.id, changes: {standUpTime}});
    await moveTo('09:10');
    expect(await shiftOf(driver)).toMatchObject({start: '09:10', end: '19:10'});
    await company.change(change =>
      change.update(shifts, shiftIdOf(driver.id, date), {end: '15:00'}),
    );
    await moveTo('09:20');
    expect(await shiftOf(driver)).toMatchObject({start: '09:10', end: '15:00'});
  });

  test('follow both drivers in a swap between waves', async () => {
    const later = await station.addRoute('CX2', {memberId: colleague.id, standUpTime: '10:30'});
    await assign(colleague, {despiteRouteId: later.id});
    expect((await shiftOf(driver)).start).toBe('10:30');
    expect((await shiftOf(colleague)).start).toBe('09:30');
  });
});

test('a call-out whose replacement is released can be covered again @dispatch', async () => {
  await markOut(driver);
  await coverWith(colleague);
  await company.change(change => releaseShifts(change, colleague.id, date));
  expect(await shiftOf(driver)).toMatchObject({status: 'called_out', replacedById: null});

  const next = await station.hire('Nina Next');
  await coverWith(next);
  expect((await station.reread(route)).memberId).toBe(next.id);
});
