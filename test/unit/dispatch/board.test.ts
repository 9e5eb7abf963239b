import fc from 'fast-check';
import {arrangeBoard} from '../../../domain/dispatch/board';
import {routeStatuses} from '../../../domain/dispatch/readiness';
import {withStandUp} from '../../../domain/dispatch/routeDetails';
import {newRoute} from '../../../domain/dispatch/routes';
import {spareVanFor, spareVans} from '../../../domain/dispatch/spareVan';
import {newVehicle, VEHICLE_STATUSES} from '../../../domain/fleet/vehicles';
import {newShift} from '../../../domain/schedule/shifts';

const date = '2031-01-10';
const route = (code, more) => newRoute({orgId: 'o', date, code, ...more});
const van = (id, more) => newVehicle({id, label: id, ...more});

/** Each entry is a route that is wholly ready, but for what it overrides. */
function statusesOf(entries, phase = 'underWay') {
  const all = Object.entries(entries);
  return routeStatuses(
    {
      routes: all.map(([id, more]) =>
        route(id, {
          memberId: id,
          vehicleId: id,
          seenById: id,
          departureTime: '09:50',
          ...more.route,
        }),
      ),
      members: all.map(([id]) => ({id, displayName: id})),
      shifts: all.map(([memberId, more]) =>
        newShift({memberId, date, start: '09:30', clockedInAt: 1, ...more.shift}),
      ),
      vans: all.map(([id, more]) => van(id, {lastPreRoute: {date, memberId: id}, ...more.van})),
    },
    phase,
  );
}
const codes = statuses => statuses.map(status => status.route.code);

describe('readiness @dispatch', () => {
  test.each([
    ['seen', {route: {seenById: 'the driver before'}}],
    ['inspected', {van: {lastPreRoute: {date: '2031-01-09', memberId: 'CX1'}}}],
    ['inspected', {van: {lastPreRoute: {date, memberId: 'the driver before'}}}],
    ['clockedIn', {shift: {clockedInAt: null}}],
  ])('%s fails alone for %j', (check, CX1) => {
    expect(statusesOf({CX1})).toMatchObject([{gaps: 1, checks: {[check]: false}}]);
  });

  test('another day asks only for a driver and a van, and a past one keeps its van', () => {
    const CX1 = {shift: {clockedInAt: null}};
    const CX2 = {van: {status: 'retired'}};
    expect(statusesOf({CX1, CX2}, 'ahead')).toMatchObject([
      {gaps: 0, checks: null},
      {problems: ['vanOut']},
    ]);
    expect(statusesOf({CX2}, 'over')).toMatchObject([{gaps: 0, spare: null}]);
  });

  test('two main routes are a double booking, and an extra isn’t', () => {
    const statuses = statusesOf({
      CX1: {},
      CX2: {route: {memberId: 'CX1'}},
      CX3: {},
      RX1: {route: {memberId: 'CX3', vehicleId: 'CX3', isExtra: true}},
    });
    expect(statuses.map(status => status.problems)).toEqual([
      ['driverTwice'],
      ['driverTwice'],
      [],
      [],
    ]);
  });

  test('the board puts what isn’t ready first', () => {
    const late = {departureTime: '10:10'};
    const board = arrangeBoard(
      statusesOf({
        CX1: {},
        CX10: {route: late},
        CX2: {route: late},
        CX3: {route: {...late, seenById: null}},
        CX4: {route: late, shift: {status: 'called_out'}},
        CX5: {van: {status: 'grounded'}},
        CX6: {route: {memberId: null}},
        RX1: {route: {memberId: null, isExtra: true}},
      }),
    );
    expect(codes(board.blocked)).toEqual(['CX5', 'CX6']);
    expect(codes(board.openExtras)).toEqual(['RX1']);
    expect(board.waves.map(wave => codes(wave.routes))).toEqual([
      ['CX4', 'CX3', 'CX2', 'CX10'],
      ['CX1'],
    ]);
  });
});

describe('a spare van @dispatch', () => {
  const fleet = [
    van('A', {type: 'Parcel - Large Van', openDefects: [{critical: true}]}),
    van('B', {type: 'Parcel - Large Van'}),
    van('C', {type: 'Step Van', status: 'grounded'}),
    van('D', {type: 'step van '}),
  ];

  test.each([
    [{vehicleId: 'C', serviceType: 'Parcel - Large Van'}, 'D'],
    [{vehicleId: 'A'}, 'B'],
    [{serviceType: 'Parcel - Large Van - Recycle'}, 'B'],
    [{serviceType: 'Box Truck'}, undefined],
    [{vehicleId: 'B'}, undefined],
  ])('for %j is %s', (fields, expected) => {
    const wanting = route('CX1', fields);
    expect(spareVanFor(wanting, [wanting], fleet)?.id).toBe(expected);
  });

  test('goes to a route that needs its type before one that takes any', () => {
    const day = [route('CX1'), route('CX2', {serviceType: 'Parcel - Large Van'})];
    expect(day.map(({id}) => spareVans(day, fleet).get(id).id)).toEqual(['D', 'B']);
  });

  test('is never booked, out of service or proposed twice', () => {
    const type = fc.constantFrom(null, 'Step Van', 'Large Van');
    const fleets = fc.array(fc.record({type, status: fc.constantFrom(...VEHICLE_STATUSES)}));
    const days = fc.array(
      fc.record({serviceType: type, vehicleId: fc.option(fc.nat(9).map(String))}),
    );
    fc.assert(
      fc.property(fleets, days, (vans, routes) => {
        const spares = [
          ...spareVans(
            routes.map((fields, index) => route(`CX${index}`, fields)),
            vans.map((fields, index) => van(String(index), fields)),
          ).values(),
        ];
        expect(new Set(spares).size).toBe(spares.length);
        for (const spare of spares) {
          expect(spare.status).toBe('active');
          expect(routes.map(each => each.vehicleId)).not.toContain(spare.id);
        }
      }),
      {seed: 4},
    );
  });
});

test.each([
  [{departureTime: '00:10'}, '23:40'],
  [{departureTime: '11:00', standUpTime: '10:00'}, '10:00'],
  [{standUpTime: null}, '09:40'],
  [{packageCount: 3}, '09:30'],
])('after %j, a 09:30 stand-up for a 10:00 departure is at %s @dispatch', (changes, expected) => {
  expect(withStandUp({departureTime: '10:00', standUpTime: '09:30'}, changes, 20).standUpTime).toBe(
    expected,
  );
});
