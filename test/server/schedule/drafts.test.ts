import {members} from '../../../domain/access/records';
import {callOut, replaceDriver} from '../../../domain/dispatch/callables';
import {routes} from '../../../domain/dispatch/routes';
import {notifications} from '../../../domain/notifications/records';
import {
  copyLastWeek,
  discardDraftDay,
  discardDraftWeek,
  draftDayOff,
  draftShift,
  publishWeek,
} from '../../../domain/schedule/callables';
import {shiftDrafts} from '../../../domain/schedule/drafts';
import {shiftIdOf, shifts} from '../../../domain/schedule/shifts';
import {draftShifts} from '../../../functions/src/schedule/drafts';
import {readDays} from '../../../functions/src/schedule/personDays';
import {createSchedule, refusal} from './support';

const ROUTE = {kind: 'route', start: '09:30', end: '19:30'};
const STANDBY = {kind: 'standby', start: '08:00', end: '12:00'};

let team, company, driver, colleague, dispatcher, on, shiftOf;

beforeEach(async () => {
  team = await createSchedule();
  ({company, driver, colleague, dispatcher, on, shiftOf} = team);
});

const plan = (callable, input) => company.call(dispatcher, callable, input);
const about = (person, day) => ({memberId: person.id, date: on(day)});
const draft = (person, days, shift = ROUTE) =>
  plan(draftShift, {memberId: person.id, dates: days.map(on), ...shift});
const publish = () => plan(publishWeek, {weekStart: on(1)});
const drafts = () => company.read.list({collection: shiftDrafts});

async function replace(absent, cover, day) {
  await plan(callOut, {...about(absent, day), reason: 'sick', note: ''});
  await plan(replaceDriver, {...about(absent, day), replacementId: cover.id});
}

describe('drafting @dispatch', () => {
  test('a draft makes no shift and tells nobody until its week is published', async () => {
    await draft(driver, [1, 2, 7, 8]);
    expect(await company.read.list({collection: shifts})).toEqual([]);
    expect(await company.read.list({collection: notifications})).toEqual([]);

    expect(await publish()).toEqual({published: 3, notified: 1, skipped: []});
    expect(await shiftOf(driver, 7)).toMatchObject({...ROUTE, status: 'scheduled'});
    expect(await drafts()).toMatchObject([about(driver, 8)]);
    expect(await company.read.list({collection: notifications})).toMatchObject([
      {memberId: driver.id},
    ]);
  });

  test('a day drafted back to what is published is no change', async () => {
    await team.addRoute('CX1', about(driver, 1));
    await draft(driver, [1, 2], STANDBY);
    await draft(driver, [1]);
    await plan(draftDayOff, about(driver, 2));
    expect(await drafts()).toEqual([]);
  });

  test('one day or a whole week can be discarded', async () => {
    await draft(driver, [1, 2, 8]);
    await plan(discardDraftDay, about(driver, 1));
    expect(await drafts()).toMatchObject([about(driver, 2), about(driver, 8)]);
    await plan(discardDraftWeek, {weekStart: on(1)});
    expect(await drafts()).toMatchObject([about(driver, 8)]);
  });

  test('leave, a stranger or a shift of no length refuses the whole edit', async () => {
    await team.grant(driver, 2);
    await expect(draft(driver, [1, 2])).rejects.toMatchObject({
      ...refusal('dayLocked'),
      params: {date: on(2), reason: 'schedule:obstacles.onLeave'},
    });
    const {driver: stranger} = await createSchedule();
    await expect(draft(stranger, [1])).rejects.toMatchObject(refusal('dayLocked'));
    await expect(draft(driver, [1], {...ROUTE, end: ROUTE.start})).rejects.toMatchObject(
      refusal('noLength'),
    );
    expect(await drafts()).toEqual([]);
  });

  test('a copy fills only empty days, and repeats the plan rather than the call-outs', async () => {
    await draft(driver, [1, 2, 3, 4]);
    await draft(colleague, [1], STANDBY);
    await publish();
    await replace(driver, colleague, 1);
    await replace(driver, colleague, 2);
    await team.grant(driver, 9);
    await draft(driver, [10], STANDBY);
    await team.addRoute('CX1', about(driver, 11));

    expect(await plan(copyLastWeek, {weekStart: on(8)})).toEqual({drafted: 2});
    expect(await drafts()).toEqual(
      expect.arrayContaining(
        [
          {...about(driver, 8), plan: ROUTE},
          {...about(driver, 10), plan: STANDBY},
          {...about(colleague, 8), plan: STANDBY},
        ].map(expected => expect.objectContaining(expected)),
      ),
    );
    expect(await plan(copyLastWeek, {weekStart: on(8)})).toEqual({drafted: 0});
  });

  test('a copy adds nothing to days that have passed', async () => {
    for (const day of [-9, -5]) await team.addRoute('CX1', about(driver, day));
    await plan(copyLastWeek, {weekStart: on(-3)});
    expect(await drafts()).toMatchObject([about(driver, 2)]);
  });
});

describe('publishing @dispatch', () => {
  test('taking a route shift away frees the route, and moving its hours does not', async () => {
    const made = await Promise.all([1, 2, 3].map(day => team.addRoute('CX1', about(driver, day))));
    await plan(draftDayOff, about(driver, 1));
    await draft(driver, [2], STANDBY);
    await draft(driver, [3], {...ROUTE, end: '18:00'});
    await publish();
    expect(await shiftOf(driver, 1)).toBeNull();
    expect(
      await company.read.getAll(
        routes,
        made.map(route => route.id),
      ),
    ).toMatchObject([{memberId: null}, {memberId: null}, {memberId: driver.id}]);
  });

  test('a driver and a helper can leave one route together', async () => {
    await draft(colleague, [1]);
    await publish();
    const {id} = await team.addRoute('CX1', {...about(driver, 1), helperIds: [colleague.id]});
    for (const person of [driver, colleague]) await plan(draftDayOff, about(person, 1));
    await publish();
    expect(await company.read.get(routes, id)).toMatchObject({memberId: null, helperIds: []});
  });

  const SINCE = {
    calledOut: () => company.call(driver, callOut, {...about(driver, 1), reason: 'sick', note: ''}),
    onLeave: () => team.grant(driver, 1),
    worked: () =>
      company.change(change =>
        change.update(shifts, shiftIdOf(driver.id, on(1)), {clockedInAt: 1}),
      ),
    inactive: () => company.change(change => change.update(members, driver.id, {active: false})),
    async covering() {
      await team.addRoute('CX2', about(colleague, 1));
      await replace(colleague, driver, 1);
    },
    changed: () => team.addRoute('CX3', about(driver, 1)),
  };

  describe.each([
    ['new hours', () => draft(driver, [1], {...STANDBY, end: '14:00'})],
    ['a removal', () => plan(draftDayOff, about(driver, 1))],
  ])('%s', (_name, edit) => {
    test.each(Object.keys(SINCE))('gives way to what happened since: %s', async obstacle => {
      await draft(driver, [1], STANDBY);
      await publish();
      await edit();
      await draft(colleague, [5]);
      await SINCE[obstacle]();
      const onTheGround = () =>
        Promise.all([shiftOf(driver, 1), company.read.list({collection: routes})]);
      const before = await onTheGround();

      expect(await publish()).toEqual({
        published: 1,
        notified: 1,
        skipped: [{...about(driver, 1), obstacle}],
      });
      expect(await onTheGround()).toEqual(before);
      expect(await drafts()).toEqual([]);
    });
  });

  test('a removal gives way to a route given since, though the shift itself is unchanged', async () => {
    await draft(driver, [1]);
    await publish();
    const {id} = await team.addRoute('CX1', {date: on(1)});
    await plan(draftDayOff, about(driver, 1));
    await company.change(change => change.update(routes, id, {memberId: driver.id}));
    expect(await publish()).toMatchObject({published: 0, skipped: [{obstacle: 'changed'}]});
  });

  test('two people publishing a large team at once notify each driver once', async () => {
    const model = await company.read.get(members, driver.id);
    const ids = Array.from({length: 105}, (_, index) => `${company.orgId}_extra${index}`);
    await company.change(change => ids.forEach(id => change.set(members, {...model, id})));
    const days = [1, 2].flatMap(day => ids.map(id => ({...about({id}, day), plan: ROUTE})));
    await company.change(async change => draftShifts(change, await readDays(change, days), days));

    const [first, second] = await Promise.all([publish(), publish()]);
    expect(first.published + second.published).toBe(210);
    const told = await company.read.list({collection: notifications});
    expect(told.map(notice => notice.memberId).sort()).toEqual(ids.toSorted());
  });
});
