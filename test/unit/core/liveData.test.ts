import {LiveData} from '../../../src/services/data/liveData';
import {cacheKeyOf} from '../../../src/services/data/liveQuery';
import {createMemoryStore} from '../../../src/services/data/memoryStore';
import {SavedCache} from '../../../src/services/data/savedCache';

const SCOPE = {uid: 'rita', orgId: 'org'};
const routes = {name: 'routes'};
const pass = (millis = 0) => jest.advanceTimersByTimeAsync(millis);
const record = (id, updatedAt) => ({id, updatedAt});

async function openApp(storage, query, scope = SCOPE) {
  const listens = [];
  const fetches = [];
  const source = {
    fetch: () => new Promise(resolve => fetches.push(records => resolve({records}))),
    listen(_orgId, asked, onSnapshot, fail) {
      const stop = jest.fn();
      listens.push({
        asked,
        stop,
        fail,
        answer: (records, removed = [], askedAt = 0) =>
          onSnapshot({records, stamps: [...records, ...removed], askedAt}),
      });
      return stop;
    },
  };
  const data = new LiveData(source, new SavedCache(storage, jest.fn()), jest.fn());
  data.listenAs(scope.uid);
  const unwatch = data.watch(scope, query);
  await pass();
  const entry = () => data.queryClient.getQueryData([cacheKeyOf(scope, query)]);
  return {
    data,
    listens,
    fetches,
    unwatch,
    entry,
    shown: () => entry()?.result?.records.map(({id}) => id),
  };
}

let storage;
beforeEach(() => {
  jest.useFakeTimers();
  storage = createMemoryStore();
});

async function saveAnswer(query, records) {
  (await openApp(storage, query)).listens[0].answer(records);
  await pass();
}

test('a rolling query opens with yesterday’s result before the server answers', async () => {
  const from = date => ({collection: routes, savedAs: 'mine', where: [['date', '>=', date]]});
  await saveAnswer(from('2027-01-07'), [record('a', 1)]);
  expect((await openApp(storage, from('2027-01-08'))).shown()).toEqual(['a']);
});

test.each([{uid: 'carl'}, {orgId: 'other'}])('nothing saved shows under %o', async other => {
  await saveAnswer({collection: routes}, [record('a', 1)]);
  expect(
    (await openApp(storage, {collection: routes}, {...SCOPE, ...other})).shown(),
  ).toBeUndefined();
});

test('by change, it asks only for what is newer, and applies edits and removals', async () => {
  const query = {collection: routes, byChange: true};
  await saveAnswer(query, [
    record('kept', 1000),
    record('edited', 2000),
    record('removed', 90_000),
  ]);

  const app = await openApp(storage, query);
  expect(app.listens[0].asked.where).toEqual([['updatedAt', '>', 85_000]]);
  app.listens[0].answer(
    [record('edited', 95_000), record('committed late', 89_000)],
    [record('removed', 96_000)],
  );
  expect(app.shown()).toEqual(['kept', 'edited', 'committed late']);
});

test('by change, it doesn’t ask again for what the server’s clock has left behind', async () => {
  const query = {collection: routes, byChange: true};
  (await openApp(storage, query)).listens[0].answer([record('a', 90_000)], [], 100_000);
  await pass();
  expect((await openApp(storage, query)).listens[0].asked.where).toEqual([
    ['updatedAt', '>', 95_000],
  ]);
});

test('a query stops once its condition is met, and starts for the next', async () => {
  const until = about => ({
    collection: routes,
    savedAs: 'awaited',
    until: {about, isMet: records => records.some(({id}) => id === about)},
  });
  const [listener] = (await openApp(storage, until('b'))).listens;
  listener.answer([record('a', 1)]);
  expect(listener.stop).not.toHaveBeenCalled();
  listener.answer([record('b', 2)]);
  expect(listener.stop).toHaveBeenCalled();
  await pass();

  const reopened = await openApp(storage, until('b'));
  expect([reopened.shown(), reopened.listens]).toEqual([['b'], []]);
  expect((await openApp(storage, until('c'))).listens).toHaveLength(1);
});

test('by change with a limit, it keeps the newest', async () => {
  const query = {collection: routes, byChange: true, orderBy: [['updatedAt', 'desc']], limit: 2};
  await saveAnswer(query, [record('b', 20_000), record('a', 10_000)]);
  const app = await openApp(storage, query);
  app.listens[0].answer([record('c', 30_000), record('b', 20_000)]);
  expect(app.shown()).toEqual(['c', 'b']);
});

test('a denial erases what was saved, and another failure keeps it', async () => {
  await saveAnswer({collection: routes}, [record('a', 1)]);
  const app = await openApp(storage, {collection: routes});
  app.listens[0].fail({code: 'internal'});
  expect(app.shown()).toEqual(['a']);

  app.data.retryFailed();
  app.listens[1].fail({code: 'permission-denied'});
  await pass();
  expect(app.entry()).toEqual({failure: 'denied'});
  expect(await storage.getAllKeys()).toEqual([]);
});

test('screens share one listener, which ends a while after the last has left', async () => {
  const app = await openApp(storage, {collection: routes});
  app.data.watch(SCOPE, {collection: routes})();
  app.unwatch();
  await pass(30_000);
  expect(app.listens).toHaveLength(1);
  expect(app.listens[0].stop).not.toHaveBeenCalled();
  await pass(31_000);
  expect(app.listens[0].stop).toHaveBeenCalledTimes(1);
});

describe('a query with a pulse', () => {
  const query = {
    collection: {name: 'shifts', pulseBy: 'memberId'},
    where: [['memberId', '==', 'org_rita']],
  };
  const pulse = beats => [{id: 'org_rita', updatedAt: 1, beats}];
  const listenedTo = app => app.listens.map(({asked}) => asked.collection.name).sort();
  const listenerOf = (app, name) => app.listens.find(({asked}) => asked.collection.name === name);

  beforeEach(async () => {
    for (let launch = 0; launch < 2; launch += 1) {
      const app = await openApp(storage, query);
      listenerOf(app, 'pulses').answer(pulse({shifts: 1}));
      listenerOf(app, 'shifts').answer([record('a', 1)]);
      await pass();
    }
  });

  test('rests on what was saved until its own collection beats', async () => {
    const app = await openApp(storage, query);
    listenerOf(app, 'pulses').answer(pulse({shifts: 1, timecards: 5}));
    expect([app.shown(), listenedTo(app)]).toEqual([['a'], ['pulses']]);
    listenerOf(app, 'pulses').answer(pulse({shifts: 2}));
    expect(listenedTo(app)).toEqual(['pulses', 'shifts']);
  });

  test('is read once directly when urgent, and a late answer undoes nothing', async () => {
    const app = await openApp(storage, {...query, urgent: true});
    app.data.watch(SCOPE, {...query, urgent: true});
    listenerOf(app, 'shifts').answer([record('new', 2)]);
    app.fetches[0]([record('old', 1)]);
    await pass();
    expect([app.shown(), app.fetches.length]).toEqual([['new'], 1]);

    const reopened = await openApp(storage, {...query, urgent: true});
    reopened.fetches[0]([record('newest', 3)]);
    await pass();
    expect([reopened.shown(), listenedTo(reopened)]).toEqual([['newest'], ['pulses']]);
  });

  test('wakes what is shown with it', async () => {
    const vans = {collection: {name: 'vans'}, restsWithMy: 'shifts'};
    listenerOf(await openApp(storage, vans), 'vans').answer([record('van', 1)]);
    await pass();
    const app = await openApp(storage, vans);
    expect(listenedTo(app)).toEqual(['pulses']);
    listenerOf(app, 'pulses').answer(pulse({shifts: 2}));
    expect(listenedTo(app)).toEqual(['pulses', 'vans']);
  });

  test('does not rest after its listener failed', async () => {
    const app = await openApp(storage, query);
    app.data.wake('shifts');
    listenerOf(app, 'shifts').fail({code: 'internal'});
    app.data.retryFailed();
    expect(listenedTo(app)).toEqual(['pulses', 'shifts', 'shifts']);
  });

  test.each([
    ['the pulse fails', app => listenerOf(app, 'pulses').fail({code: 'internal'})],
    ['this phone writes to it', app => app.data.wake('shifts')],
    ['a week has passed', app => pass(7 * 86_400_000).then(() => app.data.retryFailed())],
  ])('listens again when %s', async (_cause, happen) => {
    const app = await openApp(storage, query);
    await happen(app);
    expect(listenedTo(app)).toEqual(['pulses', 'shifts']);
  });
});
