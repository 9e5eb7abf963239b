import fc from 'fast-check';
import {indexById} from '../../../domain/core/lists';
import {newRoute} from '../../../domain/dispatch/routes';
import {suggestDrivers, withDrivers} from '../../../domain/imports/routes/namedDrivers';
import {planRoutes} from '../../../domain/imports/routes/routesPlan';
import {newShift} from '../../../domain/schedule/shifts';

const date = '2027-03-04';
const NAMES = ['ana', 'bo', 'cy', 'di'];
const people = NAMES.map(id => ({id, transporterId: id, displayName: `${id} Lee`, active: true}));
const shifts = NAMES.map(memberId => newShift({memberId, date, start: '09:30'}));

const blank = {stagingLocation: null, packageCount: null, departureTime: null, serviceType: null};
const row = (code, transporterIds, more) => ({...blank, code, transporterIds, ...more});
const route = (code, more) => newRoute({orgId: 'org', date, code, ...more});

const plan = (source, rows, {replaceEdits = false, ...records} = {}) =>
  planRoutes(
    {date, source, rows, replaceEdits},
    {
      org: {id: 'org', standUpLeadMinutes: 20},
      people,
      shifts,
      routes: [],
      leave: [],
      imported: [],
      ...records,
    },
  );
const routesAfter = (...args) => plan(...args).map(entry => entry.after);
const crews = routes => routes.map(({memberId, helperIds}) => [memberId, ...helperIds]);

test('stand-up is departure less the lead time, also across midnight', () => {
  const rows = ['09:50', '00:10', null].map((departureTime, n) =>
    row(`CX${n}`, [], {departureTime}),
  );
  expect(routesAfter('waveSheet', rows).map(each => each.standUpTime)).toEqual([
    '09:30',
    '23:50',
    null,
  ]);
});

describe('of several people on a route', () => {
  const rescued = [row('CX1', ['cy', 'ana']), row('CX2', ['cy', 'bo'])];

  test('the one on the fewest routes drives', () => {
    expect(crews(routesAfter('routesExport', rescued))).toEqual([
      ['ana', 'cy'],
      ['bo', 'cy'],
    ]);
  });

  test('unless another is already assigned', () => {
    const routes = [route('CX1', {memberId: 'cy'})];
    expect(crews(routesAfter('routesExport', rescued, {routes}))[0]).toEqual(['cy', 'ana']);
  });

  test('two who helped each other get a route each', () => {
    const rows = [row('CX1', ['ana', 'bo']), row('CX2', ['ana', 'bo'])];
    expect(crews(routesAfter('routesExport', rows))).toEqual([
      ['ana', 'bo'],
      ['bo', 'ana'],
    ]);
  });

  test('a rescuer does not stand in for an unmatched driver', () => {
    const [first] = plan('routesExport', rescued, {people: people.slice(1)});
    expect(first).toMatchObject({
      after: {memberId: null, helperIds: ['cy']},
      notes: [{key: 'imports:rowNotes.driverUnmatched'}],
    });
  });
});

test('the wave sheet wins over the Routes export, whichever comes first', () => {
  const wave = [
    row('CX1', ['bo'], {stagingLocation: 'A1', packageCount: 267, departureTime: '09:50'}),
  ];
  const exported = [
    row('CX1', ['ana', 'bo'], {packageCount: 270, departureTime: '10:20', serviceType: 'Electric'}),
  ];
  const waveFirst = routesAfter('routesExport', exported, {routes: routesAfter('waveSheet', wave)});
  expect(waveFirst).toMatchObject([
    {
      memberId: 'bo',
      helperIds: ['ana'],
      stagingLocation: 'A1',
      packageCount: 267,
      standUpTime: '09:30',
      serviceType: 'Electric',
    },
  ]);
  expect(routesAfter('waveSheet', wave, {routes: routesAfter('routesExport', exported)})).toEqual(
    waveFirst,
  );
});

test('edits made by hand stay, unless the importer asks otherwise', () => {
  const sources = {memberId: 'hand', stagingLocation: 'hand'};
  const routes = [
    route('CX1', {memberId: 'bo', stagingLocation: 'Door 4', vehicleId: 'van', sources}),
  ];
  const rows = [row('CX1', ['ana'], {stagingLocation: 'A1', packageCount: 280})];
  expect(plan('waveSheet', rows, {routes})).toMatchObject([
    {
      after: {
        memberId: 'bo',
        helperIds: [],
        stagingLocation: 'Door 4',
        packageCount: 280,
        vehicleId: 'van',
      },
      kept: ['imports:fields.stagingLocation', 'imports:fields.driver'],
    },
  ]);
  expect(routesAfter('waveSheet', rows, {routes, replaceEdits: true})).toMatchObject([
    {memberId: 'ana', stagingLocation: 'A1', vehicleId: 'van'},
  ]);
});

test.each([
  ['inactive', {people: [{...people[0], active: false}]}],
  ['onLeave', {leave: [{memberId: 'ana', status: 'approved', start: date, end: date}]}],
  ['calledOut', {shifts: [{...shifts[0], status: 'called_out'}]}],
  ['booked', {routes: [route('CX9', {memberId: 'ana', sources: {memberId: 'hand'}})]}],
])('a driver who is %s is given no route', (reason, records) => {
  expect(plan('waveSheet', [row('CX1', ['ana'])], records)).toMatchObject([
    {after: {memberId: null}, driver: null, notes: [{key: `imports:rowNotes.${reason}`}]},
  ]);
});

test('a driver whom the file puts on two routes is flagged on both', () => {
  const entries = plan('waveSheet', [row('CX1', ['ana']), row('AX1', ['ana'])]);
  expect(entries.map(({notes}) => notes[0].params.code)).toEqual(['AX1', 'CX1']);
});

test('a name alone assigns nobody until it is confirmed', () => {
  const rows = [row('CX1', [], {names: ['Ana Maria Lee']})];
  expect(crews(routesAfter('waveSheet', rows))).toEqual([[null]]);
  expect(crews(routesAfter('waveSheet', withDrivers(rows, suggestDrivers(rows, people))))).toEqual([
    ['ana'],
  ]);
});

test('after any run of files, importing the last one again changes nothing', () => {
  const rows = fc.uniqueArray(
    fc
      .tuple(
        fc.constantFrom('CX1', 'CX2', 'CX3'),
        fc.shuffledSubarray([...NAMES, 'stranger']),
        fc.constantFrom(null, '09:50', '10:20'),
      )
      .map(([code, crew, departureTime]) => row(code, crew, {departureTime})),
    {selector: ({code}) => code},
  );
  const files = fc.array(fc.tuple(fc.constantFrom('waveSheet', 'routesExport'), rows), {
    minLength: 1,
    maxLength: 4,
  });
  fc.assert(
    fc.property(files, run => {
      let routes = [];
      for (const file of run)
        routes = [...indexById([...routes, ...routesAfter(...file, {routes})]).values()];
      expect(plan(...run.at(-1), {routes}).filter(({outcome}) => outcome !== 'unchanged')).toEqual(
        [],
      );
      for (const crew of crews(routes)) expect(new Set(crew).size).toBe(crew.length);
    }),
    {seed: 1, numRuns: 1000},
  );
});
