import {peopleOn} from '../../../domain/dispatch/personDay';
import {isQualified, rankCandidates} from '../../../domain/dispatch/replacement';
import {newRoute} from '../../../domain/dispatch/routes';
import {newShift} from '../../../domain/schedule/shifts';

const date = '2031-01-10';
const shift = (memberId, more) => newShift({memberId, date, start: '09:30', ...more});
const route = (memberId, more) => newRoute({orgId: 'o', date, code: memberId, memberId, ...more});
const daysWorked = (memberId, days) =>
  days.map(day => shift(memberId, {date: `2031-01-0${day}`, status: 'completed'}));

function rank(
  names,
  {weekShifts = [], routes = [], leave = [], states = {}, held = {}, open = [route('sick')]},
) {
  const people = peopleOn(date, {
    members: names.map(id => ({
      id,
      displayName: id,
      active: id !== 'left',
      role: id === 'boss' ? 'owner' : 'driver',
    })),
    shifts: weekShifts.filter(each => each.date === date),
    availability: Object.entries(states).map(([id, state]) => ({
      id,
      weekly: {},
      dates: {[date]: state},
    })),
    routes,
    leave,
  });
  return rankCandidates(
    people,
    {shift: shift('sick', {status: 'called_out'}), routes: open},
    {
      vanType: 'Standard Parcel Step Van - US',
      qualifications: new Map(Object.entries(held)),
      weekShifts,
      timezone: 'America/Chicago',
    },
  );
}
const ids = candidates => candidates.map(candidate => candidate.id);

describe('replacements @dispatch', () => {
  test('only people who can work are offered', () => {
    const offered = rank(
      ['free', 'asked', 'left', 'boss', 'away', 'busy', 'out', 'routed', 'helper'],
      {
        weekShifts: [shift('out', {status: 'replaced'})],
        routes: [route('routed', {helperIds: ['helper']})],
        states: {busy: 'unavailable'},
        leave: [
          {memberId: 'away', status: 'approved', start: date, end: date},
          {memberId: 'asked', status: 'pending', start: date, end: date},
          {memberId: 'free', status: 'approved', start: '2031-01-09', end: '2031-01-09'},
        ],
      },
    );
    expect(ids(offered)).toEqual(['asked', 'free']);
  });

  test('they rank by qualification, standby, overtime, preference and hours', () => {
    const order = ['standby', 'keen', 'rested', 'worked', 'tired', 'trainee', 'unqualified'];
    const ranked = rank(order.toReversed(), {
      weekShifts: [
        shift('standby', {kind: 'standby'}),
        shift('unqualified', {kind: 'standby'}),
        shift('trainee', {kind: 'training'}),
        ...['standby', 'keen', 'worked'].flatMap(id => daysWorked(id, [6, 7, 8])),
        ...daysWorked('tired', [6, 7, 8, 9]),
      ],
      states: {keen: 'preferred', tired: 'preferred'},
      held: {unqualified: ['EDV']},
    });
    expect(ids(ranked)).toEqual(order);
    expect(ids(ranked.filter(candidate => candidate.overtime))).toEqual(['tired']);
    expect(ranked[0].weekMinutes).toBe(40 * 60);
  });

  test('a shift with no route isn’t covered by someone who is coming anyway', () => {
    const weekShifts = [shift('scheduled'), shift('standby', {kind: 'standby'})];
    const names = ['scheduled', 'standby', 'off'];
    expect(ids(rank(names, {weekShifts, open: []}))).toEqual(['standby', 'off']);
    expect(ids(rank(names, {weekShifts}))).toEqual(['standby', 'scheduled', 'off']);
  });

  test.each([
    ['Standard Parcel Electric - Rivian MEDIUM', true],
    ['Standard Parcel - Large Van', true],
    ['Standard Parcel Step Van - US', false],
    ['Box Truck', null],
    [null, null],
  ])('a parcel and EDV driver is qualified for %s: %s', (type, expected) => {
    expect(isQualified(['Standard Parcel ', 'EDV'], type)).toBe(expected);
  });
});
