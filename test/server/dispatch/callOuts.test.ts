import {instantOf} from '../../../domain/core/time';
import {
  assignDriver,
  callOut,
  replaceDriver,
  undoCallOut,
} from '../../../domain/dispatch/callables';
import {notifications} from '../../../domain/notifications/records';
import {availability} from '../../../domain/schedule/availability';
import {decideTimeOff, requestTimeOff} from '../../../domain/schedule/callables';
import {newShift, shiftIdOf, shifts} from '../../../domain/schedule/shifts';
import {timeOffRequests} from '../../../domain/schedule/timeOff';
import {getPoster} from '../../../domain/timeclock/callables';
import {punchDay} from '../../support/punching';
import {createStation, outcomeOf, outcomesOf} from './support';

let station, company, dispatcher, driver, colleague, date, route;

beforeEach(async () => {
  station = await createStation();
  ({company, dispatcher, driver, colleague} = station);
  date = company.today;
  route = await station.addRoute('CX1', {memberId: driver.id, vehicleId: 'van'});
});

const markOut = (person, by = dispatcher) =>
  company.call(by, callOut, {memberId: person.id, date, reason: 'sick', note: ''});
const replace = (person, cover, by = dispatcher) =>
  company.call(by, replaceDriver, {memberId: person.id, date, replacementId: cover.id});
const undo = (by, cover) =>
  company.call(by, undoCallOut, {memberId: driver.id, date, replacedById: cover?.id});

describe('a call-out @dispatch', () => {
  test('alerts the staff, and its replacement takes shift, route and van', async () => {
    await markOut(driver, driver);
    expect((await station.shiftOf(driver)).status).toBe('called_out');
    expect(await station.noticesOf(dispatcher)).toEqual(['routeOpened']);
    expect(await station.noticesOf(station.owner)).toEqual(['routeOpened']);

    await replace(driver, colleague);
    expect(await station.shiftOf(driver)).toMatchObject({
      status: 'replaced',
      replacedById: colleague.id,
    });
    expect(await station.shiftOf(colleague)).toMatchObject({status: 'scheduled', start: '09:30'});
    expect(await station.reread(route)).toMatchObject({
      memberId: colleague.id,
      vehicleId: 'van',
      sources: {memberId: 'hand'},
    });
    expect(await station.noticesOf(driver)).toEqual(['covered']);
    expect(await station.noticesOf(colleague)).toEqual(['coveringRoute']);
  });

  test('is covered by assigning its last route, and a trade hands the absent driver nothing', async () => {
    const other = await station.addRoute('CX2', {memberId: colleague.id});
    await markOut(driver);
    await station.dispatch(assignDriver, {
      routeId: route.id,
      memberId: colleague.id,
      despiteRouteId: other.id,
    });
    expect((await station.shiftOf(driver)).replacedById).toBe(colleague.id);
    expect((await station.reread(other)).memberId).toBeNull();
  });

  test('can’t be covered by someone unavailable, on leave or called out', async () => {
    const away = await station.hire('Ana Away');
    await company.call(away, requestTimeOff, {start: date, end: date, reason: 'Trip'});
    const [request] = await company.read.list({collection: timeOffRequests});
    await station.dispatch(decideTimeOff, {id: request.id, decision: 'approved', note: ''});
    await company.arrive(colleague, {
      collection: availability,
      id: colleague.id,
      fields: {weekly: {}, dates: {[date]: 'unavailable'}},
    });
    await markOut(driver);
    expect(
      await outcomesOf([colleague, away, driver].map(cover => replace(driver, cover))),
    ).toEqual(['calledOut', 'onLeave', 'unavailable']);
  });

  test('shows as clocked in a replacement who scanned before they had a shift', async () => {
    const {value: code} = await station.dispatch(getPoster, {});
    await punchDay(company, colleague, {date, code}, {in: '00:00'});
    await markOut(driver);
    await replace(driver, colleague);
    expect((await station.shiftOf(colleague)).clockedInAt).toBe(
      instantOf(date, '00:00', company.timezone),
    );
  });

  test('needs a shift', async () => {
    expect(await outcomeOf(markOut(colleague))).toBe('noShift');
  });
});

describe('undoing @dispatch', () => {
  test('a driver takes back their own call-out until it is covered', async () => {
    await markOut(driver, driver);
    await undo(driver);
    expect((await station.shiftOf(driver)).status).toBe('scheduled');
    expect(await outcomeOf(replace(driver, colleague))).toBe('notCalledOut');

    await markOut(driver, driver);
    await replace(driver, colleague);
    expect(await outcomeOf(undo(driver, colleague))).toBe('alreadyCovered');
    expect(await outcomeOf(undo(dispatcher))).toBe('alreadyCovered');
  });

  test.each([
    ['had the day off', null, null, null],
    ['was on standby', {kind: 'standby', start: '08:00'}, null, {kind: 'standby', start: '08:00'}],
    ['has clocked in since', null, 5, {kind: 'standby', clockedInAt: 5}],
  ])('the route goes back from a replacement who %s', async (_case, before, clockedInAt, after) => {
    if (before)
      await company.change(change =>
        change.set(shifts, newShift({memberId: colleague.id, date, ...before})),
      );
    await markOut(driver);
    await replace(driver, colleague);
    await company.change(change =>
      change.update(shifts, shiftIdOf(colleague.id, date), {clockedInAt}),
    );
    await undo(dispatcher, colleague);

    expect((await station.reread(route)).memberId).toBe(driver.id);
    expect(await station.shiftOf(driver)).toMatchObject({status: 'scheduled', replacedById: null});
    expect(await station.shiftOf(colleague)).toEqual(after && expect.objectContaining(after));
    expect(await station.noticesOf(colleague)).toEqual(['coveringRoute', 'released']);
  });
});

describe('races have one winner @dispatch', () => {
  test('two dispatchers on one call-out', async () => {
    const spare = await station.hire('Sue Spare');
    expect(await outcomesOf([markOut(driver), markOut(driver, station.owner)])).toEqual([
      'calledOut',
      'done',
    ]);
    expect(
      await outcomesOf([replace(driver, colleague), replace(driver, spare, station.owner)]),
    ).toEqual(['alreadyCovered', 'done']);

    const made = [await station.shiftOf(colleague), await station.shiftOf(spare)].filter(Boolean);
    expect(made.map(shift => shift.memberId)).toEqual([(await station.reread(route)).memberId]);
  });

  test('one replacement chosen for two routes', async () => {
    const spare = await station.hire('Sue Spare');
    const other = await station.addRoute('CX2', {memberId: colleague.id});
    await markOut(driver);
    await markOut(colleague);
    expect(
      await outcomesOf([replace(driver, spare), replace(colleague, spare, station.owner)]),
    ).toEqual(['done', 'onRoute']);
    const now = await Promise.all([route, other].map(station.reread));
    expect(now.filter(each => each.memberId === spare.id)).toHaveLength(1);
  });
});

describe('dates are the company’s @dispatch', () => {
  // Chicago. A ten-hour shift that starts at 20:00 ends at 06:00 on the wall clock.
  test.each([
    [
      'at 23:30, when the server is in tomorrow',
      '2031-01-10',
      '09:30',
      '2031-01-11T05:30Z',
      '2031-01-11T06:00Z',
    ],
    ['in a shift past midnight', '2031-01-10', '20:00', '2031-01-11T11:59Z', '2031-01-11T12:00Z'],
    [
      'on the night the clocks go forward',
      '2031-03-08',
      '20:00',
      '2031-03-09T10:59Z',
      '2031-03-09T11:00Z',
    ],
    [
      'on the night the clocks go back',
      '2031-11-01',
      '20:00',
      '2031-11-02T11:59Z',
      '2031-11-02T12:00Z',
    ],
  ])('%s', async (_case, day, standUpTime, inTime, tooLate) => {
    date = day;
    await station.addRoute('CX9', {date, standUpTime, memberId: driver.id});
    company = station.company.with({now: () => Date.parse(tooLate)});
    expect(await outcomeOf(markOut(driver))).toBe('shiftOver');

    company = station.company.with({now: () => Date.parse(inTime)});
    await markOut(driver);
    await replace(driver, colleague);
    expect(await station.shiftOf(colleague, day)).toMatchObject({date: day, start: standUpTime});
    expect(
      await company.read.list({
        collection: notifications,
        where: [['memberId', '==', colleague.id]],
      }),
    ).toMatchObject([{params: {date: day}, target: {screen: 'Today'}}]);
  });
});
