import {custodyOf} from '../../../domain/fleet/custody';

const march = day => `2027-03-${day}`;
const by = (memberId, phase, day) => ({memberId, phase, date: march(day)});
const routes = [
  {date: march(10), memberId: 'ana', code: 'CX1'},
  {date: march(11), memberId: 'ben', code: 'CX2'},
  {date: march(11), memberId: null, code: 'CX9'},
  {date: march(12), memberId: 'cam', code: 'CX3'},
];
const who = (before, found, between = []) =>
  custodyOf({before, between, found}, routes).map(({memberId}) => memberId);

test('a clean photo after a route, and damage found before one, clear both drivers', () => {
  expect(who(by('ana', 'post', 10), by('cam', 'pre', 12))).toEqual(['ben']);
});

test('a photo before a route, and damage found after one, clear neither', () => {
  expect(who(by('ana', 'pre', 10), by('cam', 'post', 12))).toEqual(['ana', 'ben', 'cam']);
});

test('damage overnight is nobody’s', () => {
  expect(who(by('ana', 'post', 10), by('ben', 'pre', 11))).toEqual([]);
});

test('someone who inspected the van without a route had it too', () => {
  const window = {
    before: by('ben', 'pre', 11),
    between: [by('dee', 'pre', 11), by('dee', 'post', 11)],
    found: by('ben', 'post', 11),
  };
  expect(custodyOf(window, routes)).toEqual([
    {date: march(11), memberId: 'ben', routeCode: 'CX2'},
    {date: march(11), memberId: 'dee', routeCode: null},
  ]);
});

test('with no earlier photo, the week before counts', () => {
  expect(who(null, by('eve', 'pre', 18), [by('ana', 'pre', 10)])).toEqual(['ben', 'cam']);
});
