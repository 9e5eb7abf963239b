import {randomUUID} from 'node:crypto';
import {doc, setDoc} from 'firebase/firestore';
import Papa from 'papaparse';
import {members} from '../../../domain/access/records';
import {DAY, HOUR, instantOf} from '../../../domain/core/time';
import {notifications} from '../../../domain/notifications/records';
import {shiftIdOf, shifts} from '../../../domain/schedule/shifts';
import {
  addPunch,
  approveTimecards,
  changePunch,
  exportTimecards,
  getPoster,
  removePunch,
  reopenTimecard,
  replaceStationCode,
  reviewException,
} from '../../../domain/timeclock/callables';
import {totalsOf} from '../../../domain/timeclock/hours';
import {punches} from '../../../domain/timeclock/punches';
import {timecardIdOf, timecards} from '../../../domain/timeclock/timecards';
import {punchDay} from '../../support/punching';
import {createTeam} from '../../support/team';
import {firestoreAs, isAllowed, ownedBy} from '../support/rules';

const WEEK = '2025-06-01';
const DATE = '2025-06-03';
const reason = 'Seen at the gate';

let team, company, code, driver, timecardId;

beforeAll(async () => {
  team = await createTeam();
  ({company} = team);
});
beforeEach(async () => {
  driver = await team.hire('=Rita, "Ruiz"', 'driver', {payrollId: `P-${randomUUID().slice(0, 4)}`});
  timecardId = timecardIdOf(driver.id, WEEK);
  ({value: code} = await asOwner(getPoster, {}));
});

const asOwner = (callable, input) => company.call(team.owner, callable, input);
const at = time => instantOf(DATE, time, company.timezone);
const work = (times, more) => punchDay(company, driver, {date: DATE, code, ...more}, times);
const card = () => company.read.require(timecards, timecardId);
const verdicts = async () => (await card()).entries.map(entry => entry.verdict);
const hours = async () => totalsOf((await card()).entries).worked / HOUR;
const approve = count =>
  asOwner(approveTimecards, {cards: [{id: timecardId, worked: count * HOUR}]});
const noticesOf = async ({id}) =>
  (await company.read.list({collection: notifications, where: [['memberId', '==', id]]})).map(
    ({kind}) => kind,
  );

test('punches that arrive all at once make one timecard', async () => {
  const times = [{out: '17:30'}, {in: '13:00'}, {out: '12:00'}, {in: '08:00'}];
  await Promise.all(times.map(each => work(each)));
  expect(await verdicts()).toEqual(Array(4).fill('accepted'));
  expect(await hours()).toBe(8.5);
});

test('the shift follows the clock, and a correction', async () => {
  await team.addRoute('CX1', {date: DATE, memberId: driver.id, standUpTime: '17:00'});
  const shift = () => company.read.require(shifts, shiftIdOf(driver.id, DATE));
  const [entryId] = await work({in: '17:00'});
  expect(await shift()).toMatchObject({clockedInAt: at('17:00'), status: 'scheduled'});
  await work({out: '00:40'}, {date: '2025-06-04'});
  expect(await shift()).toMatchObject({clockedInAt: at('17:00'), status: 'completed'});
  await asOwner(removePunch, {timecardId, entryId, reason});
  expect(await shift()).toMatchObject({clockedInAt: null, status: 'scheduled'});
});

test('another company’s code is rejected, stays visible, and the driver is told', async () => {
  const other = await createTeam();
  await work({in: '09:00'}, {code: (await other.company.call(other.owner, getPoster, {})).value});
  expect(await verdicts()).toEqual(['wrongCode']);
  expect(await noticesOf(driver)).toEqual(['timeclock:notices.rejected']);
  const foreign = {memberId: other.driver.id, type: 'in', date: DATE, time: '09:00', reason};
  await expect(asOwner(addPunch, foreign)).rejects.toThrow('notFound');
});

test('a punch is judged against the code that was valid when it was made', async () => {
  const own = await createTeam();
  const poster = async () => (await own.company.call(own.dispatcher, getPoster, {})).value;
  const old = await poster();
  await own.company.with({now: () => at('12:00')}).call(own.dispatcher, replaceStationCode, {});
  const scans = [
    ['in', '09:00', old],
    ['out', '13:00', old],
    ['out', '13:01', await poster()],
  ];
  for (const [type, time, qrValue] of scans) {
    const fields = {type, at: at(time), qrValue, offline: true};
    await own.company.arrive(own.driver, {collection: punches, fields, arrivedAt: at('14:00')});
  }
  const {entries} = await own.company.read.require(timecards, timecardIdOf(own.driver.id, WEEK));
  expect(entries).toMatchObject([
    {verdict: 'accepted', flags: ['oldCodeLate']},
    {verdict: 'replacedCode'},
    {verdict: 'accepted', flags: []},
  ]);
});

test('a stated clock-out lets the next clock-in count, and waits for a manager', async () => {
  await work({in: '09:00'});
  await work({in: '09:00', out: '12:00'}, {date: '2025-06-04'});
  const [entryId] = await work({forgotOut: '14:00'});
  expect(await hours()).toBe(8);
  expect(await noticesOf(team.owner)).toContain('timeclock:notices.requested');
  expect(await noticesOf(team.dispatcher)).toEqual([]);

  await expect(approve(8)).rejects.toThrow('notReady');
  await asOwner(reviewException, {timecardId, entryId, kind: 'requested', reason: ''});
  await approve(8);
  expect((await card()).approval.byName).toBe('Olga Owens');
});

test('a correction needs a reason, must fit, keeps the original and reaches the driver', async () => {
  const [entryId] = await work({in: '09:30', out: '14:00'});
  const change = more =>
    asOwner(changePunch, {
      timecardId,
      entryId,
      type: 'in',
      date: DATE,
      time: '09:00',
      reason,
      ...more,
    });
  await expect(change({reason: ' '})).rejects.toThrow('invalid');
  await expect(change({date: '2099-01-01'})).rejects.toThrow('inFuture');
  await expect(change({type: 'mealEnd'})).rejects.toThrow('doesNotFit');
  await change();
  await expect(change()).rejects.toThrow('changedMeanwhile');

  expect((await card()).entries).toMatchObject([
    {at: at('09:00'), verdict: 'accepted', added: {byName: 'Olga Owens', reason}},
    {at: at('09:30'), verdict: 'removed', removed: {reason}},
    {at: at('14:00'), verdict: 'accepted'},
  ]);
  expect(await noticesOf(driver)).toEqual(['timeclock:notices.corrected']);
});

test('approval locks the hours that were seen, until the week is reopened', async () => {
  const [entryId] = await work({in: '09:00', out: '14:00'});
  const midweek = company.with({now: () => at('18:00')});
  const seen = {cards: [{id: timecardId, worked: 5 * HOUR}]};
  await expect(midweek.call(team.owner, approveTimecards, seen)).rejects.toThrow('notReady');
  await expect(approve(4)).rejects.toThrow('changedMeanwhile');
  await approve(5);

  const added = {memberId: driver.id, type: 'in', date: '2025-06-06', time: '09:00', reason};
  await expect(asOwner(addPunch, added)).rejects.toThrow('weekLocked');
  await expect(asOwner(removePunch, {timecardId, entryId, reason})).rejects.toThrow('weekLocked');
  await work({in: '09:00', out: '11:00'}, {date: '2025-06-05'});
  expect(await hours()).toBe(5);
  expect((await card()).attentionAt).toBe(0);
  expect(await noticesOf(team.owner)).toContain('timeclock:notices.afterApproval');

  await asOwner(reopenTimecard, {timecardId, reason});
  expect(await card()).toMatchObject({approval: null, attentionAt: null});
  expect(await hours()).toBe(7);
});

test('the export has payroll ids and unrounded hours, and a name stays text', async () => {
  await work(
    {in: '17:00', mealStart: '20:00', mealEnd: '20:31', out: '00:40'},
    {date: '2025-05-06'},
  );
  const exported = async layout =>
    Papa.parse((await asOwner(exportTimecards, {weekStart: '2025-05-04', layout})).csv, {
      header: true,
    }).data;

  expect(await exported('day')).toEqual([
    {
      'Payroll ID': expect.stringMatching(/^P-/),
      Name: `'=Rita, "Ruiz"`,
      'Work date': '2025-05-06',
      'First in': '2025-05-06T17:00:00-05:00',
      'Last out': '2025-05-07T00:40:00-05:00',
      'Meal hours': '0.5167',
      'Worked hours': '7.1500',
      Exceptions: '',
      'Approved by': '',
    },
  ]);
  expect((await exported('punch')).map(row => `${row.Punch}: ${row.Counted}`)).toEqual([
    'Clock-in: Yes',
    'Meal start: Yes',
    'Meal end: Yes',
    'Clock-out: Yes',
  ]);
});

describe('the rules', () => {
  const send = async (fields, id = randomUUID()) => {
    const punch = {type: 'in', at: at('09:00'), qrValue: code, offline: true, ...fields};
    const ref = doc(await firestoreAs(company, driver), punches.name, id);
    return isAllowed(setDoc(ref, ownedBy(company, driver, punches, punch)));
  };

  test('refuse a malformed punch', async () => {
    const malformed = [
      {qrValue: null},
      {qrValue: 'x'.repeat(201)},
      {type: 'mealStart'},
      {type: 'nap'},
      {at: 1e18},
      {at: '09:00'},
      {offline: 'yes'},
      {verdict: 'accepted'},
    ];
    for (const fields of malformed) expect(await send(fields)).toBe(false);
    expect(await send({}, 'chosen-id')).toBe(false);
    expect(await send({})).toBe(true);
  });

  test('take a leaver’s earlier punch for a week, and it is flagged', async () => {
    const leave = deactivatedAt =>
      company.change(change => change.update(members, driver.id, {active: false, deactivatedAt}));
    await leave(Date.now() - 8 * DAY);
    expect(await send({})).toBe(false);
    await leave(Date.now() - HOUR);
    expect(await send({at: Date.now()})).toBe(false);
    expect(await send({})).toBe(true);

    await work({out: '14:00'});
    expect((await card()).entries.at(-1).flags).toEqual(['afterDeactivation']);
  });
});
