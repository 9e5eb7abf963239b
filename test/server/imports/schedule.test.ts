import {importSchedule} from '../../../domain/imports/schedule/schedulePlan';
import {draftDayOff, draftShift, publishWeek} from '../../../domain/schedule/callables';
import {shiftDrafts} from '../../../domain/schedule/drafts';
import {newShift, shifts} from '../../../domain/schedule/shifts';
import {csvOf, readContent} from '../../support/importFiles';
import {SCHEDULE, withCell} from '../../support/stationTables';
import {createTeam} from '../../support/team';

const [SUNDAY, MONDAY] = ['2026-09-13', '2026-09-14'];
let team, company, memberId;

beforeEach(async () => {
  team = await createTeam();
  company = team.company.with({now: () => Date.parse('2026-09-11T17:00Z')});
  memberId = (await team.hire('Inés Muñoz', 'driver', {transporterId: 'A1INES'})).id;
});

const dispatch = (callable, input) => company.call(team.dispatcher, callable, input);
const send = async (table, more) =>
  dispatch(importSchedule, {rows: (await readContent(csvOf(table))).rows, ...more});
const all = collection => company.read.list({collection});
const publish = () => dispatch(publishWeek, {weekStart: SUNDAY});

test('fills the draft, leaves out the unmatched, and doubles nothing once published', async () => {
  expect(await send(SCHEDULE)).toEqual({new: 2, changed: 0, unchanged: 0, skipped: 1});
  expect(await all(shifts)).toEqual([]);
  await publish();
  expect(await all(shifts)).toMatchObject([
    {memberId, date: SUNDAY, start: '09:50', end: '19:50', kind: 'route'},
    {memberId, date: MONDAY, start: '12:15', end: '16:45', kind: 'standby'},
  ]);
  expect(await send(SCHEDULE)).toMatchObject({new: 0, unchanged: 2});
  expect(await all(shiftDrafts)).toEqual([]);
});

test('a revised file changes its own shift, joining two blocks of one day', async () => {
  await send(SCHEDULE);
  const twoBlocks = 'Electric\n3:00pm • 4 hrs\n\nElectric\n7:00am • 6 hrs';
  expect(await send(withCell(SCHEDULE, 3, 'Sun, 13/Sep', twoBlocks))).toMatchObject({changed: 1});
  expect((await all(shiftDrafts))[0].plan).toEqual({kind: 'route', start: '07:00', end: '19:00'});
});

test('keeps what a planner changed or removed', async () => {
  await send(SCHEDULE);
  await dispatch(draftShift, {
    memberId,
    dates: [SUNDAY],
    kind: 'training',
    start: '08:00',
    end: '12:00',
  });
  await dispatch(draftDayOff, {memberId, date: MONDAY});
  await publish();
  await send(SCHEDULE);
  expect(await all(shiftDrafts)).toEqual([]);
  expect(await send(SCHEDULE, {replaceEdits: true})).toMatchObject({new: 1, changed: 1});
});

test('leaves a called-out day alone', async () => {
  await company.change(change =>
    change.set(shifts, newShift({memberId, date: SUNDAY, start: '09:00', status: 'called_out'})),
  );
  expect(await send(SCHEDULE, {replaceEdits: true})).toMatchObject({new: 1, skipped: 2});
  expect(await all(shiftDrafts)).toMatchObject([{date: MONDAY}]);
});
