import {randomUUID} from 'node:crypto';
import {getApps} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {deleteApp, initializeApp} from 'firebase/app';
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import {until} from '../../../dev/headless/headlessPhone';
import {createMemoryFiles} from '../../../dev/headless/memoryFiles';
import {HOST, PROJECT_ID} from '../../../dev/project';
import {LocalCompany} from '../../../dev/sample/localCompany';
import {ports} from '../../../dev/stack/ports';
import {memberIdOf} from '../../../domain/access/records';
import {broadcastChannelIdOf} from '../../../domain/chat/channels';
import {placeIn} from '../../../domain/chat/cursors';
import {markRead} from '../../../src/services/chat/actions';
import {furthestReadersQuery, threadQuery} from '../../../src/services/chat/queries';
import {createFirestoreSource} from '../../../src/services/data/firestoreSource';
import {LiveData} from '../../../src/services/data/liveData';
import {cacheKeyOf} from '../../../src/services/data/liveQuery';
import {createMemoryStore} from '../../../src/services/data/memoryStore';
import {SavedCache} from '../../../src/services/data/savedCache';
import {pageBefore} from '../../../src/services/data/timeline';
import {LocalFiles} from '../../../src/services/files/localFiles';
import {createFirestoreTransport} from '../../../src/services/outbox/firestoreTransport';
import {Outbox} from '../../../src/services/outbox/outbox';
import {fillThread} from '../../support/longThread';

/** No function listens to this database, so thousands of messages don't keep other tests waiting. */
const DATABASE = 'without-triggers';

let company, channelId, sender, app, client, reads, phones;

const fail = error => {
  throw error;
};
const personOf = uid => ({uid, id: memberIdOf(company.orgId, uid), name: uid});

beforeEach(() => {
  const plain = new LocalCompany(randomUUID(), 'UTC');
  company = plain.with({db: getFirestore(getApps()[0], DATABASE)});
  channelId = broadcastChannelIdOf(company.orgId);
  sender = personOf('sender');
  app = initializeApp({projectId: PROJECT_ID}, randomUUID());
  const connect = sdk => {
    const db = sdk.getFirestore(app, DATABASE);
    sdk.connectFirestoreEmulator(db, HOST, ports.firestore, {mockUserToken: 'owner'});
    return db;
  };
  client = {listener: connect(full), lite: connect(lite), serverTime: 0};
  reads = 0;
  phones = [];
});
afterEach(() => {
  for (const phone of phones) phone.close();
  return deleteApp(app);
});

/** The app's data layer, counting each document version that a listener is handed. */
function phoneOf({uid, name}) {
  const scope = {uid, orgId: company.orgId};
  const storage = createMemoryStore();
  const source = createFirestoreSource(client, fail);
  let answers = 0;
  const listen = (orgId, query, onSnapshot) => {
    const seen = new Set();
    const count = snapshot => {
      reads -= seen.size;
      for (const {id, updatedAt} of snapshot.stamps) seen.add(`${id}/${updatedAt}`);
      reads += seen.size;
      answers += 1;
      onSnapshot(snapshot);
    };
    return source.listen(orgId, query, count, fail);
  };
  const data = new LiveData({...source, listen}, new SavedCache(storage, fail), fail);
  data.listenAs(uid);
  const phone = {
    scope,
    name,
    data,
    outbox: new Outbox(storage, new LocalFiles(createMemoryFiles()), fail, Date.now),
    async open(query) {
      const before = answers;
      data.watch(scope, query);
      await until(() => answers > before);
      return data.queryClient.getQueryData([cacheKeyOf(scope, query)]).result.records;
    },
    close: () => data.release(() => true),
  };
  phones.push(phone);
  return phone;
}

test('a 5,000-message thread opens with 30 reads, and reopens with what is new @comms', async () => {
  await fillThread(company, sender, channelId, 5000);
  const phone = phoneOf(personOf('reader'));
  const query = threadQuery(channelId);
  const ends = page => [page[0].text, page.at(-1).text];

  expect(ends(await phone.open(query))).toEqual(['Message 5000', 'Message 4971']);
  expect(reads).toBe(30);

  phone.close();
  await fillThread(company, sender, channelId, 1);
  reads = 0;
  const reopened = await phone.open(query);
  expect(ends(reopened)).toEqual(['Message 1', 'Message 4972']);
  expect(reads).toBe(2);

  const earlier = await phone.data.fetch(company.orgId, pageBefore(query, reopened.at(-1)));
  expect(ends(earlier)).toEqual(['Message 4971', 'Message 4942']);
});

test.each([5, 20])(
  '%i members read 10 broadcasts in 10 reads and 1 write each, and the sender in 1 @comms',
  async size => {
    await fillThread(company, sender, channelId, 10);
    const [latest] = await company.read.list(threadQuery(channelId));
    await phoneOf(sender).open(furthestReadersQuery(latest));

    for (let index = 0; index < size; index += 1) {
      const phone = phoneOf(personOf(`reader${index}`));
      await markRead(phone, placeIn(channelId, []), await phone.open(threadQuery(channelId)));
      expect(phone.outbox.items.get()).toHaveLength(1);
      await createFirestoreTransport(client.lite, Date.now).commit(phone.outbox.items.get());
    }
    expect(reads).toBe(10 * size + 1);
  },
);
