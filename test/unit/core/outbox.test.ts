import {createMemoryFiles, temporaryFile} from '../../../dev/headless/memoryFiles';
import {Observable} from '../../../src/lib/observable';
import {createMemoryStore} from '../../../src/services/data/memoryStore';
import {LocalFiles} from '../../../src/services/files/localFiles';
import {syncStateOf} from '../../../src/services/outbox/item';
import {Outbox} from '../../../src/services/outbox/outbox';
import {Sender} from '../../../src/services/outbox/sender';

const SCOPE = {uid: 'rita', orgId: 'org'};
const notes = {name: 'notes'};
const messages = {name: 'messages', parent: 'channels'};
const settings = {name: 'settings', replaceable: true};
const serverFault = () => Promise.reject(Object.assign(new Error('500'), {code: 'internal'}));
const pass = millis => jest.advanceTimersByTimeAsync(millis);

function openApp({storage = createMemoryStore(), withMedia = true} = {}) {
  const localFiles = new LocalFiles(createMemoryFiles());
  const outbox = new Outbox(storage, localFiles, jest.fn(), Date.now);
  const online = new Observable(true);
  const transport = {
    commit: jest.fn(async () => undefined),
    hasLanded: jest.fn(async () => false),
    confirmFile: jest.fn(async () => undefined),
  };
  const media = {put: jest.fn(async id => `remote/${id}`)};
  const connection = {worthTrying: online, check: async () => online.get()};
  const sender = new Sender({
    outbox,
    transport,
    media: withMedia ? media : undefined,
    localFiles,
    connection,
    report: jest.fn(),
  });
  sender.start();
  sender.sendAs(SCOPE.uid);
  return {
    storage,
    outbox,
    online,
    transport,
    media,
    localFiles,
    add: (collection, more = {}) => outbox.add(SCOPE, {collection, fields: {}, ...more}),
    photos: count =>
      Promise.all(Array.from({length: count}, () => localFiles.keepPhoto(temporaryFile('pixels')))),
    states: () => outbox.items.get().map(syncStateOf),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('retries after 5 s, doubling to 5 min, and stops for Retry after ten tries', async () => {
  const app = openApp();
  const triedAt = [];
  app.transport.commit.mockImplementation(() => triedAt.push(Date.now()) && serverFault());
  await app.add(notes);
  await pass(3_600_000);

  expect(triedAt.slice(1).map((at, index) => Math.round((at - triedAt[index]) / 1000))).toEqual([
    5, 10, 20, 40, 80, 160, 300, 300, 300,
  ]);
  expect(app.states()).toEqual(['failed']);

  app.transport.commit.mockResolvedValue(undefined);
  await app.outbox.retry(app.outbox.items.get()[0].id);
  await pass(0);
  expect(app.states()).toEqual(['synced']);
  expect(await app.storage.getAllKeys()).toEqual([]);
});

test('a try that fails for want of signal is not counted, and signal sends at once, in one commit', async () => {
  const app = openApp();
  app.transport.commit.mockImplementationOnce(async () => {
    app.online.set(false);
    return serverFault();
  });
  for (let count = 0; count < 21; count += 1) await app.add(notes);
  await pass(3_600_000);
  expect(app.outbox.items.get().map(item => item.tries)).toEqual(Array(21).fill(0));

  app.online.set(true);
  await pass(0);
  expect(app.transport.commit.mock.calls.map(([batch]) => batch.length)).toEqual([1, 21]);
});

test('a message that the server fails holds back its own channel and nothing else', async () => {
  const app = openApp();
  app.transport.commit.mockImplementation(
    async batch => batch.some(item => item.fields.poison) && serverFault(),
  );
  app.online.set(false);
  await app.add(messages, {parentId: 'a', fields: {poison: true}});
  await app.add(messages, {parentId: 'a'});
  await app.add(messages, {parentId: 'b'});
  await app.add(notes);
  app.online.set(true);
  await pass(20_000);
  expect(app.states()).toEqual(['queued', 'queued', 'synced', 'synced']);
});

test('files go after their record, two at a time', async () => {
  const app = openApp();
  app.media.put.mockImplementation(id => new Promise(resolve => setTimeout(resolve, 1000, id)));
  await app.add(notes, {files: await app.photos(5)});
  await pass(500);
  expect(app.transport.commit.mock.invocationCallOrder[0]).toBeLessThan(
    app.media.put.mock.invocationCallOrder[0],
  );
  expect(app.media.put).toHaveBeenCalledTimes(2);
  expect(app.states()).toEqual(['uploading']);
  await pass(2500);
  expect(app.media.put).toHaveBeenCalledTimes(5);
  expect(app.states()).toEqual(['synced']);
});

test('a file that has vanished is reported after the others have gone', async () => {
  const app = openApp();
  const files = await app.photos(4);
  await app.localFiles.discard(files[0]);
  await app.add(notes, {files});
  await pass(0);
  expect(app.media.put).toHaveBeenCalledTimes(3);
  expect(app.outbox.items.get()).toMatchObject([{recordSent: true, refusal: 'fileMissing'}]);
});

test('without a media store the record is sent and its files stay queued', async () => {
  const app = openApp({withMedia: false});
  await app.add(notes, {files: await app.photos(1)});
  await pass(3_600_000);
  expect(app.outbox.items.get()).toMatchObject([
    {recordSent: true, tries: 0, files: [{sent: false}]},
  ]);
});

test('a full disk is told to the user, and nothing is claimed as saved', async () => {
  const app = openApp({
    storage: {...createMemoryStore(), setItem: () => Promise.reject(new Error('ENOSPC'))},
  });
  await expect(app.add(notes)).rejects.toMatchObject({key: 'common:errors.notSaved'});
  expect(app.states()).toEqual([]);
});

test('evidence saved twice is queued once, and of a setting only the last version', async () => {
  const app = openApp();
  app.online.set(false);
  for (const version of [1, 2]) {
    await app.add(notes, {id: 'same', fields: {version}});
    await app.add(settings, {id: 'same', fields: {version}});
  }
  expect(app.outbox.items.get().map(item => [item.path, item.fields.version])).toEqual([
    ['notes/same', 1],
    ['settings/same', 2],
  ]);
  expect(await app.storage.getAllKeys()).toHaveLength(2);
});

test('a queue in format 1 is sent whole, and a damaged entry beside it is kept and counted', async () => {
  const stored = {
    format: 1,
    id: 'one',
    uid: 'rita',
    orgId: 'org',
    position: 1,
    savedAt: 1_800_000_000_000,
    savedAtUptime: 0,
    collection: 'punches',
    path: 'punches/p1',
    fields: {type: 'in'},
    serverTimes: ['updatedAt'],
    replaceable: false,
    recordSent: false,
    files: [{id: 'f1', type: 'jpg', sent: true}],
    tries: 3,
    refusal: null,
  };
  const storage = createMemoryStore();
  await storage.setItem('outbox/one', JSON.stringify(stored));
  await storage.setItem('outbox/two', '{"format":1,"id":"tw');
  const app = openApp({storage});
  await pass(0);
  expect(app.transport.commit.mock.calls).toMatchObject([[[stored]]]);
  expect(app.outbox.unreadable.get()).toBe(1);
  expect(await storage.getAllKeys()).toEqual(['outbox/two']);
});

test('evidence made again replaces the version that was refused', async () => {
  const app = openApp();
  app.transport.commit.mockRejectedValueOnce({code: 'permission-denied'});
  for (const version of [1, 2]) {
    await app.add(notes, {id: 'same', fields: {version}});
    await pass(0);
  }
  expect(app.outbox.items.get()).toMatchObject([{fields: {version: 2}, recordSent: true}]);
});
