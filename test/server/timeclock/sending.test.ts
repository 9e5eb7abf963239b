import {startHeadlessPhone, until} from '../../../dev/headless/headlessPhone';
import {createMemoryFiles} from '../../../dev/headless/memoryFiles';
import {punches} from '../../../domain/timeclock/punches';
import {createMemoryStore} from '../../../src/services/data/memoryStore';
import {syncStateOf} from '../../../src/services/outbox/item';
import {createTeam} from '../../support/team';

let phone;

beforeEach(() => {
  phone = startHeadlessPhone({storage: createMemoryStore(), files: createMemoryFiles()});
});
afterEach(() => phone.quit());

test('a punch that asks gets the phone’s time at sending, and one that doesn’t still lands', async () => {
  const {company, driver} = await createTeam();
  const queue = more =>
    phone.outbox.add(
      {uid: driver.uid, orgId: company.orgId},
      {
        collection: punches,
        fields: {type: 'mealStart', at: Date.now(), qrValue: null, offline: true, ...more},
      },
    );
  await queue({phoneSentAt: null});
  await queue({type: 'mealEnd'});
  const reconnectedAt = Date.now();
  await phone.signIn(driver);
  await until(() => phone.outbox.items.get().every(item => syncStateOf(item) === 'synced'));

  const landed = await company.read.list({collection: punches});
  const sentAt = Object.fromEntries(landed.map(punch => [punch.type, punch.phoneSentAt ?? null]));
  expect(sentAt.mealStart).toBeGreaterThanOrEqual(reconnectedAt);
  expect(sentAt.mealEnd).toBeNull();
});
