import {members} from '../../../domain/access/records';
import {addDays} from '../../../domain/core/time';
import {
  addRoute,
  assignDriver,
  assignSpareVans,
  assignVan,
  editRoute,
  removeRoute,
} from '../../../domain/dispatch/callables';
import {routeFormOf} from '../../../domain/dispatch/routeDetails';
import {receiptIdOf, receipts} from '../../../domain/receipts/records';
import {createTeam} from '../../support/team';
import {createStation, outcomeOf, outcomesOf} from './support';

let station, company, driver, colleague, dispatch, reread;

beforeEach(async () => {
  station = await createStation({standUpLeadMinutes: 20});
  ({company, driver, colleague, dispatch, reread} = station);
});

describe('routes @dispatch', () => {
  const typed = more => ({...routeFormOf(), date: company.today, code: 'rx1', ...more});

  test('a new route takes the company’s lead, and its code once a day', async () => {
    const {routeId} = await dispatch(addRoute, typed({departureTime: '10:10', isExtra: true}));
    const route = await reread({id: routeId});
    expect(route).toMatchObject({code: 'RX1', standUpTime: '09:50', packageCount: null});
    expect(route.sources).toEqual({departureTime: 'hand', standUpTime: 'hand', isExtra: 'hand'});
    expect(await outcomeOf(dispatch(addRoute, typed({code: 'Rx1 '})))).toBe('codeTaken');
    expect(await outcomeOf(dispatch(addRoute, typed({packageCount: '-4'})))).toBe('packageCount');

    await dispatch(removeRoute, {routeId});
    expect(await reread(route)).toBeNull();
    await dispatch(addRoute, typed());
    expect(await reread(route)).toMatchObject({isExtra: false, departureTime: null});
  });

  test('an edit marks only what changed, and a moved route has to be seen again', async () => {
    const sources = {stagingLocation: 'waveSheet'};
    const route = await station.addRoute('CX1', {
      memberId: driver.id,
      seenById: driver.id,
      sources,
    });
    await dispatch(editRoute, {
      routeId: route.id,
      changes: {packageCount: '0', stagingLocation: 'STG.A1'},
    });
    expect(await reread(route)).toMatchObject({packageCount: 0, seenById: driver.id});
    expect((await reread(route)).sources).toEqual({...sources, packageCount: 'hand'});

    await dispatch(editRoute, {routeId: route.id, changes: {departureTime: '10:30'}});
    expect(await reread(route)).toMatchObject({
      standUpTime: '10:10',
      seenById: null,
      packageCount: 0,
    });
    expect(await station.noticesOf(driver)).toEqual(['routeChanged']);
  });

  test('only its own driver’s receipt, for its present details, marks a route as seen', async () => {
    const route = await station.addRoute('CX1', {memberId: driver.id});
    const see = (person, version) =>
      company.arrive(person, {
        collection: receipts,
        id: receiptIdOf('route', route.id, version, person.uid),
        fields: {
          subjectType: 'route',
          subjectId: route.id,
          version,
          contentHash: null,
          signatureId: null,
          acknowledgedAt: 1,
        },
      });
    const earlier = await reread(route);
    await station.dispatch(editRoute, {routeId: route.id, changes: {stagingLocation: 'STG.Z9'}});
    const {updatedAt} = await reread(route);
    await see(driver, earlier.updatedAt);
    await see(colleague, updatedAt);
    expect((await reread(route)).seenById).toBeNull();
    await see(driver, updatedAt);
    expect((await reread(route)).seenById).toBe(driver.id);
  });
});

describe('drivers @dispatch', () => {
  test('a driver gets a shift with the route, and hears of gaining and losing it', async () => {
    const route = await station.addRoute('CX1');
    await dispatch(assignDriver, {routeId: route.id, memberId: driver.id});
    expect(await station.shiftOf(driver)).toMatchObject({start: '09:30', status: 'scheduled'});
    await dispatch(assignDriver, {routeId: route.id, memberId: null});
    expect(await reread(route)).toMatchObject({memberId: null, sources: {memberId: 'hand'}});
    expect(await station.noticesOf(driver)).toEqual(['routeGiven', 'routeTaken']);
  });

  test('nobody is told of a correction to a day that is over', async () => {
    const route = await station.addRoute('CX1', {date: addDays(company.today, -3)});
    await dispatch(assignDriver, {routeId: route.id, memberId: driver.id});
    expect((await reread(route)).memberId).toBe(driver.id);
    expect(await station.noticesOf(driver)).toEqual([]);
  });

  test('a second route takes a confirmation: main routes trade, and an extra is added', async () => {
    const first = await station.addRoute('CX1', {memberId: driver.id});
    const second = await station.addRoute('CX2', {memberId: colleague.id});
    const extra = await station.addRoute('RX1', {isExtra: true});
    const move = {routeId: second.id, memberId: driver.id};
    expect(await outcomeOf(dispatch(assignDriver, move))).toBe('alreadyBooked');

    await dispatch(assignDriver, {...move, despiteRouteId: first.id});
    await dispatch(assignDriver, {
      routeId: extra.id,
      memberId: driver.id,
      despiteRouteId: second.id,
    });
    const now = await Promise.all([first, second, extra].map(reread));
    expect(now.map(route => route.memberId)).toEqual([colleague.id, driver.id, driver.id]);
  });

  test('of two dispatchers filling one route, the second is told that it changed', async () => {
    const {id: routeId} = await station.addRoute('CX1');
    const fill = person => dispatch(assignDriver, {routeId, memberId: person.id, replacing: null});
    expect(await outcomesOf([driver, colleague].map(fill))).toEqual(['changedMeanwhile', 'done']);
  });

  test('a leaver and another company’s driver are refused', async () => {
    const {id: routeId} = await station.addRoute('CX1');
    const stranger = (await createTeam()).driver;
    await company.change(change => change.update(members, driver.id, {active: false}));
    const assign = person => outcomeOf(dispatch(assignDriver, {routeId, memberId: person.id}));
    expect([await assign(driver), await assign(stranger)]).toEqual(['inactive', 'notFound']);
  });
});

describe('vans @dispatch', () => {
  test('one van chosen for two routes at once goes to one', async () => {
    const van = await station.addVan('V1');
    const both = [await station.addRoute('CX1'), await station.addRoute('CX2')];
    const book = route => dispatch(assignVan, {routeId: route.id, vehicleId: van.id});
    expect(await outcomesOf(both.map(book))).toEqual(['alreadyBooked', 'done']);
  });

  test('a van that isn’t active is never assigned, not even by a swap', async () => {
    const grounded = await station.addVan('V1', {status: 'grounded'});
    const sound = await station.addVan('V2');
    const first = await station.addRoute('CX1', {vehicleId: grounded.id, memberId: driver.id});
    const second = await station.addRoute('CX2', {vehicleId: sound.id});
    expect(await outcomeOf(dispatch(assignVan, {routeId: second.id, vehicleId: grounded.id}))).toBe(
      'vanNotActive',
    );

    await dispatch(assignVan, {routeId: first.id, vehicleId: sound.id, despiteRouteId: second.id});
    expect([(await reread(first)).vehicleId, (await reread(second)).vehicleId]).toEqual([
      sound.id,
      null,
    ]);
    expect(await station.noticesOf(driver)).toEqual(['vanGiven']);
  });

  test('every route gets a free van of its type, as far as they go', async () => {
    await station.addVan('V1', {type: 'Large Van'});
    const step = await station.addVan('V2', {type: 'Step Van'});
    const route = await station.addRoute('CX1', {serviceType: 'Step Van'});
    await station.addRoute('CX2', {serviceType: 'Step Van'});
    expect(await dispatch(assignSpareVans, {date: company.today})).toEqual({assigned: 1, left: 1});
    expect(await reread(route)).toMatchObject({vehicleId: step.id, sources: {vehicleId: 'hand'}});
  });
});
