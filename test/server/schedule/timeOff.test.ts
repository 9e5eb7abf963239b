import {randomUUID} from 'node:crypto';
import {DAY} from '../../../domain/core/time';
import {routes} from '../../../domain/dispatch/routes';
import {
  cancelLeave,
  decideTimeOff,
  requestTimeOff,
  withdrawTimeOff,
} from '../../../domain/schedule/callables';
import {newShift, shiftIdOf, shifts} from '../../../domain/schedule/shifts';
import {timeOffRequests} from '../../../domain/schedule/timeOff';
import {createSchedule, refusal} from './support';

const outcomesOf = async calls =>
  (await Promise.allSettled(calls)).map(outcome => outcome.reason?.key ?? outcome.status);

describe('asking for time off @dispatch', () => {
  test('a request may not touch a pending or approved one of the same person', async () => {
    const {driver, colleague, ask, grant, on} = await createSchedule();
    await ask(driver, 10, 12);
    await grant(driver, 20, 22);

    for (const [first, last] of [
      [11, 13],
      [8, 10],
      [12, 12],
      [5, 15],
    ]) {
      await expect(ask(driver, first, last)).rejects.toMatchObject({
        ...refusal('overlapsPending'),
        params: {start: on(10), end: on(12)},
      });
    }
    await expect(ask(driver, 22, 23)).rejects.toMatchObject(refusal('overlapsApproved'));
    await expect(ask(driver, 13, 19)).resolves.toHaveProperty('id');
    await expect(ask(colleague, 10, 12)).resolves.toHaveProperty('id');
  });

  test('denied and withdrawn requests free their dates', async () => {
    const {company, driver, dispatcher, ask} = await createSchedule();
    await company.call(driver, withdrawTimeOff, await ask(driver, 3));
    const {id} = await ask(driver, 3);
    await company.call(dispatcher, decideTimeOff, {id, decision: 'denied', note: ''});
    await expect(ask(driver, 3)).resolves.toHaveProperty('id');
  });

  test('bad dates and long reasons are refused', async () => {
    const {company, driver, ask, on} = await createSchedule();
    await expect(ask(driver, 5, 4)).rejects.toMatchObject(refusal('endBeforeStart'));
    await expect(ask(driver, -1, 4)).rejects.toMatchObject(refusal('startInPast'));
    await expect(ask(driver, 1, 367)).rejects.toMatchObject(refusal('overAYear'));
    for (const bad of [{reason: 'x'.repeat(501)}, {end: 'soon'}, {start: '2099-02-30'}]) {
      await expect(
        company.call(driver, requestTimeOff, {start: on(1), end: on(1), reason: '', ...bad}),
      ).rejects.toMatchObject({key: 'common:errors.invalid'});
    }
  });

  test.each([
    ['America/Los_Angeles', '2031-01-10T23:30:00-08:00', '2031-01-10', '2031-01-09'],
    ['Pacific/Guam', '2031-01-10T00:30:00+10:00', '2031-01-10', '2031-01-09'],
    ['America/New_York', '2031-03-09T23:30:00-04:00', '2031-03-09', '2031-03-08'],
    ['America/New_York', '2031-11-02T23:30:00-05:00', '2031-11-02', '2031-11-01'],
  ])(
    'in %s at %s, today can be asked for and yesterday can’t',
    async (timezone, at, today, past) => {
      const {company, driver} = await createSchedule({timezone});
      const ask = day =>
        company
          .with({now: () => Date.parse(at)})
          .call(driver, requestTimeOff, {start: day, end: day, reason: ''});
      await expect(ask(past)).rejects.toMatchObject(refusal('startInPast'));
      const {id} = await ask(today);
      expect(await company.read.get(timeOffRequests, id)).toMatchObject({start: today, end: today});
    },
  );

  test('of two overlapping requests sent at once, one stands', async () => {
    const {company, driver, ask} = await createSchedule();
    const outcomes = await outcomesOf([ask(driver, 10, 12), ask(driver, 11, 13)]);
    expect(outcomes.sort()).toEqual(['fulfilled', 'schedule:errors.overlapsPending']);
    expect(await company.read.list({collection: timeOffRequests})).toHaveLength(1);
  });

  test('a retry after a lost reply is not an overlap, and tells the deciders once', async () => {
    const {company, driver, colleague, dispatcher, on, noticesTo} = await createSchedule();
    const requestId = randomUUID();
    const send = () =>
      company.call(driver, requestTimeOff, {start: on(2), end: on(2), reason: ''}, requestId);
    expect(await send()).toEqual(await send());
    expect(await noticesTo(dispatcher, 'requested')).toHaveLength(1);
    expect(await noticesTo(colleague, 'requested')).toEqual([]);
  });

  test('only its owner withdraws a request, and only while it is pending', async () => {
    const {company, driver, colleague, ask, grant} = await createSchedule();
    await expect(
      company.call(colleague, withdrawTimeOff, await ask(driver, 3)),
    ).rejects.toMatchObject({key: 'common:errors.denied'});
    await expect(
      company.call(driver, withdrawTimeOff, {id: await grant(driver, 5)}),
    ).rejects.toMatchObject(refusal('alreadyApproved'));
  });
});

describe('deciding time off @dispatch', () => {
  test('approval opens the shifts in range, frees their routes and tells both sides', async () => {
    const team = await createSchedule();
    const {company, driver, colleague, dispatcher, on, addRoute, shiftOf, noticesTo} = team;
    const own = await Promise.all(
      [1, 2, 4, 5].map(day => addRoute('CX1', {memberId: driver.id, date: on(day)})),
    );
    const helped = await addRoute('CX2', {
      memberId: colleague.id,
      helperIds: [driver.id],
      date: on(3),
    });

    await team.grant(driver, 2, 4);

    const statuses = [1, 2, 4, 5].map(async day => (await shiftOf(driver, day)).status);
    expect(await Promise.all(statuses)).toEqual([
      'scheduled',
      'unassigned',
      'unassigned',
      'scheduled',
    ]);
    const after = await company.read.getAll(
      routes,
      own.map(route => route.id),
    );
    expect(after.map(route => route.memberId)).toEqual([driver.id, null, null, driver.id]);
    expect(await company.read.get(routes, helped.id)).toMatchObject({
      memberId: colleague.id,
      helperIds: [],
    });
    expect(await noticesTo(driver, 'approved')).toHaveLength(1);
    expect(await noticesTo(dispatcher, 'leaveGranted')).toMatchObject([{params: {opened: 2}}]);
  });

  test('a shift that runs into the first day off, or has begun, stays', async () => {
    const {company, driver, on, grant, addRoute, shiftOf} = await createSchedule();
    const route = await addRoute('CX1', {memberId: driver.id, date: on(2)});
    await company.change(change => {
      change.set(shifts, newShift({memberId: driver.id, date: on(1), start: '20:00'}));
      change.update(shifts, shiftIdOf(driver.id, on(2)), {clockedInAt: Date.now()});
    });
    await grant(driver, 2);
    expect(await shiftOf(driver, 1)).toMatchObject({status: 'scheduled', end: '06:00'});
    expect(await shiftOf(driver, 2)).toMatchObject({status: 'scheduled'});
    expect(await company.read.get(routes, route.id)).toMatchObject({memberId: driver.id});
  });

  test('a denial keeps the shifts and carries its note', async () => {
    const {company, driver, dispatcher, on, ask, addRoute, shiftOf, noticesTo} =
      await createSchedule();
    await addRoute('CX1', {memberId: driver.id, date: on(2)});
    const {id} = await ask(driver, 2);
    await company.call(dispatcher, decideTimeOff, {id, decision: 'denied', note: ' Peak week '});
    expect(await company.read.get(timeOffRequests, id)).toMatchObject({
      status: 'denied',
      decidedBy: dispatcher.id,
      decisionNote: 'Peak week',
    });
    expect(await shiftOf(driver, 2)).toMatchObject({status: 'scheduled'});
    expect(await noticesTo(driver, 'denied')).toMatchObject([{params: {note: 'Peak week'}}]);
  });

  test('an approval, a denial and a withdrawal at once have one winner', async () => {
    const {company, driver, dispatcher, owner, ask} = await createSchedule();
    const {id} = await ask(driver, 2);
    const outcomes = await outcomesOf([
      company.call(owner, decideTimeOff, {id, decision: 'approved', note: ''}),
      company.call(dispatcher, decideTimeOff, {id, decision: 'denied', note: ''}),
      company.call(driver, withdrawTimeOff, {id}),
    ]);
    const {status} = await company.read.get(timeOffRequests, id);
    const told = expect.stringMatching(new RegExp(`already${status}`, 'i'));
    expect(outcomes).toEqual(
      ['approved', 'denied', 'withdrawn'].map(tried => (tried === status ? 'fulfilled' : told)),
    );
  });

  test('only an owner decides their own request', async () => {
    const {company, dispatcher, owner, ask, grant} = await createSchedule();
    const {id} = await ask(dispatcher, 2);
    await expect(
      company.call(dispatcher, decideTimeOff, {id, decision: 'approved', note: ''}),
    ).rejects.toMatchObject(refusal('ownRequest'));
    await expect(grant(owner, 2)).resolves.toBeDefined();
  });

  test('canceling leave keeps the days already taken', async () => {
    const {company, driver, dispatcher, on, grant, noticesTo} = await createSchedule({
      timezone: 'UTC',
    });
    const [begun, coming] = [await grant(driver, 1, 5), await grant(driver, 8, 9)];
    const later = company.with({now: () => Date.parse(on(3)) + DAY / 2});
    for (const id of [begun, coming]) {
      await later.call(dispatcher, cancelLeave, {id});
      await expect(later.call(dispatcher, cancelLeave, {id})).rejects.toMatchObject(
        refusal('noLeaveLeft'),
      );
    }
    expect(await company.read.getAll(timeOffRequests, [begun, coming])).toMatchObject([
      {status: 'approved', start: on(1), end: on(2)},
      {status: 'withdrawn'},
    ]);
    expect(await noticesTo(driver, 'leaveCanceled')).toHaveLength(2);
  });
});
