import {addDays} from '../../../domain/core/time';
import {newShift, shiftIdOf, shiftMinutes} from '../../../domain/schedule/shifts';
import {isFlagged, planWeek} from '../../../domain/schedule/weekPlan';

const ZONE = 'America/New_York';
const SUNDAY = '2031-01-05';
const TRAINING = {kind: 'training', start: '08:00', end: '08:01'};

const day = offset => addDays(SUNDAY, offset);
const member = (id, more = {}) => ({id, role: 'driver', active: true, ...more});
const shift = (memberId, offset, more = {}) =>
  newShift({memberId, date: day(offset), start: '09:00', updatedAt: 1, ...more});
const draft = (memberId, offset, plan) => ({
  id: shiftIdOf(memberId, day(offset)),
  plan,
  updatedAt: 2,
});
const week = records =>
  planWeek(
    {
      members: [member('ana'), member('bo')],
      shifts: [],
      drafts: [],
      timeOff: [],
      availability: [],
      ...records,
    },
    SUNDAY,
    ZONE,
  );

describe('the planned week @dispatch', () => {
  test('head counts follow the draft, and leave out call-outs and opened shifts', () => {
    const {days, changes} = week({
      shifts: [
        shift('ana', 0),
        shift('bo', 0, {kind: 'standby'}),
        shift('ana', 1, {status: 'called_out'}),
        shift('bo', 1, {status: 'unassigned'}),
        shift('ana', 2),
      ],
      drafts: [draft('ana', 2, null), draft('bo', 3, TRAINING)],
    });
    expect(days.map(count => count.total)).toEqual([2, 0, 0, 1, 0, 0, 0]);
    expect(days[0]).toMatchObject({route: 1, standby: 1, training: 0});
    expect(changes).toBe(2);
  });

  test('overtime begins after exactly 40 hours', () => {
    const shifts = [0, 1, 2, 3].map(offset => shift('ana', offset));
    expect(week({shifts}).people.map(isFlagged)).toEqual([false, false]);
    const [ana] = week({shifts, drafts: [draft('ana', 4, TRAINING)]}).people;
    expect(ana).toMatchObject({minutes: 2401, overtime: true});
  });

  test('a shift is flagged on the very days of a request or of unavailability', () => {
    const request = (offset, status) => ({
      memberId: 'ana',
      start: day(offset),
      end: day(offset),
      status,
    });
    const [ana] = week({
      shifts: [0, 1, 2, 3, 4].map(offset => shift('ana', offset)),
      timeOff: [request(1, 'pending'), request(2, 'denied'), request(3, 'approved')],
      availability: [{id: 'ana', weekly: {4: 'unavailable', 5: 'unavailable'}, dates: {}}],
    }).people;
    expect(ana.cells.map(cell => cell.flag ?? '')).toEqual([
      '',
      'askedOff',
      '',
      'onLeave',
      'unavailable',
      '',
      '',
    ]);
  });

  test('a draft that events have overtaken shows the shift as it stands', () => {
    const [ana] = week({
      shifts: [shift('ana', 0, {updatedAt: 3})],
      drafts: [draft('ana', 0, null)],
    }).people;
    expect(ana.cells[0]).toMatchObject({flag: 'stale', plan: {start: '09:00'}, minutes: 600});
  });

  test('drivers come first, and someone who left shows only in weeks that they worked', () => {
    const {people} = week({
      members: [
        member('al', {role: 'dispatcher'}),
        member('bo', {active: false}),
        member('cy', {active: false}),
        member('di'),
      ],
      shifts: [shift('cy', 0, {status: 'completed'})],
    });
    expect(people.map(person => person.id)).toEqual(['cy', 'di', 'al']);
  });

  test.each([
    ['2031-01-10', 8],
    ['2031-03-08', 7],
    ['2031-11-01', 9],
  ])('a night shift from %s lasts %i hours', (date, hours) => {
    expect(shiftMinutes({date, start: '22:00', end: '06:00'}, ZONE)).toBe(hours * 60);
  });
});
