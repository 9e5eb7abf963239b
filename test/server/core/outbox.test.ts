import {startHeadlessPhone, until} from '../../../dev/headless/headlessPhone';
import {createMemoryFiles, temporaryFile} from '../../../dev/headless/memoryFiles';
import {files} from '../../../domain/files/records';
import {receiptIdOf, receipts} from '../../../domain/receipts/records';
import {availability} from '../../../domain/schedule/availability';
import {createMemoryStore} from '../../../src/services/data/memoryStore';
import {createFirestoreTransport} from '../../../src/services/outbox/firestoreTransport';
import {syncStateOf} from '../../../src/services/outbox/item';
import {createTeam} from '../../support/team';

let team, phone, hardware, scope;

beforeEach(async () => {
  team = await createTeam();
  scope = {uid: team.driver.uid, orgId: team.company.orgId};
  hardware = {storage: createMemoryStore(), files: createMemoryFiles()};
  phone = startHeadlessPhone(hardware);
});
afterEach(() => phone.quit());

const acknowledge = (routeId, attached = []) =>
  phone.outbox.add(scope, {
    collection: receipts,
    id: receiptIdOf('route', routeId, 1, scope.uid),
    fields: {
      subjectType: 'route',
      subjectId: routeId,
      version: 1,
      contentHash: null,
      signatureId: null,
      acknowledgedAt: 1,
    },
    files: attached,
  });

const states = () => phone.outbox.items.get().map(syncStateOf);
const settled = () =>
  until(
    () => states().length > 0 && states().every(state => state === 'synced' || state === 'failed'),
  );

test('a refused item stays with its reason and holds up no other', async () => {
  await acknowledge((await team.addRoute('A')).id);
  await acknowledge('no-such-route');
  await acknowledge((await team.addRoute('B')).id);
  await phone.signIn(team.driver);
  await settled();

  expect(states()).toEqual(['synced', 'failed', 'synced']);
  expect(phone.outbox.items.get()[1].refusal).toBe('denied');
  expect(await team.company.read.list({collection: receipts})).toHaveLength(2);
});

test('sending everything again after a lost confirmation changes no record', async () => {
  const photo = await phone.localFiles.keepPhoto(temporaryFile('pixels'));
  const id = await acknowledge((await team.addRoute('A')).id, [photo]);
  const [key] = await hardware.storage.getAllKeys();
  const unsent = await hardware.storage.getItem(key);
  await phone.signIn(team.driver);
  await settled();
  const first = await team.company.read.require(receipts, id);

  await phone.quit();
  await hardware.storage.setItem(key, unsent);
  phone = startHeadlessPhone(hardware);
  await phone.signIn(team.driver);
  await settled();

  expect(states()).toEqual(['synced']);
  expect(await team.company.read.list({collection: receipts})).toEqual([first]);
  const [stored, ...others] = await team.company.read.list({collection: files});
  expect(others).toEqual([]);
  expect(await hardware.files.readText(await phone.media.get(stored.remotePath))).toBe('pixels');
});

test('an item waits through another user’s session for its own user', async () => {
  await acknowledge((await team.addRoute('A')).id);
  await phone.signIn(team.colleague);
  await phone.connection.check();
  expect(phone.outbox.items.get()).toMatchObject([
    {recordSent: false, tries: 0, refusal: null, sending: 0},
  ]);

  await phone.session.signOut();
  await phone.signIn(team.driver);
  await settled();
  expect(await team.company.read.list({collection: receipts})).toMatchObject([
    {ownerUid: team.driver.uid},
  ]);
});

test('an older version that arrives late does not overwrite a newer one', async () => {
  const state = monday =>
    phone.outbox.add(scope, {
      collection: availability,
      id: team.driver.id,
      fields: {weekly: {1: monday}, dates: {}},
    });
  await state('preferred');
  const older = phone.outbox.items.get();
  await state('unavailable');
  await phone.signIn(team.driver);
  await settled();

  await expect(
    createFirestoreTransport(phone.firebase.lite, Date.now).commit(older),
  ).rejects.toMatchObject({
    code: 'permission-denied',
  });
  expect(await team.company.read.get(availability, team.driver.id)).toMatchObject({
    weekly: {1: 'unavailable'},
  });
});

test('a file record cannot point at another file', async () => {
  const [own, other] = await Promise.all([1, 2].map(() => phone.localFiles.keepDrawing('<svg/>')));
  await phone.localFiles.discard(own);
  await acknowledge((await team.addRoute('A')).id, [own]);
  await phone.signIn(team.driver);
  await settled();

  const {confirmFile} = createFirestoreTransport(phone.firebase.lite, Date.now);
  await expect(confirmFile(own.id, `media/${other.id}`)).rejects.toMatchObject({
    code: 'permission-denied',
  });
  await expect(confirmFile(own.id, `media/${own.id}`)).resolves.toBeUndefined();
});
