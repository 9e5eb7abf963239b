import {startHeadlessPhone, until} from '../../../dev/headless/headlessPhone';
import {HOUR, MINUTE} from '../../../domain/core/time';
import {getPoster} from '../../../domain/timeclock/callables';
import {punches} from '../../../domain/timeclock/punches';
import {timecards} from '../../../domain/timeclock/timecards';
import {createTeam} from '../../support/team';

let phone, uptime;

beforeEach(() => {
  phone = startHeadlessPhone({uptime: () => uptime});
});
afterEach(() => phone.quit());

test.each([
  ['passed without signal', HOUR, []],
  [
    'was wound back on the phone, and forward again before it reconnected',
    MINUTE,
    ['suspectClock'],
  ],
])('a punch that arrives after an hour that %s', async (_name, waited, flags) => {
  const {company, driver, dispatcher} = await createTeam();
  const {value: qrValue} = await company.call(dispatcher, getPoster, {});
  const at = Date.now() - HOUR;
  const fields = {type: 'in', at, qrValue, offline: true, phoneSentAt: null};

  uptime = 9 * HOUR;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(at);
  await phone.outbox
    .add({uid: driver.uid, orgId: company.orgId}, {collection: punches, fields})
    .finally(() => clock.mockRestore());
  uptime += waited;
  await phone.signIn(driver);

  const cards = () => company.read.list({collection: timecards});
  await until(async () => (await cards()).length > 0);
  expect((await cards())[0].entries).toMatchObject([{at, verdict: 'accepted', flags}]);
});
